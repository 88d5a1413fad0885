import { countTo } from '@/rules/numbers';
import { binOf } from '@/rules/story/bin';
import { newCellAt } from '@/rules/story/page-edits';
import { linePages } from '@/rules/story/pages';
import { liveCells } from '@/rules/story/story';
import type { Style } from '@/types/story';

import { saveCell, saveNewPage } from '../support/cell-edits';
import { LABELS, makeCell, makeStory, type StoryPlan } from '../support/stories';
import { cellAt, launchWith, present, relaunch, type TestApp } from '../support/test-app';

const BINNED = { deletedAt: '2027-01-05T00:00:00.000Z' };
const park = (style: Style, plan?: StoryPlan) => makeStory(style, { id: 'park', ...plan });
const inSlots = (slots: number[]) => slots.map((slotIndex) => makeStory('arrows', { slotIndex }));
const labels = (test: TestApp) => test.story('park').line.map(({ label }) => label);
const binnedId = (test: TestApp) => present(test.story('park').binnedPages[0]).id;

describe('restoring a story', () => {
  it.each([
    ['its own slot while that is free', [0, 1], 7],
    ['the first free slot when its own is taken', [0, 1, 7], 2],
  ])('puts it in %s', async (_name, taken, slotIndex) => {
    const story = park('arrows', { ...BINNED, slotIndex: 7 });
    const test = await launchWith([story, ...inSlots(taken), makeStory('swipe', { slotIndex: 7 })]);
    await test.app.edits.restoreStory('park');
    expect(test.story('park')).toEqual({ ...story, slotIndex, deletedAt: null });
  });
});

describe('a full grid', () => {
  it.each(['restoreStory', 'duplicateStory'] as const)('refuses %s and changes nothing', async (edit) => {
    const stories = inSlots(countTo(25));
    const test = await launchWith([park('arrows', BINNED), ...stories]);
    const before = test.content();
    expect(await test.app.edits[edit](edit === 'restoreStory' ? 'park' : present(stories[0]).id)).toBeNull();
    expect(test.notice()).toMatch(/25 slots .* full/);
    expect([test.content(), test.state().history.undo, test.storage.writes()]).toEqual([before, [], 0]);
  });
});

describe('a deleted base page', () => {
  async function withoutPage3(plan?: StoryPlan) {
    const story = park('arrows', plan);
    const test = await launchWith([story]);
    await test.app.edits.deletePage('park', cellAt(story, 3).id);
    return {
      ...test,
      original: story,
      restore: () => test.app.edits.restorePage('park', binnedId(test)),
      fillItsPlace: () =>
        saveCell(test.app.edits, 'park', cellAt(test.story('park'), 3).id, { label: 'New' }),
    };
  }

  it('leaves a blank place and lies in the bin with its date', async () => {
    const test = await withoutPage3();
    expect(labels(test)).toEqual(LABELS.with(2, ''));
    expect(binOf((await relaunch(test)).state().stories)).toMatchObject([
      { deletedAt: '2027-01-06T12:00:00.000Z', page: { cells: [{ label: 'I saw a dog' }] } },
    ]);
  });

  it('returns to its own place though an earlier one is blank', async () => {
    const test = await withoutPage3({ cells: { 1: { label: '' } } });
    await test.restore();
    expect(test.story('park')).toEqual(test.original);
  });

  it('takes the first blank place when its own is filled', async () => {
    const test = await withoutPage3({ cells: { 5: { label: '' }, 7: { label: '' } } });
    await test.fillItsPlace();
    await test.restore();
    expect(labels(test)).toEqual(LABELS.with(2, 'New').with(4, 'I saw a dog').with(6, ''));
  });

  it('goes to the end of the line when no place is blank', async () => {
    const test = await withoutPage3();
    await test.fillItsPlace();
    await test.restore();
    expect(labels(await relaunch(test))).toEqual([...LABELS.with(2, 'New'), 'I saw a dog']);
  });

  it('waits for its story when that is in the bin too', async () => {
    const test = await withoutPage3();
    await test.app.edits.deleteStory('park');
    expect(await test.restore()).toBeNull();
    expect(test.notice()).toMatch(/Restore the story first/);
  });

  it('goes and returns whole in Swipe', async () => {
    const story = park('swipe');
    const test = await launchWith([story]);
    await test.app.edits.deletePage('park', cellAt(story, 1).id);
    expect(labels(test)).toEqual(LABELS.map(() => ''));
    await test.app.edits.restorePage('park', binnedId(test));
    expect(test.story('park')).toEqual(story);
  });
});

