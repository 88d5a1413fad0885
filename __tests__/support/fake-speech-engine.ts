import type { SoundEvents } from '@/services/device/sound/sound-channel';
import type { SpeechEngine, Utterance, Voice } from '@/services/device/sound/speech-types';

import { settled } from './manual-clock';

export const voiceNamed = (id: string, rest: Partial<Voice> = {}): Voice => ({
  id,
  name: id,
  language: 'en-US',
  onDevice: true,
  enhanced: false,
  ...rest,
});

export const JAPANESE_VOICE = voiceNamed('Kyoko', { language: 'ja-JP' });
export const US_VOICES = ['Samantha', 'Zira', 'Alex', 'Fred'].map((name) => voiceNamed(name));

/** An engine that does nothing by itself: the test reports each start and end. */
export function createFakeSpeechEngine(initialVoices = [JAPANESE_VOICE, ...US_VOICES]) {
  const utterances: (Utterance & SoundEvents)[] = [];
  let voices: Voice[] | 'shut-down' = initialVoices;
  let onVoicesChanged = () => {};
  const engine = {
    prepare: async (listener) => void (onVoicesChanged = listener),
    listVoices: jest.fn(async () => (voices === 'shut-down' ? Promise.reject(new Error(voices)) : voices)),
    speak: jest.fn(
      (utterance: Utterance, events: SoundEvents) => void utterances.push({ ...utterance, ...events }),
    ),
    stop: jest.fn(),
    restartApp: jest.fn(),
  } satisfies SpeechEngine;

  return {
    ...engine,
    utterances,
    voicesUsed: () => utterances.map(({ voice }) => voice?.id),
    async report(event: 'started' | 'finished' | 'failed') {
      if (event === 'started') utterances.at(-1)?.started();
      else utterances.at(-1)?.ended(event);
      await settled();
    },
    async changeVoices(next: typeof voices) {
      voices = next;
      onVoicesChanged();
      await settled();
    },
  };
}
