// After expo-key-event's ExpoKeyEventModule, in Kotlin and Swift.
import { EventEmitter } from 'expo';

import { deviceState, isAndroid } from './system';

/** Android's key codes, then the USB usage numbers that iOS reports. */
const KEY_CODES = {
  Space: [62, 44],
  Enter: [66, 40],
  ArrowRight: [22, 79],
  Shift: [59, 225],
  Backquote: [68, 53],
  Digit1: [8, 30],
  VolumeUp: [24, 128],
};
export type Key = keyof typeof KEY_CODES;

/** Keys are heard through a hidden view, and only while that view has the focus. */
export const keyboard = deviceState(() => ({ views: 0, hasFocus: false }));

const events = new EventEmitter<
  Record<'onKeyPress' | 'onKeyRelease', (event: { key: string; repeat: boolean }) => void>
>();
const codeOf = (key: Key) => String(KEY_CODES[key][isAndroid() ? 0 : 1]);

export const ExpoKeyEvent = Object.assign(events, {
  startListening() {
    if (keyboard.views > 0 && !isAndroid()) return;
    keyboard.views += 1;
    keyboard.hasFocus = true;
  },
  stopListening() {
    keyboard.views = Math.max(0, keyboard.views - 1);
    keyboard.hasFocus = false;
  },
});

export function sendKey(key: Key, repeat = false) {
  if (!keyboard.hasFocus) return;
  if (isAndroid() && key === 'ArrowRight') keyboard.hasFocus = false;
  events.emit('onKeyPress', { key: codeOf(key), repeat });
}

export function sendKeyUp(key: Key) {
  if (keyboard.hasFocus) events.emit('onKeyRelease', { key: codeOf(key), repeat: false });
}
