import { useState, type ReactElement } from 'react';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import type { Point } from '@/types/presses';

import type { PressTracker } from './press-tracker';
import { viewAtPoint } from './reach';
import { usePresses } from './use-press-target';

function forEachFinger({ changedTouches }: GestureTouchEvent, report: (id: string, point: Point) => void) {
  for (const { id, absoluteX, absoluteY } of changedTouches)
    report(`later ${id}`, { x: absoluteX, y: absoluteY });
}

// The gesture never activates, which would cancel React Native's own touches. Its events carry no time.
const watchFingers = ({ down, move, up, cancel, targets }: PressTracker) =>
  Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown((event) => {
      if (event.numberOfTouches === 1) return;
      forEachFinger(event, (id, point) => down(id, performance.now(), point, viewAtPoint(targets, point)));
    })
    .onTouchesMove((event) => forEachFinger(event, move))
    .onTouchesUp((event) => forEachFinger(event, (id, point) => up(id, performance.now(), point)))
    .onTouchesCancelled((event) => forEachFinger(event, cancel));

/**
 * Follows the fingers that land while another is down. React Native on Android sends them all to the first
 * finger's view, and drops them once that view has gone, as the card under a resting hand soon does.
 */
export function LaterFingers({ children }: { children: ReactElement }) {
  const { tracker } = usePresses();
  const [gesture] = useState(() => watchFingers(tracker));
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>{children}</GestureDetector>
    </GestureHandlerRootView>
  );
}
