import { toLam } from '@/rules/activity/lam';
import type { Settings } from '@/types/settings';
import { STYLES, type Style } from '@/types/story';

import { settled } from '../support/manual-clock';
import { A, bySwitch } from '../support/scanning';
import { LABELS, makeStory } from '../support/stories';
import { launchWith, type TestApp } from '../support/test-app';

/** Finish it at step 2, just opened. */
async function leadingIn(style: Style, settings?: Partial<Settings>) {
  const said = { visibility: 'dimmed', dimmedActive: false } as const;
  const cells = Object.fromEntries([1, 2, 3, 4, 5, 6].map((position) => [position, said]));
  const story = makeStory(style, { id: 'park', plan: { kind: 'finish', step: 2 }, cells });
  const test = bySwitch(await launchWith([story], { tracking: true, ...settings }));
  test.app.player.open(story);
  return { ...test, position: () => test.app.player.currentView()?.place.position };
}

describe.each(STYLES)('Finish it in %s', (style) => {
  it.each([false, true])('says the first cells and waits, with scanning %s', async (scanning) => {
    const test = await leadingIn(style, { scanning });
    for (const position of [1, 2, 3, 4, 5, 6, 7, 7]) {
      await test.sound.finish();
      expect(test.position()).toBe(position);
    }
    expect(test.sound.said()).toEqual(['The park', ...LABELS.slice(0, 6)]);

    for (const position of [7, 8]) {
      if (scanning) await test.select();
      else void test.app.player.tap(position);
      await test.sound.finish();
    }
    const events = await test.app.activity.read(null);
    expect(toLam(events).match(/CAA .*/g)).toEqual(['CAA "Then we ate"', 'CAA "The end"']);
    expect(events.filter(({ type }) => type === 'finish')).toHaveLength(1);
  });
});

it.each<[string, (test: TestApp) => unknown]>([
  ['a page turn', ({ app }) => app.player.dispatch({ type: 'turn', direction: -1 })],
  ['a swipe', ({ app }) => app.player.dispatch({ type: 'show', position: 2, by: 'swipe' })],
  ['a switch press', ({ pressKey }) => pressKey(A)],
  ['unlocking', ({ unlock }) => unlock()],
  ['a voice that fails', ({ sound }) => sound.speech.end('failed')],
])('%s skips to the communicator’s first cell, in silence', async (_name, interrupt) => {
  const test = await leadingIn('pages', { scanning: true });
  await test.sound.finish();
  await interrupt(test);
  await settled();
  expect([test.position(), test.sound.speech.sounding()]).toEqual([7, null]);
  expect(test.sound.said()).toEqual(['The park', 'We went out']);
});

it('Home stops it', async () => {
  const test = await leadingIn('arrows');
  test.app.player.goHome();
  await test.sound.finish();
  expect(test.sound.said()).toEqual(['The park']);
});

it.each([false, true])(
  'an editor hears only the title, and locking leads in, with scanning %s',
  async (scanning) => {
    const test = await leadingIn('arrows', { scanning });
    await test.unlock();
    test.app.player.open(test.story('park'));
    await test.sound.finish();
    test.app.lock.leaveEditMode();
    await test.sound.finish();
    expect(test.sound.said()).toEqual(['The park', 'The park', 'The park', 'We went out']);
  },
);

it('a telling is finished once for each time that every cell has been said in one opening', async () => {
  const test = await leadingIn('swipe');
  const finished = async (...positions: number[]) => {
    for (const position of positions) {
      void test.app.player.tap(position);
      await test.sound.finish();
    }
    return (await test.app.activity.read(null)).filter(({ type }) => type === 'finish').length;
  };
  expect([await finished(7, 7), await finished(8), await finished(8), await finished(7, 7)]).toEqual([
    0, 1, 1, 2,
  ]);
  test.app.player.open(test.story('park'));
  expect(await finished(8)).toBe(2);
});
