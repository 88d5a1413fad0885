export const PAGING = {
  /** A cubic Bézier curve that starts at speed, as a page does that a finger has let go of. */
  easing: [0.33, 1, 0.68, 1],
  /** The share of a drag that the first and the last page follow when there is nothing beyond them. */
  giveAtEnds: 0.3,
  /** How long nothing must be touched or said before the carousel takes over. */
  restMs: 4000,
} as const;
