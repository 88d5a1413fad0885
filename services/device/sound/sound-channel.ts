import type { SoundOutcome } from '@/services/interfaces/sound';
import type { Clock } from '@/services/interfaces/system';

export interface SoundEvents {
  started(): void;
  ended(outcome: SoundOutcome): void;
}

interface Sound {
  /** How long it may take to begin, before it is cancelled and counts as failed. */
  startLimitMs: number;
  /** How long after its start the sound counts as finished, should no end be reported. */
  limitMs: number;
  onStart(): void;
  begin(events: SoundEvents): void;
  silence(): void;
}

/** Plays one sound at a time and gives each an outcome, whatever its engine does or fails to do. */
export function createSoundChannel(clock: Clock) {
  /** Set for as long as something may be sounding. */
  let stopSounding: (() => void) | null = null;
  const stop = () => stopSounding?.();

  function play(sound: Sound): Promise<SoundOutcome> {
    stop();
    return new Promise((resolve) => {
      let hasStarted = false;
      let cancelWatchdog = clock.after(sound.startLimitMs, () => end('failed'));
      const stopThis = () => end('stopped');
      const isCurrent = () => stopSounding === stopThis;

      function started() {
        if (!isCurrent() || hasStarted) return;
        hasStarted = true;
        cancelWatchdog();
        // The limit is a guess, so a sound that outlasts it is not cut off until the next stop.
        cancelWatchdog = clock.after(sound.limitMs, () => resolve('finished'));
        sound.onStart();
      }

      function end(outcome: SoundOutcome) {
        if (outcome === 'finished') started();
        if (!isCurrent()) return;
        stopSounding = null;
        cancelWatchdog();
        resolve(outcome);
        if (outcome !== 'finished') sound.silence();
      }

      stopSounding = stopThis;
      try {
        sound.begin({ started, ended: end });
      } catch {
        end('failed');
      }
    });
  }

  return { play, stop };
}
