import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import type { KeyPressEvent } from 'expo-key-event';
import { Keyboard, Platform, TextInput } from 'react-native';

import { onForeground } from '../system/on-foreground';
import { loadKeyNamer } from './key-names';
import type { KeySource } from './switch-input';

/** With a switch paired there is no on-screen keyboard, so no event tells when text entry has ended. */
const FOCUS_CHECK_MS = 300;

/** expo-key-event's native half, which hears keys through a hidden view while that view has the focus. */
interface KeyEventModule {
  startListening(): void;
  stopListening(): void;
  addListener(
    event: 'onKeyPress' | 'onKeyRelease',
    listener: (event: KeyPressEvent) => void,
  ): { remove(): void };
}

let openModule: KeyEventModule | null = null;
let owesFocus = false;

const findModule = () => requireOptionalNativeModule<KeyEventModule>('ExpoKeyEvent');
const isTyping = () => Boolean(TextInput.State.currentlyFocusedInput());

function takeFocus() {
  owesFocus = isTyping();
  if (owesFocus) return;
  // Android adds another view with each start, and iOS focuses only a new one.
  openModule?.stopListening();
  openModule?.startListening();
}

export const keySource: KeySource = {
  problem: () => (findModule() ? null : isRunningInExpoGo() ? 'expo-go' : 'missing'),

  open(report, reportRelease) {
    const keyEvents = findModule();
    if (!keyEvents) return () => {};
    openModule = keyEvents;
    const namer = loadKeyNamer();

    const presses = keyEvents.addListener('onKeyPress', async (event) => {
      const key = (await namer)(event.key);
      if (!key) return;
      const isAndroid = Platform.OS === 'android';
      // iOS sends no repeats. The library infers them from a missing key-up, which some switches never send.
      const isTaken = report({ key, repeat: isAndroid && event.repeat === true, onControl: false });
      // Android goes on to move the focus to a button, after which no key would be heard.
      if (isAndroid && (key.startsWith('Arrow') || (key === 'Tab' && isTaken))) takeFocus();
    });
    const releases = keyEvents.addListener('onKeyRelease', async (event) => {
      const key = (await namer)(event.key);
      if (key) reportRelease(key);
    });
    const focusCheck = setInterval(() => {
      if (owesFocus || isTyping()) takeFocus();
    }, FOCUS_CHECK_MS);
    const stopWatchingApp = onForeground(takeFocus);
    takeFocus();

    return () => {
      stopWatchingApp();
      clearInterval(focusCheck);
      presses.remove();
      releases.remove();
      keyEvents.stopListening();
      openModule = null;
    };
  },

  reclaimFocus() {
    const wasTyping = isTyping();
    Keyboard.dismiss();
    takeFocus();
    // The field may let go only after this, and take the focus with it.
    owesFocus ||= wasTyping;
  },
};
