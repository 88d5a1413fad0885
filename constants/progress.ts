export const CHART = {
  bandHeight: 80,
  widestBar: 36,
  /** With more columns than this, a small phone has room to name only the first and the last. */
  labelledDays: 5,
} as const;
