import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cell/card';
import { PlanControls } from '@/components/plans/plan-controls';
import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { OwnDimControl } from '@/components/visibility/dim-control';
import { maskNotes } from '@/components/visibility/mask-notes';
import { StateChoice } from '@/components/visibility/mask-choices';
import { useApp, useMaskSettings } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { masked } from '@/rules/visibility/masking';
import type { Story } from '@/types/story';

export function SlotMenu({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { edits, masks, overlays } = useApp();
  const routes = useRoutes();
  const maskSettings = useMaskSettings();
  const [preview, setPreview] = useState<number | null>(null);
  const { id: storyId, style, slotIndex, title } = story;
  const notes = Object.values(maskNotes(story, maskSettings)).filter(Boolean).join(' · ');

  function edit() {
    overlays.closeSheet();
    routes.navigate('StoryForm', { style, slotIndex, storyId });
  }

  async function finishWith(saving: Promise<Story | null>, notice: (saved: Story) => string) {
    overlays.closeSheet();
    const saved = await saving;
    if (saved) overlays.notify(notice(saved));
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
        </Row>
        <Row>
          <Button
            stacked
            icon="contrast"
            label={t('visibility.title')}
            aria-label={t('slotMenu.cellVisibility')}
            testID="open-visibility"
            onPress={() => overlays.openSheet({ kind: 'visibility', storyId })}
          />
          <Button
            stacked
            icon="copy"
            label={t('slotMenu.duplicate')}
            testID="slot-duplicate"
            onPress={() =>
              void finishWith(edits.duplicateStory(storyId), (copy) =>
                t('slotMenu.duplicated', { slot: copy.slotIndex + 1 }),
              )
            }
          />
          <Button
            stacked
            icon="trash"
            label={t('common.delete')}
            testID="slot-delete"
            onPress={() => void finishWith(edits.deleteStory(storyId), () => t('bin.moved'))}
          />
        </Row>
        <PlanControls story={story} />
        <Row>
          <Card
            marked
            item={preview ? masked(story, { dimOpacity: preview }) : story}
            width={80}
            height={64}
          />
          <Fill>
            <Hint>{t('slotMenu.onTheGrid')}</Hint>
            {notes !== '' && <Hint>{notes}</Hint>}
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
