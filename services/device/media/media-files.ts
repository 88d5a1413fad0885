import type { File } from 'expo-file-system';

import type { MediaFiles } from '@/services/interfaces/media';

import { loadFileSystem, SCRATCH_FOLDER, scratchFolder } from './file-system';

/** Where the libraries leave their files. The rest of the cache, such as fonts, may be in use. */
const TEMPORARY_FOLDERS = [SCRATCH_FOLDER, 'Audio', 'ExpoAudio', 'Camera', 'ImageManipulator', 'ImagePicker'];
/** On iOS, expo-image-picker can put its copies at the top of the cache, named by a UUID. */
const PICKED_FILE = /^[0-9a-f-]{36}\./i;

/** The document folder's path changes between updates on iOS, so only names are ever stored. */
async function mediaFolder() {
  const { Directory, Paths } = await loadFileSystem();
  return new Directory(Paths.document, 'media');
}

async function savedFile(name: string) {
  const { File } = await loadFileSystem();
  return new File(await mediaFolder(), name);
}

function deleteIfPresent(entry: { exists: boolean; delete(): void }) {
  if (entry.exists) entry.delete();
}

/** Each is filled aside and then moved, so that half a file never bears a saved name. */
async function saveWhole(files: { name: string; fill(file: File): unknown }[]) {
  const [{ File }, aside, folder] = await Promise.all([loadFileSystem(), scratchFolder(), mediaFolder()]);
  folder.create({ idempotent: true });
  for (const { name, fill } of files) {
    const file = new File(aside, name);
    try {
      await fill(file);
      await file.move(new File(folder, name), { overwrite: true });
    } catch (error) {
      deleteIfPresent(file);
      throw error;
    }
  }
}

export const mediaFiles: MediaFiles = {
  async keep(temporaryUri, name) {
    const { File } = await loadFileSystem();
    await saveWhole([{ name, fill: (copy) => new File(temporaryUri).copy(copy, { overwrite: true }) }]);
  },

  async read(names) {
    const [{ File }, folder] = await Promise.all([loadFileSystem(), mediaFolder()]);
    const files = names.map((name) => new File(folder, name));
    return Promise.all(files.map((file) => (file.exists ? file.bytes() : null)));
  },

  write: (files) => saveWhole(files.map(({ name, bytes }) => ({ name, fill: (file) => file.write(bytes) }))),

  async locate(name) {
    const file = await savedFile(name);
    return file.exists ? file.uri : null;
  },

  async remove(names) {
    for (const name of names) deleteIfPresent(await savedFile(name));
  },

  async list() {
    const folder = await mediaFolder();
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  discard(temporaryUri) {
    loadFileSystem()
      .then(({ File, Paths }) => {
        const file = new File(temporaryUri);
        if (file.uri.startsWith(Paths.cache.uri)) deleteIfPresent(file);
      })
      .catch(() => {});
  },

  async clearTemporary() {
    const { Paths } = await loadFileSystem();
    Paths.cache
      .list()
      .filter(({ name }) => TEMPORARY_FOLDERS.includes(name) || PICKED_FILE.test(name))
      .forEach(deleteIfPresent);
  },
};
