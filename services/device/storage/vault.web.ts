import type { Vault } from '@/services/interfaces/storage';

/** A browser has no keychain. The prefix keeps these apart from the records beside them. */
const PREFIX = 'vault/';

export const vault: Vault = {
  read: async (key) => localStorage.getItem(PREFIX + key),
  write: async (key, value) => localStorage.setItem(PREFIX + key, value),
};
