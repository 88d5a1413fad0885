import { loadFileSystem } from '@/services/device/media/file-system';
import type { Store } from '@/services/interfaces/storage';

// A key may hold any character. Percent signs are avoided, since a file's address would decode them.
const nameOf = (key: string) => key.replace(/[^a-z\d.-]/g, (character) => `_${character.charCodeAt(0)}_`);
const keyOf = (name: string) => name.replace(/_(\d+)_/g, (_, code) => String.fromCharCode(Number(code)));

async function folder() {
  const { Directory, Paths } = await loadFileSystem();
  return new Directory(Paths.document, 'spare');
}

async function fileFor(key: string) {
  const { File } = await loadFileSystem();
  return new File(await folder(), nameOf(key));
}

/** A file for each key, beside the media in the document folder. */
export const spareFolder: Store = {
  async get(keys) {
    const values: (string | null)[] = [];
    for (const key of keys) {
      const file = await fileFor(key);
      // iOS refuses a file that was cut off inside a character.
      values.push(file.exists ? await file.text().catch(() => '') : null);
    }
    return values;
  },

  async set(key, value) {
    // A write blocks the JavaScript thread, so taps and drawing get their turn before each.
    await new Promise((resolve) => setTimeout(resolve));
    (await folder()).create({ idempotent: true });
    (await fileFor(key)).write(value);
  },

  async remove(keys) {
    for (const key of keys) {
      const file = await fileFor(key);
      if (file.exists) file.delete();
    }
  },

  async list(prefix) {
    const spare = await folder();
    const keys = spare.exists ? spare.list().map(({ name }) => keyOf(name)) : [];
    return keys.filter((key) => key.startsWith(prefix));
  },
};
