export interface SpokenUtterance {
  text: string;
  volume: number;
  rate: number;
  voice: string | undefined;
}

export interface FakeSound {
  spoken: SpokenUtterance[];
  cancels: number;
  /** `held` starts and never ends, `mute` gives no sign at all. */
  mode: 'quick' | 'held' | 'error' | 'mute';
  voices: { name: string; lang: string; localService: boolean }[];
  /** This voice gives an error, whatever the mode. */
  brokenVoice?: string;
  /** A paused engine says nothing until it is resumed. */
  paused: boolean;
  finish(): void;
}

declare global {
  interface Window {
    sound: FakeSound;
  }
}

/** Headless Chromium has no voices, so this stands in for its speech engine. It runs in the page. */
export function installFakeSound() {
  class Utterance extends EventTarget {
    volume = 1;
    rate = 1;
    voice?: { name: string };
    [handler: `on${string}`]: ((event: Event) => void) | undefined;
    constructor(public text = '') {
      super();
    }
  }
  let current: Utterance | null = null;
  const tell = (utterance: Utterance | null, type: string, error?: string) => {
    if (type !== 'start' && utterance === current) current = null;
    const event = Object.assign(new Event(type), { error });
    utterance?.[`on${type}`]?.(event);
    utterance?.dispatchEvent(event);
  };
  const sound: FakeSound = {
    spoken: [],
    cancels: 0,
    mode: 'quick',
    paused: false,
    voices: [
      { name: 'Google US English', lang: 'en-US', localService: false },
      { name: 'Samantha', lang: 'en-US', localService: true },
      { name: 'Alex', lang: 'en-US', localService: true },
    ],
    finish: () => tell(current, 'end'),
  };
  function utter(utterance: Utterance) {
    const mode = utterance.voice && utterance.voice.name === sound.brokenVoice ? 'error' : sound.mode;
    const later = (ms: number, type: string) =>
      setTimeout(() => current === utterance && tell(utterance, type, 'synthesis-failed'), ms);
    if (mode === 'error') later(5, 'error');
    if (mode === 'quick' || mode === 'held') later(5, 'start');
    if (mode === 'quick') later(60, 'end');
  }
  const engine = Object.assign(new EventTarget(), {
    getVoices: () => sound.voices.map((voice) => ({ ...voice, voiceURI: voice.name, default: false })),
    resume() {
      const wasPaused = sound.paused;
      sound.paused = false;
      if (wasPaused && current) utter(current);
    },
    cancel() {
      const cancelled = current;
      current = null;
      sound.cancels += 1;
      setTimeout(() => tell(cancelled, 'error', 'interrupted'));
    },
    speak(utterance: Utterance) {
      const { text, volume, rate, voice } = utterance;
      sound.spoken.push({ text, volume, rate, voice: voice?.name });
      current = utterance;
      if (!sound.paused) utter(utterance);
    },
  });
  Object.defineProperty(engine, 'paused', { get: () => sound.paused });
  window.sound = sound;
  Object.defineProperty(window, 'speechSynthesis', { value: engine });
  Object.defineProperty(window, 'SpeechSynthesisUtterance', { value: Utterance });
}
