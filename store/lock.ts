import { TIMING } from '@/constants/timing';
import { t } from '@/locales';

import type { Activity } from './activity';
import type { Core } from './app-state';
import { createCodeDialog } from './code-dialog';
import { createEditCode } from './edit-code';
import type { Overlays } from './overlays';

interface Needs extends Core {
  overlays: Overlays;
  activity: Activity;
}

/** The ways into and out of edit mode. */
export function createLock(needs: Needs) {
  const { state, services, overlays, activity } = needs;
  const { clock } = services;
  const editCode = createEditCode(needs);

  function enterEditMode() {
    if (!state.getState().editing) activity.record({ type: 'unlock' });
    state.setState({ editing: true, sheet: null });
  }

  async function chooseCode(code: string): Promise<boolean> {
    try {
      await editCode.replace(code);
    } catch {
      overlays.warn(t('storage.full'), 'code');
      return false;
    }
    overlays.succeeded('code');
    enterEditMode();
    return true;
  }

  async function unlock(code: string): Promise<boolean> {
    const isRight = await editCode.check(code);
    if (isRight) enterEditMode();
    return isRight;
  }

  return {
    ...createCodeDialog({ ...needs, editCode, unlock, chooseCode }),
    load: editCode.load,
    reset: editCode.reset,
    chooseCode,
    unlock,

    /** Drafts stay, so that locking in a hurry loses nothing. */
    leaveEditMode() {
      if (!state.getState().editing) return;
      state.setState({ editing: false, sheet: null, question: null, notice: null, searchQuery: '' });
      activity.record({ type: 'lock' });
    },

    /** A clock that was set back counts as a long absence. */
    wasAwayTooLong: (leftAt: number) => clock.now() < leftAt || clock.now() - leftAt >= TIMING.backgroundLock,
  };
}
