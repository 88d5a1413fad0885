import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useApp, useAppState } from '@/hooks/use-app';
import { liveStories } from '@/rules/story/story';
import { maskSettingsOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { AppState } from '@/store/app-state';

/** All that the Library's tiles are drawn from. */
export type Shelf = MaskSettings & Pick<AppState, 'stories' | 'pictures' | 'editing'>;

const shelfOf = ({ stories, pictures, editing, settings, showEverything }: AppState): Shelf => ({
  ...maskSettingsOf(settings, showEverything),
  stories,
  pictures,
  editing,
});

function createSelector() {
  let latest: Shelf | undefined;
  return (now: AppState) => {
    if (latest && now.screen.name !== 'Library') return latest;
    const shelf = shelfOf(now);
    latest = latest && shallow(shelf, latest) ? latest : shelf;
    return latest;
  };
}

/** One subscription for all 75 thumbnails, which keeps still while another screen covers the Library. */
export function useShelf(): Shelf {
  const [select] = useState(createSelector);
  return useAppState(select);
}

export const useHasStories = () => useAppState((state) => liveStories(state.stories).length > 0);

/** Finds these pictures once the screen has been drawn. */
export function useLoadedPictures(imageIds: string[]) {
  const { media } = useApp();
  useEffect(() => imageIds.forEach((imageId) => media.loadPicture(imageId)), [media, imageIds]);
}
