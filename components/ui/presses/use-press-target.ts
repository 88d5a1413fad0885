import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { PressInput } from './press-input';
import type { PressTarget } from './press-target';
import type { PressTracker } from './press-tracker';

export const PressContext = createContext<{ tracker: PressTracker; input: PressInput } | null>(null);

export function usePresses() {
  const presses = use(PressContext);
  if (!presses) throw new Error('Controls need a PressSurface above them');
  return presses;
}

/** Gives the props that make a view a control or a drag area. */
export function usePressTarget(target: PressTarget) {
  const { tracker, input } = usePresses();
  const ref = useRef<View>(null);
  useLayoutEffect(
    () => (ref.current ? tracker.targets.add(ref.current, target) : undefined),
    [tracker, target],
  );
  return { ...input.targetProps?.(target), ref };
}
