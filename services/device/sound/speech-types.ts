import type { SoundEvents } from './sound-channel';

export interface Voice {
  id: string;
  name: string;
  language: string;
  onDevice: boolean;
  enhanced: boolean;
}

export interface Utterance {
  text: string;
  /** Absent for the engine's default US English voice. */
  voice: Voice | undefined;
  rate: number;
  volume: number;
}

export interface SpeechEngine {
  /** Readies the engine, which from then on reports whenever its voices may have changed. */
  prepare(onVoicesChanged: () => void): Promise<void>;
  /** Answers only once the engine has started, and rejects once it has shut down. */
  listVoices(): Promise<Voice[]>;
  speak(utterance: Utterance, events: SoundEvents): void;
  stop(): void;
  /** Only an engine that can shut down for good has this. */
  restartApp?(): void;
}
