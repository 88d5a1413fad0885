import { TIMING } from '@/constants/timing';
import type { Notice, Question, Sheet } from '@/types/overlay';

import { isCovered, type Core } from './app-state';
import { createTimer } from './timer';

export function createOverlays({ state, services }: Core) {
  const noticeTimer = createTimer(services.clock);
  const idleTimer = createTimer(services.clock);
  const closeSheet = () => state.setState({ sheet: null });

  function notify(text: string, tone: Notice['tone'] = 'info') {
    state.setState({ notice: { text, tone } });
    noticeTimer.start(tone === 'info' ? TIMING.infoNotice : TIMING.problemNotice, () =>
      state.setState({ notice: null }),
    );
  }

  /** A sheet in use mode closes by itself, so that a communicator who opened it is not trapped. */
  function keepSheetAwake() {
    idleTimer.start(TIMING.idleDialog, () => {
      if (!state.getState().editing) closeSheet();
    });
  }

  return {
    notify,
    warn: (text: string) => notify(text, 'problem'),
    clearNotice: () => state.setState({ notice: null }),
    keepSheetAwake,
    closeSheet,
    openSheet(sheet: Sheet) {
      state.setState({ sheet });
      keepSheetAwake();
    },
    ask: (question: Question) => state.setState({ question }),
    /** False when nothing was open. */
    closeTop(): boolean {
      const now = state.getState();
      if (isCovered(now)) state.setState(now.question ? { question: null } : { sheet: null });
      return isCovered(now);
    },
  };
}

export type Overlays = ReturnType<typeof createOverlays>;
