import { readFileSync } from 'node:fs';

import { LABELS, makeStory } from '@/__tests__/support/stories';
import { STYLES } from '@/types/story';

import { SMALL_PHONE } from './support/browser';
import { expect, test } from './support/test';

for (const style of STYLES) {
  for (const scanning of [false, true]) {
    test(`Finish it at step 2 says six cells and waits, in ${style} by ${scanning ? 'one switch' : 'touch'}`, async ({
      app,
      page,
    }) => {
      await app.launch([makeStory(style)], {
        tracking: true,
        scanning,
        scanPauseMs: 60_000,
        repeatGuardMs: 0,
      });
      await app.unlock();
      await app.tap(`set-${style}`, 'slot-1', 'open-plan', 'plan-finish', 'plan-start', 'step-next');
      await expect(app.get('open-plan')).toContainText('Step 2 of 8');
      await app.lock();
      for (const position of [7, 8]) {
        await app.expectSpoken(['The park', 'The park', ...LABELS.slice(0, position - 1)]);
        await expect(app.get('speaking')).toHaveCount(0);
        if (!scanning && style !== 'pages') await app.turnTo(style, position);
        await expect(app.get(`cell-${position}`)).toBeInViewport({ ratio: 1 });
        await (scanning ? page.keyboard.press('Space') : app.tap(`cell-${position}`));
      }
      await app.expectSpoken(['The park', 'The park', ...LABELS]);

      await app.unlock();
      await app.tap('open-progress');
      await expect(app.get('progress-table').getByRole('cell')).toHaveText([/\w/, '1', '1', '2', '2']);
      await app.tap('back', 'home', 'back', 'open-settings', 'open-log');
      const lam = readFileSync((await app.download('export-lam')).path, 'utf8');
      expect(lam.match(/CAA .*/g)).toEqual(['CAA "Then we ate"', 'CAA "The end"']);
    });
  }
}

test('a story grows by one tap in its slot menu, which says the step', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.launch([makeStory('arrows')]);
  await app.unlock();
  await app.tap('set-arrows', 'slot-1', 'open-plan', 'plan-grow');
  await expect(app.get('plan-steps')).toBeInViewport();
  await app.tap('plan-start', 'step-next', 'home');
  await app.holdUntil('slot-1', 'step-next');
  await app.tap('step-next', 'done');
  await expect(app.get('slot-1')).toContainText('Step 3 of 8');

  await app.relaunch();
  await app.tap('set-arrows', 'slot-1', 'next', 'next');
  await expect(app.get('cell-3')).toBeVisible();
  await expect(app.get('next')).toBeDisabled();
});
