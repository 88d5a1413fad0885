import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const CHANGES = [
  'keyboard',
  'keyboardHidden',
  'navigation',
  'fontScale',
  'density',
  'locale',
  'layoutDirection',
  'fontWeightAdjustment',
  'grammaticalGender',
  'colorMode',
  'touchscreen',
  'mcc',
  'mnc',
];

/**
 * A switch that connects, or a change of text, language, display or SIM card, would otherwise recreate the
 * Android activity. That shuts expo-speech's engine, and the app has to restart to get another.
 */
const withConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return manifest;
  });

export default withConfigChanges;
