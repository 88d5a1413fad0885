import { TIMING } from '@/constants/timing';

import { isWithin } from '@/rules/numbers';

/** Some interfaces send `~` and then a digit for each press. */
export const BURST_PREFIX = 'Backquote';

/** Gives each key-down its switch name, joining a burst such as `~` `1` into `Backquote+Digit1`. */
export function createKeyNamer() {
  let prefixAt: number | null = null;
  return (key: string, now: number): string => {
    const inBurst = key !== BURST_PREFIX && prefixAt !== null && isWithin(now, prefixAt, TIMING.keyBurst);
    prefixAt = key === BURST_PREFIX ? now : null;
    return inBurst ? `${BURST_PREFIX}+${key}` : key;
  };
}

const overlap = (a: string, b: string) => a === b || a.startsWith(`${b}+`) || b.startsWith(`${a}+`);

/**
 * The keys after mapping one switch, or null if both would answer to one press. Switch A may take the
 * key of B, which then gets A's: otherwise a switch that sends Enter could never be A.
 */
export function mapSwitch([a, b]: [string, string], which: 'A' | 'B', key: string): [string, string] | null {
  const keys: [string, string] = which === 'B' ? [a, key] : [key, key === b ? a : b];
  return overlap(...keys) ? null : keys;
}

export function describeKey(key: string): string {
  return key
    .split('+')
    .map((part) =>
      part
        .replace(BURST_PREFIX, '~')
        .replace(/^(Digit|Key)/, '')
        .replace(/([a-z])([A-Z\d])/g, '$1 $2'),
    )
    .join('');
}
