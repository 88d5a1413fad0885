import { VOICE_PATIENCE } from '@/constants/voice';
import type { Clock } from '@/services/interfaces/system';

import type { SpeechEngine } from './speech-types';
import { rankVoices } from './voice-ranking';

/** The engine's voices, which it may list late or never, and which change while the app runs. */
export function createVoiceList(engine: SpeechEngine, clock: Clock, onChange: () => void) {
  let announceArrival = () => {};
  const arrival = new Promise<void>((resolve) => (announceArrival = resolve));

  const list = {
    ranked: rankVoices([]),
    hasArrived: false,
    /** An engine that once listed its voices no longer answers. */
    isShutDown: false,

    async refresh() {
      const voices = await engine.listVoices().catch(() => null);
      list.isShutDown = list.hasArrived && !voices;
      // A browser empties its list while it reloads it, and its default voice may need the network.
      if (voices?.length) {
        list.ranked = rankVoices(voices);
        list.hasArrived = true;
        announceArrival();
      }
      if (list.hasArrived) onChange();
    },

    /** Waits for the engine to start, and then briefly for a list that is still empty. */
    async awaitArrival() {
      await list.refresh();
      await new Promise<void>((resolve) => {
        const cancelLimit = clock.after(VOICE_PATIENCE.voiceList, resolve);
        void arrival.then(cancelLimit).then(resolve);
      });
    },
  };
  return list;
}
