import type { StoreApi } from 'zustand/vanilla';

export interface Clock {
  now(): number;
  /** Minutes east of UTC, here and now. */
  utcOffset(): number;
  /** Runs `action` after a wait that no change of the date affects. Returns a way to cancel it. */
  after(ms: number, action: () => void): () => void;
}

export interface OfflineStatus {
  /** `unavailable` where a browser keeps no copy of the app, as over plain http. */
  copy: 'saving' | 'interrupted' | 'ready' | 'unavailable';
  /** The browser has promised not to clear the stories when it is short of space. */
  isDataKept: boolean;
}

/** The copy of the app that a browser keeps, so that it opens with no network. */
export interface OfflineCopy {
  status: StoreApi<OfflineStatus>;
  /** Completes the copy in the background, and from then on looks for new versions. */
  keep(): void;
}

export interface Device {
  /** Short, random and safe in a file name. */
  newId(): string;
  sha256(text: string): Promise<string>;
  /** A light haptic tick. Never throws. */
  tick(): void;
  /** Keeps the screen from sleeping until it is turned off again. Never throws. */
  keepAwake(on: boolean): void;
  /** Opens this app's page of the system settings. False where there is none. */
  openSettings(): Promise<boolean>;
  /** False when another copy of the app, such as a second tab, already holds the data. */
  claimData(): Promise<boolean>;
  /** Absent on phones, where the whole app is installed. */
  offlineCopy?: OfflineCopy;
}
