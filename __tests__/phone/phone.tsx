// The whole app, with the phone's own adapters and the libraries' JavaScript, over fakes of the native modules.
import './native/install';

import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { deviceServices } from '@/app/device-services';
import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { createSoundServices } from '@/services/device/sound/sound-services';
import { keySource } from '@/services/device/switches/key-source';
import { createSwitchInput } from '@/services/device/switches/switch-input';
import { createApp, type App } from '@/store/create-app';
import type { Settings } from '@/types/settings';

import { emptyFileSystem } from '../support/file-system';
import { makeStory } from '../support/stories';
import { diskWith } from '../support/test-app';
import { audio } from './native/audio';
import { disk } from './native/disk';
import { ExpoKeyEvent, keyboard } from './native/keys';
import { speech } from './native/speech';
import { resetDevice, system } from './native/system';

export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Long enough for a screen to settle, and for the next press to be no bounce. */
const BETWEEN_PRESSES_MS = 450;

// The first test loads every screen, which takes a while with a cold cache.
jest.setTimeout(180_000);
jest.useFakeTimers();

let complaints: jest.SpyInstance;
beforeEach(() => {
  resetDevice();
  emptyFileSystem();
  complaints = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => {
  const { calls } = complaints.mock;
  complaints.mockRestore();
  expect(calls).toEqual([]);
});

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Something happens on the phone, and the app has a moment to answer. */
export async function happen(event: () => unknown, thenMs = BETWEEN_PRESSES_MS) {
  await act(async () => void event());
  await wait(thenMs);
}

export const shown = (testID: string) => screen.queryByTestId(testID);
export const heard = () => speech.heard.map(({ text }) => text);

/** Says which control is missing, without the whole tree that `getByTestId` would print. */
function control(testID: string) {
  const found = shown(testID);
  if (!found) throw new Error(`${testID} is not on the screen`);
  return found;
}

export async function press(...testIDs: string[]) {
  for (const testID of testIDs) await happen(() => fireEvent.press(control(testID)));
}

export const hold = (testID: string) => happen(() => fireEvent(control(testID), 'accessibilityAction'));

export const type = (testID: string, text: string) =>
  happen(() => fireEvent.changeText(control(testID), text));

export const nativeViews = (name: string, within = screen.root) =>
  within.findAll((view) => view.type === name);

/** Nothing is measured under Jest, so each view that waits for its layout is told that it fills the window. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, ...Dimensions.get('window') } };
  return happen(() =>
    nativeViews('View').forEach(({ props }) => props.onLayout?.({ nativeEvent, persist() {} })),
  );
}

/** Ends the app if it is running, and starts it on what the phone has stored. */
export async function launch(platform = Platform.OS) {
  await cleanupAsync();
  // Clearing the timers also winds the date back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  for (const event of ['onKeyPress', 'onKeyRelease'] as const) ExpoKeyEvent.removeAllListeners(event);
  ExpoKeyEvent.removeAllListeners('onKeyRelease');
  for (const memory of [system.stateListeners, disk.unwrittenRows, audio.players]) memory.clear();
  Object.assign(speech, { queue: [], startUp: null, isShutDown: false });
  keyboard.views = 0;

  Platform.OS = platform;
  const services = { ...deviceServices, ...createSoundServices(), switchInput: createSwitchInput(keySource) };
  const app = createApp(services, navigator);
  render(<Root app={app} />);
  await happen(app.start);
  await wait(BETWEEN_PRESSES_MS);
  return app;
}

/** Starts on a phone that holds one Arrows story. */
export async function launchWithStory(platform: PlatformName, settings?: Partial<Settings>) {
  disk.rows = (await diskWith([makeStory('arrows')], settings)).store;
  return launch(platform);
}

/** Passes the keypad by, which has tests of its own. */
export const unlock = (app: App) => happen(() => app.state.setState({ editing: true }));

export const openStory = () => press('set-arrows', 'slot-1');

export async function launchIntoCellEditor(platform: PlatformName) {
  const app = await launchWithStory(platform);
  await unlock(app);
  await openStory();
  await press('edit-cell');
  speech.heard = [];
  return app;
}
