import type { Rect, Size } from '@/types/geometry';

/** Room around a card for its ring. */
export const RING_ROOM = 8;

const TALLEST_CARD = 1.9;

/** A card in a column of `area`, centred and never a sliver. */
export function cardInColumn(area: Size, left: number, width: number): Rect {
  const height = Math.min(area.height, width * TALLEST_CARD);
  return { left, width, height, top: (area.height - height) / 2 };
}

export const insideRing = ({ width, height }: Size): Size => ({
  width: width - 2 * RING_ROOM,
  height: height - 2 * RING_ROOM,
});
