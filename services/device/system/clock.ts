import type { Clock } from '@/services/interfaces/system';

import { onForeground } from './on-foreground';

/** A timer that fires earlier than this was set off by a change of the date. */
const EARLY_MS = 1000;

// React Native's timers follow the date on iOS, so each wait is held to the monotonic clock: when it
// fires, and when the app comes back from the system's settings.
const waits = new Set<() => void>();
onForeground(() => waits.forEach((reschedule) => reschedule()));

export const clock: Clock = {
  now: () => Date.now(),
  utcOffset: () => 0 - new Date().getTimezoneOffset(),

  after(ms, action) {
    const due = performance.now() + ms;
    let timer = setTimeout(fire, ms);

    function reschedule() {
      clearTimeout(timer);
      timer = setTimeout(fire, Math.max(0, due - performance.now()));
    }

    function cancel() {
      clearTimeout(timer);
      waits.delete(reschedule);
    }

    function fire() {
      if (due - performance.now() > EARLY_MS) return reschedule();
      cancel();
      action();
    }

    waits.add(reschedule);
    return cancel;
  },
};
