import type { PressView } from './press-target';

export const isInReach = (view: PressView) =>
  !(view as Element).parentElement?.closest('[aria-hidden="true"]');
