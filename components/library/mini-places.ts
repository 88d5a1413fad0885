import { stylesBy } from '@/components/ui/styles-by';
import { GRID_SIDE } from '@/constants/limits';
import { RADIUS } from '@/constants/theme';

/** The side of a slot in a small Home Grid, as a percentage of the grid. */
export const MINI_SLOT = 17.6;
const PITCH = (100 - MINI_SLOT) / (GRID_SIDE - 1);

export type MiniPlace = Record<'left' | 'top' | 'width' | 'height', `${number}%`>;

export const cornerOf = (index: number) => ({
  x: (index % GRID_SIDE) * PITCH,
  y: Math.floor(index / GRID_SIDE) * PITCH,
});

export function placeOf(index: number): MiniPlace {
  const { x, y } = cornerOf(index);
  return { left: `${x}%`, top: `${y}%`, width: `${MINI_SLOT}%`, height: `${MINI_SLOT}%` };
}

export const placed = stylesBy((index: number) => ({
  ...placeOf(index),
  position: 'absolute',
  borderRadius: RADIUS.mini,
}));
