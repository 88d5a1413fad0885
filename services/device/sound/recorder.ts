import type { AudioRecorder } from 'expo-audio';

import type { MediaFiles } from '@/services/interfaces/media';
import type { Recorder } from '@/services/interfaces/sound';
import { createQueue } from '@/services/queue';

import { setAudioSession } from './audio-session';
import { loadAudio } from './load-audio';
import { microphonePermission, openMicrophone, RECORDING_EXTENSION } from './microphone';

/** Anything shorter holds no word, and Android leaves it unplayable. */
const SHORTEST_MS = 200;

async function askForMicrophone() {
  if ((await microphonePermission()) === 'granted') return true;
  const { requestRecordingPermissionsAsync } = await loadAudio();
  return (await requestRecordingPermissionsAsync()).granted;
}

export function createRecorder(discard: MediaFiles['discard']): Recorder {
  let microphone: AudioRecorder | undefined;
  let latestCall = 0;

  // Opening and closing the microphone both take time, and must not overlap.
  const inTurn = createQueue();

  /** Releases the microphone, and deletes the file unless it is wanted and sound. */
  async function close(isWanted: boolean) {
    const closing = microphone;
    microphone = undefined;
    let recording: Awaited<ReturnType<Recorder['stop']>> = null;
    try {
      if (!closing) return null;
      // The duration is reset by `stop`, and on the web `stop` never returns if nothing is running.
      const { durationMillis: durationMs, isRecording } = closing.getStatus();
      if (isRecording || durationMs > 0) await closing.stop();
      if (isWanted && closing.uri && durationMs >= SHORTEST_MS) {
        recording = { uri: closing.uri, extension: RECORDING_EXTENSION, durationMs: Math.round(durationMs) };
      }
      return recording;
    } finally {
      if (!recording && closing?.uri) discard(closing.uri);
      closing?.release();
      // A session that will not switch back is no reason to lose the recording.
      await setAudioSession('playback').catch(() => {});
    }
  }

  const abandon = () => close(false).catch(() => null);

  async function open() {
    if (microphone) await abandon();
    try {
      await setAudioSession('recording');
      microphone = await openMicrophone();
      await microphone.prepareToRecordAsync();
      microphone.record();
    } catch (error) {
      await abandon();
      throw error;
    }
  }

  return {
    isDenied: async () => (await microphonePermission()) === 'denied',

    async start() {
      const call = ++latestCall;
      if (!(await askForMicrophone())) return 'denied';
      if (call === latestCall) await inTurn(open);
      return 'recording';
    },

    stop() {
      latestCall++;
      return inTurn(() => close(true));
    },

    async cancel() {
      latestCall++;
      await inTurn(abandon);
    },
  };
}
