import { useState } from 'react';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Form } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { TaskButton } from '@/components/ui/task-button';
import { useApp, useAppState, useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { cellsToShare, storyFileCautions } from '@/rules/exchange/sharing';
import type { Story } from '@/types/story';

import { PictureMaker } from './picture-maker';
import { PrintControls } from './print-controls';
import { ShareGroup } from './share-group';

const CAUTIONS = ['hiddenCells', 'unreachablePages', 'outsideLinks'] as const;

/** The three ways in which a story leaves the device. */
export function ShareSheet({ story }: { story: Story }) {
  const { exchange, overlays } = useApp();
  const stories = useAppState((state) => state.stories);
  const maskSettings = useMaskSettings();
  const [isMakingPicture, setMakingPicture] = useState(false);
  const cells = cellsToShare(stories, story, maskSettings);
  const cautions = storyFileCautions(stories, story, maskSettings);

  if (isMakingPicture) return <PictureMaker title={story.title} everyCell={cells} />;
  return (
    <BottomSheet title={t('share.title')}>
      <Form>
        <ShareGroup>
          <Button
            icon="image"
            label={t('share.picture')}
            testID="share-picture"
            onPress={() => (cells.length > 0 ? setMakingPicture(true) : overlays.warn(t('share.nothing')))}
          />
          <Hint>{t('share.aboutPicture')}</Hint>
        </ShareGroup>
        <ShareGroup>
          <TaskButton
            icon="document"
            label={t('share.file')}
            testID="share-file"
            onPress={() => exchange.shareStory(story)}
          />
          <Hint>{t('share.aboutFile')}</Hint>
          {CAUTIONS.filter((name) => cautions[name] > 0).map((name) => (
            <Hint key={name} color="warningText" testID="share-caution">
              {t(`share.cautions.${name}`, { count: cautions[name] })}
            </Hint>
          ))}
        </ShareGroup>
        <PrintControls story={story} />
      </Form>
    </BottomSheet>
  );
}
