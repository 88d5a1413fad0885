import { KeyCodeMapping as android } from 'expo-key-event/build/constants/KeyCodeMapping.android';
import { KeyCodeMapping as ios } from 'expo-key-event/build/constants/KeyCodeMapping.ios';
import { Platform } from 'react-native';

import { nameKey } from '@/services/device/switches/key-names';

it.each([
  ['ios', '44', 'Space'],
  ['ios', '53', 'Backquote'],
  ['ios', '4', 'KeyA'],
  ['ios', '88', 'NumpadEnter'],
  ['ios', '98', 'Numpad0'],
  ['ios', '104', 'Code104'],
  ['android', '66', 'Enter'],
  ['android', '8', 'Digit1'],
  ['android', '145', 'Numpad1'],
  ['android', '4', null],
  ['android', '24', null],
] as const)('on %s names key %s as %s', (platform, code, name) => {
  Platform.OS = platform;
  expect(nameKey(code, { ios, android }[platform])).toBe(name);
});
