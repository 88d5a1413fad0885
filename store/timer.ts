import type { Clock } from '@/services/interfaces/system';

/** A timer that can never run twice at once. */
export function createTimer(clock: Clock) {
  let cancel: (() => void) | null = null;
  function stop() {
    cancel?.();
    cancel = null;
  }
  return {
    stop,
    isRunning: () => cancel !== null,
    start(ms: number, action: () => void) {
      stop();
      cancel = clock.after(ms, () => {
        cancel = null;
        action();
      });
    },
  };
}
