import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { moveRow, removeRow, rowIndex } from '@/rules/drafts/rows';

import { toggleSound, useFormFocus } from '../form-focus';
import { insertAndFocus } from './row-actions';

/** What can be done to the chosen row. The buttons stay in one place, so Earlier and Later can be repeated. */
export function RowTools() {
  const { drafts } = useApp();
  const cellId = useFormFocus(({ field }) => field?.itemId ?? '');
  const isSoundOpen = useFormFocus(({ soundId }) => soundId === cellId);
  const index = useDraft(({ now }) => rowIndex(now.story, cellId)) ?? -1;
  const isLast = useDraft(({ now }) => now.story.line.at(-1)?.id === cellId);
  const isRecording = useDraft(({ take }) => take !== null);
  const isOff = index < 0 || isRecording;
  const move = (by: 1 | -1) => drafts.change((story) => moveRow(story, cellId, rowIndex(story, cellId) + by));
  return (
    <Row
      role="toolbar"
      aria-label={index < 0 ? t('storyForm.noRow') : t('common.cell', { position: index + 1 })}
      style={styles.tools}
    >
      <Button
        stacked
        repeatable
        icon="arrow-up"
        label={t('pages.earlier')}
        testID="row-earlier"
        disabled={isOff || index === 0}
        onPress={() => move(-1)}
      />
      <Button
        stacked
        repeatable
        icon="arrow-down"
        label={t('pages.later')}
        testID="row-later"
        disabled={isOff || isLast}
        onPress={() => move(1)}
      />
      <Button
        stacked
        icon="add"
        label={t('storyForm.insert')}
        testID="row-insert"
        disabled={isOff}
        onPress={() => insertAndFocus(drafts, index)}
      />
      <Button
        stacked
        icon="trash"
        label={t('storyForm.remove')}
        testID="row-remove"
        disabled={isOff}
        onPress={() => drafts.change((story, context) => removeRow(story, cellId, context))}
      />
      <Button
        stacked
        tone={isSoundOpen && index >= 0 ? 'accent' : 'plain'}
        aria-expanded={isSoundOpen}
        icon="mic"
        label={t('storyForm.sound')}
        testID="row-sound"
        disabled={isOff}
        onPress={() => toggleSound(cellId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { gap: SPACE.xs } });
