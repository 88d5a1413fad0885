import { t } from '@/locales';
import type { StorageHealth } from '@/store/storage-health';

import { useApp, useAppState } from './use-app';

/** Gravest first. */
function problemsOf({ unreadableRecords, wasRestored, strayFiles }: StorageHealth) {
  const counts = [
    ['unreadable', unreadableRecords],
    ['restored', Number(wasRestored)],
    ['stray', strayFiles.length],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => ({
      headline: t(`storage.${kind}`, { count }),
      detail: t(`storage.${kind}Detail`),
    }));
}

/** What launch found wrong with the stored data, if anything, in one short sentence. */
export const useStorageProblem = (): string | undefined =>
  useAppState((health) =>
    health.isNewerFormat ? t('storage.newerFormat') : problemsOf(health)[0]?.headline,
  );

/** Tells an editor all that launch found, and offers to dismiss it. Undefined when locked, or with nothing to dismiss. */
export function useStorageReview(): (() => void) | undefined {
  const { state, overlays, saving } = useApp();
  const isOffered = useAppState((now) => now.editing && !now.isNewerFormat && problemsOf(now).length > 0);

  const review = () =>
    overlays.ask({
      title: t('storage.reviewTitle'),
      detail: problemsOf(state.getState())
        .map(({ headline, detail }) => `${headline} ${detail}`)
        .join('\n\n'),
      confirmLabel: t('storage.dismiss'),
      onConfirm: () => void saving.acknowledgeHealth(),
    });

  return isOffered ? review : undefined;
}
