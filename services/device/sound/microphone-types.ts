import type { TemporaryFile } from '@/services/interfaces/media';

/** Mono, at a quality for speech: 1.8 MB for five minutes. */
export const SPEECH_BIT_RATE = 48_000;

/** One recording that is under way. */
export interface Take {
  /** `decibels` is 0 at the loudest and falls from there. */
  status(): { isRecording: boolean; durationMs: number; decibels: number };
  /** Ends it. Null when there is no file. Never rejects. */
  finish(): Promise<(TemporaryFile & { isPlayable: boolean }) | null>;
}

export interface OpenMicrophone {
  beginTake(): Promise<Take>;
  /** Never rejects. */
  close(): Promise<void>;
}

export interface Microphone {
  /** Never prompts. */
  permission(): Promise<PermissionState>;
  /** Prompts if the system lets it, and says whether the microphone is now allowed. */
  ask(): Promise<boolean>;
  open(): Promise<OpenMicrophone>;
}
