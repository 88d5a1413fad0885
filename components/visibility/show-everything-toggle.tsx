import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/ui/toggle';
import { useApp, useAppState } from '@/hooks/use-app';

export function ShowEverythingToggle() {
  const { t } = useTranslation();
  const { masks } = useApp();
  return (
    <Toggle
      testID="show-everything"
      label={t('visibility.showEverything')}
      hint={t('visibility.showEverythingHint')}
      value={useAppState((now) => now.showEverything)}
      onChange={masks.setShowEverything}
    />
  );
}
