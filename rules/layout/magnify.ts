import type { Rect } from '@/types/geometry';

import { centredIn, keptIn } from './rects';

/** The space that a card may grow into, and the controls that stay drawn above it there. */
export interface Room {
  limit: Rect;
  controls: Rect[];
}

/** A card's place at 1×, and how it is magnified from there. */
export interface Growth {
  from: Rect;
  room: Room;
  factor: number;
}

/** Grows a rectangle about its centre, as far as the limit allows, and keeps it whole inside the limit. */
export function magnify(rect: Rect, limit: Rect, factor: number): Rect {
  if (factor === 1) return rect;
  const width = Math.min(rect.width * factor, limit.width);
  const height = Math.min(rect.height * factor, limit.height);
  return keptIn(centredIn({ width, height }, rect), limit);
}
