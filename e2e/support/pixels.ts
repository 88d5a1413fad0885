import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

export type Rgb = [r: number, g: number, b: number];

/** Blending rounds each channel, and not every renderer rounds the same way. */
const TOLERANCE = 2;

/** From its bytes, or from the path of its file. */
export function readPng(source: Buffer | string): PNG {
  return PNG.sync.read(typeof source === 'string' ? readFileSync(source) : source);
}

/** How much of the image has this colour, from 0 to 1. */
export function shareOfColour({ data, width, height }: PNG, colour: Rgb): number {
  let count = 0;
  for (let at = 0; at < data.length; at += 4)
    if (colour.every((value, channel) => Math.abs(data.readUInt8(at + channel) - value) <= TOLERANCE))
      count += 1;
  return count / (width * height);
}
