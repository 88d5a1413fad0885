import fc from 'fast-check';

import type { Settings } from '@/types/settings';
import type { Style } from '@/types/story';

import { PHONE } from './support/browser';
import type { Driver } from './support/driver';
import { storedUnder } from './support/local-storage';
import { expect, test } from './support/test';
import { tourStories } from './support/tour';

const ACTS = 120;
const KEYS = ['Space', 'Enter', 'Tab', 'Escape', 'Backspace', 'ArrowLeft', 'ArrowRight', '1', '~', 'a'];

const anyPoint = fc.record({ x: fc.nat(PHONE.width - 1), y: fc.nat(PHONE.height - 1) });
const anyAct = fc.record({
  kind: fc.constantFrom('tap', 'press', 'press', 'press', 'hold', 'swipe', 'key', 'key'),
  from: anyPoint,
  to: anyPoint,
  choice: fc.nat(999),
  key: fc.constantFrom(...KEYS),
  pause: fc.constantFrom(0, 100, 500, 2000),
});
type Act = typeof anyAct extends fc.Arbitrary<infer Value> ? Value : never;

/** The middle of one of the buttons on show. */
async function pointOnButton({ page }: Driver, { choice, from }: Act) {
  const points = await page.locator('button:not([aria-hidden="true"] *)').evaluateAll((buttons) =>
    buttons
      .map((button) => button.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }))
      .filter(({ x }) => x > 0 && x < innerWidth),
  );
  return points[choice % points.length] ?? from;
}

async function perform(app: Driver, act: Act) {
  const { clock, keyboard } = app.page;
  if (act.kind === 'key') await keyboard.press(act.key);
  else if (act.kind === 'tap') await app.touch(act.from);
  else if (act.kind === 'swipe') await app.touch(act.from, { to: act.to });
  else if (act.kind === 'press') await app.touch(await pointOnButton(app, act));
  else await app.touch(await pointOnButton(app, act), { during: () => clock.fastForward(1500) });
  await clock.fastForward(act.pause);
}

const RUNS: { seed: number; name: string; style: Style; settings: Partial<Settings> }[] = [
  { seed: 1, name: 'by touch', style: 'swipe', settings: { magnification: 2, tracking: true } },
  { seed: 2, name: 'with one switch', style: 'pages', settings: { scanning: true, auditoryPreview: true } },
  {
    seed: 3,
    name: 'with two touch switches',
    style: 'arrows',
    settings: { scanning: true, switchCount: 2, scanInput: 'touch', scanPattern: 'rowcol' },
  },
];

for (const { seed, name, style, settings } of RUNS) {
  test(`random use ${name} never crashes, changes a story or gets past the lock`, async ({ app, page }) => {
    await page.clock.install();
    await app.launch(tourStories(), settings);
    const records = await storedUnder(page, 'record/');
    if (settings.scanInput !== 'touch') await app.openStory(style);

    for (const act of fc.sample(fc.noBias(anyAct), { seed, numRuns: ACTS })) {
      await perform(app, act);
      expect(page.url(), `still in the app after ${JSON.stringify(act)}`).toMatch(/^http/);
      expect(await page.getByTestId('editing').count()).toBe(0);
    }
    expect(await app.spoken()).not.toEqual([]);
    expect(await storedUnder(page, 'crashes')).toEqual({});
    expect(await storedUnder(page, 'record/')).toEqual(records);
  });
}
