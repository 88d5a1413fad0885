import type { Rect } from '@/types/geometry';

export const SKETCH_SIZE = { width: 390, height: 844 };

const rect = (left: number, top: number, width: number, height: number): Rect => ({
  left,
  top,
  width,
  height,
});

// As on the real screens, each control lies where another will be after it has been pressed.
const PLACES: [RegExp, Rect][] = [
  [/^(home|back)$/, rect(8, 8, 48, 48)],
  [/^lock$/, rect(334, 8, 48, 48)],
  [/^search$/, rect(12, 64, 366, 48)],
  [/^touch-switch$/, rect(0, 64, 390, 780)],
  [/^cancel$/, rect(310, 170, 48, 48)],
  [/^set-arrows$/, rect(12, 120, 366, 225)],
  [/^set-pages$/, rect(12, 360, 366, 225)],
  [/^set-swipe$/, rect(12, 600, 366, 225)],
  [/^slot-1$/, rect(12, 120, 180, 700)],
  [/^pages$/, rect(0, 64, 390, 720)],
  [/^cell-\d+$/, rect(67, 200, 256, 450)],
  [/^next$/, rect(330, 300, 56, 250)],
  [/^rate-slider$/, rect(80, 400, 230, 48)],
  [/^tracking$/, rect(24, 500, 342, 48)],
];

/** Jest lays nothing out, so this says roughly where the controls that its touches need would lie. */
export const sketchedBounds = (testID = ''): Rect =>
  PLACES.find(([name]) => name.test(testID))?.[1] ?? rect(-999, -999, 0, 0);
