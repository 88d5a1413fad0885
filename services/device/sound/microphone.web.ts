import { SPEECH_BIT_RATE, type Microphone, type Take } from './microphone-types';

// expo-audio is passed over here: its web recorder loses the take when the microphone goes away.

const openStream = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function decibelsAt(meter: AnalyserNode) {
  const samples = new Float32Array(meter.fftSize);
  meter.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((power, sample) => power + sample ** 2, 0) / samples.length);
}

function beginTake(stream: MediaStream, meter: AnalyserNode): Take {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: SPEECH_BIT_RATE });
  const sound = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  const startedAt = performance.now();

  return {
    status: () => ({
      // A phone's browser mutes the track for a call, and would go on recording silence.
      isRecording: recorder.state === 'recording' && !stream.getTracks().some((track) => track.muted),
      durationMs: performance.now() - startedAt,
      decibels: decibelsAt(meter),
    }),

    async finish() {
      if (recorder.state !== 'inactive') recorder.stop();
      const blob = await sound;
      const extension = blob.type.includes('mp4') ? 'm4a' : blob.type.includes('ogg') ? 'ogg' : 'webm';
      return blob.size > 0 ? { uri: URL.createObjectURL(blob), extension, isPlayable: true } : null;
    },
  };
}

export const microphone: Microphone = {
  async permission() {
    // Older versions of Firefox reject the name.
    const status = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
    return status?.state ?? 'prompt';
  },

  async ask() {
    try {
      closeStream(await openStream());
      return true;
    } catch {
      return false;
    }
  },

  async open() {
    const stream = await openStream();
    const context = new AudioContext();
    const meter = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(meter);
    return {
      beginTake: async () => beginTake(stream, meter),
      async close() {
        closeStream(stream);
        void context.close();
      },
    };
  },
};
