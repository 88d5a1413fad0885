import { COLORS, RADIUS } from '@/constants/theme';

import type { MiniGapsProps } from './mini-gaps';
import { MINI_SLOT, cornerOf } from './mini-places';

/** One path for them all, since a view for each slows a browser's launch. */
export function MiniGaps({ indexes, side }: MiniGapsProps) {
  const radius = Math.min((100 * RADIUS.mini) / side, MINI_SLOT / 2);
  const edge = MINI_SLOT - 2 * radius;
  const corner = (across: number, down: number) =>
    `a${radius} ${radius} 0 0 1 ${across * radius} ${down * radius}`;
  const outline = `h${edge}${corner(1, 1)}v${edge}${corner(-1, 1)}h${-edge}${corner(-1, -1)}v${-edge}${corner(1, -1)}z`;
  const outlines = indexes.map(cornerOf).map(({ x, y }) => `M${x + radius} ${y}${outline}`);
  return (
    <svg viewBox="0 0 100 100" width="100%" height="100%">
      <path d={outlines.join('')} fill={COLORS.panel} />
    </svg>
  );
}
