import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { carousel } from '@/components/lazy-parts';
import { TouchSwitches } from '@/components/scanning/touch-switches';
import { Fill } from '@/components/ui/layout';
import { unreachableProps } from '@/components/ui/platform-props';
import { COLORS } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { isCovered } from '@/store/app-state';
import type { CurrentScreen } from '@/types/navigation';

import { navigation } from './navigation';
import { OverlayHost } from './overlay-host';
import { Screens } from './screens';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.ground } };

/** The screens and what lies over them, once the stored data has loaded. */
export function Shell() {
  const { t } = useTranslation();
  const app = useApp();
  const covered = useAppState(isCovered);
  const nearsCarousel = useAppState(
    ({ screen }) => screen.name === 'HomeGrid' && screen.params.style !== 'arrows',
  );
  const reportScreen = () => app.setScreen(navigation.getCurrentRoute() as CurrentScreen);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', app.handleSystemBack);
    return () => subscription.remove();
  }, [app]);

  useEffect(() => {
    if (nearsCarousel) carousel.load().catch(app.reportCrash);
  }, [app, nearsCarousel]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={reportScreen}
      onStateChange={reportScreen}
    >
      <Fill {...unreachableProps(covered)}>
        <Screens />
        <TouchSwitches />
      </Fill>
      <OverlayHost />
    </NavigationContainer>
  );
}
