import {
  Keyboard,
  Platform,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';

import type { PressTarget } from './press-target';
import type { PressTracker } from './press-tracker';

/** How a platform's fingers, keys and screen reader reach the tracker. */
export interface PressInput {
  /** For the view around the whole app. */
  surfaceProps?: ViewProps;
  targetProps?(target: PressTarget): ViewProps;
  /** Starts whatever listens outside the views, and gives the way to stop it. */
  listen?(): () => void;
}

const pointOf = ({ pageX, pageY }: NativeTouchEvent) => ({ x: pageX, y: pageY });
const always = () => true;
const never = () => false;

/**
 * Pressable follows the first finger alone, so the touches are read here, each by its id. They come two ways.
 * The responder hears them even if the touched view has gone, but is let go when any finger lifts. The surface
 * hears all that bubble up.
 */
export function createPressInput(tracker: PressTracker): PressInput {
  function land({ nativeEvent, target }: GestureResponderEvent) {
    const { touches, changedTouches } = nativeEvent;
    // LaterFingers has these.
    if (Platform.OS === 'android' && touches.length > 1) return;
    // Fingers that land together are all listed in the event of each one's view.
    for (const touch of changedTouches)
      if (changedTouches.length === 1 || touch.target === nativeEvent.target)
        tracker.down(touch.identifier, touch.timestamp, pointOf(touch), target);
  }

  function move({ nativeEvent }: GestureResponderEvent) {
    for (const touch of nativeEvent.changedTouches) tracker.move(touch.identifier, pointOf(touch));
  }

  function lift({ nativeEvent }: GestureResponderEvent) {
    for (const touch of nativeEvent.changedTouches)
      tracker.up(touch.identifier, touch.timestamp, pointOf(touch));
  }

  /** On iOS a scroll view takes over with its scroll event, which names no finger. */
  function cancel({ nativeEvent }: NativeSyntheticEvent<Partial<NativeTouchEvent>>) {
    if (!nativeEvent.changedTouches) return tracker.cancelAll();
    for (const touch of nativeEvent.changedTouches) tracker.cancel(touch.identifier);
  }

  const click = (event?: NativeSyntheticEvent<unknown>) =>
    event && tracker.click(event.target, event.timeStamp);

  const responder: ViewProps = {
    collapsable: false,
    onStartShouldSetResponder: always,
    onResponderStart: land,
    onResponderMove: move,
    onResponderRelease: lift,
    onResponderTerminate: cancel,
  };
  const areaProps = {
    // The pages outlast the card on which a swipe began.
    pages: { ...responder, onStartShouldSetResponderCapture: always },
    slider: responder,
    // Answering true keeps the touch from an Android scroll view.
    handle: { ...responder, onStartShouldSetResponderCapture: always, onResponderGrant: always },
  };
  let bouncedOn: unknown = null;
  const surfaceProps = {
    collapsable: false,
    onTouchStart(event: GestureResponderEvent) {
      const { nativeEvent: touch, target } = event;
      bouncedOn = tracker.wouldBounce(touch.timestamp, pointOf(touch)) ? target : null;
      // A lone finger that no target responds to has only stopped a scroll or put the keyboard away.
      if (touch.touches.length > 1) land(event);
    },
    onTouchMove: move,
    onTouchEnd: lift,
    onTouchCancel: cancel,
    // These bubble up as well: from any text field, and from TalkBack or a keyboard on Android.
    onFocus: ({ target }: NativeSyntheticEvent<unknown>) => target === bouncedOn && Keyboard.dismiss(),
    onChange: tracker.typed,
    onClick: click,
  };

  return {
    surfaceProps,
    targetProps: (target) =>
      target.kind === 'control'
        ? {
            ...responder,
            accessible: true,
            focusable: !target.isBackdrop,
            onStartShouldSetResponder: target.disabled ? never : always,
            onAccessibilityTap: click,
          }
        : areaProps[target.kind],
  };
}
