import { useEffect, useState } from 'react';

import { useApp } from './use-app';

/** The time, renewed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useApp().services;
  const [tick, setTick] = useState(() => ({ now: clock.now() }));
  useEffect(() => clock.after(intervalMs, () => setTick({ now: clock.now() })), [clock, intervalMs, tick]);
  return tick.now;
}
