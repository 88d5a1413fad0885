import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TouchSwitches } from '@/components/scanning/touch-switches';
import { Fill } from '@/components/ui/layout';
import { coveredProps } from '@/components/ui/platform-props';
import { COLORS } from '@/constants/theme';
import { EditingContext, MaskSettingsContext, useApp, useAppState } from '@/hooks/use-app';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import { isCovered } from '@/store/app-state';
import type { CurrentScreen } from '@/types/navigation';

import { loadAhead } from './load-ahead';
import { navigation } from './navigation';
import { OverlayHost } from './overlay-host';
import { Screens } from './screens';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.ground } };

/** The screens and what lies over them, once the stored data has loaded. */
export function Shell() {
  const app = useApp();
  const editing = useAppState((state) => state.editing);
  const maskSettings = useAppState(
    useShallow((state) => maskSettingsOf(state.settings, state.showEverything)),
  );
  const reportScreen = () => app.setScreen(navigation.getCurrentRoute() as CurrentScreen);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', app.handleSystemBack);
    return () => subscription.remove();
  }, [app]);

  useEffect(() => loadAhead(app), [app]);

  return (
    <EditingContext value={editing}>
      <MaskSettingsContext value={maskSettings}>
        <NavigationContainer
          ref={navigation}
          theme={THEME}
          documentTitle={{ enabled: false }}
          onReady={reportScreen}
          onStateChange={reportScreen}
        >
          <BelowOverlays>
            <Screens />
            <TouchSwitches />
          </BelowOverlays>
          <OverlayHost />
        </NavigationContainer>
      </MaskSettingsContext>
    </EditingContext>
  );
}

function BelowOverlays({ children }: { children: ReactNode }) {
  return <Fill {...coveredProps(useAppState(isCovered))}>{children}</Fill>;
}
