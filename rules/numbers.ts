import type { Range } from '@/constants/limits';

export const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** The nearest step of the range, free of floating-point dust such as 0.30000000000000004. */
export function snapToRange(value: number, { min, max, step }: Range): number {
  return Number(clamp(Math.round(value / step) * step, min, max).toFixed(2));
}

export const toPercent = (fraction: number) => Math.round(fraction * 100);

export const countTo = (length: number) => Array.from({ length }, (_, index) => index);

/** Whether `now` lies in the span after `start`. A clock that was set back ends the span. */
export const isWithin = (now: number, start: number, span: number) => now >= start && now < start + span;
