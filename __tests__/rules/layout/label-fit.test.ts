import fc from 'fast-check';

import { fitLabel } from '@/rules/layout/label-fit';

const CARD = { width: 180, height: 260 };
const fit = (label: string, box = CARD) => fitLabel(label, box, 12, 64);

it('draws a short label at the largest size', () => {
  expect(fit('Hi')).toMatchObject({ fontSize: 64, lines: 1, whole: true });
});

it('shrinks a long word rather than break it', () => {
  const { fontSize, lines } = fit('Grandmother');
  expect([fontSize < 64, lines]).toEqual([true, 1]);
});

it('gives each typed line a line', () => {
  expect(fit('a\nb\nc').lines).toBe(3);
});

it.each([
  ['English', 'We all went to the big park '],
  ['one unbroken word', 'W'],
  ['Arabic', 'ذهبنا إلى الحديقة '],
  ['Japanese', '公園に行きました。'],
  ['emoji', '🐕'],
])('fits 80 characters of %s on a small phone’s card', (_name, piece) => {
  const { whole, lines, lineHeight } = fit([...piece.repeat(80)].slice(0, 80).join(''));
  expect(whole).toBe(true);
  expect(lines * lineHeight).toBeLessThanOrEqual(CARD.height);
});

it('says when a label cannot fit, and gives the lines that do', () => {
  expect(fit('word '.repeat(16), { width: 40, height: 32 })).toMatchObject({ whole: false, lines: 2 });
});

it('stays between the sizes asked for, for any label in any box', () => {
  const anyBox = fc.record({ width: fc.nat(1200), height: fc.nat(1200) });
  const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), anyBox, (label, box) => {
    const { fontSize, lines } = fit(label, box);
    expect(fontSize).toBeGreaterThanOrEqual(12);
    expect(fontSize).toBeLessThanOrEqual(64);
    expect(lines).toBeGreaterThanOrEqual(1);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});
