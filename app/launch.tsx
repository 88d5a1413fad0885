import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { keepListsFilling } from '@/components/ui/list-filling';
import { watchBrowserBack } from '@/services/device/system/browser-back';
import { watchUncaughtErrors } from '@/services/device/system/uncaught-errors';
import { createApp, type App } from '@/store/create-app';

import { deviceServices } from './device-services';
import { navigation, navigator } from './navigation';
import { Root } from './root';

/** A browser copies the app only after someone in a hurry has had their first sentence. */
const OFFLINE_COPY_DELAY_MS = 1500;

/** What Android does with its Back: the app has the first say, and then the navigator. */
function goBack(app: App): boolean {
  if (app.handleSystemBack()) return true;
  const canGoBack = navigation.isReady() && navigation.canGoBack();
  if (canGoBack) navigation.goBack();
  return canGoBack;
}

/** Starts the app on the device's real services. The splash stays until the stories have loaded. */
export function launch() {
  const app = createApp(deviceServices, navigator);
  const { clock, device } = deviceServices;
  void preventAutoHideAsync();
  watchUncaughtErrors(app.reportCrash);
  keepListsFilling();
  void app.start().then(() => {
    clock.after(0, () => watchBrowserBack(() => goBack(app)));
    clock.after(OFFLINE_COPY_DELAY_MS, () => device.offlineCopy?.keep());
  });
  registerRootComponent(() => <Root app={app} />);
}
