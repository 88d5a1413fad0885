// Compiles the app for iOS and Android and checks the native projects that Expo generates.
// It writes only to a scratch folder, and needs neither Xcode nor the Android SDK.
import fs from 'node:fs';

import {
  checkAndroidActivity,
  checkAndroidPermissions,
  checkAndroidStorage,
  checkAndroidStoryFiles,
} from './native/android';
import { CAN_COMPILE, checkAutolinking, checkBundles, checkSyntax } from './native/code';
import { checkIosPermissions, checkIosScene, checkIosStoryFiles } from './native/ios';
import { generateProjects, scratch } from './native/scratch';

const STEPS = {
  'native projects generated': generateProjects,
  'Swift and Kotlin syntax': checkSyntax,
  'Android permissions': checkAndroidPermissions,
  'Android backup and database size': checkAndroidStorage,
  'Android activity and theme': checkAndroidActivity,
  'Android opens story files': checkAndroidStoryFiles,
  'iOS permissions and backup': checkIosPermissions,
  'iOS scene': checkIosScene,
  'iOS opens story files': checkIosStoryFiles,
  'backup and key modules linked': checkAutolinking,
  [`iOS and Android bundles ${CAN_COMPILE ? 'as Hermes bytecode' : '(not compiled: no Hermes here)'}`]:
    checkBundles,
};

async function main() {
  try {
    for (const [name, step] of Object.entries(STEPS)) {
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
