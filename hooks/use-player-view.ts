import { useDeferredValue, useEffect } from 'react';

import { viewAt, type MaskedStories, type PlayerView } from '@/rules/player/player-view';
import { linkTarget } from '@/rules/story/links';

import { useApp, useAppState, useEditing, useMaskSettings } from './use-app';

/** Media is prepared anew at every `step` stops, for this many stops behind that one and ahead of it. */
const NEARBY = { step: 4, behind: 3, ahead: 9 };

export function useMaskedStories(): MaskedStories {
  const stories = useAppState((state) => state.stories);
  const maskSettings = useMaskSettings();
  const editing = useEditing();
  return { stories, maskSettings, editing };
}

/** A sample plays as it would for the communicator, locked or not. */
export const useEditsStory = () => useAppState((state) => state.editing && !state.player?.sample);

export function usePlayerView(): PlayerView | null {
  const place = useAppState((state) => state.player?.place);
  const story = useAppState(
    ({ player, stories }) => player && (player.sample ?? stories[player.place.storyId]),
  );
  const maskSettings = useMaskSettings();
  const editing = useEditsStory();
  return place && story ? viewAt(place, { stories: { [story.id]: story }, maskSettings, editing }) : null;
}

/** Finds the pictures and loads the recordings of the cells within reach, before they are reached. */
export function usePreparedMedia({ story, cells, stops, place }: PlayerView) {
  const { media, voice, state } = useApp();
  const maskSettings = useMaskSettings();
  const reached = Math.max(stops.indexOf(place.position), 0);
  const from = useDeferredValue(reached - (reached % NEARBY.step));
  useEffect(() => {
    const nearby = stops
      .slice(Math.max(from - NEARBY.behind, 0), from + NEARBY.ahead)
      .flatMap((stop) => cells[stop - 1] ?? []);
    const { stories } = state.getState();
    const linked = nearby.flatMap((cell) => linkTarget(stories, story, cell, maskSettings)?.cell ?? []);
    const wanted = [...nearby, ...linked];
    for (const { imageId } of wanted) if (imageId) media.loadPicture(imageId);
    void voice.prepare(wanted.flatMap(({ audio }) => audio ?? []));
  }, [media, voice, state, maskSettings, story, cells, stops, from]);
}
