export const GRID_SIDE = 5;
export const SLOT_COUNT = GRID_SIDE * GRID_SIDE;
export const CELLS_PER_STORY = 8;

export const MAX_LABEL_LENGTH = 80;
export const MAX_SPOKEN_LENGTH = 300;
export const MAX_PASTE_LENGTH = 20_000;
export const MAX_UNDO_STEPS = 50;
export const MAX_RECORDING_MS = 5 * 60_000;
export const MAX_SHARED_CELLS = 48;
export const SHOW_EVERYTHING_MS = 12 * 3_600_000;
export const LOG_DAYS = 30;

export const CODE_LENGTH = 4;
export const MAX_WRONG_CODES = 5;

export interface Range {
  min: number;
  max: number;
  step: number;
}

export const DIM_OPACITY: Range = { min: 0.05, max: 0.95, step: 0.05 };
export const SPEECH_RATE: Range = { min: 0.5, max: 1.5, step: 0.1 };
export const SCAN_INTERVAL_MS: Range = { min: 500, max: 5000, step: 250 };
/** In these three, 0 is off. */
export const HOLD_TO_PRESS_MS: Range = { min: 0, max: 2000, step: 250 };
export const REPEAT_GUARDS_MS = [0, 350, 1000, 2000] as const;
export const SCAN_PAUSES_MS = [0, 5000, 15_000, 30_000, 60_000] as const;
export const MAGNIFICATIONS = [1, 1.5, 2, 2.5, 3] as const;
