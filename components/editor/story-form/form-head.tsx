import { StyleSheet, View } from 'react-native';

import { PhotoProgress } from '@/components/pictures/photo-progress';
import { PictureButton } from '@/components/pictures/picture-button';
import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft, useDraftItem } from '@/hooks/use-draft';
import { t } from '@/locales';

import { DraftField } from '../draft-field';
import { toggleSound, useFormFocus } from '../form-focus';
import { goesOnFrom } from './row-actions';
import { RowDetails } from './row-details';

/** The title with its cover and sound, and the tools that fill a whole story at once. */
export function FormHead({ storyId }: { storyId: string }) {
  const { drafts, overlays } = useApp();
  const story = useDraftItem(storyId);
  const isRecording = useDraft(({ take }) => take !== null);
  const isSoundOpen = useFormFocus(({ soundId }) => soundId === storyId);
  return (
    <View style={styles.head}>
      <DraftField
        itemId={storyId}
        name="label"
        label={t('storyForm.title')}
        testID="story-title"
        {...goesOnFrom(drafts, storyId)}
        after={
          <>
            <RoundButton
              icon="mic"
              accent={isSoundOpen}
              aria-expanded={isSoundOpen}
              label={t('storyForm.titleSound')}
              testID="title-sound"
              disabled={isRecording}
              onPress={() => toggleSound(storyId)}
            />
            <PictureButton itemId={storyId} name={t('storyForm.cover')} testID="story-picture-0" />
          </>
        }
      />
      {story && <RowDetails item={story} />}
      <Row>
        <Button
          stacked
          icon="images"
          label={t('storyForm.addPhotos')}
          testID="add-photos"
          onPress={drafts.photos.pickSeveral}
        />
        <Button
          stacked
          icon="mic"
          label={t('recordAll.action')}
          testID="record-all"
          disabled={isRecording}
          onPress={() => overlays.openSheet({ kind: 'record-all' })}
        />
      </Row>
      <PhotoProgress />
      <Hint>{t('storyForm.pasteHint')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.s, paddingBottom: SPACE.xs } });
