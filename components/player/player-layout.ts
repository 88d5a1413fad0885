import { createContext, use } from 'react';

import type { PlayerView } from '@/rules/player/player-view';
import type { Size } from '@/types/geometry';

/** What the player shows, and the room that it has for cells. */
export interface PlayerLayout extends Size {
  view: PlayerView;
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
