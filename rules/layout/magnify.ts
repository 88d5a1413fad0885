import type { Rect, Size } from '@/types/geometry';

import { clamp } from '@/rules/numbers';

/** Grows a rectangle about its centre, as far as the area allows, and keeps it whole inside the area. */
export function magnify(rect: Rect, area: Size, factor: number): Rect {
  if (factor === 1) return rect;
  const width = Math.min(rect.width * factor, area.width);
  const height = Math.min(rect.height * factor, area.height);
  return {
    width,
    height,
    left: clamp(rect.left - (width - rect.width) / 2, 0, area.width - width),
    top: clamp(rect.top - (height - rect.height) / 2, 0, area.height - height),
  };
}
