import { TIMING } from '@/constants/timing';
import type { Notice, Question, Sheet } from '@/types/overlay';

import { isCovered, type Core } from './app-state';
import { createTimer } from './timer';

export function createOverlays({ state, services }: Core) {
  const noticeTimer = createTimer(services.clock);
  const idleTimer = createTimer(services.clock);
  const limitTimer = createTimer(services.clock);
  const closeSheet = () => state.setState({ sheet: null });
  const clearNotice = () => state.setState({ notice: null });
  /** What the notice on show says has failed. */
  let failedTask: string | undefined;

  function show(notice: Notice, task?: string) {
    failedTask = task;
    state.setState({ notice });
    noticeTimer.start(notice.tone === 'info' ? TIMING.infoNotice : TIMING.problemNotice, clearNotice);
  }

  /** A sheet in use mode closes by itself, so that a communicator who opened it is not trapped. */
  function closeIfLocked() {
    const { editing, sheet } = state.getState();
    if (sheet && !editing) state.setState({ sheet: null, question: null });
  }

  const renewTimeLimit = () => limitTimer.start(TIMING.lockedDialog, closeIfLocked);
  const keepSheetAwake = () => idleTimer.start(TIMING.idleDialog, closeIfLocked);

  return {
    notify: (text: string, tone: Notice['tone'] = 'info') => show({ text, tone }),
    /** `task` names what failed, for `succeeded`. */
    warn: (text: string, task?: string) => show({ text, tone: 'problem' }, task),
    /** Takes down the notice that this task had failed, if that is the one on show. */
    succeeded(task: string) {
      if (failedTask === task && state.getState().notice) clearNotice();
    },
    clearNotice,
    /** Puts off closing an idle sheet, but never past its time limit. */
    keepSheetAwake,
    /** Only for someone who has shown that they are an editor. */
    renewTimeLimit,
    closeSheet,
    // A sheet or a question takes down an older notice, which could lie over its buttons.
    openSheet(sheet: Sheet) {
      if (!state.getState().sheet) renewTimeLimit();
      state.setState({ sheet, notice: null });
      keepSheetAwake();
    },
    ask: (question: Question) => state.setState({ question, notice: null }),
    /** False when nothing was open. */
    closeTop(): boolean {
      const now = state.getState();
      if (isCovered(now)) state.setState(now.question ? { question: null } : { sheet: null });
      return isCovered(now);
    },
  };
}

export type Overlays = ReturnType<typeof createOverlays>;
