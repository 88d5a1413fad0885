import { GRID_SIDE } from '@/constants/limits';
import { countTo } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';

import { atOrigin, centredIn, keptIn } from './rects';

export interface RowPlaces {
  row: Rect;
  slots: Rect[];
}

const TALLEST_SLOT = 1.9;

function gapIn({ width, height }: Size) {
  const side = Math.min(width, height);
  return side < 340 ? 3 : side < 600 ? 6 : 12;
}

const shareOf = (length: number, count: number, gap: number) => (length - (count - 1) * gap) / count;
const spanOf = (length: number, count: number, gap: number) => count * (length + gap) - gap;

/** Each place depends on the area alone, so nothing moves when a story is hidden. */
export function gridLayout(area: Size): RowPlaces[] {
  const gap = gapIn(area);
  const width = shareOf(area.width, GRID_SIDE, gap);
  const height = Math.min(shareOf(area.height, GRID_SIDE, gap), width * TALLEST_SLOT);
  const margin = (area.height - spanOf(height, GRID_SIDE, gap)) / 2;
  return countTo(GRID_SIDE).map((index) => {
    const row = { left: 0, top: margin + index * (height + gap), width: area.width, height };
    return {
      row,
      slots: countTo(GRID_SIDE).map((column) => ({ ...row, left: column * (width + gap), width })),
    };
  });
}

/**
 * A row already spans the screen, so its `count` stories close up and run on to more lines, in reading
 * order: as many as let them grow the most.
 */
export function magnifyRow(row: Rect, count: number, area: Size, factor: number): RowPlaces {
  const gap = gapIn(area);
  const usualWidth = shareOf(area.width, GRID_SIDE, gap);
  // A tall slot has height to spare: it is its width that keeps a title small.
  const neededHeight = Math.min(row.height, usualWidth * 1.2);
  const { columns, lines, width, height } = countTo(count)
    .map((fewer) => {
      const columns = count - fewer;
      const lines = Math.ceil(count / columns);
      const width = Math.min(usualWidth * factor, shareOf(area.width, columns, gap));
      const height = Math.min(row.height * factor, shareOf(area.height, lines, gap));
      return { columns, lines, width, height, gain: Math.min(width / usualWidth, height / neededHeight) };
    })
    // Fewer lines are easier to take in, so one more must be worth it.
    .reduce((best, way) => (way.gain > best.gain * 1.1 ? way : best));
  const size = { width: spanOf(width, columns, gap), height: spanOf(height, lines, gap) };
  const grown = keptIn(centredIn(size, row), atOrigin(area));
  const slots = countTo(count).map((index) => ({
    left: grown.left + (index % columns) * (width + gap),
    top: grown.top + Math.floor(index / columns) * (height + gap),
    width,
    height,
  }));
  return { row: grown, slots };
}
