import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const NETWORK_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

/** Takes the network away from Android release builds only: debug builds load their code from Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      await XML.writeXMLAsync({
        path: path.join(project.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return project;
    },
  ]);

export default withOfflineRelease;
