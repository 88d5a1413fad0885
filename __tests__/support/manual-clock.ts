import { setImmediate } from 'node:timers/promises';

const START = Date.parse('2027-01-06T12:00:00.000Z');

/** Lets every promise that can settle do so. */
export const settled = () => setImmediate();

/** Timers run on time that has passed, as on a device, so changing the date does not move them. */
export function createManualClock(start = START) {
  const timers = new Set<{ due: number; action(): void }>();
  let elapsed = 0;
  let origin = start;
  let offset = 0;
  const nextDue = (limit: number) =>
    [...timers].filter(({ due }) => due <= limit).sort((a, b) => a.due - b.due)[0];

  return {
    now: () => origin + elapsed,
    utcOffset: () => offset,
    after(ms: number, action: () => void) {
      const timer = { due: elapsed + ms, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    pendingTimers: () => timers.size,
    shiftDate: (ms: number) => void (origin += ms),
    setUtcOffset: (minutes: number) => void (offset = minutes),
    async advance(ms: number) {
      const end = elapsed + ms;
      await settled();
      for (let timer = nextDue(end); timer; timer = nextDue(end)) {
        timers.delete(timer);
        elapsed = timer.due;
        timer.action();
        await settled();
      }
      elapsed = end;
    },
  };
}
