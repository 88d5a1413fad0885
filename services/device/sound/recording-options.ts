import type { RecordingOptions } from 'expo-audio';

const BIT_RATE = 48_000;

/** Mono, at a quality for speech: 1.8 MB for five minutes. */
export const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  // IOSOutputFormat.MPEG4AAC and AudioQuality.HIGH, whose import would load expo-audio at launch.
  ios: { outputFormat: 'aac ', audioQuality: 0x60 },
  web: { mimeType: 'audio/webm', bitsPerSecond: BIT_RATE },
};
