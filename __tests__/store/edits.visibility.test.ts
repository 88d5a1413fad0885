import fc from 'fast-check';

import { cellsInScope, type Scope } from '@/rules/visibility/masking';
import { liveCells } from '@/rules/story/story';
import type { Content } from '@/types/content';
import { STYLES, type Mask } from '@/types/story';

import { saveCell } from '../support/cell-edits';
import { anyMask, pick } from '../support/random-edits';
import { makeStory } from '../support/stories';
import { cellAt, launchWith, present, relaunch, type TestApp } from '../support/test-app';

const MASK_FIELDS = ['visibility', 'dimOpacity', 'dimmedActive'];
const leavingOut = (fields: string[], content: Content) =>
  JSON.stringify(content, (key, value: unknown) => (fields.includes(key) ? undefined : value));

const anyChange = fc.record({
  target: fc.constantFrom('this', 'from', 'upto', 'all', 'slot', 'app'),
  choice: fc.nat(99),
  mask: anyMask,
});

it('any run of visibility changes leaves content alone, takes a step each, and can be undone', async () => {
  const anyRun = fc.array(anyChange, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(fc.constantFrom(...STYLES), anyRun, async (style, changes) => {
    const audio = { localUri: 'a.m4a', durationMs: 900 };
    const test = await launchWith([
      makeStory(style, {
        id: 'park',
        cells: { 2: { audio, imageId: 'library:1F415', isCore: true }, 8: { linkCellId: 'more' } },
        sides: { more: [{ label: 'More', spokenText: 'Tell me more' }] },
      }),
    ]);
    const { edits, masks, history } = test.app;
    const first = test.content();
    let alterations = 0;
    for (const { target, choice, mask } of changes) {
      const story = test.story('park');
      const before = leavingOut(['updatedAt'], test.content());
      test.clock.shiftDate(1000);
      if (target === 'app') await edits.changeSettings({ dimmedActive: choice % 2 === 0 });
      else if (target === 'slot') await masks.maskSlot('park', mask);
      else {
        const cells = cellsInScope(story, present(pick(liveCells(story), choice)).id, target);
        const cellIds = cells.map(({ id }) => id);
        await masks.maskCells('park', cellIds, mask);
      }
      if (leavingOut(['updatedAt'], test.content()) !== before) alterations += 1;
      expect(test.state().history.undo).toHaveLength(alterations);
    }

    const unmasked = (content: Content) => leavingOut([...MASK_FIELDS, 'updatedAt'], content);
    expect(unmasked(test.content())).toBe(unmasked(first));
    for (let undone = 0; undone < alterations; undone += 1) await history.undo();
    expect(test.content()).toEqual(first);
    expect((await relaunch(test)).content()).toEqual(first);
  });
  await fc.assert(property, { seed: 3, numRuns: 100 });
}, 60_000);

it.each<[Scope, number[]]>([
  ['this', [5]],
  ['from', [5, 6, 7, 8, 9]],
  ['upto', [1, 2, 3, 4, 5]],
  ['all', [1, 2, 3, 4, 5, 6, 7, 8, 9]],
])('the scope "%s" at cell 5 covers cells %j', (scope, positions) => {
  const story = makeStory('pages', { more: [{ label: 'Nine' }] });
  expect(cellsInScope(story, cellAt(story, 5).id, scope)).toEqual(positions.map((at) => cellAt(story, at)));
});

it.each<[string, Partial<Mask>[], Partial<Mask>]>([
  [
    'a custom value dims, and leaves the other to Settings',
    [{ dimOpacity: 0.1 }],
    { visibility: 'dimmed', dimOpacity: 0.1, dimmedActive: null },
  ],
  [
    'Shown forgets custom values',
    [{ dimOpacity: 0.1, dimmedActive: false }, { visibility: 'shown' }, { visibility: 'dimmed' }],
    { visibility: 'dimmed', dimOpacity: null, dimmedActive: null },
  ],
  [
    'the slider and the switch pass over what is hidden',
    [{ visibility: 'hidden' }, { dimOpacity: 0.5 }, { dimmedActive: false }],
    { visibility: 'hidden', dimOpacity: null, dimmedActive: null },
  ],
])('for a cell and for a story, %s', async (_name, changes, mask) => {
  const test = await launchWith([makeStory('arrows', { id: 'park' })]);
  for (const change of changes) {
    await test.app.masks.maskCells('park', [cellAt(test.story('park'), 1).id], change);
    await test.app.masks.maskSlot('park', change);
  }
  expect([test.story('park'), cellAt(test.story('park'), 1)]).toMatchObject([mask, mask]);
});

it('hiding the cell that gave the cover says that its picture is still the cover', async () => {
  const imageId = 'library:1F415';
  const test = await launchWith([
    makeStory('arrows', { id: 'park', coverImageId: imageId, cells: { 2: { imageId } } }),
  ]);
  const notices = [];
  for (const position of [1, 2]) {
    await test.app.masks.maskCells('park', [cellAt(test.story('park'), position).id], {
      visibility: 'hidden',
    });
    notices.push(test.notice());
  }
  expect(notices).toEqual([undefined, expect.stringContaining('still the story’s cover')]);
});

it('the undo stack holds the latest 50 steps', async () => {
  const test = await launchWith([makeStory('swipe', { id: 'park' })]);
  for (let step = 1; step <= 60; step += 1) await test.app.edits.renameStory('park', `Title ${step}`);
  for (let step = 1; step <= 60; step += 1) await test.app.history.undo();
  expect(test.story('park').title).toBe('Title 10');
});

it('duplicating, reordering, deleting and restoring carry a cell’s mask along', async () => {
  const mask = { visibility: 'dimmed', dimOpacity: 0.1, dimmedActive: false } as const;
  const test = await launchWith([makeStory('arrows', { id: 'park', cells: { 1: mask } })]);
  const { edits } = test.app;
  const pageId = cellAt(test.story('park'), 1).id;
  await edits.movePage('park', pageId, 1);
  await edits.deletePage('park', pageId);
  await edits.restorePage('park', present(test.story('park').binnedPages[0]).id);
  await edits.duplicateStory('park');
  expect(Object.values(test.state().stories).map((story) => story.line[1])).toMatchObject([mask, mask]);
});

describe('Show everything for now', () => {
  async function showingEverything() {
    const story = makeStory('arrows', { id: 'park', cells: { 1: { visibility: 'hidden' } } });
    const test = await launchWith([{ ...story, visibility: 'hidden' }]);
    await test.app.lock.chooseCode('1234');
    test.app.masks.setShowEverything(true);
    return test;
  }
  const firstCell = (test: TestApp) => cellAt(test.story('park'), 1).id;

  it('holds in use mode, changes no story, and ends at a relaunch', async () => {
    const test = await showingEverything();
    const [content, stored] = [test.content(), new Map(test.disk.store)];
    test.app.lock.leaveEditMode();
    test.app.player.show('park');
    void test.app.player.tap(1);
    expect(test.sound.said()).toEqual(['We went out']);
    expect([test.content(), test.disk.store]).toEqual([content, stored]);
    expect((await relaunch(test)).state().showEverything).toBe(false);
  });

  it.each<[string, (test: TestApp) => Promise<unknown>, boolean]>([
    [
      'ends at a cell’s mask',
      (t) => t.app.masks.maskCells('park', [firstCell(t)], { visibility: 'dimmed' }),
      false,
    ],
    ['ends at a slot’s mask', (t) => t.app.masks.maskSlot('park', { visibility: 'shown' }), false],
    [
      'outlasts a mask that alters nothing',
      (t) => t.app.masks.maskSlot('park', { visibility: 'hidden' }),
      true,
    ],
    ['outlasts a new label', (t) => saveCell(t.app.edits, 'park', firstCell(t), { label: 'Hi' }), true],
  ])('%s', async (_name, change, stillOn) => {
    const test = await showingEverything();
    await change(test);
    expect([test.state().showEverything, test.notice()]).toEqual([
      stillOn,
      stillOn ? undefined : expect.stringContaining('is off'),
    ]);
  });

  it.each(['awake', 'asleep'])('ends after 12 hours %s', async (spent) => {
    const { app, clock, state } = await showingEverything();
    for (const stillOn of [true, false]) {
      app.setInBackground(spent === 'asleep');
      if (spent === 'asleep') clock.shiftDate(6 * 3_600_000);
      else await clock.advance(6 * 3_600_000);
      app.setInBackground(false);
      expect(state().showEverything).toBe(stillOn);
    }
  });
});
