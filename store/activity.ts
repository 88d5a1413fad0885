import { subDays } from 'date-fns/subDays';

import { LOG_DAYS } from '@/constants/limits';
import { t } from '@/locales';
import { localDay, toLam } from '@/rules/activity/lam';
import { createActivityLog } from '@/services/activity-log';
import type { AccessMethod, ActivityEvent } from '@/types/activity';

import type { Core } from './app-state';
import type { Overlays } from './overlays';

interface Needs extends Core {
  overlays: Overlays;
}

export function createActivity({ state, services, overlays }: Needs) {
  const { clock } = services;
  const log = createActivityLog(services.logStore);
  const moment = () => ({ timestamp: clock.now(), utcOffset: clock.utcOffset() });
  let missedAnEvent = false;

  return {
    days: log.days,
    readBack: log.readBack,
    read: log.read,
    clear: log.clear,
    purge: () => log.purgeBefore(subDays(clock.now(), LOG_DAYS).getTime()),
    /** Told to the editor in the log rather than to the communicator in mid-story. */
    hasGaps: () => missedAnEvent,

    record(kind: ActivityEvent['kind'], text: string, method: AccessMethod = 'touch', cellId = '') {
      const { settings, isNewerFormat } = state.getState();
      if (!settings.tracking || isNewerFormat) return;
      log.append({ ...moment(), kind, text, method, cellId }).catch(() => {
        missedAnEvent = true;
      });
    },

    /** One day, or every day. */
    async exportLam(day: string | null) {
      try {
        await services.sharing.shareText(
          `lam-${day ?? `to-${localDay(moment())}`}.txt`,
          toLam(await log.read(day)),
        );
      } catch {
        overlays.warn(t('log.exportFailed'));
      }
    },
  };
}

export type Activity = ReturnType<typeof createActivity>;
