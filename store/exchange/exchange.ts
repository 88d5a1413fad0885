import { createStore } from 'zustand/vanilla';

import { t } from '@/locales';
import type { ChosenFile } from '@/services/interfaces/exchange';
import type { PrintLayout, Report } from '@/types/exchange';
import type { Story } from '@/types/story';

import { isCovered, watch, type AppState } from '../app-state';
import type { FileWork } from './file-work';
import type { ExchangeNeeds, ExchangeState } from './needs';

const isFreeToImport = (now: AppState) => now.editing && !isCovered(now);

/** Story files, backups and printing. Only this door to them is loaded at launch, and it opens only to an editor. */
export function createExchange(needs: ExchangeNeeds) {
  const { state, services, overlays } = needs;
  const exchangeState = createStore<ExchangeState>(() => ({ transfer: null, needsBackup: false }));
  let work: FileWork | undefined;
  let waiting: ChosenFile | null = null;

  async function load() {
    const [{ createFileWork }, tools] = await Promise.all([import('./file-work'), services.loadFileTools()]);
    work ??= createFileWork({ ...needs, exchangeState, tools });
    return work;
  }

  async function asEditor(task: (loaded: FileWork) => Promise<void>, failure: string) {
    try {
      const loaded = await load();
      if (state.getState().editing) await task(loaded);
    } catch {
      overlays.warn(failure);
    }
  }

  async function importWaiting() {
    const chosen = waiting;
    if (chosen === null || !isFreeToImport(state.getState())) return;
    waiting = null;
    await asEditor(({ importFile }) => importFile(chosen), t('importing.faults.unreadable'));
  }

  // A picked file may have to wait too, since the app locks itself after a while behind the picker.
  function receive(chosen: ChosenFile | null) {
    waiting = chosen;
    if (chosen !== null && !state.getState().editing) overlays.notify(t('importing.unlockFirst'));
    return importWaiting();
  }

  return {
    state: exchangeState,

    /** Takes the files that other apps hand over, each after an unlock. */
    listen() {
      services.onFileOpened((uri) => void receive({ uri }));
      watch(state, isFreeToImport, () => void importWaiting());
    },

    chooseFile: () => asEditor(async ({ pick }) => receive(await pick()), t('importing.faults.unreadable')),
    shareStory: (story: Story) => asEditor(({ shareStory }) => shareStory(story), t('sending.failed')),
    backUp: () => asEditor(({ backUp }) => backUp(), t('sending.failed')),
    printStory: (story: Story, layout: PrintLayout) =>
      asEditor(({ printStory }) => printStory(story, layout), t('print.failed')),
    printReport: (report: Report) => asEditor(({ printReport }) => printReport(report), t('print.failed')),

    /** Brings `needsBackup` up to date. Never rejects. */
    checkBackup: () =>
      load()
        .then(({ checkBackup }) => checkBackup())
        .catch(() => undefined),
  };
}
