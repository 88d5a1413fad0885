import { delMany, entries, getMany, keys, promisifyRequest, setMany, type UseStore } from 'idb-keyval';

const TABLE = 'values';

/**
 * Values by key in an IndexedDB database. A `strict` write resolves only once it is on disk, which is
 * why this opens its own transactions: idb-keyval's take no options.
 */
export function openBrowserDatabase<Value>(name: string, durability: 'strict' | 'relaxed') {
  let connection: Promise<IDBDatabase> | undefined;

  async function open() {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
    const database = await promisifyRequest(request);
    // Safari closes the connections of a page that is left in the background.
    database.onclose = () => (connection = undefined);
    return database;
  }

  const connect = () =>
    (connection ??= open().catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));

  const table: UseStore = async (mode, task) => {
    const transaction = (await connect()).transaction(TABLE, mode, { durability });
    try {
      return task(transaction.objectStore(TABLE));
    } catch (error) {
      // Left alone, the writes before the one that threw would be committed.
      transaction.abort();
      throw error;
    }
  };

  return {
    connect,
    entries: () => entries<string, Value>(table),
    get: async (wanted: string[]) =>
      (await getMany<Value | undefined>(wanted, table)).map((value) => value ?? null),
    set: (key: string, value: Value) => setMany([[key, value]], table),
    /** All or nothing. */
    setMany: (pairs: [string, Value][]) => setMany(pairs, table),
    remove: (unwanted: string[]) => delMany(unwanted, table),
    list: async (prefix: string) => (await keys<string>(table)).filter((key) => key.startsWith(prefix)),
  };
}
