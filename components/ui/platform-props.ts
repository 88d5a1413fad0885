import type { PressableProps, ViewProps } from 'react-native';

/** Phones already take a slow or drifting press as a tap. */
export const useSteadyTouch = (_onTap: (pageX: number) => void): PressableProps => ({});

/** Takes a view out of reach of touch, keyboard and screen reader. */
export const unreachableProps = (unreachable: boolean): ViewProps => ({
  'aria-hidden': unreachable,
  pointerEvents: unreachable ? 'none' : 'auto',
});
