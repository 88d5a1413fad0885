import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cell/card';
import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { OwnDimControl } from '@/components/visibility/dim-control';
import { maskNotes } from '@/components/visibility/mask-notes';
import { StateChoice } from '@/components/visibility/mask-choices';
import { useApp, useMaskSettings } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { previewing } from '@/rules/visibility/masking';
import type { Story } from '@/types/story';

export function SlotMenu({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { edits, masks, overlays } = useApp();
  const routes = useRoutes();
  const maskSettings = useMaskSettings();
  const [preview, setPreview] = useState<number | null>(null);
  const { id: storyId, style, slotIndex, title } = story;
  const { masked, warning } = maskNotes(story, maskSettings);

  function edit() {
    overlays.closeSheet();
    routes.navigate('StoryForm', { style, slotIndex, storyId });
  }

  async function finishWith(saving: Promise<Story | null>, notice: string) {
    overlays.closeSheet();
    if (await saving) overlays.notify(notice);
  }

  return (
    <BottomSheet title={title}>
      <Form>
        <Row>
          <Button stacked icon="create" label={t('slotMenu.edit')} testID="slot-edit" onPress={edit} />
          <Button
            stacked
            icon="text"
            label={t('slotMenu.rename')}
            testID="slot-rename"
            onPress={() => overlays.openSheet({ kind: 'rename', storyId })}
          />
          <Button
            stacked
            icon="move"
            label={t('move.action')}
            testID="slot-move"
            onPress={() => overlays.openSheet({ kind: 'move', storyId })}
          />
          <Button
            stacked
            icon="copy"
            label={t('slotMenu.duplicate')}
            testID="slot-duplicate"
            onPress={() => void finishWith(edits.duplicateStory(storyId), t('slotMenu.duplicated'))}
          />
          <Button
            stacked
            icon="trash"
            label={t('common.delete')}
            testID="slot-delete"
            onPress={() => void finishWith(edits.deleteStory(storyId), t('bin.moved'))}
          />
        </Row>
        <Button
          icon="contrast"
          label={t('slotMenu.cellVisibility')}
          testID="open-visibility"
          onPress={() => overlays.openSheet({ kind: 'visibility', storyId })}
        />
        <Row>
          <Card marked item={previewing(story, preview)} width={80} height={64} />
          <Fill>
            <Hint>{t('slotMenu.onTheGrid')}</Hint>
            {(masked ?? warning) && <Hint>{[masked, warning].filter(Boolean).join(' · ')}</Hint>}
          </Fill>
        </Row>
        <StateChoice
          value={story.visibility}
          onChange={(visibility) => void masks.maskSlot(storyId, { visibility })}
        />
        <OwnDimControl
          masks={[story]}
          onPreview={setPreview}
          onChange={(mask) => masks.maskSlot(storyId, mask)}
        />
      </Form>
    </BottomSheet>
  );
}
