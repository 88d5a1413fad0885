import { Platform } from 'react-native';

import { setAudioSession } from './audio-session';
import { loadAudio } from './load-audio';
import { SPEECH_BIT_RATE, type Microphone, type Take } from './microphone-types';

const EXTENSION = 'm4a';

async function beginTake(): Promise<Take> {
  const { AudioModule, AudioQuality, IOSOutputFormat } = await loadAudio();
  const recorder = new AudioModule.AudioRecorder({
    extension: `.${EXTENSION}`,
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: SPEECH_BIT_RATE,
    isMeteringEnabled: true,
    // The native constructor reads one flat record; only expo-audio's hook flattens it unasked.
    ...(Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
  });
  // After an error Android's status still says that it records, so only this event tells.
  let hasEnded = false;
  recorder.addListener('recordingStatusUpdate', ({ isFinished }) => (hasEnded ||= isFinished));
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }

  let durationMs = 0;
  return {
    status() {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      // iOS forgets the length of a take that it has ended by itself.
      durationMs = Math.max(durationMs, durationMillis);
      return { isRecording: isRecording && !hasEnded, durationMs, decibels: metering };
    },

    async finish() {
      const { uri } = recorder;
      // Android does not reject a stop that failed: it answers with a status that names no file.
      const isPlayable = await recorder.stop().then(
        (status: unknown) => !(status instanceof Object) || 'url' in status,
        () => false,
      );
      recorder.release();
      return uri ? { uri, extension: EXTENSION, isPlayable } : null;
    },
  };
}

export const microphone: Microphone = {
  async permission() {
    const { granted, canAskAgain } = await (await loadAudio()).getRecordingPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'prompt' : 'denied';
  },

  ask: async () => (await (await loadAudio()).requestRecordingPermissionsAsync()).granted,

  async open() {
    await setAudioSession('recording');
    // A session that will not switch back is no reason to lose the recording.
    return { beginTake, close: () => setAudioSession('playback').catch(() => {}) };
  },
};
