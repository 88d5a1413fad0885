import { subDays } from 'date-fns/subDays';

import { LOG_DAYS } from '@/constants/limits';
import { t } from '@/locales';
import { detailsOf } from '@/rules/activity/facts';
import { toLam } from '@/rules/activity/lam';
import { localDay } from '@/rules/activity/local-time';
import { createActivityLog } from '@/services/activity-log';
import type { AccessMethod, Fact } from '@/types/activity';

import type { Core } from './app-state';
import type { Overlays } from './overlays';

interface Needs extends Core {
  overlays: Overlays;
}

export function createActivity({ state, services, overlays }: Needs) {
  const { clock } = services;
  const log = createActivityLog(services.logStore, () => subDays(clock.now(), LOG_DAYS).getTime());
  const moment = () => ({ timestamp: clock.now(), utcOffset: clock.utcOffset() });

  return {
    outline: log.outline,
    readBack: log.readBack,
    read: log.read,
    readAround: log.readAround,
    clear: log.clear,
    purge: log.purge,

    /** `by` is how a person did it, or `app` for what the app did by itself. The lock tells which person. */
    record(fact: Fact, by: AccessMethod | 'app' = 'touch') {
      const { settings, isNewerFormat, editing } = state.getState();
      if (!settings.tracking || isNewerFormat) return;
      const person = editing ? 'editor' : 'communicator';
      const who = by === 'app' ? { actor: by } : ({ actor: person, method: by } as const);
      void log.append({ ...moment(), ...who, ...detailsOf(fact) });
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
