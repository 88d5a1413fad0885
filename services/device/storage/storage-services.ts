import { mediaFiles } from '@/services/device/media/media-files';
import type { StorageServices } from '@/services/interfaces/storage';

import { asyncStore } from './async-store';
import { backup } from './backup';
import { logStore } from './log-store';
import { vault } from './vault';

export const storageServices: StorageServices = {
  store: asyncStore,
  logStore,
  vault,
  media: mediaFiles,
  backup,
};
