import fc from 'fast-check';

import { layOutCard } from '@/rules/layout/card-layout';
import { fitLabel, measureLabel } from '@/rules/layout/label-fit';
import { initialOf } from '@/rules/layout/text-width';

const CARD = { width: 180, height: 260 };
const fit = (label: string, box = CARD) => fitLabel(measureLabel(label), box, 64);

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

describe('on a slot of a 320 pt grid', () => {
  const titled = (label: string) =>
    layOutCard({ width: 58.4, height: 92 }, { label, pictureAspect: 1 }).label;

  it.each(['The playground', 'My birthday party', 'Thanksgiving', 'Halloween costume', 'Grandma’s house'])(
    '“%s” is whole at 12 pt or more',
    (text) => {
      expect(titled(text)).toMatchObject({ text, whole: true, wordsWhole: true });
      expect(titled(text)?.fontSize).toBeGreaterThanOrEqual(12);
    },
  );

  it('squeezes only a title that needs it', () => {
    expect(titled('The zoo')?.squeeze).toBe(1);
    expect(titled('The playground')?.squeeze).toBeLessThan(1);
  });

  it('shortens a word that cannot fit, and never breaks it', () => {
    expect(titled('My Geburtstagsfeier today')).toMatchObject({
      text: expect.stringMatching(/^My Geburts\w*… today$/),
      lines: 3,
    });
  });
});

it.each(['👨‍👩‍👧‍👦', '🇬🇧', '👍🏽', '🏖️', '1️⃣', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', 'E\u0301', 'कि', 'P'])(
  'takes all of %s as a title’s first letter',
  (first) => {
    expect(initialOf(`${first}${first} day`)).toBe(first);
    expect(
      layOutCard({ width: 40, height: 40 }, { label: `${first} day`, pictureAspect: null }).label?.text,
    ).toBe(first);
  },
);
