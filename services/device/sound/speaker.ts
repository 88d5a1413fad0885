import type { Speaker } from '@/services/interfaces/sound';
import type { Clock } from '@/services/interfaces/system';
import type { VoiceGender } from '@/types/settings';

import { createSoundChannel } from './sound-channel';
import type { SpeechEngine } from './speech-types';
import { rankVoices } from './voice-ranking';

const VOICE_LIST_LIMIT_MS = 3000;
// About twice what ordinary speech takes.
const END_MARGIN_MS = 2000;
const MS_PER_CHARACTER = 130;

export function createSpeaker(engine: SpeechEngine, clock: Clock): Speaker {
  const channel = createSoundChannel(clock);
  const failedVoiceIds = new Set<string>();
  let ranked = rankVoices([]);
  let hasVoiceList = false;
  let defaultVoiceWorks = false;
  let preparation: Promise<void> | undefined;
  let announceVoiceList = () => {};
  const voiceListArrival = new Promise<void>((resolve) => (announceVoiceList = resolve));

  async function refreshVoices() {
    const voices = await engine.listVoices().catch(() => []);
    ranked = rankVoices(voices);
    hasVoiceList = voices.length > 0;
    if (hasVoiceList) announceVoiceList();
  }

  function onVoicesChanged() {
    failedVoiceIds.clear();
    void refreshVoices();
  }

  /** An engine may deliver its list late or never, so the wait has a limit. */
  function warmUp() {
    // An engine that could not be readied may still speak.
    preparation ??= engine.prepare(onVoicesChanged).catch(() => {});
    return new Promise<void>((resolve) => {
      const cancelLimit = clock.after(VOICE_LIST_LIMIT_MS, resolve);
      void Promise.all([preparation, refreshVoices(), voiceListArrival]).then(() => {
        cancelLimit();
        resolve();
      });
    });
  }

  function chooseVoice(gender: VoiceGender) {
    const untroubled = ranked[gender].find(({ id }) => !failedVoiceIds.has(id));
    if (!untroubled) failedVoiceIds.clear();
    return untroubled ?? ranked[gender][0];
  }

  return {
    warmUp,
    stop: channel.stop,

    async voices() {
      await warmUp();
      const has = (gender: VoiceGender) => ranked[gender][0]?.gender === gender;
      const any = hasVoiceList ? ranked.female.length > 0 : defaultVoiceWorks;
      return { any, female: has('female'), male: has('male') };
    },

    async speak(text, gender, rate, { volume, onStart }) {
      const voice = chooseVoice(gender);
      if (!voice && hasVoiceList) {
        channel.stop();
        void refreshVoices();
        return 'no-voice';
      }
      const outcome = await channel.play({
        limitMs: END_MARGIN_MS + (text.length * MS_PER_CHARACTER) / rate,
        onStart,
        begin: (events) => engine.speak({ text, voice, rate, volume }, events),
        silence: () => engine.stop(),
      });
      if (!voice && outcome !== 'stopped') defaultVoiceWorks = outcome === 'finished';
      if (outcome !== 'failed') return outcome;

      if (voice) failedVoiceIds.add(voice.id);
      void refreshVoices();
      return hasVoiceList ? 'failed' : 'no-voice';
    },
  };
}
