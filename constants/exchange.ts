const MEGABYTE = 1024 * 1024;

// A file past any of these is neither read nor written.
export const MAX_FILE_BYTES = 2048 * MEGABYTE;
export const MAX_ENTRY_BYTES = 50 * MEGABYTE;
export const MAX_FILE_CELLS = 50_000;

/** Enough for speech: five minutes take 14 MB. */
export const WAV_SAMPLE_RATE = 24_000;
/** The rate of a browser's recordings. Leaving the halving to the browser takes half as long again. */
export const DECODING_RATE = 2 * WAV_SAMPLE_RATE;

/** In points. */
export const PAPERS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } } as const;
export const PRINT_MARGIN = 36;
export const PRINT_COLORS = { paper: '#FFFFFF', rule: '#6B7280', note: '#4B5563' } as const;
