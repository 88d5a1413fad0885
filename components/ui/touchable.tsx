import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SWIPE_DISTANCE } from '@/constants/limits';
import { OPACITY } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';

import { useSteadyTouch } from './platform-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress?(): void;
  onPressChange?(pressed: boolean): void;
  hold?: { ms: number; label: string; onHold(): void };
  /** For the communicator's controls, which never scroll: a slow or drifting press is still a tap. */
  steady?: boolean;
  /** It lies on a page that swipes, and a swipe is no tap. */
  swipeable?: boolean;
  /** Quick presses of it, or of its like beside it, all count: keypad digits, − and +, Earlier and Later. */
  repeatable?: boolean;
  /** It shows a press in its own way. */
  ownPressEffect?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  onPress,
  onPressChange,
  hold,
  steady,
  swipeable,
  repeatable: _repeatable,
  ownPressEffect,
  style,
  ...rest
}: TouchableProps) {
  const { clock } = useApp().services;
  const press = useRef<{ startX: number; held: boolean; cancelHold?: () => void } | null>(null);
  useEffect(() => () => press.current?.cancelHold?.(), []);

  // Timed here, since Pressable gives up a long press when the finger drifts and has none for keys.
  function begin(startX: number) {
    press.current?.cancelHold?.();
    const begun: NonNullable<typeof press.current> = { startX, held: false };
    begun.cancelHold =
      hold &&
      clock.after(hold.ms, () => {
        begun.held = true;
        hold.onHold();
      });
    press.current = begun;
    onPressChange?.(true);
  }

  function finish(endX: number) {
    const ended = press.current;
    press.current = null;
    ended?.cancelHold?.();
    const wasSwipe = swipeable && ended && Math.abs(endX - ended.startX) >= SWIPE_DISTANCE;
    if (!rest.disabled && !ended?.held && !wasSwipe) onPress?.();
  }

  const steadyTouch = useSteadyTouch(finish);
  return (
    <Pressable
      role="button"
      accessibilityActions={hold && [{ name: 'longpress', label: hold.label }]}
      onAccessibilityAction={hold?.onHold}
      {...rest}
      {...(steady && steadyTouch)}
      onPressIn={({ nativeEvent }) => begin(nativeEvent.pageX)}
      onPressOut={() => {
        press.current?.cancelHold?.();
        onPressChange?.(false);
      }}
      onPress={({ nativeEvent }) => finish(nativeEvent.pageX)}
      style={ownPressEffect ? style : ({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: OPACITY.pressed } });
