import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useMaskedStories } from '@/hooks/use-player-view';
import type { ScreenProps } from '@/hooks/use-routes';
import { unreachablePages } from '@/rules/story/links';
import { pageOf } from '@/rules/story/pages';
import { findCell, isBlank, liveCells, liveStory } from '@/rules/story/story';
import { asSaved } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

import { PageGrid } from './page-grid';
import { PageTools } from './page-tools';

export function PageManagerScreen({ route, navigation }: ScreenProps<'PageManager'>) {
  const { t } = useTranslation();
  const story = useAppState(({ stories }) => liveStory(stories, route.params.storyId));
  return (
    <Screen
      title={t('pages.title')}
      actions={
        <RoundButton
          icon="trash-bin"
          label={t('bin.title')}
          testID="open-bin"
          onPress={() => navigation.navigate('RestoreBin')}
        />
      }
    >
      {story ? (
        <PageManager story={story} />
      ) : (
        <EmptyState icon="trash-bin-outline" title={t('refusal.gone')} />
      )}
    </Screen>
  );
}

function PageManager({ story }: { story: Story }) {
  const { player } = useApp();
  const { body } = useMetrics();
  const { stories, maskSettings } = useMaskedStories();
  const [chosenCellId, choose] = useState(() => {
    const playing = player.currentView()?.cell?.id ?? '';
    return findCell(story, playing) ? playing : (story.line[0]?.id ?? '');
  });
  // A page that has just been added, or brought back by Undo, is chosen so that it comes into sight.
  const [listed, setListed] = useState(story);
  if (listed !== story) {
    setListed(story);
    const added = liveCells(story).find((cell) => !isBlank(cell) && !findCell(listed, cell.id));
    if (added) choose(added.id);
  }
  // Deleting leaves no page chosen, so that a later tap on Delete cannot take another.
  const page = pageOf(story, chosenCellId);

  return (
    <>
      <PageGrid
        story={story}
        width={body.width - 2 * SPACE.m}
        chosenId={page?.id ?? null}
        unreachable={unreachablePages(stories, story, asSaved(maskSettings))}
        onChoose={choose}
      />
      <PageTools story={story} page={page} />
    </>
  );
}
