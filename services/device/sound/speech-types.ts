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
  listVoices(): Promise<Voice[]>;
  speak(utterance: Utterance, events: SoundEvents): void;
  stop(): void;
}
