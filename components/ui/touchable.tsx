import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PRESS } from '@/constants/presses';
import { OPACITY } from '@/constants/theme';

import { steadyProps } from './platform-props';
import type { Control } from './presses/press-target';
import { usePressTarget } from './presses/use-press-target';

export interface TouchableProps
  extends
    ViewProps,
    Pick<Control, 'disabled' | 'accepts' | 'aim' | 'isBackdrop' | 'layer' | 'onPress' | 'onPressChange'> {
  hold?: { ms: number; label: string; onHold(): void };
  /** For the communicator's controls, which never scroll: a press that slides a little way off still counts. */
  steady?: boolean;
  /** For a story's cell: a press that began on it and was no swipe is a tap, wherever it ends. */
  keepsPress?: boolean;
  /** Quick presses of it, or of its like, all count: − and +, Earlier and Later, or the keys of a keypad. */
  repeatable?: boolean | 'keypad';
  /** It shows a press in its own way. */
  ownPressEffect?: boolean;
}

/** Every control in the app. It only describes itself: the press rule decides what a press on it does. */
export function Touchable({
  disabled,
  accepts,
  aim,
  isBackdrop,
  layer,
  onPress,
  onPressChange,
  hold,
  steady,
  keepsPress,
  repeatable,
  ownPressEffect,
  style,
  ...rest
}: TouchableProps) {
  const [dimmed, setDimmed] = useState(false);
  const target = usePressTarget({
    kind: 'control',
    slack: keepsPress ? Infinity : steady ? PRESS.slack : PRESS.stillness,
    // One touch switch after another is guarded as every switch is, and not by where it is touched.
    repeats: aim ? 'switch' : repeatable,
    holdMs: hold?.ms,
    isBackdrop,
    layer,
    disabled,
    accepts,
    aim,
    onPress,
    onHold: hold?.onHold,
    onPressChange(pressed) {
      if (!ownPressEffect) setDimmed(pressed);
      onPressChange?.(pressed);
    },
  });
  return (
    <View
      role="button"
      aria-disabled={disabled}
      accessibilityActions={hold && [{ name: 'longpress', label: hold.label }]}
      onAccessibilityAction={hold?.onHold}
      {...(steady && steadyProps)}
      {...target}
      {...rest}
      style={[!disabled && styles.enabled, style, dimmed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ enabled: { cursor: 'pointer' }, pressed: { opacity: OPACITY.pressed } });
