import type { ViewProps } from 'react-native';

import { OUT_OF_REACH } from './presses/reach';

/** Keeps a slow or drifting press from becoming a scroll, a zoom or a selection. Only a browser needs telling. */
export const steadyProps: ViewProps = {};

/** Takes a view out of reach of touch, keyboard and screen reader. */
export const unreachableProps = (unreachable: boolean): ViewProps => ({
  // Otherwise the view is flattened and rebuilt at each change, and the screens inside lose their fragments.
  collapsable: false,
  id: unreachable ? OUT_OF_REACH : undefined,
  'aria-hidden': unreachable,
  pointerEvents: unreachable ? 'none' : 'auto',
});

/** The same, for the screens while a sheet or a dialog covers them whole. */
export const coveredProps = unreachableProps;
