import { stepInSight } from '@/store/history';
import type { CurrentScreen } from '@/types/navigation';

import { saveCell } from '../support/cell-edits';
import { makeStory } from '../support/stories';
import { cellAt, launchWith, present, relaunch, type TestApp } from '../support/test-app';

const PARK = makeStory('arrows', { id: 'park', plan: { kind: 'grow', step: 8 } });
const ZOO = makeStory('swipe', { id: 'zoo', title: 'The zoo', slotIndex: 4 });
const [FIRST, SECOND] = [cellAt(PARK, 1).id, cellAt(PARK, 2).id];
const SLOT = { style: 'arrows', slotIndex: 0 } as const;

const SCREENS: Record<string, CurrentScreen> = {
  library: { name: 'Library', params: undefined },
  grid: { name: 'HomeGrid', params: { style: 'pages' } },
  bin: { name: 'RestoreBin', params: undefined },
  player: { name: 'Player', params: undefined },
  pages: { name: 'PageManager', params: { storyId: 'park' } },
  'other pages': { name: 'PageManager', params: { storyId: 'zoo' } },
  form: { name: 'StoryForm', params: { ...SLOT, storyId: 'park' } },
  'new form': { name: 'StoryForm', params: { ...SLOT, slotIndex: 9 } },
  cell: { name: 'CellEditor', params: { storyId: 'park', cellId: FIRST } },
  'other cell': { name: 'CellEditor', params: { storyId: 'park', cellId: SECOND } },
  'new page': { name: 'CellEditor', params: { storyId: 'park' } },
  settings: { name: 'Settings', params: undefined },
  'scan setup': { name: 'ScanSetup', params: undefined },
  log: { name: 'ActivityLog', params: undefined },
};
const ANYWHERE = ['library', 'grid', 'bin'];
const IN_STORY = [...ANYWHERE, 'player', 'pages', 'form'];

it.each<[string, (test: TestApp) => Promise<unknown>, string[]]>([
  ['a cell edit', ({ app }) => saveCell(app.edits, 'park', FIRST, { label: 'New' }), [...IN_STORY, 'cell']],
  ['a reorder', ({ app }) => app.edits.movePage('park', FIRST, 1), IN_STORY],
  ['a swap of two stories', ({ app }) => app.edits.moveStory('park', ZOO), ANYWHERE],
  ['a setting', ({ app }) => app.edits.changeSettings({ voice: 'male' }), [...ANYWHERE, 'settings']],
])('%s is undone and redone only where it is in sight', async (_name, edit, expected) => {
  const test = await launchWith([PARK, ZOO]);
  test.app.player.show('park');
  await edit(test);
  for (const direction of ['undo', 'redo'] as const) {
    const offered = Object.entries(SCREENS).filter(([, screen]) =>
      stepInSight({ ...test.state(), screen }, direction),
    );
    expect(offered.map(([name]) => name)).toEqual(expected);
    test.app.setScreen(present(SCREENS['scan setup']));
    expect(await test.app.history[direction]()).toBe(false);
    test.app.navigator.toLibrary();
    expect(await test.app.history[direction]()).toBe(true);
  }
});

it('a move swaps two stories whole, and one Undo and one Redo take both', async () => {
  const test = await launchWith([PARK, ZOO]);
  await test.app.edits.moveStory('park', ZOO);
  const swapped = { park: { ...PARK, style: 'swipe', slotIndex: 4 }, zoo: { ...ZOO, ...SLOT } };
  expect(test.state().stories).toEqual(swapped);
  await test.app.history.undo();
  expect((await relaunch(test)).state().stories).toEqual({ park: PARK, zoo: ZOO });
  await test.app.history.redo();
  expect([test.state().stories, test.notice()]).toEqual([swapped, 'Redid moving “The park”.']);
});

it('an undone new story lies in the bin, and Redo takes it out', async () => {
  const test = await launchWith([]);
  const story = present(await test.app.edits.addStory(SLOT, (blank) => ({ ...blank, title: 'New' })));
  await test.app.history.undo();
  expect(test.story(story.id).deletedAt).not.toBeNull();
  await test.app.history.redo();
  expect(test.story(story.id)).toEqual(story);
});

it.each<[string, (test: TestApp) => Promise<unknown>]>([
  ['the next edit', ({ app }) => app.edits.renameStory('zoo', 'Lions')],
  ['Delete forever', ({ app }) => app.edits.deleteStoryForever('zoo')],
])('Redo ends with %s', async (_name, edit) => {
  const test = await launchWith([PARK, ZOO]);
  await test.app.edits.renameStory('park', 'Swings');
  await test.app.history.undo();
  await edit(test);
  expect([await test.app.history.redo(), test.story('park').title]).toEqual([false, 'The park']);
});

it('the first picture saved in a cell that is not hidden becomes the cover, and stays it', async () => {
  const test = await launchWith([
    makeStory('arrows', { id: 'park', cells: { 1: { visibility: 'hidden' } } }),
  ]);
  const covers = [];
  for (const [position, change] of [
    [1, { imageId: 'library:hidden' }],
    [3, { imageId: 'library:dog' }],
    [2, { imageId: 'library:sun' }],
    [3, { visibility: 'hidden' }],
  ] as const) {
    covers.push(
      (await saveCell(test.app.edits, 'park', cellAt(test.story('park'), position).id, change))?.coverImageId,
    );
  }
  expect(covers).toEqual([null, 'library:dog', 'library:dog', 'library:dog']);
});
