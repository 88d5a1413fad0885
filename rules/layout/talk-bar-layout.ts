import { MAGNIFICATIONS } from '@/constants/limits';
import { SPACE, WIDE_SCREEN } from '@/constants/theme';
import type { Rect, Size } from '@/types/geometry';

import { atOrigin, fromEdges } from './rects';

/** The tools keep to a fixed width, and the phrases share the rest. A magnified button grows upward. */
export function talkBarLayout(size: Size, target: number, tools: number, phrases: number) {
  const bar = atOrigin(size);
  const isWide = size.width >= WIDE_SCREEN;
  const gap = isWide ? SPACE.s : SPACE.xs;
  const toolPitch = phrases === 0 ? (size.width + gap) / tools : (isWide ? 2 * target : target) + gap;
  const phrasePitch = (size.width + gap - tools * toolPitch) / Math.max(phrases, 1);
  return {
    bar,
    limit: fromEdges(0, size.height * (1 - Math.max(...MAGNIFICATIONS)), size.width, size.height),
    placeOf: (index: number): Rect =>
      index < tools
        ? { ...bar, left: index * toolPitch, width: toolPitch - gap }
        : { ...bar, left: tools * toolPitch + (index - tools) * phrasePitch, width: phrasePitch - gap },
  };
}
