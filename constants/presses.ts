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

/** Wide enough to show around a fingertip. Its dark edge sets it off from a card and from the ground alike. */
export const HOLD_RING = { size: 112, width: 14, edge: 3, segments: 36 } as const;

/** Half a slider's thumb, whose middle stops this far short of each end. */
export const SLIDER_INSET = 12;
