import { GRID_SIDE } from '@/constants/limits';
import type { Rect, Size } from '@/types/geometry';

const TALLEST_SLOT = 1.9;

/** Each place depends on the area alone, so nothing moves when a story is hidden. */
export function gridLayout(area: Size) {
  const gap = Math.min(area.width, area.height) < 300 ? 2 : Math.min(area.width, area.height) < 600 ? 6 : 12;
  const share = (length: number) => (length - (GRID_SIDE - 1) * gap) / GRID_SIDE;
  const width = share(area.width);
  const height = Math.min(share(area.height), width * TALLEST_SLOT);
  const top = (area.height - GRID_SIDE * (height + gap) + gap) / 2;
  return {
    row: (row: number): Rect => ({ left: 0, top: top + row * (height + gap), width: area.width, height }),
    slot: (row: Rect, column: number): Rect => ({
      left: column * (width + gap),
      top: row.top,
      width,
      height: row.height,
    }),
  };
}
