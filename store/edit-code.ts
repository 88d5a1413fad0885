import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import {
  NO_CODE,
  afterWrongCode,
  lockAt,
  lockOutLeft,
  lockSchema,
  resetAt,
  type LockRecord,
  type Reset,
} from '@/rules/lock/lock';
import { seal, unseal } from '@/rules/storage/envelope';

import type { Core } from './app-state';
import { createTimer } from './timer';

const KEY = 'edit-lock';
/** Timers stop while a device sleeps, so the hours left are read from the date this often. */
const RESET_CHECK_MS = 60_000;

/** Keeps the code's hash, the wrong tries and a forgotten code's wait in the keychain. */
export function createEditCode({ state, services }: Core) {
  const { vault, device, clock } = services;
  const lockOutTimer = createTimer(clock);
  const resetTimer = createTimer(clock);
  const reset = createStore<Reset | null>(() => null);
  let isNewer = false;

  function followReset() {
    const current = resetAt(state.getState().lock, clock.now());
    if (!shallow(current, reset.getState())) reset.setState(current, true);
    if (current) resetTimer.start(RESET_CHECK_MS, refresh);
    else resetTimer.stop();
  }

  function show(lock: LockRecord) {
    state.setState({ lock });
    followReset();
  }

  async function write(lock: LockRecord) {
    if (!isNewer) await vault.write(KEY, seal(lock));
  }

  /** Counts even when the keychain cannot be written, so that a full device cannot lock an editor out. */
  async function update(lock: LockRecord) {
    show(lock);
    await write(lock).catch(() => undefined);
  }

  // The timer ends a lock-out that a change of the clock would have stretched.
  function watchLockOut(lock: LockRecord) {
    const left = lockOutLeft(lock, clock.now());
    if (left > 0)
      lockOutTimer.start(left, () => void update({ ...state.getState().lock, lockedOutAt: null }));
  }

  function refresh(): LockRecord {
    const { lock } = state.getState();
    const current = lockAt(lock, clock.now());
    if (current === lock) followReset();
    else void update(current);
    return current;
  }

  function countWrongTry() {
    const next = afterWrongCode(state.getState().lock, clock.now());
    watchLockOut(next);
    return update(next);
  }

  return {
    reset,
    refresh,
    countWrongTry,
    isNewerFormat: () => isNewer,
    startWait: () => update({ ...refresh(), forgottenAt: clock.now() }),

    /** The keychain outlives a reinstall on iOS, so a new install starts without a code. */
    async load(isNewInstall: boolean) {
      if (isNewInstall) return update(NO_CODE);
      const stored = unseal(await vault.read(KEY).catch(() => null), lockSchema);
      isNewer = stored.status === 'newer';
      show(stored.status === 'read' ? stored.data : NO_CODE);
      watchLockOut(refresh());
    },

    /** Rejects when the keychain cannot be written, and the old code stays. */
    async replace(code: string) {
      const salt = device.newId() + device.newId();
      const lock = { ...NO_CODE, code: { salt, hash: await device.sha256(salt + code) } };
      await write(lock);
      show(lock);
    },

    /** The right code forgives the wrong tries and cancels a reset. */
    async check(code: string): Promise<boolean> {
      const lock = refresh();
      if (!lock.code || lock.lockedOutAt !== null) return false;
      const isRight = (await device.sha256(lock.code.salt + code)) === lock.code.hash;
      await (isRight ? update({ ...NO_CODE, code: lock.code }) : countWrongTry());
      return isRight;
    },
  };
}

export type EditCode = ReturnType<typeof createEditCode>;
