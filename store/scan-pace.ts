import { clamp } from '@/rules/numbers';

import { watch, type Core } from './app-state';
import { createTimer } from './timer';
import type { Voice } from './voice';

interface Stop {
  /** Still to be previewed. */
  name: string | null;
  previewing: boolean;
  /** It is held for "Pause after each message". */
  held: boolean;
}

/** Times a scan's stop: any message first, then its preview, then what is left of the repeat time, then the step. */
export function createScanPace({ state, services, voice }: Core & { voice: Voice }, onStep: () => void) {
  const { clock } = services;
  const timer = createTimer(clock);
  let stop: Stop | null = null;
  let selectedAt = -Infinity;

  function keepTime() {
    const { settings, messageSince } = state.getState();
    const timed = stop;
    timer.stop();
    if (!timed || timed.previewing || messageSince !== null) return;
    if (timed.name !== null && settings.auditoryPreview) {
      timed.previewing = true;
      void voice.preview(timed.name).then(() => {
        Object.assign(timed, { name: null, previewing: false });
        if (stop === timed) keepTime();
      });
    } else if (settings.switchCount === 1) {
      const guardLeft = clamp(selectedAt + settings.repeatGuardMs - clock.now(), 0, settings.repeatGuardMs);
      timer.start(
        guardLeft + Math.max(settings.scanIntervalMs, timed.held ? settings.scanPauseMs : 0),
        onStep,
      );
    }
  }

  watch(
    state,
    (now) => now.messageSince,
    (since) => {
      if (since === null) return;
      timer.stop();
      // A preview that was still waiting its turn would only echo the message that was chosen here.
      if (stop) stop.name = null;
    },
  );
  voice.onMessageEnded((outcome) => {
    if (stop) stop.held = outcome === 'finished';
    keepTime();
  });

  return {
    begin(name: string | null, held: boolean) {
      stop = { name, held, previewing: false };
      keepTime();
    },
    end() {
      stop = null;
      keepTime();
    },
    noteSelection() {
      selectedAt = clock.now();
      keepTime();
    },
  };
}
