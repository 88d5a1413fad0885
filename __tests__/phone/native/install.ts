// Puts the fakes where the libraries look for their native halves. It must load before any of the app does.
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

import { ExpoAudio } from './audio';
import { ExpoSecureStore, RNCAsyncStorage } from './disk';
import { ExpoKeyEvent } from './keys';
import { CameraView, ExpoCamera, ExpoImageManipulator, ExponentImagePicker, loadImage } from './pictures';
import { ExpoSharing } from './sharing';
import { ExpoSpeech } from './speech';
import { deviceState } from './system';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// Jest's preset passes for Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
// Its JavaScript needs a native view, which the test renderer does not make.
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('a picture of the story') }));
jest.mock('@/data/picture-files', () => ({ pictureFile: () => 1 }));

// Jest picks a library's iOS file wherever there are two. These are the Android files that matter here.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.mock('expo-key-event/build/constants/KeyCodeMapping', () => ({
  get KeyCodeMapping() {
    const { OS } = jest.requireActual<typeof import('react-native')>('react-native').Platform;
    const file = `expo-key-event/build/constants/KeyCodeMapping.${OS}.js`;
    return jest.requireActual<{ KeyCodeMapping: object }>(file).KeyCodeMapping;
  },
}));

type Finder = 'requireNativeModule' | 'requireOptionalNativeModule' | 'requireNativeViewManager';
const core = jest.requireMock<Record<Finder, (name: string) => object | null>>('expo-modules-core');
const preset = { ...core };
const ExpoImage = Object.assign(preset.requireNativeModule('ExpoImage') ?? {}, { loadAsync: loadImage });

/** The native modules of this build. One that is null was left out of it. */
export const build = deviceState<Record<string, object | null>>(() => ({
  DeviceBackup: { setEnabled: async () => {}, isTooLarge: async () => false },
  ExpoAudio,
  ExpoCamera,
  ExpoImage,
  ExpoImageManipulator,
  ExpoKeyEvent,
  ExponentImagePicker,
  ExpoSecureStore,
  ExpoSharing,
  ExpoSpeech,
}));

for (const finder of ['requireNativeModule', 'requireOptionalNativeModule'] as const) {
  core[finder] = (name) => (name in build ? (build[name] ?? null) : preset[finder](name));
}
core.requireNativeViewManager = (name) =>
  name === 'ExpoCamera' ? CameraView : preset.requireNativeViewManager(name);
Object.assign(NativeModules, { RNCAsyncStorage });
