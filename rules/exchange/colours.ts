import { CARD_COLORS, COLORS } from '@/constants/theme';
import { clamp } from '@/rules/numbers';

const MIN_CONTRAST = 4.5;
const WHITE = [255, 255, 255];

const overWhite = (rgb: number[], alpha: number) =>
  rgb.map((value) => Math.round(255 + (value - 255) * alpha));

/** Red, green and blue as they look on white, from hex, rgb() or rgba(). Anything else is white. */
function parse(colour: string): number[] {
  const text = colour.replace(/\s/g, '');
  const hex = /^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i.exec(text)?.[1];
  const pairs = hex && (hex.length > 4 ? hex : hex.replace(/./g, '$&$&')).match(/../g);
  const numbers = pairs
    ? pairs.map((pair, index) => parseInt(pair, 16) / (index === 3 ? 255 : 1))
    : /^rgba?\((.+)\)$/i.exec(text)?.[1]?.split(',').map(Number);
  if (!numbers || numbers.length < 3 || numbers.some(Number.isNaN)) return WHITE;
  const rgb = numbers.slice(0, 3).map((value) => clamp(value, 0, 255));
  return overWhite(rgb, clamp(numbers[3] ?? 1, 0, 1));
}

/** WCAG's relative luminance, with the flare that it adds before comparing two. */
function brightness(rgb: number[]): number {
  const [red = 0, green = 0, blue = 0] = rgb.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const DARKEST_CARD = MIN_CONTRAST * brightness(parse(COLORS.ink));

/** The one form that every Open Board reader takes. It is also safe to put in a style. */
export const asRgb = (colour: string) => `rgb(${parse(colour).join(', ')})`;

/** Another app's colour for a card, lightened if the label would not read on it. */
export function cardColour(colour: string): string {
  if (!colour) return CARD_COLORS.white;
  let rgb = parse(colour);
  while (brightness(rgb) < DARKEST_CARD) rgb = overWhite(rgb, 0.6);
  return `#${rgb.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
