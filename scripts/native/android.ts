import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { autolinking, read, scratch } from './scratch';

const BACKUP_MODULE = 'modules/device-backup';
/** Each of these would otherwise recreate the activity, and so shut the speech engine. */
const SURVIVED_CHANGES = [
  ...['keyboard', 'keyboardHidden', 'navigation', 'touchscreen'],
  ...['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize', 'density', 'uiMode', 'colorMode'],
  ...['fontScale', 'fontWeightAdjustment', 'locale', 'layoutDirection', 'grammaticalGender', 'mcc', 'mnc'],
];

const readManifest = (file: string) => AndroidConfig.Manifest.readAndroidManifestAsync(file);
const appManifest = (variant: string) => path.join(scratch, `android/app/src/${variant}/AndroidManifest.xml`);
const mainActivity = () =>
  readManifest(appManifest('main')).then(AndroidConfig.Manifest.getMainActivityOrThrow);

/** The manifests of every linked library, which Gradle merges into the app's. */
function libraryManifests() {
  const expo = JSON.parse(autolinking('resolve', 'android')) as {
    modules: { projects: { sourceDir: string }[] }[];
  };
  const reactNative = JSON.parse(autolinking('react-native-config', 'android')) as {
    dependencies: Record<string, { root: string }>;
  };
  return [
    ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(reactNative.dependencies).map(({ root }) => path.join(root, 'android')),
  ]
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file));
}

async function mergedPermissions(files: string[]) {
  const manifests = await Promise.all(files.map(readManifest));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return [...new Set(entries.map((entry) => entry['android:name']))]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

export async function checkAndroidPermissions() {
  const libraries = libraryManifests();
  assert.ok(
    libraries.some((file) => file.includes('expo-camera')),
    'library manifests are found',
  );
  const permissionsOf = (variant: string) =>
    mergedPermissions([appManifest(variant), appManifest('main'), ...libraries]);
  assert.deepEqual(await permissionsOf('release'), ['CAMERA', 'RECORD_AUDIO', 'VIBRATE']);
  assert.ok((await permissionsOf('debug')).includes('INTERNET'), 'debug builds can reach Metro');
}

export async function checkAndroidStorage() {
  const manifest = await readManifest(appManifest('main'));
  const { $: application, service } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(service ?? [], []);

  const inBackupModule = (file: string) => read(`${BACKUP_MODULE}/android/src/main/${file}`);
  assert.equal(application['android:allowBackup'], 'true');
  assert.equal(application['android:fullBackupOnly'], 'true');
  assert.match(
    inBackupModule(`java/${application['android:backupAgent']?.replaceAll('.', '/')}.kt`),
    /onFullBackup/,
  );
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rules = inBackupModule(`res/${application[attribute]?.slice(1)}.xml`);
    const domains = [...rules.matchAll(/<include domain="(\w+)"/g)].map(([, domain]) => domain);
    assert.deepEqual([...new Set(domains)], ['database', 'file']);
  }
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
}

export async function checkAndroidActivity() {
  const { $: activity } = await mainActivity();
  const handled = activity['android:configChanges']?.split('|');
  for (const change of SURVIVED_CHANGES) {
    assert.ok(handled?.includes(change), `the activity survives a change of ${change}`);
  }
  const [theme = ''] =
    /<style name="AppTheme".*?<\/style>/s.exec(read('android/app/src/main/res/values/styles.xml')) ?? [];
  assert.match(theme, /<item name="android:defaultFocusHighlightEnabled"[^>]*>false</);
}

export async function checkAndroidStoryFiles() {
  const filters = (await mainActivity())['intent-filter'] ?? [];
  const types = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType']));
  for (const type of ['obz', 'obf', 'octet-stream']) assert.ok(types.includes(`application/${type}`), type);
}
