import { VOICE_PATIENCE } from '@/constants/voice';
import type { Speaker, VoiceReport } from '@/services/interfaces/sound';
import type { Clock } from '@/services/interfaces/system';
import type { VoiceGender } from '@/types/settings';

import { createSoundChannel, type SoundEvents } from './sound-channel';
import { longestSpeakingTime } from './speaking-time';
import type { SpeechEngine } from './speech-types';
import { createVoiceList } from './voice-list';
import { nextBestVoice, type RatedVoice } from './voice-ranking';

export function createSpeaker(engine: SpeechEngine, clock: Clock): Speaker {
  const channel = createSoundChannel(clock);
  const list = createVoiceList(engine, clock, tellWatchers);
  const watchers = new Set<(report: VoiceReport) => void>();
  let preparation: Promise<void> | undefined;
  let replaced: VoiceGender | null = null;
  let defaultVoiceWorks = false;
  /** Where no list ever comes, only the first message waits for it. */
  let hasAwaitedList = false;
  let latestCall = 0;

  function tellWatchers() {
    const { ranked, hasArrived, isShutDown } = list;
    const has = (gender: VoiceGender) => ranked[gender][0]?.gender === gender;
    const any = hasArrived ? ranked.female.length > 0 : defaultVoiceWorks;
    const report = { any, female: has('female'), male: has('male'), replaced, isShutDown };
    watchers.forEach((watcher) => watcher(report));
  }

  /**
   * Nothing is handed to an engine that has not listed its voices. It might pick one that needs the network,
   * and Android's would queue every early tap, out of the reach of `stop`.
   */
  function onceListed(utter: (events: SoundEvents) => void) {
    let isSilenced = false;
    return {
      begin(events: SoundEvents) {
        if (list.hasArrived || hasAwaitedList) return utter(events);
        list
          .awaitArrival()
          .then(() => {
            hasAwaitedList = true;
            if (!isSilenced) utter(events);
          })
          .catch(() => events.ended('failed'));
      },
      silence() {
        isSilenced = true;
        engine.stop();
      },
    };
  }

  return {
    async warmUp() {
      // An engine that could not be readied may still speak.
      preparation ??= engine.prepare(list.refresh).catch(() => {});
      await Promise.all([preparation, list.refresh()]);
    },

    watchVoices(listener) {
      watchers.add(listener);
      void list.awaitArrival().then(tellWatchers);
      return () => void watchers.delete(listener);
    },

    async speak(text, gender, rate, { volume, onStart }) {
      const call = ++latestCall;
      let voice: RatedVoice | undefined;
      let hasStarted = false;

      const attempt = (startLimitMs: number) =>
        channel.play({
          startLimitMs,
          limitMs: longestSpeakingTime(text, rate),
          onStart() {
            if (!hasStarted) onStart();
            hasStarted = true;
            replaced = voice?.id === list.ranked[gender][0]?.id ? null : gender;
          },
          ...onceListed((events) => {
            voice = nextBestVoice(list.ranked[gender], voice);
            if (list.isShutDown) events.ended('shut-down');
            else if (!voice && list.hasArrived) events.ended('no-voice');
            else engine.speak({ text, voice, rate, volume }, events);
          }),
        });

      let outcome = await attempt(VOICE_PATIENCE.start);
      if (outcome === 'failed' && call === latestCall) outcome = await attempt(VOICE_PATIENCE.secondStart);
      if (!voice && outcome !== 'stopped') defaultVoiceWorks = outcome === 'finished';
      tellWatchers();
      if (outcome === 'finished' || outcome === 'stopped') return outcome;
      void list.refresh();
      return outcome === 'failed' && !voice ? 'no-voice' : outcome;
    },

    stop() {
      latestCall++;
      channel.stop();
    },

    restart: () => engine.restartApp?.(),
  };
}
