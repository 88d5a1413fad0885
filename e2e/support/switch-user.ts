import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import type { Story } from '@/types/story';

import type { Driver } from './driver';
import { timeNextPress } from './pointer-time';
import { expect } from './test';

export const STEP_MS = 1500;
/** Long enough for the stand-in voice to say anything too. The next step is timed from its end. */
const REPEAT_MS = DEFAULT_SETTINGS.repeatGuardMs;
const KEYS = { A: 'Space', B: 'Enter' };

/** Works the app by switch, on a clock that moves only when it is told to. */
export class SwitchUser {
  private constructor(
    private readonly app: Driver,
    private readonly settings: Partial<Settings>,
  ) {}

  static async launch(app: Driver, stories: Story[], settings: Partial<Settings> = {}) {
    await app.page.clock.install({ time: '2027-01-06T12:00:00' });
    await app.page.clock.pauseAt('2027-01-06T13:00:00');
    await app.launch(stories, { scanning: true, ...settings });
    return new SwitchUser(app, settings);
  }

  wait(ms: number) {
    return this.app.page.clock.runFor(ms);
  }

  async press(which: 'A' | 'B' = 'A') {
    const { page } = this.app;
    if (this.settings.scanInput !== 'touch') return page.keyboard.press(KEYS[which]);
    const { width = 0, height = 0 } = page.viewportSize() ?? {};
    await timeNextPress(page, STEP_MS);
    await page.touchscreen.tap(width * (which === 'A' ? 0.25 : 0.75), height / 2);
  }

  /** Selects, and hears out whatever that says. */
  async select() {
    await this.press(this.settings.switchCount === 2 ? 'B' : 'A');
    await this.wait(REPEAT_MS);
  }

  async isOn(testID: string | null) {
    await expect.poll(() => this.app.highlighted(), { intervals: [20, 100, 500] }).toBe(testID);
  }

  /** The highlight must step to each of these in turn. */
  async stepThrough(...testIDs: string[]) {
    for (const testID of testIDs) {
      await (this.settings.switchCount === 2 ? this.press('A') : this.wait(STEP_MS));
      await this.isOn(testID);
    }
  }

  /** From launch. */
  async openGrid(style: Story['style']) {
    await this.isOn('set-arrows');
    await this.stepThrough(...{ arrows: [], pages: ['set-pages'], swipe: ['set-pages', 'set-swipe'] }[style]);
    await this.select();
    await this.app.get('back').waitFor();
  }

  /** From launch, for the story in the first slot. */
  async openStory(style: Story['style'], startsOn = 'cell-1') {
    await this.openGrid(style);
    await this.isOn('slot-1');
    await this.select();
    await this.isOn(startsOn);
  }
}
