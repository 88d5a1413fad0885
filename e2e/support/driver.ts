import { expect, type Locator, type Page } from '@playwright/test';

import { LABELS, makeContent } from '@/__tests__/support/stories';
import { REPEAT_GUARDS_MS } from '@/constants/limits';
import { TIMING } from '@/constants/timing';
import type { Point } from '@/types/presses';
import type { Settings } from '@/types/settings';
import type { Story, Style } from '@/types/story';

import { installFakeSound, type FakeSound } from './fake-sound';
import { timeNextPress } from './pointer-time';
import { CODE, storedData } from './stored-data';

/** No press that comes this long after the last is a bounce. */
const PAUSE_MS = Math.max(...REPEAT_GUARDS_MS);

interface Stroke {
  to?: Point;
  heldMs?: number;
  /** Runs while the finger is down. */
  during?(): Promise<unknown>;
}

/** Uses the built app as a steady person would, by touch, with a pause before each press. */
export class Driver {
  constructor(readonly page: Page) {}

  /** A test handle that is on show: not on a covered screen, nor in an off-screen column. */
  get(testID: string | RegExp, within: Locator | Page = this.page): Locator {
    return within
      .getByTestId(testID)
      .and(this.page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'));
  }

  /** Launches with these stories and an edit code, or with none as on a fresh install. */
  async launch(stories?: Story[], settings?: Partial<Settings>) {
    await this.launchWith(stories ? await storedData(makeContent(stories, settings)) : {});
  }

  async launchWith(data: Record<string, string>) {
    // The test runner's compiler names functions through a helper that the page lacks.
    await this.page.addInitScript(`window.__name = (target) => target; (${installFakeSound})()`);
    await this.page.addInitScript((stored) => {
      if (location.protocol === 'http:' && localStorage.length === 0)
        for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, value);
    }, data);
    await this.page.goto('/');
    await this.get('set-arrows').waitFor();
  }

  async relaunch() {
    await this.page.reload();
    await this.get('set-arrows').waitFor();
  }

  async tap(...targets: (string | Locator)[]) {
    for (const target of targets) {
      await timeNextPress(this.page, PAUSE_MS);
      await (typeof target === 'string' ? this.get(target) : target).tap();
    }
  }

  async box(testID: string) {
    const target = this.get(testID);
    // Waits for it to stop moving.
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`${testID} is not drawn`);
    return box;
  }

  async centre(testID: string): Promise<Point> {
    const { x, y, width, height } = await this.box(testID);
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** A raw touch, which also lands on what is disabled or covered. */
  async touch(from: Point, { to = from, heldMs, during }: Stroke = {}) {
    await timeNextPress(this.page, PAUSE_MS, heldMs);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    const steps = to === from ? 0 : 8;
    for (let step = 1; step <= steps; step += 1) {
      const at = {
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
    }
    await during?.();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  async holdUntil(testID: string, shows: string) {
    await this.touch(await this.centre(testID), { heldMs: TIMING.lockHold });
    await this.get(shows).waitFor();
  }

  /** 1 goes on in the story. */
  async swipe(direction: 1 | -1 = 1) {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 };
    const at = (side: number) => ({ x: width / 2 + side * width * 0.25, y: height / 2 });
    await this.touch(at(direction), { to: at(-direction) });
    await this.pagesAtRest();
  }

  async pagesAtRest() {
    await this.settle();
    const cells = await this.page.getByTestId(/^cell-\d+$/).elementHandles();
    // A cell that slides out of range is taken down, and is then at rest too.
    await Promise.allSettled(cells.map((cell) => cell.waitForElementState('stable')));
  }

  async enterCode(code = CODE) {
    await this.tap(...[...code].map((digit) => `key-${digit}`));
  }

  async unlock() {
    await this.holdUntil('lock', 'key-1');
    const isFirstTime = await this.page.getByText('Choose a 4-digit code').isVisible();
    await this.enterCode();
    if (isFirstTime) await this.enterCode();
    await this.get('editing').waitFor();
  }

  async lock() {
    await this.tap('lock');
    await expect(this.get('editing')).toHaveCount(0);
  }

  /** Waits until the page has nothing left to do, before checking that something did not happen. */
  async settle() {
    await this.page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
  }

  /** From the Library. */
  async openStory(style: Style, slot = 1) {
    await this.tap(`set-${style}`, `slot-${slot}`);
    await this.get('home').waitFor();
  }

  /** From the Library, unlocked. Ends in the player. */
  async addStory(style: Style, title = 'The park', labels = LABELS) {
    await this.tap(`set-${style}`, 'slot-1');
    await this.get('story-title').fill(title);
    for (const [index, label] of labels.entries()) await this.get(`story-label-${index + 1}`).fill(label);
    await this.tap('save');
    await this.get('strip-1').waitFor();
  }

  /** Goes on by the style's own means until this cell is on the screen. */
  async turnTo(style: Style, position: number) {
    for (let turns = 0; turns < 8 && (await this.get(`cell-${position}`).count()) === 0; turns += 1) {
      if (style === 'arrows') await this.tap('next');
      else await this.swipe();
    }
    await expect(this.get(`cell-${position}`)).toBeVisible();
  }

  /** The opacity that a cell is really drawn at, its ancestors' included. */
  opacityOf(testID: string): Promise<number> {
    return this.get('cell-face', this.get(testID)).evaluate((face) => {
      let opacity = 1;
      for (let node: Element | null = face; node; node = node.parentElement)
        opacity *= Number(getComputedStyle(node).opacity);
      return opacity;
    });
  }

  /** What was said at full volume, which leaves out previews. */
  spoken(): Promise<string[]> {
    return this.page.evaluate(() =>
      window.sound.spoken.filter(({ volume }) => volume === 1).map(({ text }) => text),
    );
  }

  async expectSpoken(texts: string[]) {
    await expect.poll(() => this.spoken()).toEqual(texts);
  }

  async setSpeech(mode: FakeSound['mode']) {
    await this.page.evaluate((wanted) => void (window.sound.mode = wanted), mode);
  }

  /** The test handle of whatever the scan highlights. */
  highlighted(): Promise<string | null> {
    return this.get('scan-highlight').evaluateAll(
      (rings) => rings.map((ring) => ring.parentElement?.dataset.testid).join() || null,
    );
  }

  async download(testID: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testID)]);
    return { name: download.suggestedFilename(), path: await download.path() };
  }
}
