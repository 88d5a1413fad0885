import type { UseStore } from 'idb-keyval';

/** Values by key in an IndexedDB database, which is opened when it is first used. */
export function openBrowserDatabase<Value>(name: string) {
  let table: UseStore | undefined;

  async function connect() {
    const idb = await import('idb-keyval');
    table ??= idb.createStore(name, 'values');
    return idb;
  }

  return {
    async get(keys: string[]) {
      const values = await (await connect()).getMany<Value | undefined>(keys, table);
      return values.map((value) => value ?? null);
    },
    set: async (key: string, value: Value) => (await connect()).set(key, value, table),
    remove: async (keys: string[]) => (await connect()).delMany(keys, table),
    async list(prefix: string) {
      const keys = await (await connect()).keys<string>(table);
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
