import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/app-text';
import { Toggle } from '@/components/ui/toggle';
import { useApp, useAppState } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';

export function BackupToggle() {
  const { t } = useTranslation();
  const { services, setCloudBackup } = useApp();
  const { backup } = services;
  const enabled = useAppState((state) => state.settings.cloudBackup) && !backup.unavailable;
  const tooLarge = useAsync(enabled, async (isOn) => isOn && backup.isTooLarge());
  return (
    <>
      <Toggle
        testID="cloud-backup"
        label={t('settings.backup')}
        hint={t(backup.unavailable ? `storage.noBackup.${backup.unavailable}` : 'settings.backupHint')}
        disabled={backup.unavailable !== null}
        value={enabled}
        onChange={setCloudBackup}
      />
      {tooLarge.status === 'ready' && tooLarge.value && (
        <Hint color="warningText">{t('settings.backupTooLarge')}</Hint>
      )}
    </>
  );
}
