import type { Range } from './limits';

/** Distances are in points. */
export const PRESS = {
  /** The default repeat time, and always the editor's. */
  repeatMs: 350,
  /** How far outside a communicator's control a press may end, and how near the last press a bounce lands. */
  slack: 48,
  /** A finger that goes less far has not moved. */
  stillness: 10,
  /** How far a finger goes across before the pages follow it. */
  pagesFollow: 24,
  flick: 80,
  flickMs: 400,
  /** A slow drag turns the page past a third of it, or past this if that is less. */
  longDrag: 200,
} as const;

export const REPEAT_GUARDS = [0, PRESS.repeatMs, 1000, 2000] as const;
export const HOLD_TO_PRESS: Range = { min: 0, max: 2000, step: 250 };
