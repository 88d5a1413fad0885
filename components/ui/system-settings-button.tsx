import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';

import { Button } from './button';

/** Leads to where a denied permission can be given. */
export function SystemSettingsButton({ testID }: { testID?: string }) {
  const { t } = useTranslation();
  const { services, overlays } = useApp();
  async function open() {
    if (!(await services.device.openSettings())) overlays.notify(t('permissions.inBrowser'));
  }
  return <Button icon="settings" label={t('permissions.openSettings')} testID={testID} onPress={open} />;
}
