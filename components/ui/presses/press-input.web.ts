import { isWithin } from '@/rules/numbers';

import type { PressInput } from './press-input';
import type { PressView } from './press-target';
import type { PressTracker } from './press-tracker';
import { isInReach } from './reach';

const BUTTON_KEYS = ['Enter', ' '];
const TAB_STOPS = ':is(button, input, textarea, a[href], [tabindex]):not(:disabled, [tabindex="-1"])';
/** How long after a pointer lifts its own click may come, and one that a screen reader sends with it. */
const CLICK_LAG_MS = { pointer: 1000, screenReader: 50 };

const pointOf = ({ clientX, clientY }: PointerEvent) => ({ x: clientX, y: clientY });
const viewOf = ({ target }: Event) => (target instanceof Element ? target : null);
const prevent = (event: Event) => event.cancelable && event.preventDefault();

/** Keeps Tab inside whatever covers the screens, which is far cheaper than making them all inert. */
function tabWithinReach(event: KeyboardEvent) {
  if (!document.querySelector('[data-covered]')) return;
  event.preventDefault();
  const stops = [...document.querySelectorAll<HTMLElement>(TAB_STOPS)].filter(
    (stop) => isInReach(stop) && stop.offsetParent,
  );
  if (event.shiftKey) stops.reverse();
  stops[(stops.findIndex((stop) => stop === document.activeElement) + 1) % stops.length]?.focus();
}

function listen(tracker: PressTracker) {
  const { targets } = tracker;
  const listening = new AbortController();
  const { signal } = listening;
  const on = <Type extends keyof DocumentEventMap>(
    type: Type,
    hear: (event: DocumentEventMap[Type]) => void,
  ) => document.addEventListener(type, hear, { capture: true, signal });
  let pointer: { control?: PressView; isOurFinger?: boolean; liftedAt?: number } = {};
  let lastKey: string | null = null;

  on('pointerdown', (event) => {
    pointer = {};
    if (event.button !== 0) return;
    const view = viewOf(event);
    const control = targets.controlAt(view)?.view;
    const isOurs =
      !!(control ?? targets.areaAt(view)) || tracker.wouldBounce(event.timeStamp, pointOf(event));
    pointer = { control, isOurFinger: isOurs && event.pointerType !== 'mouse' };
    // The browser's late click would land on whatever the press has opened. A touch that ends on a view
    // that has gone does not bubble, so it is heard on the view itself.
    if (pointer.isOurFinger) view?.addEventListener('touchend', prevent, { once: true });
    tracker.down(event.pointerId, event.timeStamp, pointOf(event), view);
  });
  on('pointermove', (event) => tracker.move(event.pointerId, pointOf(event)));
  on('pointerup', (event) => {
    pointer.liftedAt = event.timeStamp;
    tracker.up(event.pointerId, event.timeStamp, pointOf(event));
  });
  on('pointercancel', (event) => tracker.cancel(event.pointerId));
  on('contextmenu', (event) => pointer.isOurFinger && prevent(event));

  on('click', (event) => {
    const control = targets.controlAt(viewOf(event))?.view;
    const follows = (ms: number) =>
      pointer.liftedAt !== undefined && isWithin(event.timeStamp, pointer.liftedAt, ms);
    const wasJudged =
      event.detail > 0
        ? follows(CLICK_LAG_MS.pointer)
        : control === pointer.control && follows(CLICK_LAG_MS.screenReader);
    if (control && !wasJudged && isInReach(control)) tracker.click(control, event.timeStamp);
  });

  on('keydown', (event) => {
    // One key cannot be the bounce of another.
    if (event.key !== lastKey) tracker.typed();
    lastKey = event.key;
    if (event.key === 'Tab') return tabWithinReach(event);
    const control = BUTTON_KEYS.includes(event.key) && targets.controlAt(viewOf(event))?.view;
    if (!control) return;
    event.preventDefault();
    if (!event.repeat && isInReach(control)) tracker.down(event.key, event.timeStamp, null, control);
  });
  on('keyup', (event) => {
    if (!BUTTON_KEYS.includes(event.key)) return;
    if (targets.controlAt(viewOf(event))) event.preventDefault();
    tracker.up(event.key, event.timeStamp, null);
  });
  on('input', tracker.typed);
  window.addEventListener('blur', tracker.cancelAll, { signal });

  return () => listening.abort();
}

/** A browser gives each pointer its own view, so a few listeners on the document serve every control. */
export const createPressInput = (tracker: PressTracker): PressInput => ({
  listen: () => listen(tracker),
});
