import type {
  Recorder,
  RecordingPlayer,
  SoundOptions,
  SoundOutcome,
  Speaker,
} from '@/services/interfaces/sound';

import { settled } from './manual-clock';

/** Records what it is asked to sound. Each sound lasts until the test finishes it. */
function createChannel() {
  const calls: { what: string; volume: number }[] = [];
  let current: { what: string; end(outcome: SoundOutcome): void } | null = null;
  let nextFailure: SoundOutcome | null = null;

  function end(outcome: SoundOutcome) {
    current?.end(outcome);
    current = null;
  }

  return {
    calls,
    end,
    sounding: () => current?.what ?? null,
    failNext: (outcome: SoundOutcome = 'failed') => void (nextFailure = outcome),
    begin(what: string, { volume, onStart }: SoundOptions) {
      end('stopped');
      calls.push({ what, volume });
      const failure = nextFailure;
      nextFailure = null;
      if (failure) return Promise.resolve(failure);
      void Promise.resolve().then(onStart);
      return new Promise<SoundOutcome>((resolve) => (current = { what, end: resolve }));
    },
  };
}

export function createFakeSound() {
  const speech = createChannel();
  const recordings = createChannel();
  const speaker: Speaker = {
    warmUp: async () => undefined,
    voices: async () => ({ any: true, female: true, male: true }),
    speak: (text, _voice, _rate, options) => speech.begin(text, options),
    stop: () => speech.end('stopped'),
  };
  const recordingPlayer: RecordingPlayer = {
    prepare: () => undefined,
    play: (uri, _durationMs, options) => recordings.begin(uri, options),
    stop: () => recordings.end('stopped'),
  };
  const recorder: Recorder = {
    isDenied: async () => false,
    start: async () => 'recording',
    stop: async () => ({ uri: 'file:///tmp/recording', extension: 'm4a', durationMs: 1200 }),
    cancel: async () => undefined,
  };
  return {
    services: { speaker, recordingPlayer, recorder },
    speech,
    recordings,
    said: () => speech.calls.filter(({ volume }) => volume === 1).map(({ what }) => what),
    previewed: () => speech.calls.filter(({ volume }) => volume < 1).map(({ what }) => what),
    async finish() {
      await settled();
      speech.end('finished');
      recordings.end('finished');
      await settled();
    },
  };
}
