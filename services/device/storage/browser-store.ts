import { seal } from '@/rules/storage/envelope';
import type { Entry, MainStore } from '@/services/interfaces/storage';
import { createQueue } from '@/services/queue';

/** What release 1 kept in localStorage, which other pages of the same site may use too. */
const OLD_KEYS = /^(revision$|crashes$|record\/|words\/|vault\/)/;
/** In the database once those have moved. Their removal reaches the disk late, so they can come back. */
const MOVED = 'moved';
/** Left in localStorage as its pointer. Without one, release 1 would start afresh and delete every photo. */
const NEWER_POINTER = seal(MOVED);
/** Lets the first screen be drawn before the move. */
const MOVE_DELAY_MS = 500;

export interface Database {
  entries(): Promise<Entry[]>;
  /** All or nothing. */
  setMany(entries: Entry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

const oldEntries = (old: Storage) =>
  Object.entries<string>(old).filter(([key, value]) => OLD_KEYS.test(key) && value !== NEWER_POINTER);

/**
 * The browser's store: read whole in one request at launch, and written through to the database. It takes
 * over what release 1 left in localStorage, in one transaction.
 */
export function createBrowserStore(database: Database, oldStorage: () => Storage): MainStore {
  const inTurn = createQueue();
  let loading: Promise<Map<string, string>> | undefined;
  let isYetToMove = false;

  function retireOldStorage() {
    try {
      const old = oldStorage();
      for (const [key] of oldEntries(old)) old.removeItem(key);
      old.setItem('revision', NEWER_POINTER);
    } catch {
      // The database has everything, and the next launch tries again.
    }
  }

  async function load() {
    const stored = new Map(await database.entries());
    const isInUse = [...stored.keys()].some((key) => key.startsWith('record/'));
    const old = stored.has(MOVED) ? [] : oldEntries(oldStorage());
    if (old.length === 0) retireOldStorage();
    isYetToMove = old.length > 0 && !isInUse;
    if (!isYetToMove) return stored;
    setTimeout(() => void setMany([]).catch(() => undefined), MOVE_DELAY_MS);
    return new Map([...stored, ...old]);
  }

  const values = () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));

  const setMany = (entries: Entry[]) =>
    inTurn(async () => {
      const held = await values();
      const writes: Entry[] = isYetToMove ? [...held, [MOVED, seal(true)], ...entries] : entries;
      if (writes.length > 0) await database.setMany(writes);
      for (const [key, value] of entries) held.set(key, value);
      if (isYetToMove) retireOldStorage();
      isYetToMove = false;
    });

  return {
    setMany,
    isAtomic: true,
    set: (key, value) => setMany([[key, value]]),

    async get(keys) {
      const held = await values();
      return keys.map((key) => held.get(key) ?? null);
    },

    remove: (keys) =>
      inTurn(async () => {
        const held = await values();
        // A browser too full for the move must still be able to delete.
        if (isYetToMove) for (const key of keys) oldStorage().removeItem(key);
        else await database.remove(keys);
        for (const key of keys) held.delete(key);
      }),

    list: async (prefix) => [...(await values()).keys()].filter((key) => key.startsWith(prefix)),
  };
}
