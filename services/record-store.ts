import * as v from 'valibot';

import { seal, unseal } from '@/rules/storage/envelope';
import { recordSchema, type StoredRecord } from '@/rules/storage/record-schema';
import type { RecordChanges } from '@/rules/storage/records';

import type { Store } from './interfaces/storage';

// A record lives at `record/<name>/<revision>`. One pointer holds the revision that is committed, so a
// change is its new keys and then the pointer. See docs/formats.md.
const POINTER = 'revision';
const PREFIX = 'record/';
const recordOrRemoval = v.nullable(recordSchema);

/** A change failed and could not be taken back, so the next launch may find it made. Its files must stay. */
export class UnsettledCommit extends Error {}

export interface RecordStore {
  records: StoredRecord[];
  /** Nothing has ever been stored. */
  isNew: boolean;
  unreadable: number;
  /** A later release wrote here, so this one must not. */
  isNewer: boolean;
  /** Marks a new store as in use, and clears what an interrupted change left. */
  settle(): Promise<void>;
  /** All or nothing. Calls must not overlap. */
  commit(changes: RecordChanges): Promise<void>;
}

function parseKey(key: string) {
  const [, name = '', revision = ''] = key.split('/');
  return { key, name, revision: Number(revision) || 0 };
}

export async function openRecordStore(store: Store): Promise<RecordStore> {
  const versions = (await store.list(PREFIX)).map(parseKey).sort((a, b) => a.revision - b.revision);
  const [storedPointer, ...values] = await store.get([POINTER, ...versions.map(({ key }) => key)]);
  const pointer = unseal(storedPointer, v.number());

  // Without a pointer, the latest of each record is the best there is.
  let revision = pointer.status === 'read' ? pointer.data : (versions.at(-1)?.revision ?? 0);
  let pointerIsSure = pointer.status === 'read';
  let uncommitted: string[] = [];
  let superseded: string[] = [];
  const removals = new Set<string>();
  const currentKeys = new Map<string, string>();

  function adopt(name: string, key: string, isRemoval: boolean) {
    const earlier = currentKeys.get(name);
    if (earlier) superseded.push(earlier);
    currentKeys.set(name, key);
    if (isRemoval) removals.add(key);
  }

  const records = new Map<string, StoredRecord | null>();
  let unreadable = 0;
  let isNewer = pointer.status === 'newer';
  versions.forEach(({ key, name, revision: writtenAt }, index) => {
    const opened = unseal(values[index], recordOrRemoval);
    if (opened.status === 'newer') isNewer = true;
    else if (writtenAt > revision) uncommitted.push(key);
    else if (opened.status !== 'read') unreadable += 1;
    else {
      adopt(name, key, opened.data === null);
      records.set(name, opened.data);
    }
  });

  async function settle() {
    // The pointer first: while it might name the failed change, that change must stay whole.
    if (!pointerIsSure) await store.set(POINTER, seal(revision));
    pointerIsSure = true;
    if (uncommitted.length > 0) await store.remove(uncommitted);
    uncommitted = [];
  }

  async function tidy() {
    // A removal outlives the versions it hides, or one of them would come back.
    if (superseded.length > 0) await store.remove(superseded);
    superseded = [];
    if (removals.size > 0) await store.remove([...removals]);
    removals.clear();
  }

  let tidying: Promise<unknown> = Promise.resolve();

  async function commit(changes: RecordChanges) {
    await tidying;
    await settle();
    const next = revision + 1;
    const writes = [...changes].map(([name, record]) => ({ name, record, key: `${PREFIX}${name}/${next}` }));
    uncommitted = writes.map(({ key }) => key);
    try {
      const results = await Promise.allSettled(writes.map(({ key, record }) => store.set(key, seal(record))));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      pointerIsSure = false;
      await store.set(POINTER, seal(next));
    } catch (error) {
      await settle().catch(() => undefined);
      throw pointerIsSure ? error : new UnsettledCommit();
    }
    revision = next;
    pointerIsSure = true;
    uncommitted = [];
    for (const { name, key, record } of writes) adopt(name, key, record === null);
    tidying = tidy().catch(() => undefined);
  }

  return {
    records: [...records.values()].filter((record) => record !== null),
    isNew: storedPointer === null && versions.length === 0,
    unreadable,
    isNewer,
    settle,
    commit,
  };
}
