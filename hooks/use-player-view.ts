import { useEffect } from 'react';

import { linkTarget } from '@/rules/story/links';
import { viewAt, type PlayerView, type MaskedStories } from '@/rules/player/player-view';
import { appearanceOf } from '@/rules/visibility/visibility';

import { useApp, useAppState, useEditing, useMaskSettings } from './use-app';

export function useMaskedStories(): MaskedStories {
  const stories = useAppState((state) => state.stories);
  const maskSettings = useMaskSettings();
  const editing = useEditing();
  return { stories, maskSettings, editing };
}

export function usePlayerView(): PlayerView | null {
  const place = useAppState((state) => state.player?.place);
  const masked = useMaskedStories();
  return place ? viewAt(place, masked) : null;
}

/** Finds the pictures and loads the recordings of every cell within reach, before it is reached. */
export function usePreparedMedia(storyId: string, sidePageId: string | null) {
  const { media, voice } = useApp();
  const masked = useMaskedStories();
  useEffect(() => {
    const view = viewAt({ storyId, sidePageId, position: 1 }, masked);
    if (!view) return;
    const linked = view.cells.flatMap(
      (cell) => linkTarget(masked.stories, view.story, cell, masked.maskSettings)?.cell ?? [],
    );
    const cells = [...view.cells, ...linked].filter((cell) => appearanceOf(cell, masked.maskSettings).drawn);
    for (const { imageId } of cells) if (imageId) media.loadPicture(imageId);
    void voice.prepare(cells.flatMap(({ audio }) => audio ?? []));
  }, [media, voice, masked, storyId, sidePageId]);
}
