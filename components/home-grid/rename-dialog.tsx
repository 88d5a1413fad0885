import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/editor/note';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Dialog } from '@/components/ui/overlay-frame';
import { RoundButton } from '@/components/ui/round-button';
import { useApp } from '@/hooks/use-app';
import { titleError } from '@/rules/drafts/text-errors';
import { tidyText } from '@/rules/words/text';
import type { Story } from '@/types/story';

export function RenameDialog({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { edits, overlays } = useApp();
  const [title, setTitle] = useState(story.title);
  const [{ audio, spokenText }, setSound] = useState<Pick<Story, 'audio' | 'spokenText'>>(story);
  const isRewritten = title !== story.title;
  const error = titleError(title);

  async function save() {
    if (!error && (await edits.renameStory(story.id, tidyText(title), { audio, spokenText })))
      overlays.closeSheet();
  }

  return (
    // A stray touch beside the dialog must not throw away what was typed.
    <Dialog label={t('slotMenu.rename')} onDismiss={() => !isRewritten && overlays.closeSheet()}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('storyForm.title')}
        testID="story-title"
        value={title}
        error={error}
        onChangeText={setTitle}
        onSubmitEditing={save}
      />
      {(audio !== null || spokenText !== '') && (
        <Note
          icon={audio ? 'mic' : 'chatbubble'}
          isWarning={isRewritten}
          text={
            audio
              ? t(isRewritten ? 'notes.oldRecording' : 'notes.recording')
              : t('notes.says', { spokenText })
          }
          testID="title-sound-note"
        >
          <RoundButton
            icon="close"
            label={t('notes.sayTitle')}
            testID="drop-title-sound"
            onPress={() => setSound({ audio: null, spokenText: '' })}
          />
        </Note>
      )}
      <Button tone="accent" label={t('common.save')} testID="save" onPress={save} />
      <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeSheet} />
    </Dialog>
  );
}
