import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { NoticeBar } from '@/components/ui/notice-bar';
import { PressSurface } from '@/components/ui/presses/press-surface';
import { COLORS } from '@/constants/theme';
import { AppContext, useApp, useAppState } from '@/hooks/use-app';
import { MetricsContext, metricsFor } from '@/hooks/use-metrics';
import { i18n, t } from '@/locales';
import type { App } from '@/store/create-app';

import { CrashBoundary } from './crash-boundary';
import { Shell } from './shell';

export function Root({ app }: { app: App }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) =>
      app.setInBackground(next === 'background'),
    );
    return () => subscription.remove();
  }, [app]);
  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <Ground />
        </SafeAreaProvider>
      </I18nextProvider>
    </AppContext>
  );
}

function Ground() {
  const app = useApp();
  const status = useAppState((state) => state.status);
  const metrics = metricsFor(useWindowDimensions(), useSafeAreaInsets());
  useEffect(() => {
    if (status !== 'loading') hide();
  }, [status]);
  return (
    <MetricsContext value={metrics}>
      <PressSurface role="main" style={styles.ground}>
        {status === 'ready' && (
          <CrashBoundary app={app}>
            <Shell />
          </CrashBoundary>
        )}
        {(status === 'open-elsewhere' || status === 'failed') && (
          <EmptyState
            testID="notice"
            icon="alert-circle-outline"
            title={t(`start.${status}`)}
            detail={t(`start.${status}-detail`)}
          >
            <Button tone="accent" label={t('start.retry')} testID="retry" onPress={app.start} />
          </EmptyState>
        )}
        <NoticeBar />
      </PressSurface>
    </MetricsContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.ground } });
