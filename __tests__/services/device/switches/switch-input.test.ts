import { Platform, TextInput } from 'react-native';

import { keySource } from '@/services/device/switches/key-source';
import { createSwitchInput } from '@/services/device/switches/switch-input';

const mockNative = {
  views: 0,
  send: async (_event: { key: string; repeat?: boolean }) => {},
  startListening: jest.fn((): number => mockNative.views++),
  stopListening: () => (mockNative.views = 0),
  addListener: jest.fn((name: string, listener: () => Promise<void>) => {
    if (name === 'onKeyPress') mockNative.send = listener;
    return { remove() {} };
  }),
};
let mockInExpoGo = false;
jest.mock('expo', () => ({ requireOptionalNativeModule: () => (mockInExpoGo ? null : mockNative) }));
jest.mock('@/services/device/switches/key-names', () => ({
  loadKeyNamer: async () => (code: string) => code,
}));
jest.mock('@/services/device/system/on-foreground', () => ({ onForeground: () => () => {} }));

const focusedField = jest.fn();
const listener = jest.fn(() => true);
const input = createSwitchInput(keySource);
const stops: (() => void)[] = [];

function listen() {
  const stop = input.listen(listener);
  stops.push(stop);
  return stop;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(TextInput, { State: { currentlyFocusedInput: focusedField.mockReturnValue(null) } });
  mockNative.views = 0;
  mockInExpoGo = false;
});
afterEach(() => stops.splice(0).forEach((stop) => stop()));

it('shares one native subscription, and ends it with the last listener', async () => {
  const [stopFirst, stopSecond] = [listen(), listen()];
  await mockNative.send({ key: 'Space' });
  expect(listener).toHaveBeenCalledTimes(2);
  expect(mockNative.addListener.mock.calls.map(([name]) => name)).toEqual(['onKeyPress', 'onKeyRelease']);
  stopFirst();
  expect(mockNative.views).toBe(1);
  stopSecond();
  expect(mockNative.views).toBe(0);
});

it('drops modifiers, such as the Shift before a tilde', async () => {
  listen();
  await mockNative.send({ key: 'ShiftLeft' });
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['android', true],
  ['ios', false],
] as const)("on %s reports the library's repeat as %s", async (platform, repeat) => {
  Platform.OS = platform;
  listen();
  await mockNative.send({ key: 'Space', repeat: true });
  expect(listener).toHaveBeenCalledWith({ key: 'Space', repeat, onControl: false });
});

it('leaves the focus with a text field, and takes it back afterwards', () => {
  focusedField.mockReturnValue({});
  listen();
  jest.advanceTimersByTime(5000);
  expect(mockNative.startListening).not.toHaveBeenCalled();
  focusedField.mockReturnValue(null);
  jest.advanceTimersByTime(5000);
  expect(mockNative.startListening).toHaveBeenCalledTimes(1);
});

it('takes the focus back after an arrow key on Android', async () => {
  Platform.OS = 'android';
  listen();
  await mockNative.send({ key: 'ArrowRight' });
  expect(mockNative.startListening).toHaveBeenCalledTimes(2);
  expect(mockNative.views).toBe(1);
});

it('does nothing in Expo Go', () => {
  mockInExpoGo = true;
  listen();
  input.reclaimFocus();
  expect(mockNative.startListening).not.toHaveBeenCalled();
});
