import { useState } from 'react';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/overlay-frame';
import { Toggle } from '@/components/ui/toggle';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import type { ImportOffer } from '@/types/exchange';

interface Props {
  offer: ImportOffer;
  onAccept(takesSettings: boolean): void;
}

export function ImportQuestion({ offer, onAccept }: Props) {
  const { overlays } = useApp();
  const [takesSettings, setTakesSettings] = useState(offer.takesSettings);
  return (
    <Dialog label={offer.title}>
      <AppText role="heading" bold size="lead">
        {offer.title}
      </AppText>
      <AppText color="softText" testID="import-found">
        {offer.found.join(' ')}
      </AppText>
      {offer.leftOut.length > 0 && (
        <Hint color="warningText" testID="import-left-out">
          {[t('importing.leftOutTitle'), ...offer.leftOut].join('\n• ')}
        </Hint>
      )}
      {takesSettings !== null && (
        <Toggle
          label={t('importing.takeSettings')}
          hint={t('importing.aboutSettings')}
          testID="import-settings"
          value={takesSettings}
          onChange={setTakesSettings}
        />
      )}
      <Button
        tone="accent"
        label={offer.confirmLabel}
        testID="confirm"
        onPress={() => onAccept(takesSettings ?? false)}
      />
      <Button label={t('common.cancel')} testID="cancel" onPress={overlays.closeSheet} />
    </Dialog>
  );
}
