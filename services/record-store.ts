import { seal } from '@/rules/storage/envelope';
import { UnstorableChange } from '@/rules/storage/failure';
import { isStorable } from '@/rules/storage/record-schema';
import type { RecordChanges } from '@/rules/storage/records';
import { UNFINISHED, sortOut, versionKey, type ReadRecord } from '@/rules/storage/versions';

import type { Entry, MainStore } from './interfaces/storage';
import { POINTER, readRecords } from './read-records';
import type { SpareCopy } from './spare-copy';

/** In characters, of up to three bytes each. Android cannot read back a value of about 2 MB. */
const LONGEST_VALUE = 330_000;

/** A change failed and could not be taken back, so the next launch may find it made. Its files must stay. */
export class UnsettledCommit extends Error {
  constructor(override readonly cause: unknown) {
    super();
  }
}

const entriesOf = (versions: { key: string; value: string }[]) =>
  versions.map(({ key, value }): Entry => [key, value]);

function versionsOf(changes: RecordChanges, revision: number) {
  return [...changes].map(([name, record]) => {
    const value = seal(record);
    if (record && (value.length > LONGEST_VALUE || !isStorable(record))) throw new UnstorableChange(name);
    return { name, key: versionKey(name, revision), value, isRemoval: record === null };
  });
}

/** Named records that change all or nothing. Calls must not overlap. See docs/formats.md. */
export async function openRecordStore(store: MainStore, openingSpare?: Promise<SpareCopy>) {
  const { spare, isNew, isNewer, ...found } = await readRecords(store, openingSpare);
  const { current, superseded, unreadable } = sortOut(found.versions);
  let { revision, restored, unwanted, pointerIsRight } = found;
  const records = new Map<string, ReadRecord>();
  const currentKeys = new Map<string, string>();
  const removals: string[] = [];
  let uncopied = entriesOf(current);
  let tidying: Promise<unknown> = Promise.resolve();

  function adopt(name: string, key: string, isRemoval: boolean) {
    const earlier = currentKeys.get(name);
    if (earlier) superseded.push(earlier);
    currentKeys.delete(name);
    if (isRemoval) removals.push(key);
    else currentKeys.set(name, key);
  }

  for (const { name, key, opened } of current) {
    const record = opened.status === 'read' ? opened.data : null;
    adopt(name, key, record === null);
    if (record) records.set(name, record);
  }

  async function removeUnwanted() {
    if (unwanted.length > 0) await store.remove(unwanted);
    unwanted = [];
  }

  async function settle() {
    if (restored.length > 0) {
      // The pointer is about to rise, and must not take in what was never committed.
      await removeUnwanted();
      await store.setMany(entriesOf(restored));
      restored = [];
    }
    // The pointer first: while it might name a failed change, that change must stay whole.
    if (!pointerIsRight) await store.set(POINTER, seal(revision));
    pointerIsRight = true;
    await removeUnwanted();
  }

  async function tidy() {
    // A removal outlives the versions it hides, or one of them would come back.
    const batches = store.isAtomic ? [[...superseded, ...removals]] : [superseded, removals];
    for (const keys of batches) if (keys.length > 0) await store.remove([...keys]);
    superseded.length = removals.length = 0;
  }

  function updateSpare(fresh: Entry[] = []) {
    spare?.update(revision, [...currentKeys.values()], [...uncopied, ...fresh]);
    uncopied = [];
  }

  async function writeThenPoint(entries: Entry[], next: number) {
    const unfinished = versionKey(UNFINISHED, next);
    unwanted = [...entries.map(([key]) => key), unfinished];
    try {
      await store.setMany([[unfinished, seal(null)], ...entries]);
      pointerIsRight = false;
      await store.set(POINTER, seal(next));
    } catch (error) {
      await settle().catch(() => undefined);
      throw pointerIsRight ? error : new UnsettledCommit(error);
    }
    pointerIsRight = true;
    unwanted = [];
    removals.push(unfinished);
  }

  return {
    records,
    unreadable,
    /** Nothing has ever been stored. */
    isNew,
    /** A later release wrote here, so this one must not. */
    isNewer,
    /** Marks a new store as in use, writes back what was restored, and clears what an interrupted change left. */
    settle,
    updateSpare,

    async commit(changes: RecordChanges) {
      const next = revision + 1;
      const versions = versionsOf(changes, next);
      const entries = entriesOf(versions);
      await tidying;
      await settle();
      await (store.isAtomic
        ? store.setMany([...entries, [POINTER, seal(next)]])
        : writeThenPoint(entries, next));
      revision = next;
      for (const { name, key, isRemoval } of versions) adopt(name, key, isRemoval);
      tidying = tidy().catch(() => undefined);
      updateSpare(entries);
    },

    /** Makes sure that what was deleted forever leaves the spare copy, even if that has no room to be updated. */
    pruneSpare: () => void spare?.keepOnly([...currentKeys.values()]).catch(() => undefined),

    /** Removes records without a commit, for a device that is too full to write one. */
    async erase(names: string[]) {
      await tidying;
      await tidy();
      const keys = new Set(names.flatMap((name) => currentKeys.get(name) ?? []));
      // The copy first, or it would take them for lost and bring them back.
      await spare?.keepOnly([...currentKeys.values()].filter((key) => !keys.has(key)));
      await store.remove([...keys]);
      for (const name of names) currentKeys.delete(name);
      restored = restored.filter(({ key }) => !keys.has(key));
    },
  };
}
