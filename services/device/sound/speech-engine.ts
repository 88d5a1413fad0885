import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { onForeground } from '../system/on-foreground';
import { appleRate } from './apple-rate';
import { setAudioSession } from './audio-session';
import type { SpeechEngine } from './speech-types';

/** expo-speech hands Android the whole tag as a language name, which it only understands without a region. */
const defaultLanguage = () => (Platform.OS === 'android' ? 'en' : 'en-US');

/** iOS reads a lone "I" as "capital I". */
const pronounceable = (text: string) => (Platform.OS === 'ios' && text.trim() === 'I' ? 'eye' : text);

export const speechEngine: SpeechEngine = {
  async prepare(onVoicesChanged) {
    // Voices are added and removed in the system's settings, while the app is in the background.
    onForeground(onVoicesChanged);
    await setAudioSession('playback');
    // A silent utterance takes the engine's slow first start off the first tap.
    Speech.speak(' ', { language: defaultLanguage(), volume: 0 });
  },

  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, name, language, quality }) => ({
      id: identifier,
      name,
      language,
      onDevice: !identifier.endsWith('-network'),
      // expo-speech reports Apple's premium voices as of default quality.
      enhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
    }));
  },

  speak({ text, voice, rate, volume }, events) {
    Speech.speak(pronounceable(text), {
      // Android keeps the last pitch and rate and resets the voice, so all three go every time.
      voice: voice?.id,
      pitch: 1,
      rate: Platform.OS === 'ios' ? appleRate(rate) : rate,
      volume,
      language: defaultLanguage(),
      onStart: events.started,
      onDone: () => events.ended('finished'),
      onStopped: () => events.ended('stopped'),
      onError: () => events.ended('failed'),
    });
  },

  stop() {
    Speech.stop().catch(() => {});
  },

  // expo-speech shuts Android's engine with the activity, and makes one only when the module is loaded.
  restartApp: () => void reloadAppAsync('The speech engine has shut down'),
};
