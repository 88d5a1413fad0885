import { COLORS } from '@/constants/theme';

/** What a `#RRGGBB` colour looks like at this opacity over the app's ground. */
export function blendOnGround(colour: string, opacity: number): [number, number, number] {
  const channel = (hex: string, index: number) => parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16);
  const mix = (index: number) =>
    Math.round(channel(colour, index) * opacity + channel(COLORS.ground, index) * (1 - opacity));
  return [mix(0), mix(1), mix(2)];
}
