import { createContext, use } from 'react';

import type { StageLayout } from '@/rules/layout/stage-layout';
import type { PlayerView } from '@/rules/player/player-view';

/** What the player shows, and where. */
export interface PlayerLayout {
  view: PlayerView;
  stage: StageLayout;
  /** The positions on each screen. */
  screens: number[][];
  screenIndex: number;
}

// A context, so that a page turn draws only the parts that it changes and not the frames around them.
export const PlayerLayoutContext = createContext<PlayerLayout | null>(null);

export function usePlayerLayout(): PlayerLayout {
  const layout = use(PlayerLayoutContext);
  if (!layout) throw new Error('usePlayerLayout needs the player above it');
  return layout;
}
