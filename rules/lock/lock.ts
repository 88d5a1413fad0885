import * as v from 'valibot';

import { MAX_WRONG_CODES } from '@/constants/limits';
import { TIMING } from '@/constants/timing';
import { isWithin } from '@/rules/numbers';

const HOUR = 3_600_000;
/** How long a new code can be chosen for, once the wait is over. */
const CHANCE_TO_RESET = 24 * HOUR;

export const lockSchema = v.object({
  code: v.nullable(v.object({ salt: v.string(), hash: v.string() })),
  wrongTries: v.number(),
  lockedOutAt: v.nullable(v.number()),
  forgottenAt: v.nullable(v.number()),
});

export type LockRecord = v.InferOutput<typeof lockSchema>;

export const NO_CODE: LockRecord = { code: null, wrongTries: 0, lockedOutAt: null, forgottenAt: null };

export function afterWrongCode(lock: LockRecord, now: number): LockRecord {
  const wrongTries = lock.wrongTries + 1;
  return wrongTries < MAX_WRONG_CODES
    ? { ...lock, wrongTries }
    : { ...lock, wrongTries: 0, lockedOutAt: now };
}

export function lockOutLeft({ lockedOutAt }: LockRecord, now: number): number {
  return lockedOutAt !== null && isWithin(now, lockedOutAt, TIMING.lockOut)
    ? lockedOutAt + TIMING.lockOut - now
    : 0;
}

/** A forgotten code is replaced in two stages: the wait, then a day in which a new one can be chosen. */
export interface Reset {
  stage: 'waiting' | 'open';
  /** Of this stage, rounded up. */
  hoursLeft: number;
}

export function resetAt({ forgottenAt }: LockRecord, now: number): Reset | null {
  if (forgottenAt === null) return null;
  const waitLeft = TIMING.forgottenCodeWait - Math.max(0, now - forgottenAt);
  if (waitLeft > 0) return { stage: 'waiting', hoursLeft: Math.ceil(waitLeft / HOUR) };
  const chanceLeft = waitLeft + CHANCE_TO_RESET;
  return chanceLeft > 0 ? { stage: 'open', hoursLeft: Math.ceil(chanceLeft / HOUR) } : null;
}

/** The lock once the waits that have run out are over, or the same record if none has. Time never clears a code. */
export function lockAt(lock: LockRecord, now: number): LockRecord {
  if (lock.lockedOutAt !== null && lockOutLeft(lock, now) === 0)
    return lockAt({ ...lock, lockedOutAt: null }, now);
  if (lock.forgottenAt === null) return lock;
  if (!resetAt(lock, now)) return { ...lock, forgottenAt: null };
  // A clock that was set back must not stretch the wait past its 24 hours.
  return lock.forgottenAt > now ? { ...lock, forgottenAt: now } : lock;
}
