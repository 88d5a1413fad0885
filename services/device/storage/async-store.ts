import AsyncStorage from '@react-native-async-storage/async-storage';

import type { MainStore } from '@/services/interfaces/storage';

/** `multiGet` takes time by the square of its keys, and merges calls that are made together. */
const BATCH_SIZE = 250;
/** Stands for a row that exists but cannot be read, which must not pass for a missing one. */
const UNREADABLE = '';

async function readBatch(keys: string[]) {
  try {
    const rows = await AsyncStorage.multiGet(keys);
    return rows.map(([, value]) => value ?? null);
  } catch {
    // On Android one oversized row fails its whole batch. This rejects if the database itself is at fault.
    await AsyncStorage.getAllKeys();
    return Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => UNREADABLE)));
  }
}

export const asyncStore: MainStore = {
  async get(keys) {
    const values: (string | null)[] = [];
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      values.push(...(await readBatch(keys.slice(start, start + BATCH_SIZE))));
    }
    return values;
  },

  set: (key, value) => AsyncStorage.setItem(key, value),

  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  // It is on Android, but not on iOS.
  isAtomic: false,

  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  list: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
