import { useEffect } from 'react';

import { linkTarget } from '@/rules/story/links';
import { viewAt, type PlayerView, type Stage } from '@/rules/player/player-view';
import { appearanceOf } from '@/rules/visibility/visibility';

import { useApp, useAppState, useEditing, useViewing } from './use-app';

export function useStage(): Stage {
  const stories = useAppState((state) => state.stories);
  const viewing = useViewing();
  const editing = useEditing();
  return { stories, viewing, editing };
}

export function usePlayerView(): PlayerView | null {
  const place = useAppState((state) => state.player?.place);
  const stage = useStage();
  return place ? viewAt(place, stage) : null;
}

/** Finds the pictures and loads the recordings of every cell within reach, before it is reached. */
export function usePreparedMedia(storyId: string, extraPageId: string | null) {
  const { media, voice } = useApp();
  const stage = useStage();
  useEffect(() => {
    const view = viewAt({ storyId, extraPageId, position: 1 }, stage);
    if (!view) return;
    const linked = view.cells.flatMap((cell) => {
      const target = linkTarget(stage.stories, view.story, cell, stage.viewing);
      return (target && viewAt(target, stage)?.cell) ?? [];
    });
    const cells = [...view.cells, ...linked].filter((cell) => appearanceOf(cell, stage.viewing).drawn);
    for (const { imageId } of cells) if (imageId) media.loadPicture(imageId);
    void voice.prepare(cells.flatMap(({ audio }) => audio ?? []));
  }, [media, voice, stage, storyId, extraPageId]);
}
