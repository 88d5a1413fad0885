import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { TaskButton } from '@/components/ui/task-button';
import { COLORS, FORM_WIDTH, SPACE, WIDE_SCREEN } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { isBusy } from '@/rules/drafts/draft';

import { chooseField, focusField, resetFormFocus } from './form-focus';
import { SuggestionBar } from './suggestion-bar';

const MOST_TOOLS = 5;

interface Props {
  title: string;
  /** Whose label takes a suggested word before any field has been touched. */
  firstItemId: string;
  /** They stay at the foot with the suggestions, above the keyboard. */
  tools: ReactNode;
  children: ReactNode;
}

/** A screen over the open draft, with its Save, Undo and Redo. */
export function FormFrame({ title, firstItemId, tools, children }: Props) {
  const { drafts } = useApp();
  const { landscape, body, target } = useMetrics();
  // A keyboard can leave even an upright phone's window wider than it is tall.
  const toolsFitHalf = MOST_TOOLS * (target + SPACE.xs) < body.width / 2;
  // A phone on its side has room for only one bar above its keyboard.
  const sharesBar = !!tools && toolsFitHalf && landscape && body.height < WIDE_SCREEN;
  const width = Math.min(sharesBar ? body.width / 2 : body.width, FORM_WIDTH);
  const busy = useDraft(isBusy);
  const canUndo = useDraft(({ undo }) => undo.length > 0);
  // A saved edit that was undone after this step is redone before it.
  const canRedo = useDraft(({ now, redo }) => redo.at(-1)?.base === now.base);
  const problem = useDraft((draft) => draft.problem);

  useEffect(() => {
    chooseField({ itemId: firstItemId, name: 'label' });
    return resetFormFocus;
  }, [firstItemId]);

  useEffect(() => {
    if (problem) focusField(problem);
  }, [problem]);

  return (
    <Screen
      typing
      title={title}
      draft={{ busy, undo: canUndo ? drafts.undo : undefined, redo: canRedo ? drafts.redo : undefined }}
      actions={
        <TaskButton
          steady
          compact
          tone="accent"
          label={t('common.save')}
          testID="save"
          onPress={drafts.save}
        />
      }
    >
      {children}
      <View style={[styles.foot, sharesBar && styles.sideBySide]}>
        {tools && <View style={[styles.tools, { width }, !sharesBar && styles.above]}>{tools}</View>}
        <View style={sharesBar && { width }}>
          <SuggestionBar minWidth={width} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: { backgroundColor: COLORS.sheet },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
  tools: { alignSelf: 'center', paddingHorizontal: SPACE.xs },
  above: { paddingTop: SPACE.xs },
});
