import { appleRate } from './apple-rate';
import type { SpeechEngine } from './speech-types';

// expo-speech is passed over here: before each utterance it waits for the voice list, which may never come.

/** Errors that are no fault of the voice. `not-allowed` is speech before the page's first tap or key. */
const INTERRUPTIONS = ['interrupted', 'canceled', 'not-allowed'];

let browserVoices: SpeechSynthesisVoice[] = [];
/** Chromium drops the events of an utterance that nothing refers to. */
let utterance: SpeechSynthesisUtterance;

const idOf = (voice: SpeechSynthesisVoice) => voice.voiceURI || voice.name;

export const speechEngine: SpeechEngine = {
  async prepare(onVoicesChanged) {
    window.speechSynthesis.onvoiceschanged = onVoicesChanged;
  },

  async listVoices() {
    browserVoices = window.speechSynthesis.getVoices();
    return browserVoices.map((voice) => ({
      id: idOf(voice),
      name: voice.name,
      language: voice.lang,
      onDevice: voice.localService !== false,
      enhanced: /enhanced|premium|natural/i.test(`${voice.voiceURI} ${voice.name}`),
    }));
  },

  speak({ text, voice, rate, volume }, events) {
    utterance = new SpeechSynthesisUtterance();
    utterance.text = text;
    utterance.lang = voice?.language ?? 'en-US';
    utterance.voice = browserVoices.find((candidate) => idOf(candidate) === voice?.id) ?? null;
    // Every browser on an iPad or iPhone is WebKit, and names Apple as its vendor.
    utterance.rate = navigator.vendor.startsWith('Apple') ? appleRate(rate) : rate;
    utterance.volume = volume;
    utterance.onstart = events.started;
    utterance.onend = () => events.ended('finished');
    utterance.onerror = (event) => events.ended(INTERRUPTIONS.includes(event?.error) ? 'stopped' : 'failed');
    // The app never pauses, but another tab or the system can, and `cancel` does not undo that.
    utterance.onpause = () => window.speechSynthesis.resume();
    if (window.speechSynthesis.paused) window.speechSynthesis.resume();
    window.speechSynthesis.speak(utterance);
  },

  stop() {
    window.speechSynthesis?.cancel();
  },
};
