export interface Clock {
  now(): number;
  /** Minutes east of UTC, here and now. */
  utcOffset(): number;
  /** Runs `action` after a wait that no change of the date affects. Returns a way to cancel it. */
  after(ms: number, action: () => void): () => void;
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
}
