import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { lineageOf } from '@/components/ui/presses/press-target';
import { isOver } from '@/rules/presses/gestures';
import type { Point } from '@/types/presses';

import { isMounted, mountedViews, viewOf, type NativeView } from './native-views';
import type { RawTouch } from './unsteady-hand';

const HANDLERS = {
  down: { responder: 'onResponderStart', bubbling: 'onTouchStart', gestureEvent: 1 },
  move: { responder: 'onResponderMove', bubbling: 'onTouchMove', gestureEvent: 2 },
  up: { responder: 'onResponderRelease', bubbling: 'onTouchEnd', gestureEvent: 3 },
  cancel: { responder: 'onResponderTerminate', bubbling: 'onTouchCancel', gestureEvent: 4 },
};

type Report = Omit<RawTouch, 'type'> & { type: keyof typeof HANDLERS };

function viewAt(point: Point) {
  const touched = mountedViews().filter(
    (view) => isOver(point, view.getBoundingClientRect()) && !isHiddenFromAccessibility(view.drawn),
  );
  return touched.at(-1) ?? viewOf(screen.getAllByRole('heading')[0] ?? screen.root);
}

/**
 * Delivers touches as the sources of React Native (JSTouchDispatcher, RCTSurfaceTouchHandler and the responder
 * plugin) and of gesture-handler do. Android gives every finger the first one's view. Nothing bubbles from a
 * view that has gone. The responder is let go when any finger lifts.
 */
export function createTouchScreen(wait: (ms: number) => Promise<void>) {
  const fingers = new Map<number, { point: Point; view: NativeView }>();
  let responder: NativeView | undefined;
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);

  function tellReactNative(type: Report['type'], id: number, finger: { point: Point; view: NativeView }) {
    const touchOf = (identifier: number, { point, view }: typeof finger) => ({
      identifier,
      pageX: point.x,
      pageY: point.y,
      timestamp: now,
      target: view.tag,
    });
    const changed = touchOf(id, finger);
    const touches = [...fingers].map((entry) => touchOf(...entry));
    const path = isMounted(finger.view) ? lineageOf(finger.view) : [];
    const event = {
      target: path[0] ?? null,
      nativeEvent: { ...changed, changedTouches: [changed], touches },
    };
    const call = (handler: string) => (view: NativeView) => view.drawn.props[handler]?.(event);

    if (type === 'down')
      responder ??=
        [...path].reverse().find(call('onStartShouldSetResponderCapture')) ??
        path.find(call('onStartShouldSetResponder'));
    if (responder && isMounted(responder)) call(HANDLERS[type].responder)(responder);
    if (!fingers.has(id)) responder = undefined;
    path.forEach(call(HANDLERS[type].bubbling));
  }

  function report({ type, id, point }: Report) {
    const isAndroid = Platform.OS === 'android';
    const earlier = isAndroid ? [...fingers.values()][0] : fingers.get(id);
    const touched = type === 'down' ? viewAt(point) : undefined;
    const view = earlier?.view ?? touched;
    if (!view) return;
    if (type === 'up' || type === 'cancel') fingers.delete(id);
    else fingers.set(id, { point, view });
    tellReactNative(type, id, { point, view });
    if (isAndroid)
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag: screen.UNSAFE_root.findByType(GestureDetector).props.gesture.handlerTag,
        eventType: HANDLERS[type].gestureEvent,
        numberOfTouches: fingers.size,
        changedTouches: [{ id, absoluteX: point.x, absoluteY: point.y }],
      });
  }

  return async function play(touches: Report[]) {
    for (const touch of touches) {
      await wait(touch.afterMs);
      now += touch.afterMs;
      act(() => report(touch));
    }
    await wait(0);
  };
}
