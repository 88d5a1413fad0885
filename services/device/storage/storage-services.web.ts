import { mediaFiles } from '@/services/device/media/media-files';
import type { StorageServices } from '@/services/interfaces/storage';

import { backup } from './backup';
import { openBrowserDatabase } from './browser-database';
import { createBrowserStore } from './browser-store';

/** A browser has no keychain. The prefix keeps these apart from the records beside them. */
const VAULT = 'vault/';

const records = openBrowserDatabase<string>('story-voice', 'strict');
// The database opens while the rest of the app loads. Nothing is read until this tab has claimed the data.
records.connect().catch(() => undefined);
const store = createBrowserStore(records, () => localStorage);

export const storageServices: StorageServices = {
  store,
  // A browser clears all of a site's storage or none of it.
  spareStore: null,
  logStore: openBrowserDatabase<string>('story-voice-log', 'relaxed'),
  vault: {
    read: async (key) => (await store.get([VAULT + key]))[0] ?? null,
    write: (key, value) => store.set(VAULT + key, value),
  },
  media: mediaFiles,
  backup,
};
