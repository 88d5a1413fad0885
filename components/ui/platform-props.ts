import type { PressableProps, ViewProps } from 'react-native';

/** Phones already take a slow or drifting press as a tap. */
export const useSteadyTouch = (_onTap: (pageX: number) => void): PressableProps => ({});

/** Takes a view out of reach of touch, keyboard and screen reader. */
export const unreachableProps = (unreachable: boolean): ViewProps => ({
  // Otherwise the view is flattened and rebuilt at each change, and the screens inside lose their fragments.
  collapsable: false,
  'aria-hidden': unreachable,
  pointerEvents: unreachable ? 'none' : 'auto',
});
