import { Platform } from 'react-native';

import { loadAudio } from './load-audio';

/**
 * Makes speech and recordings audible under the iOS silent switch. Recording is allowed only while it
 * lasts, because it makes playback quiet. Android needs neither, and the call would reroute its sound.
 */
export async function setAudioSession(use: 'playback' | 'recording') {
  if (Platform.OS !== 'ios') return;
  const { setAudioModeAsync } = await loadAudio();
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: use === 'recording',
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
