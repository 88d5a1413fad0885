import type { Device } from '@/services/interfaces/system';

import { claimData, openSettings } from './host';
import { keepAwake } from './keep-awake';
import { offlineCopy } from './offline-copy';

const ID_LENGTH = 12;

export const device: Device = {
  claimData,
  keepAwake,
  offlineCopy,
  openSettings,

  newId: () => Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * 36).toString(36)).join(''),

  sha256: async (text) => (await import('./sha256')).sha256Hex(text),

  tick() {
    import('expo-haptics').then(({ selectionAsync }) => selectionAsync()).catch(() => {});
  },
};
