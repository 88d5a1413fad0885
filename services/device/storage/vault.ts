import * as SecureStore from 'expo-secure-store';

import type { Vault } from '@/services/interfaces/storage';

/** Keeps the items from being restored onto another device. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
