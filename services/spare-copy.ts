import * as v from 'valibot';

import { seal, unseal } from '@/rules/storage/envelope';
import { storyRecordName } from '@/rules/storage/record-schema';
import { RECORD_PREFIX, latestRevision, parseKey, readVersion, type Version } from '@/rules/storage/versions';

import type { Entry, Store } from './interfaces/storage';
import { createQueue } from './queue';

// The copy holds each record under the key that it has in the store. `index/<revision>` lists the keys that
// make up that revision, and is written after them.
const INDEX_PREFIX = 'index/';
const indexSchema = v.array(v.string());
const isStoryKey = (key: string) => key.startsWith(RECORD_PREFIX + storyRecordName(''));

/** What the store must take from the spare copy. */
interface Repair {
  revision: number;
  versions: Version[];
  /** Keys of records that a later change than the store knows of removed. */
  outdated: string[];
}

async function readIndex(folder: Store, files: string[]) {
  const indexes = files.filter((key) => key.startsWith(INDEX_PREFIX)).map(parseKey);
  for (const { key, revision } of indexes.sort((a, b) => b.revision - a.revision)) {
    const index = unseal((await folder.get([key]))[0], indexSchema);
    if (index.status === 'read') return { key, revision, keys: index.data };
  }
  return undefined;
}

/** A copy of the records in files, since AsyncStorage can empty itself. Opening it reads only its index. */
export async function openSpareCopy(folder: Store) {
  const inTurn = createQueue();
  const files = new Set(await folder.list(''));
  const index = await readIndex(folder, [...files]);
  const listed = index?.keys ?? [...files].filter((key) => key.startsWith(RECORD_PREFIX));
  const revision = index?.revision ?? latestRevision(listed.map(parseKey));
  /** Files that are known to have been written to their end. */
  const whole = new Set(index && [index.key, ...index.keys].filter((key) => files.has(key)));
  const uncopied = new Map<string, string>();

  async function write(key: string, value: string) {
    files.add(key);
    whole.delete(key);
    await folder.set(key, value);
    whole.add(key);
  }

  async function remove(keys: string[]) {
    for (const key of keys) whole.delete(key);
    if (keys.length > 0) await folder.remove(keys);
    for (const key of keys) files.delete(key);
  }

  async function update(at: number, keys: string[], fresh: Entry[]) {
    const indexKey = INDEX_PREFIX + at;
    const wanted = new Set([indexKey, ...keys]);
    for (const [key, value] of fresh) if (wanted.has(key) && !whole.has(key)) uncopied.set(key, value);
    if (uncopied.size > 0) whole.delete(indexKey);
    for (const [key, value] of uncopied) {
      if (wanted.has(key)) await write(key, value);
      uncopied.delete(key);
    }
    if (!whole.has(indexKey)) await write(indexKey, seal(keys));
    await remove([...files].filter((key) => !wanted.has(key)));
  }

  return {
    isEmpty: files.size === 0,

    /** Null if the store lacks nothing, or has made a later change, which the copy must not overrule. */
    async repairOf(stored: Version[], storedRevision: number): Promise<Repair | null> {
      const statuses = new Map(stored.map(({ key, opened }) => [key, opened.status]));
      // Without an index the files may be of several revisions, which is only better than a store that is behind.
      const knowsBetter = revision > storedRevision || (index && revision === storedRevision);
      const wanted = listed.filter((key) =>
        statuses.has(key) ? statuses.get(key) === 'unreadable' : knowsBetter,
      );
      const versions = (await folder.get(wanted))
        .map((value, at) => readVersion(wanted[at] ?? '', value))
        .filter(({ opened }) => opened.status !== 'unreadable');
      if (revision <= storedRevision)
        return versions.length > 0 ? { revision: storedRevision, versions, outdated: [] } : null;
      const names = new Set(listed.map((key) => parseKey(key).name));
      const outdated = stored.filter(
        ({ name, opened }) => index && opened.status === 'read' && !names.has(name),
      );
      return { revision, versions, outdated: outdated.map(({ key }) => key) };
    },

    /** Brings the copy up to a revision in its own time. What fails is made up for by the next update. */
    update(at: number, keys: string[], fresh: Entry[]) {
      inTurn(() => update(at, keys, fresh)).catch(() => undefined);
    },

    /** Removes all other records, which needs no room. A story's own record goes before its pieces. */
    keepOnly: (keys: string[]) =>
      inTurn(() => {
        const kept = new Set(keys);
        const others = [...files].filter((key) => key.startsWith(RECORD_PREFIX) && !kept.has(key));
        return remove(others.sort((a, b) => Number(isStoryKey(b)) - Number(isStoryKey(a))));
      }),
  };
}

export type SpareCopy = Awaited<ReturnType<typeof openSpareCopy>>;
