import type { MediaFiles } from '@/services/interfaces/media';

import { openBrowserDatabase } from '../storage/browser-database';

const blobs = openBrowserDatabase<Blob>('story-voice-media', 'strict');
const addresses = new Map<string, string>();

function forgetAddress(name: string) {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

export const mediaFiles: MediaFiles = {
  async keep(temporaryUri, name) {
    await blobs.set(name, await (await fetch(temporaryUri)).blob());
    forgetAddress(name);
  },

  async locate(name) {
    const [blob] = addresses.has(name) ? [] : await blobs.get([name]);
    // Another call may have made the address during the wait.
    if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },

  read: async (names) =>
    Promise.all(
      (await blobs.get(names)).map(async (blob) => blob && new Uint8Array(await blob.arrayBuffer())),
    ),

  write: (files) => blobs.setMany(files.map(({ name, type, bytes }) => [name, new Blob([bytes], { type })])),

  async remove(names) {
    await blobs.remove(names);
    names.forEach(forgetAddress);
  },

  list: () => blobs.list(''),

  discard(temporaryUri) {
    if (![...addresses.values()].includes(temporaryUri)) URL.revokeObjectURL(temporaryUri);
  },

  // A page's temporary blobs end with it.
  clearTemporary: async () => {},
};
