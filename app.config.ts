import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'org.storyvoice.app';
const GROUND = '#1E3A8A';

const cameraPermission = 'Story Voice uses the camera to take photos for your stories.';
const microphonePermission = 'Story Voice uses the microphone to record a voice for your stories.';
// Never shown, as the system's picker needs no permission, but the App Store expects it of expo-image-picker.
const photosPermission = 'Story Voice adds the photos that you choose to your stories.';
// Without it, Save Image in the share sheet ends the app.
const savePhotoPermission = 'Story Voice saves the picture of a story to your photos when you ask it to.';

/** Asked for by Expo's template, or by a library or its dependencies, and never used. */
const UNUSED_PERMISSIONS = [
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Story Voice',
  slug: 'augmentative-communication-story',
  version,
  // A device on a wheelchair mount cannot be turned.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/app/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryAddUsageDescription: savePhotoPermission },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: GROUND,
    },
    allowBackup: true,
    predictiveBackGestureEnabled: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/app/favicon.png', themeColor: GROUND },
  // Only the web archive sets a base URL, since Expo would also put it in the phones' asset paths.
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    // iOS 27 ends an app at launch unless it has a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/app/splash.png', imageWidth: 180, backgroundColor: GROUND }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/with-config-changes.ts',
    ['./plugins/with-database-size.ts', { megabytes: 256 }],
    './plugins/with-device-backup.ts',
    './plugins/with-offline-release.ts',
    './plugins/with-story-files.ts',
    './plugins/without-focus-tint.ts',
  ],
};

export default config;
