import { metricsFor } from '@/hooks/use-metrics';
import { bottomOf, rightOf } from '@/rules/layout/rects';
import type { Rect } from '@/types/geometry';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];

export const metricsOf = (width: number, height: number) => metricsFor({ width, height }, NO_INSETS);

const DUST = 0.01;

export const liesIn = (inner: Rect, outer: Rect) =>
  inner.left >= outer.left - DUST &&
  inner.top >= outer.top - DUST &&
  rightOf(inner) <= rightOf(outer) + DUST &&
  bottomOf(inner) <= bottomOf(outer) + DUST;
