import { createContext, use, useLayoutEffect } from 'react';

import { useAppState } from './use-app';

/** The factor for something that is touched, speaking or highlighted, and otherwise 1. */
export const useMagnification = (isActive: boolean) =>
  useAppState((state) => (isActive ? state.settings.magnification : 1));

/** Present in the player. It is told that a card covers the screen, and gives the way to take that back. */
export const CoverContext = createContext<(() => () => void) | null>(null);

export function useCover(isMagnified: boolean) {
  const cover = use(CoverContext);
  useLayoutEffect(() => (isMagnified ? cover?.() : undefined), [cover, isMagnified]);
}
