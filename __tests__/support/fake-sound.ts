import type {
  Recorder,
  RecorderListener,
  RecordingPlayer,
  SoundOptions,
  SoundOutcome,
  Speaker,
  VoiceReport,
} from '@/services/interfaces/sound';

import { settled } from './manual-clock';

const ALL_WELL: VoiceReport = { any: true, female: true, male: true, replaced: null, isShutDown: false };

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

function createFakeRecorder() {
  let listener: RecorderListener = {};
  let hasTake = false;
  let takes = 0;
  const microphone = {
    isDenied: false,
    isOpen: false,
    hear: (level: number) => listener.onLevel?.(level),
    interrupt() {
      microphone.isOpen = false;
      listener.onInterrupted?.();
    },
  };

  function handOver(goesOn: boolean) {
    const take = hasTake ? { uri: `file:///tmp/take-${++takes}`, extension: 'm4a', durationMs: 1200 } : null;
    hasTake = microphone.isOpen &&= goesOn;
    return take;
  }

  const recorder: Recorder = {
    isDenied: async () => microphone.isDenied,
    async start(given = {}) {
      if (microphone.isDenied) return 'denied';
      listener = given;
      hasTake = microphone.isOpen = true;
      return 'recording';
    },
    next: async () => handOver(true),
    stop: async () => handOver(false),
    cancel: async () => void handOver(false),
  };
  return { recorder, microphone };
}

export function createFakeSound() {
  const speech = createChannel();
  const recordings = createChannel();
  const watchers = new Set<(report: VoiceReport) => void>();
  const engine = {
    restarts: 0,
    report: (change: Partial<VoiceReport>) =>
      watchers.forEach((watcher) => watcher({ ...ALL_WELL, ...change })),
  };
  const speaker: Speaker = {
    warmUp: async () => undefined,
    watchVoices(listener) {
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },
    restart: () => void (engine.restarts += 1),
    speak: (text, _voice, _rate, options) => speech.begin(text, options),
    stop: () => speech.end('stopped'),
  };
  const recordingPlayer: RecordingPlayer = {
    prepare: () => undefined,
    play: (uri, _durationMs, options) => recordings.begin(uri, options),
    stop: () => recordings.end('stopped'),
  };
  const { recorder, microphone } = createFakeRecorder();
  return {
    services: { speaker, recordingPlayer, recorder },
    speech,
    recordings,
    microphone,
    engine,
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
