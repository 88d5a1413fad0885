import assert from 'node:assert/strict';

import { read } from './scratch';

const readPlist = () => read('ios/StoryVoice/Info.plist');

export function checkIosPermissions() {
  const plist = readPlist();
  const usages = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)];
  assert.deepEqual(usages.map(([, name]) => name).sort(), [
    'Camera',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  for (const [, , wording = ''] of usages) assert.match(wording, /^Story Voice /);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
}

export function checkIosStoryFiles() {
  const plist = readPlist();
  for (const extension of ['obz', 'obf']) {
    const type = `<string>org.openboardformat.${extension}</string>`;
    assert.match(plist, new RegExp(`<key>LSItemContentTypes</key>((?!</array>).)*${type}`, 's'));
    assert.match(plist, new RegExp(`<key>UTTypeIdentifier</key>\\s*${type}`));
  }
}

export function checkIosScene() {
  assert.match(readPlist(), /<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate</s);
  const appDelegate = read('ios/StoryVoice/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/, 'only the scene starts React Native');
  // The scene delegate fills this in, and expo-key-event looks nowhere else.
  assert.match(appDelegate, /var window: UIWindow\?/, 'the key listener can find its window');
}
