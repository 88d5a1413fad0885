import { shallow } from 'zustand/vanilla/shallow';

import { snapToRange, toPercent } from '@/rules/numbers';
import { createQueue } from '@/services/queue';
import type { ImportOffer } from '@/types/exchange';
import type { Notice, Sheet } from '@/types/overlay';

import type { Needs } from './needs';

/** A task's hold on the transfer dialog. Once Cancel, Back or the lock has closed that, each of these throws. */
export interface Job {
  /** From 0 to 1. */
  report(progress: number): void;
  /** Resolves to whether the editor wants the file's settings. The work then goes on under `nextTitle`. */
  ask(offer: ImportOffer, nextTitle: string): Promise<boolean>;
}

/** Coarse, since each step draws the dialog again. */
const PROGRESS = { min: 0, max: 1, step: 0.02 };

class Cancelled extends Error {}

/** Gives a function that runs a long task under a dialog with its progress, and then says how it ended. */
export function createTransfers({ state, overlays, exchangeState }: Needs) {
  // A cancelled task clears up before the next begins.
  const inTurn = createQueue();

  return async (
    firstTitle: string,
    task: (job: Job) => Promise<Notice | null>,
    explain: (error: unknown) => string,
  ) => {
    const sheet: Sheet = { kind: 'transfer' };
    const isOpen = () => state.getState().sheet === sheet;
    let title = firstTitle;

    function report(progress: number) {
      if (!isOpen()) throw new Cancelled();
      const transfer = {
        step: 'working',
        title,
        percent: toPercent(snapToRange(progress, PROGRESS)),
      } as const;
      if (!shallow(transfer, exchangeState.getState().transfer)) exchangeState.setState({ transfer });
    }

    async function ask(offer: ImportOffer, nextTitle: string) {
      report(1);
      let stopWatching: (() => void) | undefined;
      const takesSettings = await new Promise<boolean>((accept) => {
        stopWatching = state.subscribe(() => isOpen() || accept(false));
        exchangeState.setState({ transfer: { step: 'asking', offer, accept } });
      });
      stopWatching?.();
      title = nextTitle;
      report(0);
      return takesSettings;
    }

    overlays.clearNotice();
    overlays.openSheet(sheet);
    report(0);
    const notice = await inTurn(() => task({ report, ask })).catch((error: unknown): Notice | null =>
      isOpen() ? { text: explain(error), tone: 'problem' } : null,
    );
    if (isOpen()) overlays.closeSheet();
    if (notice && state.getState().editing) overlays.notify(notice.text, notice.tone);
  };
}

export type Transfer = ReturnType<typeof createTransfers>;
