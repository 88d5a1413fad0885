import type { VoiceGender } from '@/types/settings';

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

export interface Clock {
  now(): number;
  /** Minutes east of UTC, here and now. */
  utcOffset(): number;
  /** Runs `action` after a wait that no change of the date affects. Returns a way to cancel it. */
  after(ms: number, action: () => void): () => void;
}

export type SoundOutcome = 'finished' | 'stopped' | 'failed' | 'no-voice';

export interface SoundOptions {
  /** From 0 to 1. */
  volume: number;
  /** Called once, when the sound has begun, and always before a `finished` outcome. */
  onStart(): void;
}

export interface VoiceReport {
  /** Whether any voice at all works on the device. */
  any: boolean;
  female: boolean;
  male: boolean;
}

export interface Speaker {
  warmUp(): Promise<void>;
  voices(): Promise<VoiceReport>;
  /** Stops what is being said and says this. Always resolves, even if the engine never answers. */
  speak(text: string, voice: VoiceGender, rate: number, options: SoundOptions): Promise<SoundOutcome>;
  stop(): void;
}

export interface RecordingPlayer {
  /** Keeps exactly these recordings loaded, beside any that is playing. */
  prepare(uris: string[]): void;
  /** Stops what is playing and plays this from its start. Always resolves. */
  play(uri: string, durationMs: number, options: SoundOptions): Promise<SoundOutcome>;
  stop(): void;
}

/** A photo or recording that has not been saved yet. */
export interface TemporaryFile {
  uri: string;
  /** Without the dot. */
  extension: string;
}

export interface Recorder {
  /** Never prompts. */
  isDenied(): Promise<boolean>;
  /** Prompts if it must. Rejects when the microphone is allowed but cannot be used. */
  start(): Promise<'recording' | 'denied'>;
  /** Releases the microphone. Null when nothing was recorded. */
  stop(): Promise<(TemporaryFile & { durationMs: number }) | null>;
  /** Releases the microphone and keeps nothing, even while `start` is still under way. */
  cancel(): Promise<void>;
}

export interface Photos {
  /** Opens the device's photo picker. Null when it is closed without a choice. */
  pick(): Promise<string | null>;
  /** Upright, at most 1024 px a side and without metadata. Rejects when `uri` is no picture. */
  prepare(uri: string, crop: 'square' | 'none'): Promise<TemporaryFile & { width: number; height: number }>;
}

/** Saved photos and recordings, by file name. */
export interface MediaFiles {
  /** Copies a temporary file in. When that fails it rejects and leaves nothing behind. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** An address to show or play the file from, the same each time. Null when the file is gone. */
  locate(name: string): Promise<string | null>;
  remove(names: string[]): Promise<void>;
  list(): Promise<string[]>;
  /** Never rejects. */
  discard(temporaryUri: string): void;
  /** Removes every temporary file of an earlier launch: drafts, exports and shared images. */
  clearTemporary(): Promise<void>;
}

export interface Sharing {
  shareText(fileName: string, text: string): Promise<void>;
  shareImage(fileName: string, pngBase64: string): Promise<void>;
}

export interface Backup {
  /** Why the switch cannot work here, or null where it can. */
  unavailable: 'web' | 'expo-go' | null;
  setEnabled(enabled: boolean): Promise<void>;
  /** Whether the data is past the size at which Android stops backing an app up. */
  isTooLarge(): Promise<boolean>;
}

export interface KeyPress {
  /** Named as `KeyboardEvent.code` on every platform: `Space`, `Enter`, `Digit1`, `Backquote`, `ArrowLeft`. */
  key: string;
  /** The key is being held down. */
  repeat: boolean;
  /** A button or field has the keyboard's focus and would act on this key itself. */
  onControl: boolean;
}

/** Keyboards, and the Bluetooth switches that act as one. */
export interface SwitchInput {
  /** Reports key-downs, except of modifiers. A listener returns true to keep the key from the page. */
  listen(listener: (press: KeyPress) => boolean): () => void;
  /** Takes the keyboard's focus back from a field or button. */
  reclaimFocus(): void;
}

export interface Device {
  /** Short, random and safe in a file name. */
  newId(): string;
  sha256(text: string): Promise<string>;
  /** A light haptic tick. Never throws. */
  tick(): void;
  /** Opens this app's page of the system settings. False where there is none. */
  openSettings(): Promise<boolean>;
  /** False when another copy of the app, such as a second tab, already holds the data. */
  claimData(): Promise<boolean>;
}

export interface Services {
  store: Store;
  /** Room of its own for the activity log, so that the log cannot crowd out a story. */
  logStore: Store;
  vault: Vault;
  clock: Clock;
  speaker: Speaker;
  recordingPlayer: RecordingPlayer;
  recorder: Recorder;
  photos: Photos;
  media: MediaFiles;
  sharing: Sharing;
  backup: Backup;
  switchInput: SwitchInput;
  device: Device;
}
