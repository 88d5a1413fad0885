import * as v from 'valibot';

import { MAX_WRONG_CODES } from '@/constants/limits';
import { TIMING } from '@/constants/timing';

import { isWithin } from '@/rules/numbers';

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

export function forgottenWaitLeft({ forgottenAt }: LockRecord, now: number): number | null {
  return forgottenAt === null
    ? null
    : Math.max(0, Math.min(forgottenAt, now) + TIMING.forgottenCodeWait - now);
}

/** The lock once the waits that have run out are over. Gives back the same record if none has. */
export function lockAt(lock: LockRecord, now: number): LockRecord {
  if (forgottenWaitLeft(lock, now) === 0) return NO_CODE;
  if (lock.lockedOutAt !== null && lockOutLeft(lock, now) === 0)
    return lockAt({ ...lock, lockedOutAt: null }, now);
  // A clock that was set back must not stretch the wait past its 24 hours.
  return lock.forgottenAt !== null && lock.forgottenAt > now ? { ...lock, forgottenAt: now } : lock;
}
