import fc from 'fast-check';

import { clamp, countTo } from '@/rules/numbers';
import type { Rect } from '@/types/geometry';
import type { Point } from '@/types/presses';

/** What a touch screen reports of one finger, this long after its last report of any. */
export interface RawTouch {
  type: 'down' | 'move' | 'up';
  id: number;
  point: Point;
  afterMs: number;
}

const [PALM, FINGER] = [0, 1];

interface Stroke {
  dx?: number;
  dy?: number;
  ms?: number;
  afterMs?: number;
  id?: number;
}

/** One straight touch. Left alone, it is a clean tap a second after the last. */
export function stroke(
  from: Point,
  { dx = 0, dy = 0, ms = 60, afterMs = 1000, id = FINGER }: Stroke = {},
): RawTouch[] {
  const steps = dx || dy ? 4 : 0;
  const along = (part: number) => ({ x: from.x + dx * part, y: from.y + dy * part });
  const stepMs = ms / (steps + 1);
  return [
    { type: 'down', id, point: from, afterMs },
    ...countTo(steps).map((step) => ({
      type: 'move' as const,
      id,
      point: along((step + 1) / steps),
      afterMs: stepMs,
    })),
    { type: 'up', id, point: along(1), afterMs: stepMs },
  ];
}

export const middleOf = ({ left, top, width, height }: Rect) => ({
  x: left + width / 2,
  y: top + height / 2,
});

/** A palm lands and settles. */
export const restPalm = (point: Point) => stroke(point, { id: PALM, dx: 6, dy: 20, ms: 500 }).slice(0, -1);
export const liftPalm = (point: Point) => stroke(point, { id: PALM, dx: 6, dy: 20, ms: 500 }).slice(-1);

const between = (min: number, max: number) => fc.integer({ min, max });
const shift = (most: number) => fc.record({ length: between(0, most), degrees: between(0, 359) });

/** How one press goes wrong: it is slow, it drifts, and the finger comes down again. */
const tremor = fc.record({
  percentAcross: between(15, 85),
  percentDown: between(15, 85),
  pauseMs: between(400, 2000),
  ms: fc.oneof(between(40, 400), between(400, 3000)),
  drift: shift(80),
  bounces: fc.array(fc.record({ gapMs: between(30, 110), ms: between(20, 100), off: shift(30) }), {
    maxLength: 2,
  }),
  lastBounceMs: between(20, 1000),
});
export type Tremor = typeof tremor extends fc.Arbitrary<infer Value> ? Value : never;

export const tremors = (seed: number, count: number) =>
  fc.sample(fc.noBias(tremor), { seed, numRuns: count });

/** The fastest that a drift goes, in points a millisecond. */
const DRIFT_SPEED = 0.1;

function shifted({ x, y }: Point, length: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return { x: x + length * Math.cos(angle), y: y + length * Math.sin(angle) };
}

/** One meant press on a control. Its drift stays on the control; its bounces land where they will. */
export function unsteadyPress({ left, top, width, height }: Rect, how: Tremor): RawTouch[] {
  const from = { x: left + (width * how.percentAcross) / 100, y: top + (height * how.percentDown) / 100 };
  const drifted = shifted(from, Math.min(how.drift.length, how.ms * DRIFT_SPEED), how.drift.degrees);
  const end = {
    x: clamp(drifted.x, left + 1, left + width - 1),
    y: clamp(drifted.y, top + 1, top + height - 1),
  };
  return [
    ...stroke(from, { dx: end.x - from.x, dy: end.y - from.y, ms: how.ms, afterMs: how.pauseMs }),
    ...how.bounces.flatMap(({ gapMs, ms, off }, index) =>
      stroke(shifted(end, off.length, off.degrees), {
        afterMs: gapMs,
        ms: index === how.bounces.length - 1 ? how.lastBounceMs : ms,
      }),
    ),
  ];
}
