import { StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { LAYER } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { isScanning } from '@/store/app-state';

/** Makes the whole screen a switch, or two side by side, but for the corner where the lock is. */
export function TouchSwitches() {
  const { keys } = useApp();
  const { insets, headerHeight } = useMetrics();
  const active = useAppState((state) => isScanning(state) && state.settings.scanInput === 'touch');
  const right = useAppState((state) => (state.settings.switchCount === 2 ? 'B' : 'A'));
  if (!active) return null;

  const belowLock = insets.top + headerHeight;
  const zones: { which: 'A' | 'B'; place: ViewStyle }[] = [
    { which: 'A', place: { left: 0, right: '50%', top: 0, bottom: 0 } },
    { which: right, place: { left: '50%', right: 0, top: belowLock, bottom: 0 } },
    { which: right, place: { left: '50%', right: insets.right + headerHeight, top: 0, height: belowLock } },
  ];
  return zones.map(({ which, place }, index) => (
    <Touchable
      key={index}
      steady
      ownPressEffect
      testID="touch-switch"
      aria-label={t('scanSetup.switch', { which })}
      layer={LAYER.control + 1}
      aim={() => keys.aimSwitch(which)}
      style={[styles.zone, place]}
    />
  ));
}

const styles = StyleSheet.create({ zone: { position: 'absolute' } });
