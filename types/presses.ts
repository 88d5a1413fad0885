import type { Rect } from './geometry';

export interface Point {
  x: number;
  y: number;
}

/** In the milliseconds of the device's own events, which say when they happened however late they arrive. */
export interface PressTimes {
  beganAt: number;
  endedAt: number;
}

/** Pages are swiped, a slider is set by a drag across or a tap, and a handle is dragged any way. */
export type DragKind = 'pages' | 'slider' | 'handle';

export interface Drag {
  /** How far the finger is from where it landed. */
  dx: number;
  dy: number;
  point: Point;
  /** Where the dragged area lay when the finger landed. */
  bounds: Rect;
}

export interface PressSettings {
  repeatGuardMs: number;
  holdToPressMs: number;
  swiping: boolean;
}
