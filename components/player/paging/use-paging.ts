import { useLayoutEffect, useRef, useState, type RefObject } from 'react';

import { TIMING } from '@/constants/timing';
import { useApp } from '@/hooks/use-app';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { pageShift } from '@/rules/layout/page-shift';
import { isWithin } from '@/rules/numbers';

import { usePlayerLayout } from '../player-layout';
import type { TrackHandle } from './track';

/** Turns from a screen to its neighbour: to the first stop there, or else to its Home column. */
export function useTurnScreen() {
  const { player, state } = useApp();
  const { view, screens } = usePlayerLayout();
  const { stops } = view;
  return (from: number, direction: 1 | -1) => {
    const screen = screens[from + direction];
    const position = screen?.find((each) => stops.includes(each)) ?? screen?.[0];
    if (position !== undefined) void player.dispatch({ type: 'show', position, by: 'swipe' });
    // Any turn skips what the app is saying by itself.
    else if (state.getState().player?.leadingIn) void player.dispatch({ type: 'turn', direction });
  };
}

/** The one controller of a track. The player decides which page is in view, and the press rule what a swipe is. */
export function usePaging(track: RefObject<TrackHandle | null>) {
  const { player, services } = useApp();
  const { clock } = services;
  const { stage, screens, screenIndex } = usePlayerLayout();
  const turnScreen = useTurnScreen();
  const slideMs = useReducedMotion() || stage.arrows ? 0 : TIMING.pageTurn;
  const restingOffset = -screenIndex * stage.page.width;
  const shown = useRef({ screens, screenIndex, slidAt: -Infinity });
  /** The screen that was in view when the latest finger landed. */
  const landedOn = useRef<number | null>(null);

  useLayoutEffect(() => {
    const before = shown.current;
    const ms = before.screens === screens && Math.abs(before.screenIndex - screenIndex) === 1 ? slideMs : 0;
    shown.current = { screens, screenIndex, slidAt: ms > 0 ? clock.now() : -Infinity };
    track.current?.slide(restingOffset, ms);
  }, [track, clock, screens, screenIndex, restingOffset, slideMs]);

  const [questions] = useState(() => ({
    isSliding: () => isWithin(clock.now(), shown.current.slidAt, TIMING.pageTurn),
    wasTouched: () => landedOn.current !== null,
  }));

  return {
    ...questions,
    onLand() {
      landedOn.current = screenIndex;
    },
    onDrag(dx: number) {
      // A page that turned by itself under the finger is not dragged any further.
      if (landedOn.current !== screenIndex) return;
      track.current?.follow(restingOffset + pageShift(dx, !!screens[screenIndex - Math.sign(dx)]));
    },
    onRelease(direction: 1 | -1 | 0) {
      if (direction !== 0) turnScreen(landedOn.current ?? screenIndex, direction);
      const position = player.currentView()?.place.position;
      if (position !== undefined && screens[screenIndex]?.includes(position))
        track.current?.slide(restingOffset, slideMs);
    },
  };
}
