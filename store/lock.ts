import { TIMING } from '@/constants/timing';
import { t } from '@/locales';
import { seal, unseal } from '@/rules/storage/envelope';
import { NO_CODE, afterWrongCode, lockAt, lockOutLeft, lockSchema, type LockRecord } from '@/rules/lock/lock';

import type { Activity } from './activity';
import type { Core } from './app-state';
import type { Overlays } from './overlays';
import { createTimer } from './timer';

const KEY = 'edit-lock';

interface Needs extends Core {
  overlays: Overlays;
  activity: Activity;
}

export function createLock({ state, services, overlays, activity }: Needs) {
  const { vault, device, clock } = services;
  const lockOutTimer = createTimer(clock);
  let isNewer = false;

  async function write(lock: LockRecord) {
    if (!isNewer) await vault.write(KEY, seal(lock));
  }

  /** Counts even when the keychain cannot be written, so that a full device cannot lock an editor out. */
  async function update(lock: LockRecord) {
    state.setState({ lock });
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
    if (current !== lock) void update(current);
    return current;
  }

  function enterEditMode() {
    if (!state.getState().editing) activity.record('navigate', t('logged.editModeOn'));
    state.setState({ editing: true, sheet: null });
  }

  return {
    refresh,

    /** The keychain outlives a reinstall on iOS, so a new install starts without a code. */
    async load(isNewInstall: boolean) {
      if (isNewInstall) return update(NO_CODE);
      const stored = unseal(await vault.read(KEY).catch(() => null), lockSchema);
      isNewer = stored.status === 'newer';
      state.setState({ lock: stored.status === 'read' ? stored.data : NO_CODE });
      watchLockOut(refresh());
    },

    async chooseCode(code: string): Promise<boolean> {
      const salt = device.newId() + device.newId();
      const lock = { ...NO_CODE, code: { salt, hash: await device.sha256(salt + code) } };
      try {
        await write(lock);
      } catch {
        overlays.warn(t('storage.full'));
        return false;
      }
      state.setState({ lock });
      enterEditMode();
      return true;
    },

    async unlock(code: string): Promise<boolean> {
      const lock = refresh();
      if (!lock.code || lock.lockedOutAt !== null) return false;
      if ((await device.sha256(lock.code.salt + code)) === lock.code.hash) {
        await update({ ...NO_CODE, code: lock.code });
        enterEditMode();
        return true;
      }
      const next = afterWrongCode(state.getState().lock, clock.now());
      watchLockOut(next);
      await update(next);
      return false;
    },

    forgetCode: () => update({ ...refresh(), forgottenAt: clock.now() }),

    /** Drafts stay, so that locking in a hurry loses nothing. */
    leaveEditMode() {
      if (!state.getState().editing) return;
      state.setState({ editing: false, sheet: null, question: null, notice: null, searchQuery: '' });
      activity.record('navigate', t('logged.editModeOff'));
    },

    /** A clock that was set back counts as a long absence. */
    wasAwayTooLong: (leftAt: number) => clock.now() < leftAt || clock.now() - leftAt >= TIMING.backgroundLock,
  };
}
