import fc from 'fast-check';

import { countTo } from '@/rules/numbers';
import type { Format1Cell, Format1Page } from '@/rules/storage/format-1/records';
import type { Format1Parts } from '@/rules/storage/format-1/stories';
import { linkTarget } from '@/rules/story/links';
import { everyCell } from '@/rules/story/story';
import { appearanceOf } from '@/rules/visibility/visibility';
import { STYLES, type Stories, type Story, type Style } from '@/types/story';

import { diskFrom } from '../support/fake-storage';
import { baseCells, isDrawn, tellFormat1, type Viewing } from '../support/format-1-teller';
import { launch, present, relaunch } from '../support/test-app';

const MOST_SAID = 60;
const DATE = '2027-01-02T09:00:00.000Z';
const UNMASKED = { visibility: 'shown', dimOpacity: null, dimmedActive: null } as const;

/** A story as release 1 made it, with extra pages that were added one after another. Labels are cell ids. */
function chainedStory(id: string, style: Style, extraPages: number, filled = 8): Format1Parts {
  const size = style === 'swipe' ? 8 : 1;
  const cell = (name: string, isFilled: boolean): Format1Cell => ({
    ...{ id: name, label: isFilled ? name : '', spokenText: '', imageId: null, audio: null },
    ...{ ...UNMASKED, isCore: false, bgColor: '#FFFFFF', linkPageId: null },
  });
  const page = (order: number, isExtra: boolean): Format1Page => {
    const first = (isExtra ? 8 : 0) + order * size;
    const cells = countTo(size).map((at) =>
      cell(`${id}${first + at + 1}`, (isExtra ? at : first + at) < filled),
    );
    return { id: `${id}-page${first + 1}`, order, isExtra, deletedAt: null, cells };
  };
  const basePages = countTo(8 / size).map((order) => page(order, false));
  const pages = countTo(extraPages).map((order) => page(order, true));
  pages.forEach((next, at) => {
    const earlier = [...basePages, ...pages.slice(0, at)].flatMap(({ cells }) => cells);
    present(earlier.findLast(({ label }) => label)).linkPageId = next.id;
  });
  const dates = { createdAt: DATE, updatedAt: DATE, deletedAt: null };
  const slotIndex = id.charCodeAt(0) % 25;
  return {
    story: { id, ...UNMASKED, style, slotIndex, title: id, coverImageId: null, ...dates, basePages },
    pages,
  };
}

const pagesIn = (all: Format1Parts[]) => all.flatMap(({ story, pages }) => [...story.basePages, ...pages]);
const cellsIn = (all: Format1Parts[]) => pagesIn(all).flatMap(({ cells }) => cells);
const one = <T>(items: T[], choice: number) => items[choice % items.length];
const change = <T extends object>(item: T | undefined, patch: Partial<T>) =>
  item && Object.assign(item, patch);

function swap<T>(items: T[], first: number, second: number) {
  const [a, b] = [first % items.length, second % items.length];
  if (items.length > 0) [items[a], items[b]] = [present(items[b]), present(items[a])];
}

const MASKS = [
  { visibility: 'hidden' },
  { visibility: 'dimmed' },
  { visibility: 'dimmed', dimmedActive: false },
] as const;

/** What an editor could do in release 1, each given two numbers to choose by. */
const CHANGES = {
  mask: (all, a, b) => change(one(cellsIn(all), a), present(MASKS[b % 3])),
  maskLinkingCell: (all, a, b) =>
    change(
      one(
        cellsIn(all).filter(({ linkPageId }) => linkPageId),
        a,
      ),
      present(MASKS[b % 3]),
    ),
  hideFirstCell: (all, a) => change(one(pagesIn(all), a)?.cells[0], { visibility: 'hidden' }),
  hidePage: (all, a) => one(pagesIn(all), a)?.cells.forEach((cell) => change(cell, { visibility: 'hidden' })),
  clear: (all, a) => change(one(cellsIn(all), a), { label: '' }),
  picture: (all, a) => change(one(cellsIn(all), a), { imageId: `library:${a}` }),
  link: (all, a, b) => change(one(cellsIn(all), a), { linkPageId: one(pagesIn(all), b)?.id }),
  linkFromEnd: (all, a, b) =>
    change(
      one(pagesIn(all), a)?.cells.findLast(({ label }) => label),
      { linkPageId: one(pagesIn(all), b)?.id },
    ),
  binPage: (all, a) =>
    change(
      one(
        all.flatMap(({ pages }) => pages),
        a,
      ),
      { deletedAt: DATE },
    ),
  deletePageForever: (all, a, b) => one(all, a)?.pages.splice(b % 4, 1),
  moveCell: (all, a, b) => swap(present(one(pagesIn(all), a)).cells, b, a),
  movePage(all, a, b) {
    const { story, pages } = present(one(all, a));
    const list = b % 2 ? story.basePages : pages;
    swap(list, a >> 2, b >> 2);
    list.forEach((page, order) => change(page, { order }));
  },
  closeStory: (all, a) => change(all[1]?.story, a % 2 ? { deletedAt: DATE } : { visibility: 'hidden' }),
} satisfies Record<string, (all: Format1Parts[], a: number, b: number) => unknown>;

