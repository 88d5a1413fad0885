import { clamp } from '@/rules/numbers';
import type { Rect, Size } from '@/types/geometry';

export const rightOf = ({ left, width }: Rect) => left + width;
export const bottomOf = ({ top, height }: Rect) => top + height;

export const atOrigin = ({ width, height }: Size): Rect => ({ left: 0, top: 0, width, height });

export const fromEdges = (left: number, top: number, right: number, bottom: number): Rect => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

export const inset = (rect: Rect, by: number) =>
  fromEdges(rect.left + by, rect.top + by, rightOf(rect) - by, bottomOf(rect) - by);

export const shifted = <Shape extends Rect>(shape: Shape, dx: number, dy: number): Shape => ({
  ...shape,
  left: shape.left + dx,
  top: shape.top + dy,
});

export const centredIn = ({ width, height }: Size, box: Rect): Rect => ({
  width,
  height,
  left: box.left + (box.width - width) / 2,
  top: box.top + (box.height - height) / 2,
});

/** Moved by as little as will bring it inside the box. */
export const keptIn = (rect: Rect, box: Rect): Rect => ({
  ...rect,
  left: clamp(rect.left, box.left, rightOf(box) - rect.width),
  top: clamp(rect.top, box.top, bottomOf(box) - rect.height),
});

export const overlapOf = (a: Rect, b: Rect) =>
  fromEdges(
    Math.max(a.left, b.left),
    Math.max(a.top, b.top),
    Math.min(rightOf(a), rightOf(b)),
    Math.min(bottomOf(a), bottomOf(b)),
  );

export const hasArea = ({ width, height }: Size) => width >= 1 && height >= 1;

/** The largest shape of this width over height that the box holds. */
export function contain(aspect: number, box: Size): Size {
  const height = Math.max(1, Math.floor(Math.min(box.height, box.width / aspect)));
  return { height, width: Math.max(1, Math.floor(height * aspect)) };
}

function partsAround(box: Rect, hole: Rect): Rect[] {
  if (!hasArea(overlapOf(box, hole))) return [box];
  const [right, bottom] = [rightOf(box), bottomOf(box)];
  return [
    fromEdges(box.left, box.top, hole.left, bottom),
    fromEdges(rightOf(hole), box.top, right, bottom),
    fromEdges(box.left, box.top, right, hole.top),
    fromEdges(box.left, bottomOf(hole), right, bottom),
  ].filter(hasArea);
}

const holds = (outer: Rect, inner: Rect) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  rightOf(outer) >= rightOf(inner) &&
  bottomOf(outer) >= bottomOf(inner);

/** The largest rectangles in a box that keep clear of every hole. They may overlap each other. */
export function clearParts(box: Rect, holes: Rect[]): Rect[] {
  const parts = holes.reduce((rest, hole) => rest.flatMap((part) => partsAround(part, hole)), [box]);
  parts.sort((a, b) => b.width * b.height - a.width * a.height);
  return parts.filter((part, index) => parts.findIndex((other) => holds(other, part)) === index);
}
