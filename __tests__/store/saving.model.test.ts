import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { mediaInStories } from '@/rules/story/media';
import { liveStories } from '@/rules/story/story';
import { openContentStore } from '@/services/content-store';
import type { Content } from '@/types/content';

import { ids } from '../support/fake-device';
import { copyOf, createFakeStorage, type Disk, type Fault } from '../support/fake-storage';
import { createManualClock, settled } from '../support/manual-clock';
import { EDITS, anyEdit, type EditName, type Save } from '../support/random-edits';
import { makeStory } from '../support/stories';
import { launchWith, relaunch, type TestApp } from '../support/test-app';

const RUNS = 100;
const EDITS_A_RUN = 20;

type Failure = Omit<Fault, 'after'> | null;

const FAILURES: Failure[] = [
  null,
  { lands: false, then: 'none' },
  { lands: true, then: 'none' },
  { lands: false, then: 'store' },
  { lands: true, then: 'store' },
  { lands: false, then: 'additions' },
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
    const { stories, images, settings, history } = test.state();
    expect(stories === before.stories && images === before.images).toBe(true);
    expect(settings === before.settings && history === before.history).toBe(true);
    if (test.storage.writes() === 0) return;
    expect(test.notice()).toBe('Not enough space — nothing was changed.');
  }
}

/** Tries repeat each other's writes, and disks with one outline need opening only once. */
const outlineOf = ({ store, spare, media }: Disk) =>
  [store.get('revision'), ...store.keys(), '|', ...spare.keys(), ...media.keys()].join();

const emptied = (disk: Disk) => copyOf({ ...disk, store: new Map() });
const open = (disk: Disk) =>
  openContentStore({ ...createFakeStorage(disk).services, clock: createManualClock() });

async function expectToOpenAs(disk: Disk, allowed: Content[], mayLeavePieces = false) {
  const { content, damage, wasRestored, releasedFiles } = await open(disk);
  if (!allowed.some((each) => isDeepStrictEqual(each, content))) expect(content).toEqual(allowed.at(-1));
  const files = [...mediaInStories(content), ...Object.keys(content.images)];
  expect({
    damage: mayLeavePieces ? [] : damage,
    wasRestored,
    lostFiles: files.filter((name) => !disk.media.has(name) || releasedFiles.includes(name)),
  }).toEqual({ damage: [], wasRestored: disk.store.size === 0, lostFiles: [] });
}

const inUse = ({ stories, settings }: Content) => [new Set(liveStories(stories)), settings];

/** The model of undo and redo: what was in use on the far side of each step. */
function createHistoryModel() {
  const steps: Record<'undo' | 'redo', Content[]> = { undo: [], redo: [] };
  /** Delete forever drops only the steps that held what it deleted, and the model does not say which. */
  let knowsEveryStep = true;
  return (name: EditName, before: Content, after: Content) => {
    if (name === 'undo' || name === 'redo') {
      const expected = steps[name].pop();
      if (expected || knowsEveryStep) expect(inUse(after)).toEqual(inUse(expected ?? before));
      if (!isDeepStrictEqual(before, after)) steps[name === 'undo' ? 'redo' : 'undo'].push(before);
    } else if (!isDeepStrictEqual(before, after)) {
      steps.redo = [];
      steps.undo = name.endsWith('Forever') ? [] : [...steps.undo, before];
      knowsEveryStep &&= !name.endsWith('Forever');
    }
  };
}

const anyStep = fc.record({
  edit: anyEdit,
  failure: fc.noBias(fc.constantFrom(...FAILURES)),
  relaunches: fc.noBias(fc.nat(9)).map((roll) => roll === 0),
});

it('leaves the store and the spare copy as before an edit or after it, wherever storage fails or is cut off', async () => {
  const anyRun = fc.array(anyStep, { minLength: EDITS_A_RUN, maxLength: EDITS_A_RUN });
  const property = fc.asyncProperty(fc.constantFrom('pages', 'swipe'), anyRun, async (style, steps) => {
    let test = await launchWith([makeStory(style, { more: [{ label: 'More' }] })]);
    let checkHistory = createHistoryModel();
    const isCopied = async () => isDeepStrictEqual((await open(emptied(test.disk))).content, test.content());
    for (const { edit, failure, relaunches } of steps) {
      if (relaunches) [test, checkHistory] = [await relaunch(test), createHistoryModel()];
      const chosen = await EDITS[edit.name](test, edit.choices);
      const name = chosen ? edit.name : 'addStory';
      const [before, wasCopied, { disk }] = [test.content(), await isCopied(), test];
      // The disk as it stands after a write is what the app would find had it died just then.
      const cutOffs = new Map<string, Disk>();
      test.storage.watchWrites(() => {
        for (const each of wasCopied ? [copyOf(disk), emptied(disk)] : [copyOf(disk)])
          cutOffs.set(outlineOf(each), each);
      });
      test.clock.shiftDate(1000);

      await saveThroughFailures(test, chosen ?? (await EDITS.addStory(test, edit.choices)), failure);

      const after = test.content();
      checkHistory(name, before, after);
      // With no room for a commit, a story goes record by record, its own first.
      const mayLeavePieces = failure !== null && Object.keys(before.stories).some((id) => !after.stories[id]);
      for (const cutOff of cutOffs.values()) await expectToOpenAs(cutOff, [before, after], mayLeavePieces);
      await expectToOpenAs(copyOf(disk), [after]);
      if (!failure && test.storage.writes() > 0) expect(await isCopied()).toBe(true);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: RUNS, endOnFailure: true });
}, 300_000);
