import { countTo } from '@/rules/numbers';
import { baseCells, binOf, everyPage, liveCells, slotsOf } from '@/rules/story/story';
import type { Style } from '@/types/story';

import { LABELS, makeStory, type StoryPlan } from '../support/stories';
import { cellAt, launchWith, pageIdAt, present, relaunch, type TestApp } from '../support/test-app';

const BINNED = { deletedAt: '2027-01-05T00:00:00.000Z' };
const park = (style: Style, plan?: StoryPlan) => makeStory(style, { id: 'park', ...plan });
const inSlots = (slots: number[]) => slots.map((slotIndex) => makeStory('arrows', { slotIndex }));
const labels = (test: TestApp) => baseCells(test.story('park')).map(({ label }) => label);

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
    expect(await test.app.edits[edit](edit === 'restoreStory' ? 'park' : present(stories[0]).id)).toBe(false);
    expect(test.notice()).toMatch(/25 slots .* full/);
    expect([test.content(), test.state().undoSteps, test.storage.writes()]).toEqual([before, [], 0]);
  });
});

describe('a deleted base page', () => {
  async function withoutPage3(plan?: StoryPlan) {
    const story = park('arrows', plan);
    const test = await launchWith([story]);
    await test.app.edits.deletePage('park', pageIdAt(story, 3));
    return {
      ...test,
      original: story,
      restore: () => test.app.edits.restorePage('park', pageIdAt(story, 3)),
      fillItsPlace: () => test.app.edits.saveCell('park', cellAt(test.story('park'), 3).id, { label: 'New' }),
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

  it('becomes a linked extra page when no place is blank', async () => {
    const test = await withoutPage3();
    await test.fillItsPlace();
    await test.restore();
    const story = (await relaunch(test)).story('park');
    const id = pageIdAt(test.original, 3);
    expect(story.extraPages).toMatchObject([{ id, isExtra: true, cells: [cellAt(test.original, 3)] }]);
    expect(cellAt(story, 8).linkPageId).toBe(id);
  });

  it('waits for its story when that is in the bin too', async () => {
    const test = await withoutPage3();
    await test.app.edits.deleteStory('park');
    expect(await test.restore()).toBe(false);
    expect(test.notice()).toMatch(/Restore the story first/);
  });

  it('goes and returns whole in Swipe', async () => {
    const story = park('swipe');
    const test = await launchWith([story]);
    await test.app.edits.deletePage('park', pageIdAt(story, 1));
    expect(labels(test)).toEqual(LABELS.map(() => ''));
    await test.app.edits.restorePage('park', pageIdAt(story, 1));
    expect(test.story('park')).toEqual(story);
  });
});

describe('a new extra page', () => {
  it.each([
    ['arrows', 1],
    ['pages', 1],
    ['swipe', 8],
  ] as const)('in %s has %i cells and a link from the last responding cell', async (style, cellCount) => {
    const cells = { 7: { visibility: 'dimmed', dimmedActive: false }, 8: { visibility: 'hidden' } } as const;
    const test = await launchWith([park(style, { cells })]);
    await test.app.edits.addPage('park');
    const page = present(test.story('park').extraPages[0]);
    expect(page.cells).toHaveLength(cellCount);
    expect(cellAt(test.story('park'), 6).linkPageId).toBe(page.id);
  });
});

describe('a duplicate', () => {
  async function duplicated() {
    const zoo = makeStory('pages');
    const test = await launchWith([
      zoo,
      park('arrows', {
        cells: { 1: { linkPageId: 'more' }, 2: { linkPageId: pageIdAt(zoo, 1) } },
        extras: { more: [{ label: 'More', linkPageId: 'more' }] },
      }),
    ]);
    const { edits, media } = test.app;
    const imageId = await media.attachPhoto('draft', 'file:///tmp/photo', 'user');
    const audio = media.attachRecording('draft', { uri: 'file:///tmp/a', extension: 'm4a', durationMs: 900 });
    await edits.saveCell('park', cellAt(test.story('park'), 3).id, { imageId, audio });
    await edits.duplicateStory('park');
    const copy = present(slotsOf(test.state().stories, 'arrows')[1]);
    return { ...test, zoo, copy, imageId, audio };
  }

  it('links to its own pages, keeps links to other stories, and shares no id', async () => {
    const { copy, zoo, story } = await duplicated();
    const ownPage = present(copy.extraPages[0]).id;
    expect(liveCells(copy).flatMap(({ linkPageId }) => linkPageId ?? [])).toEqual([
      ownPage,
      pageIdAt(zoo, 1),
      ownPage,
    ]);
    const allIds = [copy, story('park')].flatMap((each) => [...everyPage(each), ...liveCells(each)]);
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
        park('arrows', { extras: { more: [{ label: 'A secret' }] } }),
        makeStory('pages', { id: 'zoo', title: 'The zoo' }),
      ]);
      const { edits } = test.app;
      await edits.renameStory('park', 'Renamed');
      await edits.renameStory('zoo', 'Renamed');
      await (kind === 'story' ? edits.deleteStory('park') : edits.deletePage('park', 'more'));
      await (kind === 'story' ? edits.deleteStoryForever('park') : edits.deletePageForever('park', 'more'));
      expect(test.state().undoSteps).toHaveLength(1);
      await edits.undo();
      expect(test.story('zoo').title).toBe('The zoo');
      expect(JSON.stringify([test.content(), [...test.disk.store]])).not.toContain('A secret');
    },
  );

  it('refuses a photo that a cell uses, and takes it once none does', async () => {
    const test = await launchWith([park('arrows')]);
    const { edits, media } = test.app;
    const cellId = cellAt(test.story('park'), 1).id;
    const imageId = await media.attachPhoto('draft', 'file:///tmp/photo', 'user');
    await edits.saveCell('park', cellId, { imageId });
    expect(await edits.deleteImage(imageId)).toBe(false);
    await edits.saveCell('park', cellId, { imageId: null });
    expect(await edits.deleteImage(imageId)).toBe(true);
    expect([test.disk.media.size, test.state().images, test.state().undoSteps]).toEqual([0, {}, []]);
  });
});

it('Undo brings back the previous label and says what it undid', async () => {
  const test = await launchWith([park('pages')]);
  await test.app.edits.saveCell('park', cellAt(test.story('park'), 1).id, { label: 'We stayed in' });
  await test.app.edits.undo();
  expect([labels(test), test.notice()]).toEqual([LABELS, 'Undid a cell edit in “The park”.']);
});

it('edits made at once each build on the one before', async () => {
  const story = park('swipe');
  const test = await launchWith([story]);
  await Promise.all(baseCells(story).map(({ id }) => test.app.edits.saveCell('park', id, { label: id })));
  expect(labels(await relaunch(test))).toEqual(baseCells(story).map(({ id }) => id));
});
