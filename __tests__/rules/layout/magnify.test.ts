import fc from 'fast-check';

import { MAGNIFICATIONS } from '@/constants/limits';
import { layOutCard, type CardContent } from '@/rules/layout/card-layout';
import { gridLayout, magnifyRow } from '@/rules/layout/grid-layout';
import { layOutMagnifiedCard } from '@/rules/layout/magnified-card';
import { magnify, type Growth } from '@/rules/layout/magnify';
import { atOrigin, hasArea, overlapOf, rightOf, shifted } from '@/rules/layout/rects';
import { stageLayout, type StageNeeds } from '@/rules/layout/stage-layout';
import { layOutTile, magnifyTile, tilePlaces } from '@/rules/layout/tile-layout';
import { STYLES, type Style } from '@/types/story';

import { SCREENS, liesIn, metricsOf } from '../../support/screen-sizes';
import { present } from '../../support/test-app';

const FACTORS = MAGNIFICATIONS.filter((factor) => factor > 1);
const SENTENCE = 'We went to the playground';
const CONTENTS: CardContent[] = [
  '',
  'I',
  SENTENCE,
  'We went to the Natural History Museum and saw an extraordinarily large dinosaur!',
  '昨日は家族みんなで動物園に行きました。',
  'W'.repeat(80),
].flatMap((label) => [null, 1, 4 / 3, 9 / 16, 3].map((pictureAspect) => ({ label, pictureAspect })));

function stageOf(width: number, height: number, style: Style, changes: Partial<StageNeeds> = {}) {
  const usual = { style, hasArrows: style === 'arrows', hasFooter: true };
  return stageLayout({ ...metricsOf(width, height), width, height, ...usual, ...changes });
}

/** Each way in which a magnified card breaks a promise. */
function faultsOf(content: CardContent, growth: Growth): string[] {
  const { from, room, factor } = growth;
  const card = magnify(from, room.limit, factor);
  const usual = layOutCard(from, content);
  const { picture, label } = layOutMagnifiedCard(content, growth);
  const parts = [picture, label]
    .filter((part) => part !== null)
    .map((part) => shifted(part, card.left, card.top));
  const grownBy = (side: 'width' | 'height') =>
    Math.abs(card[side] - Math.min(from[side] * factor, room.limit[side])) < 0.01;
  const promises = {
    'the card grows by the factor, as far as there is room': grownBy('width') && grownBy('height'),
    'the card is larger': card.width * card.height > from.width * from.height,
    'the card is whole on the screen': liesIn(card, room.limit),
    'the picture is no smaller':
      (picture?.width ?? 0) >= (usual.picture?.width ?? 0) &&
      (picture?.height ?? 0) >= (usual.picture?.height ?? 0),
    'the label is no smaller': (label?.fontSize ?? 0) >= (usual.label?.fontSize ?? 0),
    'the label says no less':
      !(usual.label?.whole && !label?.whole) && !(usual.label?.wordsWhole && !label?.wordsWhole),
    'both are on the card': parts.every((part) => liesIn(part, card)),
    'neither covers the other': !(picture && label && hasArea(overlapOf(picture, label))),
    'no control covers either': !parts.some((part) =>
      room.controls.some((control) => hasArea(overlapOf(part, control))),
    ),
  };
  return Object.entries(promises).flatMap(([promise, kept]) =>
    kept ? [] : `${promise}: ${JSON.stringify({ content, from, factor })}`,
  );
}

