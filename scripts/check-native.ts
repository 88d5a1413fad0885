// Bundles the app for iOS and Android and checks the native projects that Expo generates.
// It writes only to a scratch folder, and needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const ROOT = path.resolve(__dirname, '..');
const NOT_COPIED = ['.expo', '.git', 'android', 'dist', 'ios', 'node_modules', 'release', 'test-results'];
const BACKUP_MODULE = 'modules/device-backup';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));
const read = (file: string) => fs.readFileSync(path.join(scratch, file), 'utf8');
const readManifest = (file: string) => AndroidConfig.Manifest.readAndroidManifestAsync(file);
const appManifest = (variant: string) => path.join(scratch, `android/app/src/${variant}/AndroidManifest.xml`);

function run(folder: string, ...command: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' };
  return execFileSync('npx', ['--no-install', ...command], { cwd: folder, env, encoding: 'utf8' });
}

function checkBundles() {
  // Metro needs the real node_modules, so this runs in place and writes to the scratch folder.
  const output = path.join(scratch, 'bundles');
  run(ROOT, 'expo', 'export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', output);
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json')) as { fileMetadata: object };
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
}

function generateProjects() {
  for (const name of fs.readdirSync(ROOT).filter((entry) => !NOT_COPIED.includes(entry))) {
    const filter = (source: string) => path.basename(source) !== 'node_modules';
    fs.cpSync(path.join(ROOT, name), path.join(scratch, name), { recursive: true, filter });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  run(scratch, 'expo', 'prebuild', '--no-install');
}

const autolinking = (command: string, platform: string) =>
  run(scratch, 'expo-modules-autolinking', command, '--platform', platform, '--json');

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

async function checkAndroidPermissions() {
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

async function checkAndroidProject() {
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

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
  const handled = activity['android:configChanges']?.split('|');
  for (const change of ['keyboard', 'keyboardHidden', 'navigation', 'orientation', 'fontScale']) {
    assert.ok(handled?.includes(change), `the activity survives a change of ${change}`);
  }
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
}

function checkIosProject() {
  const plist = read('ios/StoryVoice/Info.plist');
  const usages = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)];
  assert.deepEqual(usages.map(([, name]) => name).sort(), ['Camera', 'Microphone', 'PhotoLibrary']);
  for (const [, , wording = ''] of usages) assert.match(wording, /^Story Voice /);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
}

function checkAutolinking() {
  for (const platform of ['apple', 'android']) {
    const linked = autolinking('resolve', platform);
    assert.match(linked, /DeviceBackupModule/);
    assert.match(linked, /ExpoKeyEventModule/);
  }
}

async function main() {
  const steps = {
    'iOS and Android bundles': checkBundles,
    'native projects generated': generateProjects,
    'Android permissions': checkAndroidPermissions,
    'Android backup, activity and database size': checkAndroidProject,
    'iOS permissions and backup': checkIosProject,
    'backup and key modules linked': checkAutolinking,
  };
  try {
    for (const [name, step] of Object.entries(steps)) {
      await step();
      console.log(`ok  ${name}`);
    }
  } finally {
    fs.rmSync(scratch, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
