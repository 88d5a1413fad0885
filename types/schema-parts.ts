import * as v from 'valibot';

/** Finite, since JSON would store NaN and Infinity as null. */
export const finiteNumber = v.pipe(v.number(), v.finite());

export const between = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const wholeFrom = (min: number) => v.pipe(v.number(), v.integer(), v.minValue(min));