describe('a new extra page', () => {
  it.each([
    ['arrows', 1],
    ['pages', 1],
    ['swipe', 8],
  ] as const)('in %s has %i cells, and no link leads to it', async (style, cellCount) => {
    const test = await launchWith([park(style)]);
    const story = present(await saveNewPage(test.app.edits, 'park', makeCell({ label: 'More' })));
    expect(linePages(story).at(-1)).toMatchObject({ kind: 'extra', cells: { length: cellCount } });
    expect(story.line.filter(({ linkCellId }) => linkCellId)).toEqual([]);
  });

  it('is refused while it is blank', async () => {
    const test = await launchWith([park('arrows')]);
    expect(await saveNewPage(test.app.edits, 'park', makeCell())).toBeNull();
    expect([labels(test), test.notice()]).toEqual([LABELS, expect.stringMatching(/^A new page needs words/)]);
  });

  it.each([
    ['hidden', { 7: { visibility: 'hidden' }, 8: { label: '' } }],
    ['shown', { 7: { visibility: 'hidden' }, 8: { visibility: 'dimmed' } }],
  ] as const)('starts %s, by the cell before it', (visibility, cells) => {
    expect(newCellAt(park('arrows', { cells }).line, 8, 'new').visibility).toBe(visibility);
  });
});

describe('a duplicate', () => {
  async function duplicated() {
    const zoo = makeStory('pages');
    const test = await launchWith([
      zoo,
      park('arrows', {
        cells: { 1: { linkCellId: 'more' }, 2: { linkCellId: cellAt(zoo, 1).id } },
        sides: { more: [{ label: 'More', linkCellId: 'more' }] },
      }),
    ]);
    const { edits, media } = test.app;
    const imageId = await media.attachPhoto('draft', 'file:///tmp/photo', 'user');
    const audio = media.attachRecording('draft', { uri: 'file:///tmp/a', extension: 'm4a', durationMs: 900 });
    await saveCell(edits, 'park', cellAt(test.story('park'), 3).id, { imageId, audio });
    const copy = present(await edits.duplicateStory('park'));
    return { ...test, zoo, copy, imageId, audio };
  }

  it('links to its own pages, keeps links to other stories, and shares no id', async () => {
    const { copy, zoo, story } = await duplicated();
    const ownPage = present(copy.sidePages[0]?.cells[0]).id;
    expect(liveCells(copy).flatMap(({ linkCellId }) => linkCellId ?? [])).toEqual([
      ownPage,
      cellAt(zoo, 1).id,
      ownPage,
    ]);
    const allIds = [copy, story('park')].flatMap((each) => [...each.sidePages, ...liveCells(each)]);
    expect(new Set(allIds.map(({ id }) => id)).size).toBe(allIds.length);
  });

  it('has the original’s media, and leaves it alone when deleted forever', async () => {
    const test = await duplicated();
    const { copy, imageId, audio } = test;
    expect(cellAt(copy, 3)).toMatchObject({ imageId, audio });
    await test.app.edits.deleteStory(copy.id);
    await test.app.edits.deleteStoryForever(copy.id);
    expect(new Set((await relaunch(test)).disk.media.keys())).toEqual(new Set([imageId, audio.localUri]));
  });
});

describe('Delete forever', () => {
  it.each(['story', 'page'])(
    'drops the undo steps that would bring a %s back, and no others',
    async (kind) => {
      const test = await launchWith([
        park('arrows', { sides: { more: [{ label: 'A secret' }] } }),
        makeStory('pages', { id: 'zoo', title: 'The zoo' }),
      ]);
      const { edits } = test.app;
      await edits.renameStory('park', 'Renamed');
      await edits.renameStory('zoo', 'Renamed');
      await (kind === 'story' ? edits.deleteStory('park') : edits.deletePage('park', 'more'));
      await (kind === 'story'
        ? edits.deleteStoryForever('park')
        : edits.deletePageForever('park', binnedId(test)));
      expect(test.state().history.undo).toHaveLength(1);
      await test.app.history.undo();
      expect(test.story('zoo').title).toBe('The zoo');
      expect(JSON.stringify([test.content(), [...test.disk.store]])).not.toContain('A secret');
    },
  );

  it('refuses a photo that a cell uses, and takes it once none does', async () => {
    const test = await launchWith([park('arrows', { coverImageId: 'library:1F415' })]);
    const { edits, media } = test.app;
    const cellId = cellAt(test.story('park'), 1).id;
    const imageId = await media.attachPhoto('draft', 'file:///tmp/photo', 'user');
    await saveCell(edits, 'park', cellId, { imageId });
    expect(await edits.deleteImage(imageId)).toBeNull();
    await saveCell(edits, 'park', cellId, { imageId: null });
    expect(await edits.deleteImage(imageId)).not.toBeNull();
    expect([test.disk.media.size, test.state().images, test.state().history.undo]).toEqual([0, {}, []]);
  });
});

it('Undo brings back the previous label and says what it undid', async () => {
  const test = await launchWith([park('pages')]);
  await saveCell(test.app.edits, 'park', cellAt(test.story('park'), 1).id, { label: 'We stayed in' });
  await test.app.history.undo();
  expect([labels(test), test.notice()]).toEqual([LABELS, 'Undid a cell edit in “The park”.']);
});

it('edits made at once each build on the one before', async () => {
  const story = park('swipe');
  const test = await launchWith([story]);
  await Promise.all(story.line.map(({ id }) => saveCell(test.app.edits, 'park', id, { label: id })));
  expect(labels(await relaunch(test))).toEqual(story.line.map(({ id }) => id));
});
