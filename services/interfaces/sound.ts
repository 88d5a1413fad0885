import type { VoiceGender } from '@/types/settings';

import type { TemporaryFile } from './media';

export type SoundOutcome = 'finished' | 'stopped' | 'failed' | 'no-voice' | 'shut-down';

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
  /** The voice that failed at the last message, so that another one said it. */
  replaced: VoiceGender | null;
  /** The engine has shut down for good, as Android's does, and only `restart` brings it back. */
  isShutDown: boolean;
}

export interface Speaker {
  warmUp(): Promise<void>;
  /** Reports once the voices are known, and after every change. Gives a way to stop. */
  watchVoices(listener: (report: VoiceReport) => void): () => void;
  /**
   * Stops what is being said and says this, with the next best voice if the chosen one fails. Always
   * resolves, even if the engine never answers.
   */
  speak(text: string, voice: VoiceGender, rate: number, options: SoundOptions): Promise<SoundOutcome>;
  stop(): void;
  /** Makes a new engine by starting the whole app afresh, which loses whatever is not saved. */
  restart(): void;
}

export interface RecordingPlayer {
  /** Keeps exactly these recordings loaded, beside any that is playing. */
  prepare(uris: string[]): void;
  /** Stops what is playing and plays this from its start. Always resolves. */
  play(uri: string, durationMs: number, options: SoundOptions): Promise<SoundOutcome>;
  stop(): void;
}

export interface Recording extends TemporaryFile {
  durationMs: number;
}

export interface RecorderListener {
  /** How loud the microphone is, from 0 to 1, about ten times a second. */
  onLevel?(level: number): void;
  /** A call or a lost microphone ended the take. `stop` still hands over what was recorded until then. */
  onInterrupted?(): void;
}

export interface Recorder {
  /** Never prompts. Android also says this of a prompt that was only dismissed, and `start` then asks again. */
  isDenied(): Promise<boolean>;
  /** Prompts if it must. Rejects when the microphone is allowed but cannot be used. */
  start(listener?: RecorderListener): Promise<'recording' | 'denied'>;
  /** Hands over this take and begins another at once. One that cannot begin counts as interrupted. */
  next(): Promise<Recording | null>;
  /** Releases the microphone. Null when nothing was recorded. */
  stop(): Promise<Recording | null>;
  /** Releases the microphone and keeps nothing, even while `start` is still under way. */
  cancel(): Promise<void>;
}

export interface SoundServices {
  speaker: Speaker;
  recordingPlayer: RecordingPlayer;
  recorder: Recorder;
}
