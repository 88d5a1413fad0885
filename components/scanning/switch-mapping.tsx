import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useApp, useSettings } from '@/hooks/use-app';
import { describeKey, mapSwitch } from '@/rules/scanning/switch-keys';

import { SwitchProblem } from './switch-problem';

const SWITCHES = ['A', 'B'] as const;

export function SwitchMapping() {
  const { t } = useTranslation();
  const { keys, edits, overlays } = useApp();
  const { switchCount, switchKeys } = useSettings();
  const [waitingFor, setWaitingFor] = useState<'A' | 'B' | null>(null);
  if (waitingFor === 'B' && switchCount === 1) setWaitingFor(null);

  const learn = useEffectEvent((which: 'A' | 'B', key: string) => {
    const mapped = mapSwitch(switchKeys, which, key);
    if (!mapped) return overlays.warn(t('scanSetup.sameKey'));
    setWaitingFor(null);
    overlays.clearNotice();
    void edits.changeSettings({ switchKeys: mapped, scanning: true });
  });

  useEffect(() => {
    if (waitingFor) return keys.learnSwitch((key) => learn(waitingFor, key));
  }, [keys, waitingFor]);

  return (
    <>
      <SwitchProblem />
      {SWITCHES.slice(0, switchCount).map((which, index) => (
        <Button
          key={which}
          testID={`map-${which.toLowerCase()}`}
          aria-live="polite"
          icon="radio-button-on"
          tone={waitingFor === which ? 'accent' : 'plain'}
          label={
            waitingFor === which
              ? t('scanSetup.pressNow')
              : t('scanSetup.mapped', { which, key: describeKey(switchKeys[index] ?? '') })
          }
          onPress={() => setWaitingFor(which)}
        />
      ))}
      {waitingFor && (
        <Button label={t('common.cancel')} testID="map-cancel" onPress={() => setWaitingFor(null)} />
      )}
    </>
  );
}
