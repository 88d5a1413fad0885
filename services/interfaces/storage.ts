import type { MediaFiles } from './media';

/** Text by key. A write that fails rejects. */
export interface Store {
  /** One value for each key, in the same order. */
  get(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  list(prefix: string): Promise<string[]>;
}

/** The device's keychain. */
export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
}

export interface Backup {
  /** Why the switch cannot work here, or null where it can. */
  unavailable: 'web' | 'expo-go' | null;
  setEnabled(enabled: boolean): Promise<void>;
  /** Whether the data is past the size at which Android stops backing an app up. */
  isTooLarge(): Promise<boolean>;
}

export interface StorageServices {
  store: Store;
  /** Room of its own for the activity log, so that the log cannot crowd out a story. */
  logStore: Store;
  vault: Vault;
  media: MediaFiles;
  backup: Backup;
}
