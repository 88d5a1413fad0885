import type { TouchEvent } from 'react';

/**
 * A browser sends no click after a slow or drifting touch, so this acts on the touch's end. That also
 * keeps a late click from landing on whatever the tap has opened.
 */
export const useSteadyTouch = (onTap: (pageX: number) => void) => ({
  delayPressIn: 0,
  dataSet: { steady: true },
  onContextMenu: (event: Event) => event.preventDefault(),
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    if (event.cancelable) event.preventDefault();
    const touch = event.changedTouches[0];
    const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
    if (
      touch &&
      touch.clientX >= left &&
      touch.clientX <= right &&
      touch.clientY >= top &&
      touch.clientY <= bottom
    ) {
      onTap(touch.pageX);
    }
  },
});

export const unreachableProps = (unreachable: boolean) => ({
  'aria-hidden': unreachable || undefined,
  inert: unreachable,
});
