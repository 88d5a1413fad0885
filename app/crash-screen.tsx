import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useApp, useAppState } from '@/hooks/use-app';
import { t } from '@/locales';
import { isScanning } from '@/store/app-state';

/** Long enough to read the screen, and for a passing fault to clear. */
export const CRASH_RETRY_MS = 5000;

/** Shown when the Library itself has crashed. It retries by itself, by touch, and by any switch. */
export function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { clock, switchInput } = useApp().services;
  const screenIsSwitch = useAppState((state) => isScanning(state) && state.settings.scanInput === 'touch');

  useEffect(() => clock.after(CRASH_RETRY_MS, onRetry), [clock, onRetry]);
  useEffect(
    () =>
      switchInput.listen(({ repeat }) => {
        if (!repeat) onRetry();
        // The key still reaches a browser, so that its own reload key works here.
        return false;
      }),
    [switchInput, onRetry],
  );

  return (
    <>
      <EmptyState
        testID="crashed"
        icon="alert-circle-outline"
        title={t('crash.title')}
        detail={t('crash.detail')}
      >
        <Button steady tone="accent" label={t('scan.library')} onPress={onRetry} />
      </EmptyState>
      {screenIsSwitch && (
        <Touchable steady aria-label={t('start.retry')} onPress={onRetry} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
