import type { HostInstance } from 'react-native';

import { isOver } from '@/rules/presses/gestures';
import type { Point } from '@/types/presses';

import { lineageOf, type PressView, type Targets } from './press-target';

type NativeView = NonNullable<HostInstance['parentElement']>;

/** An id is the one prop that can be read back from a native view. */
export const OUT_OF_REACH = 'out-of-reach';
const DOCUMENT_POSITION_FOLLOWING = 4;

const lineage = (view: PressView) => lineageOf(view as NativeView);
const isCoveredScreen = (view: NativeView) => view.tagName === 'RN:RNSScreen' && !!view.nextElementSibling;

export const isInReach = (view: PressView) =>
  !lineage(view).some((outer) => outer.id === OUT_OF_REACH || isCoveredScreen(outer));

function isTouchedAt(view: PressView, point: Point) {
  const covers = (outer: PressView) => isOver(point, outer.getBoundingClientRect());
  const clipsIt = (outer: NativeView) => outer.tagName.endsWith('ScrollView') && !covers(outer);
  return covers(view) && isInReach(view) && !lineage(view).some(clipsIt);
}

const inTreeOrder = (a: PressView, b: PressView) =>
  (a as NativeView).compareDocumentPosition(b as NativeView) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1;

/** The control or drag area that is drawn uppermost at a point. */
export function viewAtPoint({ controls, areas }: Targets, point: Point): PressView | null {
  const layerOf = (view: PressView) => controls.get(view)?.layer ?? 0;
  const touched = [...controls.keys(), ...areas.keys()].filter(
    (view) => !controls.get(view)?.isBackdrop && isTouchedAt(view, point),
  );
  return touched.sort((a, b) => layerOf(a) - layerOf(b) || inTreeOrder(a, b)).at(-1) ?? null;
}
