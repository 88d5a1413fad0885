import { PRESS } from '@/constants/presses';
import type { Rect } from '@/types/geometry';
import type { Drag, DragKind, Point, PressSettings } from '@/types/presses';

import { isBounce, type Contact } from './bounce';
import { distance, isOver } from './gestures';

/** A finger's identifier, or a key's name. */
export type PressId = number | string;

/** A control as it was when a press began on it. `View` is whatever tells one from another. */
export interface PressedControl<View> {
  view: View;
  bounds: Rect;
  /** How far outside it a press may end. */
  slack: number;
  /** Quick presses count between controls that have the same value here. */
  repeats?: boolean | string;
  /** It has a second action, for a press of this length. */
  holdMs?: number;
}

export interface DraggedArea<View> {
  view: View;
  bounds: Rect;
  kind: DragKind;
  pageWidth?: number;
}

export interface Landing<View> {
  id: PressId;
  at: number;
  /** Null for a key or a screen reader. */
  point: Point | null;
  control: PressedControl<View> | null;
  area: DraggedArea<View> | null;
}

/** One finger or key that is down. It loses its `control` or its `area` once it can no longer act there. */
export interface Press<View> extends Landing<View> {
  from: Point | null;
  isBounce: boolean;
  isDragging: boolean;
  /** What it does by lasting this long. */
  wait: { ms: number; action: 'tap' | 'hold' } | null;
}

/** Settles all that depends on how things stood at landing. */
export function beginPress<View>(
  landing: Landing<View>,
  last: Contact | null,
  { repeatGuardMs, holdToPressMs, swiping }: PressSettings,
): Press<View> {
  const { control, area, point } = landing;
  const press: Press<View> = {
    ...landing,
    area: area?.kind === 'pages' && !swiping ? null : area,
    from: point,
    isBounce: isBounce(last, landing, repeatGuardMs),
    isDragging: false,
    wait: null,
  };
  // A tap on the lock says to hold it, so a hold that follows on the same control is no repeat of that tap.
  if (control?.holdMs && (!press.isBounce || control.view === last?.control?.view))
    return { ...press, wait: { ms: control.holdMs, action: 'hold' } };
  if (press.isBounce) return { ...press, control: null };
  if (!control || !point || holdToPressMs === 0) return press;
  // Sliding off is the way to call a hold off, even on a cell.
  const slack = Math.min(control.slack, PRESS.slack);
  return { ...press, control: { ...control, slack }, wait: { ms: holdToPressMs, action: 'tap' } };
}

/** The control that the press would act on from where it is now. */
export function controlUnder<View>({ control, from, point }: Press<View>): PressedControl<View> | null {
  if (!control || !from || !point) return control;
  return distance(from, point) < PRESS.stillness || isOver(point, control.bounds, control.slack)
    ? control
    : null;
}

export function dragOf({ area, from, point }: Press<unknown>): Drag | null {
  return area && from && point && { dx: point.x - from.x, dy: point.y - from.y, point, bounds: area.bounds };
}
