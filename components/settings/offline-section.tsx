import { useStore } from 'zustand';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Fill, Row, Section } from '@/components/ui/layout';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import type { OfflineCopy, OfflineStatus } from '@/services/interfaces/system';

const ICONS: Record<OfflineStatus['copy'], IconName> = {
  saving: 'cloud-download',
  interrupted: 'cloud-offline',
  ready: 'checkmark-circle',
  unavailable: 'cloud-offline',
};

/** Says whether a browser can open the app with no network, and will keep its data. Nothing on a phone. */
export function OfflineSection() {
  const { offlineCopy } = useApp().services.device;
  return offlineCopy && <Status status={offlineCopy.status} />;
}

function Status({ status }: Pick<OfflineCopy, 'status'>) {
  const { copy, isDataKept } = useStore(status);
  return (
    <Section title={t('offline.title')}>
      <Row>
        <Icon name={ICONS[copy]} color={copy === 'ready' ? 'accent' : 'text'} />
        <Fill>
          <AppText testID="offline-status" aria-live="polite">
            {t(`offline.${copy}`)}
          </AppText>
        </Fill>
      </Row>
      {!isDataKept && (
        <Hint testID="data-not-kept" color="warningText">
          {t('offline.dataNotKept')}
        </Hint>
      )}
    </Section>
  );
}
