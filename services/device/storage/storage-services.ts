import { mediaFiles } from '@/services/device/media/media-files';
import type { StorageServices } from '@/services/interfaces/storage';

import { asyncStore } from './async-store';
import { backup } from './backup';
import { spareFolder } from './spare-folder';
import { vault } from './vault';

export const storageServices: StorageServices = {
  store: asyncStore,
  spareStore: spareFolder,
  // The database is large enough to hold the log beside the stories.
  logStore: asyncStore,
  vault,
  media: mediaFiles,
  backup,
};
