import type { VoiceGender } from '@/types/settings';

import type { TemporaryFile } from './media';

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

export interface SoundServices {
  speaker: Speaker;
  recordingPlayer: RecordingPlayer;
  recorder: Recorder;
}
