import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { isBlank, spokenTextOf } from '@/rules/story/story';
import { looksNonEnglish } from '@/rules/words/non-english';
import type { Cell, Story } from '@/types/story';

import { DraftField } from '../draft-field';
import { toggleSound, useFormFocus } from '../form-focus';
import { ClosedLinkNote, LinkNote, SoundNotes } from '../item-notes';
import { MaskNote, PlanNote } from '../mask-notes';
import { Note } from '../note';
import { RecordingControls } from '../recording-controls';

/** What else a row's cell, or the title, holds. */
export function RowDetails({ item }: { item: Cell | Story }) {
  const isSoundOpen = useFormFocus(({ soundId }) => soundId === item.id);
  return (
    <>
      <MaskNote itemId={item.id} />
      {item.kind === 'cell' && !isBlank(item) && <PlanNote cellId={item.id} />}
      {item.kind === 'cell' && item.linkCellId !== null && (
        <>
          <LinkNote cellId={item.linkCellId} />
          <ClosedLinkNote cell={item} />
        </>
      )}
      {isSoundOpen ? (
        <View style={styles.sound}>
          <RecordingControls itemId={item.id} audio={item.audio} />
          <DraftField
            itemId={item.id}
            name="spokenText"
            label={t('cellEditor.spoken')}
            placeholder={t(item.kind === 'cell' ? 'cellEditor.spokenPlaceholder' : 'storyForm.sameAsTitle')}
            testID="story-spoken"
          />
        </View>
      ) : (
        <>
          {(item.audio !== null || item.spokenText !== '') && <SoundNotes item={item} />}
          {!item.audio && looksNonEnglish(spokenTextOf(item)) && <RecordingHint itemId={item.id} />}
        </>
      )}
    </>
  );
}

function RecordingHint({ itemId }: { itemId: string }) {
  const { recording } = useApp().drafts;
  const isInUse = useDraft(({ take }) => take !== null);
  function record() {
    toggleSound(itemId);
    void recording.start(itemId);
  }
  return (
    <Note icon="language" text={t('form.nonEnglish')}>
      <RoundButton
        icon="mic"
        label={t('audio.record')}
        testID="record-row"
        disabled={isInUse}
        onPress={record}
      />
    </Note>
  );
}

const styles = StyleSheet.create({
  sound: { gap: SPACE.s, padding: SPACE.s, borderRadius: RADIUS.thumbnail, backgroundColor: COLORS.well },
});
