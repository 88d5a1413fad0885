import type { AudioRecorder } from 'expo-audio';

import { loadAudio } from './load-audio';
import { RECORDING_OPTIONS } from './recording-options';

export const RECORDING_EXTENSION = 'webm';

/** Asks the browser itself, because expo-audio's getter prompts on the web. */
export async function microphonePermission(): Promise<PermissionState> {
  // Older versions of Firefox reject the name.
  const status = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
  return status?.state ?? 'prompt';
}

export async function openMicrophone(): Promise<AudioRecorder> {
  const { AudioModule } = await loadAudio();
  // expo-audio's types describe the phone's module; the web's has the same class under another name.
  const web = AudioModule as unknown as { AudioRecorderWeb: typeof AudioModule.AudioRecorder };
  return new web.AudioRecorderWeb({ ...RECORDING_OPTIONS, ...RECORDING_OPTIONS.web });
}
