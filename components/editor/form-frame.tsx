import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { TaskButton } from '@/components/ui/task-button';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { isBusy } from '@/rules/drafts/draft';

import { chooseField, resetFormFocus } from './form-focus';

interface Props {
  title: string;
  /** Whose label takes a suggested word before any field has been touched. */
  firstItemId: string;
  children: ReactNode;
}

/** A screen over the open draft, with its Save, Undo and Redo. */
export function FormFrame({ title, firstItemId, children }: Props) {
  const { drafts } = useApp();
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
    if (problem) chooseField(problem, true);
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
    </Screen>
  );
}
