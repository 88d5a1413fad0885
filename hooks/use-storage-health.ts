import { t } from '@/locales';
import type { StorageHealth } from '@/store/storage-health';

import { useApp, useAppState } from './use-app';

function problemsOf({ unreadableRecords, wasRestored, strayFiles }: StorageHealth): string[] {
  return [
    unreadableRecords > 0 && t('storage.unreadable', { count: unreadableRecords }),
    wasRestored && t('storage.restored'),
    strayFiles.length > 0 && t('storage.stray', { count: strayFiles.length }),
  ].filter((problem) => problem !== false);
}

/** The gravest thing that launch found wrong with the stored data, if anything is. */
export const useStorageProblem = (): string | undefined =>
  useAppState((health) => (health.isNewerFormat ? t('storage.newerFormat') : problemsOf(health)[0]));

/** Tells an editor all that launch found, and offers to dismiss it. Undefined when locked, or with nothing to dismiss. */
export function useStorageReview(): (() => void) | undefined {
  const { state, overlays, saving } = useApp();
  const isOffered = useAppState((now) => now.editing && !now.isNewerFormat && problemsOf(now).length > 0);

  function review() {
    const health = state.getState();
    const advice = [
      health.strayFiles.length > 0 && t('storage.strayDetail'),
      health.unreadableRecords > 0 && t('storage.unreadableDetail'),
    ];
    overlays.ask({
      title: t('storage.reviewTitle'),
      detail: [...problemsOf(health), ...advice].filter(Boolean).join(' '),
      confirmLabel: t('storage.dismiss'),
      onConfirm: () => void saving.acknowledgeHealth(),
    });
  }

  return isOffered ? review : undefined;
}
