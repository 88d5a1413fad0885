import type { MediaFiles } from './media';

/** Text by key. A write that fails rejects. */
export interface Store {
  /** One value for each key, in the same order. */
  get(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  list(prefix: string): Promise<string[]>;
}

export type Entry = [key: string, value: string];

/** The store of the records, of which one change can write thousands. */
export interface MainStore extends Store {
  /** If it fails or is cut off, some entries may have landed, but none without the first. */
  setMany(entries: Entry[]): Promise<void>;
  /** Whether `setMany` is in fact all or nothing. */
  isAtomic: boolean;
}

/** The device's keychain. */
export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
}

export interface Backup {
  /** Why the switch cannot work here, or null where it can. */
  unavailable: 'web' | 'expo-go' | 'build' | null;
  setEnabled(enabled: boolean): Promise<void>;
  /** Whether the data is past the size at which Android stops backing an app up. */
  isTooLarge(): Promise<boolean>;
}

export interface StorageServices {
  store: MainStore;
  /** Files beside the media, for a copy of the records. Null where both would be lost together. */
  spareStore: Store | null;
  /** Room of its own for the activity log, so that the log cannot crowd out a story. */
  logStore: Store;
  vault: Vault;
  media: MediaFiles;
  backup: Backup;
}
