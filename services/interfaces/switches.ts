export interface KeyPress {
  /** Named as `KeyboardEvent.code` on every platform: `Space`, `Enter`, `Digit1`, `Backquote`, `ArrowLeft`. */
  key: string;
  /** The key is being held down. */
  repeat: boolean;
  /** A button or field has the keyboard's focus and would act on this key itself. */
  onControl: boolean;
}

/** Keyboards, and the Bluetooth switches that act as one. */
export interface SwitchInput {
  /** Why no key can be heard: Expo Go lacks the native half, and so does a build that went wrong. */
  problem?(): 'expo-go' | 'missing' | null;
  /**
   * Reports key-downs, except of modifiers. `onPress` returns true to keep the key from the page.
   * Some switches never send the key-up that `onRelease` hears.
   */
  listen(onPress: (press: KeyPress) => boolean, onRelease?: (key: string) => void): () => void;
  /** Takes the keyboard's focus back from a field or button. */
  reclaimFocus(): void;
}
