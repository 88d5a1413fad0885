import { CARD_COLORS, COLORS } from '@/constants/theme';

/** As WCAG 2 defines it. */
function luminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

it.each(Object.entries(CARD_COLORS))('a label reads at 4.5:1 on a %s card', (_name, color) => {
  expect((luminance(color) + 0.05) / (luminance(COLORS.ink) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
