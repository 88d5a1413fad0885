import { Platform } from 'react-native';

type KeyNames = Record<string, string>;

const numpadDigits = (firstCode: number, digits: string): KeyNames =>
  Object.fromEntries([...digits].map((digit, index) => [firstCode + index, `Numpad${digit}`]));

// Keys that switches send and expo-key-event's tables lack.
const IOS_KEYS: KeyNames = { 83: 'NumLock', 88: 'NumpadEnter', ...numpadDigits(89, '1234567890') };
const ANDROID_KEYS: KeyNames = {
  23: 'Enter',
  119: 'Fn',
  143: 'NumLock',
  160: 'NumpadEnter',
  ...numpadDigits(144, '0123456789'),
};
/** Back, the volume keys, Menu and Mute, which Android delivers along with a keyboard's keys. */
const ANDROID_DEVICE_BUTTONS = ['4', '24', '25', '82', '164'];

/** Loads the function that names a phone's key code as `KeyboardEvent.code` would. */
export async function loadKeyNamer() {
  // The package's entry point offers only hooks, and throws in Expo Go.
  const { KeyCodeMapping } = await import('expo-key-event/build/constants/KeyCodeMapping');
  return (code: string) => nameKey(code, KeyCodeMapping);
}

/** Null for the device's own buttons. A key without a name still gets one, so that it can be a switch. */
export function nameKey(code: string, libraryNames: KeyNames): string | null {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && ANDROID_DEVICE_BUTTONS.includes(code)) return null;
  return libraryNames[code] ?? (isAndroid ? ANDROID_KEYS : IOS_KEYS)[code] ?? `Code${code}`;
}
