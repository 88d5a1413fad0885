import type { CDPSession, Page } from '@playwright/test';

import type { RawTouch } from '@/__tests__/support/unsteady-hand';

const TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' } as const;

/**
 * Sends raw touches, several fingers at once. Each is stamped with the time at which the hand made it, as a
 * touch screen does, so a slow machine changes nothing and a 3 s press takes no waiting.
 */
export class Hand {
  private now = Date.now();

  private constructor(private readonly session: CDPSession) {}

  static async over(page: Page) {
    return new Hand(await page.context().newCDPSession(page));
  }

  async play(touches: RawTouch[]) {
    this.now = Math.max(this.now, Date.now());
    await this.playOn(touches);
  }

  /** Goes straight on from the last touch, however long the test has taken since. */
  async playOn(touches: RawTouch[]) {
    for (const { type, id, point, afterMs } of touches) {
      this.now += afterMs;
      await this.session.send('Input.dispatchTouchEvent', {
        type: TYPES[type],
        touchPoints: [{ id, ...point }],
        timestamp: this.now / 1000,
      });
    }
  }
}