describe.each(SCREENS)('on a $width×$height screen, at every factor', ({ width, height }) => {
  const { body, gutter, landscape, scale, target } = metricsOf(width, height);
  const area = { width: body.width - 2 * gutter, height: body.height - gutter };
  const rows = gridLayout(area);

  it.each(STYLES)('a cell in %s keeps every promise, also with buttons and a talk bar', (style) => {
    const stages = [
      stageOf(width, height, style),
      stageOf(width, height, style, { hasArrows: true, height: height - 64 }),
    ];
    const growths = stages.flatMap(({ columns, room }) =>
      columns.flatMap((from) => FACTORS.map((factor) => ({ from, room, factor }))),
    );
    expect(growths.flatMap((growth) => CONTENTS.flatMap((content) => faultsOf(content, growth)))).toEqual([]);
  });

  it('a slot keeps every promise', () => {
    const room = { limit: atOrigin(area), controls: [] };
    const growths = rows.flatMap(({ slots }, index) =>
      FACTORS.map((factor) => ({ from: present(slots[index]), room, factor })),
    );
    expect(growths.flatMap((growth) => CONTENTS.flatMap((content) => faultsOf(content, growth)))).toEqual([]);
  });

  it.each([1, 3, 5])('a scanned row of %i has larger pictures and larger titles', (count) => {
    const content = { label: 'The park', pictureAspect: 1 };
    for (const factor of FACTORS) {
      for (const { row, slots } of rows) {
        const from = present(slots[0]);
        const usual = layOutCard(from, content);
        const large = magnifyRow(row, count, area, factor);
        const limit = present(large.slots[count - 1]);
        const { picture, label } = layOutMagnifiedCard(content, {
          from,
          room: { limit, controls: [] },
          factor,
        });
        expect([liesIn(large.row, atOrigin(area)), liesIn(limit, large.row)]).toEqual([true, true]);
        expect(present(picture).width).toBeGreaterThan(1.3 * present(usual.picture).width);
        expect(present(label).fontSize).toBeGreaterThan(1.3 * present(usual.label).fontSize);
      }
    }
  });

  it('a Library tile has a larger thumbnail and a larger name', () => {
    const shelves = { width: area.width, height: area.height - 2 * target };
    for (const factor of FACTORS) {
      for (const { place } of tilePlaces(shelves, gutter, landscape)) {
        const usual = layOutTile(place, scale);
        const large = magnifyTile(usual, magnify(place, atOrigin(shelves), factor), factor);
        expect(large.side).toBeGreaterThan(usual.side);
        expect(large.nameSize).toBeGreaterThan(usual.nameSize);
      }
    }
  });
});

it('keeps every promise for any label and photo on any screen', () => {
  const anyCase = fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 320, max: 1400 }),
    style: fc.constantFrom(...STYLES),
    factor: fc.constantFrom(...FACTORS),
    label: fc.oneof(fc.lorem({ maxCount: 10 }), fc.string({ unit: 'grapheme', maxLength: 80 })),
    pictureAspect: fc.option(fc.integer({ min: 20, max: 500 }).map((percent) => percent / 100)),
  });
  const property = fc.property(anyCase, ({ width, height, style, factor, ...content }) => {
    const { columns, room } = stageOf(width, height, style);
    expect(faultsOf(content, { from: present(columns.at(-1)), room, factor })).toEqual([]);
  });
  fc.assert(property, { seed: 12, numRuns: 500 });
});

function atThreeTimes(width: number, height: number, style: Style, pictureAspect: number) {
  const { columns, room } = stageOf(width, height, style);
  const from = present(columns.at(-1));
  const content = { label: SENTENCE, pictureAspect };
  const [usual, large] = [layOutCard(from, content), layOutMagnifiedCard(content, { from, room, factor: 3 })];
  const [picture, label] = [present(large.picture), present(large.label)];
  return {
    card: magnify(from, room.limit, 3),
    leastGain: Math.min(
      picture.width / present(usual.picture).width,
      label.fontSize / present(usual.label).fontSize,
    ),
    sideBySide: label.left >= rightOf(picture),
  };
}

it('grows a phone’s Arrows card past the arrows, with its picture and its sentence', () => {
  const { card, leastGain } = atThreeTimes(390, 844, 'arrows', 4 / 3);
  expect(card).toEqual({ left: 8, top: 8, width: 374, height: 828 });
  expect(leastGain).toBeGreaterThan(1.35);
});

it('puts picture and label side by side where that makes both larger', () => {
  const { sideBySide, leastGain } = atThreeTimes(844, 390, 'swipe', 1);
  expect(sideBySide).toBe(true);
  expect(leastGain).toBeGreaterThan(1.45);
});

it('gives a photo 640 pt or more of a tablet’s page at 1×', () => {
  const card = present(stageOf(1024, 768, 'pages').columns[0]);
  expect(layOutCard(card, { label: SENTENCE, pictureAspect: 4 / 3 }).picture?.width).toBeGreaterThanOrEqual(
    640,
  );
});

const at = (left: number, top: number, width = 100, height = 80) => ({ left, top, width, height });

it.each([
  ['leaves a cell alone at 1×', at(200, 160), 1, at(200, 160)],
  ['grows a cell about its centre', at(200, 160), 2.5, at(125, 100, 250, 200)],
  ['keeps the first corner slot whole at 3×', at(0, 0), 3, at(0, 0, 300, 240)],
  ['keeps the last corner slot whole at 3×', at(400, 320), 3, at(200, 160, 300, 240)],
  ['grows a large cell no further than the screen', at(50, 40, 400, 320), 3, at(0, 0, 500, 400)],
])('%s', (_name, rect, factor, magnified) => {
  expect(magnify(rect, at(0, 0, 500, 400), factor)).toEqual(magnified);
});
