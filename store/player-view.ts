import { viewAt, type MaskedStories } from '@/rules/player/player-view';

import { maskedStoriesOf, type AppState } from './app-state';

/** What the player tells from. A sample plays as it would for the communicator, locked or not. */
export function playedStoriesOf(now: AppState): MaskedStories {
  const sample = now.player?.sample;
  const masked = maskedStoriesOf(now);
  return sample ? { ...masked, stories: { [sample.id]: sample }, editing: false } : masked;
}

export const playerViewOf = (now: AppState) => now.player && viewAt(now.player.place, playedStoriesOf(now));
