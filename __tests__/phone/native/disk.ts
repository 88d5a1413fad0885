// Files are kept by the in-memory stand-in that expo-file-system ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';

import { deviceState, isAndroid } from './system';

const NO_SPACE = 'No space left on device';
const noSpaceForRow = () =>
  isAndroid()
    ? 'database or disk is full (code 13 SQLITE_FULL)'
    : 'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640';

export const disk = deviceState(() => ({
  isFull: false,
  filesMade: 0,
  rows: new Map<string, string>(),
  /** iOS answers from memory with a value that it failed to write, until the app ends. */
  unwrittenRows: new Map<string, string>(),
  keychain: new Map<string, { value: string; keychainAccessible?: number }>(),
}));

/** A new address in the cache folder that a library uses. */
export const cacheFile = (folder: string, extension: string) =>
  new File(Paths.cache, folder, `${++disk.filesMade}.${extension}`).uri;

export const readFile = (uri: string) => (new File(uri).exists ? new File(uri).textSync() : null);

export function writeFile(uri: string, content: string | Uint8Array) {
  const file = new File(uri);
  file.parentDirectory.create({ idempotent: true });
  file.write(content);
  return uri;
}

export function filesIn(folder: Directory): File[] {
  const entries = folder.exists ? folder.list() : [];
  return entries.flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
}

const { write, copy } = File.prototype;
Object.assign(File.prototype, {
  write(this: File, ...given: Parameters<File['write']>) {
    if (!disk.isFull) return write.apply(this, given);
    write.call(this, '');
    throw new Error(NO_SPACE);
  },
  async copy(this: File, ...given: Parameters<File['copy']>) {
    // A copy that runs out of room leaves its beginning behind.
    if (disk.isFull && given[0] instanceof File) given[0].write('');
    return copy.apply(this, given);
  },
});

type Answer<Result = undefined> = (errors?: { message: string }[], result?: Result) => void;

/** After AsyncStorageModule.java and RNCAsyncStorage.mm. */
export const RNCAsyncStorage = {
  getAllKeys: (answer: Answer<string[]>) =>
    answer(undefined, [...new Set([...disk.rows.keys(), ...disk.unwrittenRows.keys()])]),

  multiGet: (keys: string[], answer: Answer<(string | null)[][]>) =>
    answer(
      undefined,
      keys.map((key) => [key, disk.unwrittenRows.get(key) ?? disk.rows.get(key) ?? null]),
    ),

  multiSet(rows: [string, string][], answer: Answer) {
    for (const [key, value] of rows) {
      disk.unwrittenRows.delete(key);
      if (!disk.isFull) disk.rows.set(key, value);
      else if (!isAndroid()) disk.unwrittenRows.set(key, value);
    }
    answer(disk.isFull ? [{ message: noSpaceForRow() }] : undefined);
  },

  multiRemove(keys: string[], answer: Answer) {
    for (const key of keys) for (const rows of [disk.rows, disk.unwrittenRows]) rows.delete(key);
    answer();
  },
};

export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key: string) => disk.keychain.get(key)?.value ?? null,
  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: number }) {
    if (disk.isFull) throw new Error(NO_SPACE);
    disk.keychain.set(key, { value, ...options });
  },
};
