import type { Page } from '@playwright/test';

// Text, since the test runner's compiler would add helpers that the page lacks.
const SHIFTER = `(window.shiftPointerTime ??= (() => {
  const due = { pointerdown: 0, pointerup: 0 };
  let shift = 0;
  for (const type in due) addEventListener(type, () => { shift += due[type]; due[type] = 0; }, true);
  Object.defineProperty(PointerEvent.prototype, 'timeStamp', {
    get() { return Reflect.get(Event.prototype, 'timeStamp', this) + shift; },
  });
  return (pointerdown, pointerup) => void Object.assign(due, { pointerdown, pointerup });
})())`;

/**
 * The app judges a press by its events' own times. This moves their clock on, so that the next press comes
 * after a pause, and lasts a while, without the test waiting for either.
 */
export async function timeNextPress(page: Page, pauseMs: number, heldMs = 0) {
  await page.evaluate(`${SHIFTER}(${pauseMs}, ${heldMs})`);
}
