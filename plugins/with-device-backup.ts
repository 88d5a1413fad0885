import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** Leaves it to modules/device-backup to decide, at run time, what is backed up. */
const withDeviceBackup: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (plist) => {
    plist.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plist;
  });
  return withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:backupAgent': 'org.storyvoice.backup.OptInBackupAgent',
      // Without this, an app with an agent gets key-value backup and none of its files are saved.
      'android:fullBackupOnly': 'true',
      'android:fullBackupContent': '@xml/device_backup_rules',
      'android:dataExtractionRules': '@xml/device_extraction_rules',
    });
    return manifest;
  });
};

export default withDeviceBackup;
