import fc from 'fast-check';

import { CARD_COLORS } from '@/constants/theme';
import { mediaOf } from '@/rules/story/media';
import { everyCell } from '@/rules/story/story';
import { PLAN_KINDS, STYLES, VISIBILITIES, type BinnedPage, type Cell, type Story } from '@/types/story';

import { photoRecord, recording } from './exchanging';
import { editContext, makeCell, makeContent, makeStory } from './stories';

const PHOTOS = ['a.webp', 'b.webp', 'c.png', 'unused.webp'];
const RECORDINGS = ['d.m4a', 'e.wav'];
/** A zip's own signatures, which a careless reader takes for the end of an entry. */
const SIGNATURES = ['PK\x03\x04', 'PK\x07\x08', 'PK\x05\x06'];

const text = fc.oneof(
  fc.constantFrom('', ' spaced ', '<b>"Hi"</b>\\', 'שלום 🐕', '\ud83d', '{{title}}', '\ufeffmark'),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
);
const mask = {
  visibility: fc.constantFrom(...VISIBILITIES),
  dimOpacity: fc.constantFrom(null, 0.05, 0.95),
  dimmedActive: fc.constantFrom(null, true, false),
};
const imageId = fc.constantFrom(null, 'library:1f31e', ...PHOTOS.slice(0, -1));
const audio = fc.constantFrom(null, ...RECORDINGS.map(recording));

const filledCell = fc.record({
  ...mask,
  label: text,
  spokenText: text,
  imageId,
  audio,
  isCore: fc.boolean(),
  outsidePlan: fc.boolean(),
  bgColor: fc.constantFrom(...Object.values(CARD_COLORS)),
  // A number, until every cell has an id.
  linkCellId: fc.option(fc.nat(200).map(String), { freq: 2 }),
});
const cells = (minLength: number, maxLength: number) =>
  fc.array<Partial<Cell>>(fc.oneof(filledCell, filledCell, fc.record(mask)), { minLength, maxLength });

const storyPlan = fc.record({
  ...mask,
  style: fc.constantFrom(...STYLES),
  title: text,
  spokenText: text,
  audio,
  coverImageId: imageId,
  deletedAt: fc.constantFrom(null, null, editContext.now),
  plan: fc.option(fc.record({ kind: fc.constantFrom(...PLAN_KINDS), step: fc.integer({ min: 1, max: 8 }) })),
  line: cells(8, 14),
  sides: fc.array(cells(1, 5), { maxLength: 2 }),
  binned: fc.array(cells(1, 2), { maxLength: 3 }),
});

/** Stories that link to each other, with every kind of page, and the bytes of their files. */
export const anyLibrary = fc
  .record({
    plans: fc.array(storyPlan, { maxLength: 5 }),
    settings: fc.record({
      voice: fc.constantFrom('male', 'female'),
      scanning: fc.boolean(),
      phrases: fc.tuple(text, text, text),
    }),
    contents: fc.array(fc.tuple(fc.uint8Array({ maxLength: 300 }), fc.constantFrom(...SIGNATURES)), {
      minLength: 6,
    }),
  })
  .map(({ plans, settings, contents }) => {
    const stories = plans.map(({ line: lineCells, sides, binned, ...rest }, index): Story => {
      const line = lineCells.map(makeCell);
      const origins: BinnedPage['origin'][] = [
        { kind: 'extra', after: line.slice(8).map(({ id }) => id) },
        { kind: 'side', order: 7 },
      ];
      return makeStory(rest.style, {
        ...rest,
        slotIndex: 24 - 5 * index,
        line,
        sidePages: sides.map((page, order) => ({
          id: editContext.newId(),
          order,
          cells: page.map(makeCell),
        })),
        binnedPages: binned.map((page, at) => ({
          id: editContext.newId(),
          deletedAt: `2027-01-0${at + 1}T09:00:00.000Z`,
          cells: page.map(makeCell),
          origin: origins[at] ?? { kind: 'base', index: 2 },
        })),
      });
    });
    const all = stories.flatMap(everyCell);
    for (const cell of all)
      cell.linkCellId &&= all[Number(cell.linkCellId) % (all.length + 1)]?.id ?? 'deleted';
    const files = [...PHOTOS, ...RECORDINGS.filter((name) => stories.flatMap(mediaOf).includes(name))].map(
      (name, at) => {
        const [bytes = [], signature] = contents[at] ?? [];
        return [name, `${signature}${Buffer.from(bytes).toString('latin1')}${signature}`] as const;
      },
    );
    const images = Object.fromEntries(PHOTOS.map((id) => [id, photoRecord(id)]));
    return { content: { ...makeContent(stories, settings), images }, files: Object.fromEntries(files) };
  });
