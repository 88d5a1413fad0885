import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { keepListsFilling } from '@/components/ui/list-filling';
import { watchUncaughtErrors } from '@/services/device/system/uncaught-errors';
import { createApp } from '@/store/create-app';

import { deviceServices } from './device-services';
import { navigator } from './navigation';
import { Root } from './root';

/** Starts the app on the device's real services. The splash stays until the stories have loaded. */
export function launch() {
  const app = createApp(deviceServices, navigator);
  void preventAutoHideAsync();
  watchUncaughtErrors(app.reportCrash);
  keepListsFilling();
  void app.start();
  registerRootComponent(() => <Root app={app} />);
}
