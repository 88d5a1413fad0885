import type { Device } from '@/services/interfaces/system';

import { claimData, openSettings } from './host';
import { keepAwake } from './keep-awake';

const ID_LENGTH = 12;

export const device: Device = {
  claimData,
  keepAwake,
  openSettings,

  newId: () => Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * 36).toString(36)).join(''),

  async sha256(text) {
    const { CryptoDigestAlgorithm, digestStringAsync } = await import('expo-crypto');
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
  },

  tick() {
    import('expo-haptics').then(({ selectionAsync }) => selectionAsync()).catch(() => {});
  },
};