function launchOn(all: Format1Parts[], dimmedActive = true) {
  const records = [
    ['settings', { kind: 'settings', settings: { dimmedActive } }],
    ...all.flatMap(({ story, pages }) => [
      [`story-${story.id}`, { kind: 'story', story }],
      ...pages.map((page) => [`page-${page.id}`, { kind: 'page', storyId: story.id, page }]),
    ]),
  ];
  const stored = records.map(([name, data]) => [`record/${name}/1`, JSON.stringify({ format: 1, data })]);
  return launch(diskFrom({ store: { revision: '{"format":1,"data":1}', ...Object.fromEntries(stored) } }));
}

/** The labels said when each cell is tapped in turn, by the app's own rules of visibility and links. */
function tell(stories: Stories, start: Story, viewing: Viewing): string[] {
  const maskSettings = { ...viewing, dimOpacity: 0.4 };
  const said: string[] = [];
  let [story, ahead] = [start, [...start.line]];
  for (let taps = 0; taps < MOST_SAID * 200 && said.length < MOST_SAID; taps += 1) {
    const cell = ahead.shift();
    if (!cell) break;
    if (!appearanceOf(cell, maskSettings).responds) continue;
    if (cell.label) said.push(cell.label);
    const target = linkTarget(stories, story, cell, maskSettings);
    if (target)
      [story, ahead] = [
        target.story,
        (target.sidePage?.cells ?? target.story.line).slice(target.position - 1),
      ];
  }
  return said;
}

/** A link names one cell, so one to a Swipe story that begins with a hidden cell keeps only its masked meaning. */
const linksPastHiddenStart = (all: Format1Parts[]) =>
  all.some(
    ({
      story: {
        style,
        basePages: [page],
      },
    }) =>
      style === 'swipe' &&
      page?.cells.find((cell) => isDrawn(cell, true))?.visibility === 'hidden' &&
      cellsIn(all).some(({ linkPageId }) => linkPageId === page.id),
  );

it('random stories of release 1 tell what they told, and keep every cell and their cover', async () => {
  const number = fc.noBias(fc.nat(9999));
  const anyStory = fc.tuple(fc.constantFrom(...STYLES), fc.nat(4), fc.constantFrom(1, 3, 8));
  const anyChange = fc.tuple(fc.noBias(fc.constantFrom(...Object.values(CHANGES))), number, number);
  const property = fc.asyncProperty(
    fc.array(anyStory, { minLength: 1, maxLength: 2 }),
    fc.array(anyChange, { maxLength: 12 }),
    fc.boolean(),
    async (plans, changes, dimmedActive) => {
      const all = plans.map((plan, at) => chainedStory(at ? 'b' : 'a', ...plan));
      for (const [apply, a, b] of changes) apply(all, a, b);
      const test = await launchOn(all, dimmedActive);
      const { stories } = test.state();

      for (const parts of all) {
        const story = test.story(parts.story.id);
        const idsOf = (cells: { id: string }[]) => cells.map(({ id }) => id).sort();
        expect(idsOf(everyCell(story))).toEqual(idsOf(cellsIn([parts])));
        expect(story.coverImageId).toBe(
          baseCells(parts).find((cell) => cell.imageId && isDrawn(cell, false))?.imageId ?? null,
        );
        if (story.deletedAt) continue;
        for (const showEverything of linksPastHiddenStart(all) ? [false] : [false, true]) {
          const viewing = { dimmedActive, showEverything };
          expect(tell(stories, story, viewing)).toEqual(tellFormat1(all, parts, viewing, MOST_SAID));
        }
      }
      await test.app.edits.changeSettings({ dimmedActive: !dimmedActive });
      expect((await relaunch(test)).state().stories).toEqual(stories);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 400 });
}, 60_000);

describe('a chain of linked pages', () => {
  const labelsOf = ({ line, sidePages }: Story) =>
    [line, ...sidePages.map(({ cells }) => cells)].map((cells) =>
      cells
        .flatMap(({ label, linkCellId }) => (linkCellId ? `${label}→${linkCellId}` : label || []))
        .join(' '),
    );

  it.each<[string, Style, (parts: Format1Parts) => unknown, string[]]>([
    ['joins the line', 'arrows', () => undefined, ['a1 a2 a9 a10 a11']],
    ['of eight cells each joins the line', 'swipe', () => undefined, ['a1 a2 a9 a10 a17 a18 a25 a26']],
    [
      'joins in the order told, not listed',
      'pages',
      ({ pages }) => change(pages[2], { order: -1 }),
      ['a1 a2 a9 a10 a11'],
    ],
    [
      'keeps a link that loops',
      'arrows',
      ({ pages }) => change(pages[2]?.cells[0], { linkPageId: 'a-page9' }),
      ['a1 a2 a9 a10 a11→a9'],
    ],
    [
      'stays aside behind a hidden linking cell',
      'arrows',
      (parts) => change(baseCells(parts)[1], { visibility: 'hidden' }),
      ['a1 a2→a9', 'a9→a10', 'a10→a11', 'a11'],
    ],
    [
      'stays aside after a binned page',
      'pages',
      ({ pages }) => change(pages[1], { deletedAt: DATE }),
      ['a1 a2 a9→a10', 'a11'],
    ],
  ])('%s', async (_name, style, alter, expected) => {
    const parts = chainedStory('a', style, 3, 2);
    alter(parts);
    expect(labelsOf((await launchOn([parts])).story('a'))).toEqual(expected);
  });
});
