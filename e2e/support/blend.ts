import { COLORS } from '@/constants/theme';

import type { Rgb } from './pixels';

/** What a `#RRGGBB` colour looks like at this opacity over the app's ground. */
export function blendOnGround(colour: string, opacity: number): Rgb {
  const [top, under] = [Buffer.from(colour.slice(1), 'hex'), Buffer.from(COLORS.ground.slice(1), 'hex')];
  const mix = (channel: number) =>
    top.readUInt8(channel) * opacity + under.readUInt8(channel) * (1 - opacity);
  return [mix(0), mix(1), mix(2)];
}
