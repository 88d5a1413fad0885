// After expo-speech's SpeechModule.kt and SpeechModule.swift.
import { EventEmitter } from 'expo';

import { isAudible } from './audio';
import { delay, deviceState, isAndroid } from './system';

const MS_PER_CHARACTER = 70;

export const VOICE_IDS = {
  ios: {
    female: 'com.apple.voice.compact.en-US.Samantha',
    male: 'com.apple.ttsbundle.siri_Aaron_en-US_compact',
  },
  android: { female: 'en-us-x-tpf-local', male: 'en-us-x-iom-local' },
};
const OTHER_VOICE_IDS = {
  ios: ['com.apple.speech.synthesis.voice.Fred', 'com.apple.speech.synthesis.voice.Zarvox'],
  android: ['en-us-x-iom-network', 'en-us-x-iol-local'],
};
const voiceIds = (platform: keyof typeof VOICE_IDS = isAndroid() ? 'android' : 'ios') => [
  ...OTHER_VOICE_IDS[platform],
  ...Object.values(VOICE_IDS[platform]),
];

interface Utterance {
  id: string;
  text: string;
  voice?: string;
  rate?: number;
  volume?: number;
}

export const speech = deviceState(() => ({
  heard: [] as Utterance[],
  /** Android's engine starts when it is first asked for something, and takes this long. */
  startUpMs: 0,
  startUp: null as Promise<unknown> | null,
  isShutDown: false,
  brokenVoice: null as string | null,
  queue: [] as Utterance[],
}));

const events = new EventEmitter<Record<string, (event: { id: string }) => void>>();
const tell = (event: string, { id }: Utterance) => events.emit(`Exponent.speaking${event}`, { id });
const started = () => (speech.startUp ??= delay(speech.startUpMs));

async function sayFirst() {
  const [utterance] = speech.queue;
  await delay(20);
  if (!utterance || speech.queue[0] !== utterance) return;
  const fails = utterance.voice === speech.brokenVoice;
  if (!fails) {
    if (utterance.volume !== 0 && isAudible()) speech.heard.push(utterance);
    tell('Started', utterance);
    await delay(utterance.text.length * MS_PER_CHARACTER);
    if (speech.queue[0] !== utterance) return;
  }
  speech.queue.shift();
  void sayFirst();
  tell(fails ? 'Error' : 'Done', utterance);
}

export const ExpoSpeech = Object.assign(events, {
  async getVoices() {
    await started();
    if (speech.isShutDown) throw new Error('Unable to get voices');
    return voiceIds().map((identifier) => ({
      identifier,
      name: identifier,
      language: 'en-US',
      quality: 'Default',
    }));
  },

  async speak(id: string, text: string, { voice, rate, volume }: Utterance) {
    // What waits here for the engine is beyond the reach of `stop`.
    await started();
    // A voice that iOS cannot find, and an engine that has shut down, give no event at all.
    if (speech.isShutDown || (!isAndroid() && voice === speech.brokenVoice)) return;
    if (speech.queue.push({ id, text, voice, rate, volume }) === 1) void sayFirst();
  },

  async stop() {
    for (const utterance of speech.queue.splice(0)) setTimeout(() => tell('Stopped', utterance));
  },
});
