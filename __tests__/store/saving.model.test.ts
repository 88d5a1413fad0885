import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { mediaInStories } from '@/rules/story/media';
import { baseCells, liveStories } from '@/rules/story/story';
import type { Content } from '@/types/content';
import type { Stories } from '@/types/story';

import { ids } from '../support/fake-device';
import { copyOf, type Disk, type Fault } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { EDITS, anyEdit, type EditName, type Save } from '../support/random-edits';
import { makeStory } from '../support/stories';
import { launch, launchWith, relaunch, type TestApp } from '../support/test-app';

const RUNS = 100;
const EDITS_A_RUN = 20;

type Failure = Omit<Fault, 'after'> | null;

const FAILURES: Failure[] = [
  null,
  { lands: false, then: 'none' },
  { lands: true, then: 'none' },
  { lands: false, then: 'store' },
  { lands: true, then: 'store' },
  { lands: true, then: 'all' },
];

/** Fails the first write, then the second, and so on, until the save gets through or is refused. */
async function saveThroughFailures(test: TestApp, save: Save, failure: Failure) {
  const before = test.state();
  const issued = ids.issued;
  for (let after = 0; ; after += 1) {
    // Each try must make the same ids, so that there is one state after the action.
    ids.issued = issued;
    test.storage.setFault(failure && { ...failure, after });
    const saved = await save();
    await settled();
    if (saved) return;
    const { stories, images, settings, undoSteps } = test.state();
    expect(stories === before.stories && images === before.images).toBe(true);
    expect(settings === before.settings && undoSteps === before.history.undo).toBe(true);
    if (test.storage.writes() === 0) return;
    expect(test.notice()).toBe('Not enough space — nothing was changed.');
  }
}

/** Tries repeat each other's writes, and disks with one outline need opening only once. */
const outlineOf = ({ store, media }: Disk) =>
  [store.get('revision'), ...store.keys(), ...media.keys()].join();

async function expectToOpenAs(disk: Disk, allowed: Content[]) {
  const reopened = await launch(disk);
  const content = reopened.content();
  if (!allowed.some((each) => isDeepStrictEqual(each, content))) expect(content).toEqual(allowed.at(-1));
  const live = liveStories(content.stories);
  const files = [...mediaInStories(content), ...Object.keys(content.images)];
  expect({
    unreadable: reopened.state().unreadableRecords,
    missingFiles: files.filter((name) => !disk.media.has(name)),
    slotsTaken: new Set(live.map(({ style, slotIndex }) => style + slotIndex)).size,
    ofEightCells: live.filter((story) => baseCells(story).length === 8).length,
  }).toEqual({ unreadable: 0, missingFiles: [], slotsTaken: live.length, ofEightCells: live.length });
}

/** The model of undo: the stories on the grids before each step, back to the last deletion forever. */
function createUndoModel() {
  let history: Stories[] = [];
  const onGrids = (stories: Stories) => new Set(liveStories(stories));
  return (name: EditName, before: Stories, after: Stories) => {
    if (name.endsWith('Forever')) history = [];
    else if (name === 'undo') expect(onGrids(after)).toEqual(onGrids(history.pop() ?? after));
    else if (after !== before) history.push(before);
  };
}

const anyStep = fc.record({
  edit: anyEdit,
  failure: fc.constantFrom(...FAILURES),
  relaunches: fc.noBias(fc.nat(9)).map((roll) => roll === 0),
});

it('leaves the state before an edit or after it, wherever storage fails or is cut off', async () => {
  const anyRun = fc.array(anyStep, { minLength: EDITS_A_RUN, maxLength: EDITS_A_RUN });
  const property = fc.asyncProperty(fc.constantFrom('pages', 'swipe'), anyRun, async (style, steps) => {
    let test = await launchWith([makeStory(style, { sides: { more: [{ label: 'More' }] } })]);
    let checkUndo = createUndoModel();
    for (const { edit, failure, relaunches } of steps) {
      if (relaunches) [test, checkUndo] = [await relaunch(test), createUndoModel()];
      const save =
        (await EDITS[edit.name](test, edit.choices)) ?? (await EDITS.fillInForm(test, edit.choices));
      const before = test.content();
      const { disk } = test;
      // The disk as it stands after a write is what the app would find had it died just then.
      const cutOffs = new Map<string, Disk>();
      test.storage.watchWrites(() => cutOffs.set(outlineOf(disk), copyOf(disk)));
      test.clock.shiftDate(1000);

      await saveThroughFailures(test, save, failure);

      const after = test.content();
      checkUndo(edit.name, before.stories, after.stories);
      cutOffs.delete(outlineOf(disk));
      for (const cutOff of cutOffs.values()) await expectToOpenAs(cutOff, [before, after]);
      await expectToOpenAs(copyOf(disk), [after]);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: RUNS, endOnFailure: true });
}, 300_000);
