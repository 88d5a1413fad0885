import type { AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

import { loadAudio } from './load-audio';
import { RECORDING_OPTIONS } from './recording-options';

export const RECORDING_EXTENSION: string = 'm4a';

/** Never prompts. */
export async function microphonePermission(): Promise<PermissionState> {
  const { getRecordingPermissionsAsync } = await loadAudio();
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  return granted ? 'granted' : canAskAgain ? 'prompt' : 'denied';
}

export async function openMicrophone(): Promise<AudioRecorder> {
  const { AudioModule } = await loadAudio();
  // The native constructor reads one flat record; only expo-audio's hook flattens it unasked.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}
