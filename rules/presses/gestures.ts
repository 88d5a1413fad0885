import { PRESS } from '@/constants/presses';
import type { Rect } from '@/types/geometry';
import type { Drag, DragKind, Point } from '@/types/presses';

type Travel = Pick<Drag, 'dx' | 'dy'>;

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const isOver = ({ x, y }: Point, { left, top, width, height }: Rect, slack = 0) =>
  x >= left - slack && x <= left + width + slack && y >= top - slack && y <= top + height + slack;

const goesAcross = ({ dx, dy }: Travel) => Math.abs(dx) >= 2 * Math.abs(dy);

/** A flick, or a drag that has gone far enough. A slow drift is neither. */
export function isSwipe(travel: Travel, durationMs: number, pageWidth: number): boolean {
  const across = Math.abs(travel.dx);
  const isFlick = across >= PRESS.flick && durationMs <= PRESS.flickMs;
  return goesAcross(travel) && (isFlick || across > Math.min(pageWidth / 3, PRESS.longDrag));
}

/** What a finger that is not yet dragging an area means by it. On a slider its first direction decides. */
export function dragIntent(kind: DragKind, travel: Travel): 'drag' | 'scroll' | 'unsure' {
  const { dx, dy } = travel;
  if (kind === 'pages') return Math.abs(dx) >= PRESS.pagesFollow && goesAcross(travel) ? 'drag' : 'unsure';
  if (Math.hypot(dx, dy) < PRESS.stillness) return 'unsure';
  return kind === 'handle' || Math.abs(dx) > Math.abs(dy) ? 'drag' : 'scroll';
}
