import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Dialog } from '@/components/ui/overlay-frame';
import { useApp } from '@/hooks/use-app';
import { titleError } from '@/rules/drafts/text-errors';
import { tidyText } from '@/rules/words/text';
import type { Story } from '@/types/story';

export function RenameDialog({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { edits, overlays } = useApp();
  const [title, setTitle] = useState(story.title);
  const error = titleError(title);

  async function save() {
    if (!error && (await edits.renameStory(story.id, tidyText(title)))) overlays.closeSheet();
  }

  return (
    // A stray touch beside the dialog must not throw away what was typed.
    <Dialog label={t('slotMenu.rename')} onDismiss={() => title === story.title && overlays.closeSheet()}>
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
      <Button tone="accent" label={t('common.save')} testID="save" onPress={save} />
      <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeSheet} />
    </Dialog>
  );
}
