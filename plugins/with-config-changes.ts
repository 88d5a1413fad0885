import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const CHANGES = [
  'keyboard',
  'keyboardHidden',
  'navigation',
  'fontScale',
  'density',
  'locale',
  'layoutDirection',
];

/**
 * A switch that connects, or a change of text size or language, would otherwise recreate the Android
 * activity, which shuts expo-speech's engine for good.
 */
const withConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return manifest;
  });

export default withConfigChanges;
