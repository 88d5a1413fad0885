import { makeStory } from '@/__tests__/support/stories';
import { countTo } from '@/rules/numbers';

import { say } from './support/lam';
import { expect, test } from './support/test';

test('Progress offers tracking, and then counts only what the communicator says', async ({ app, page }) => {
  const cells = Object.fromEntries(countTo(6).map((index) => [index + 3, { visibility: 'hidden' as const }]));
  await app.launch([makeStory('arrows', { cells, plan: { kind: 'grow', step: 2 } })]);
  await app.unlock();
  await app.tap('set-arrows', 'slot-1', 'open-progress');
  await expect(page.getByText('Data tracking is off')).toBeVisible();
  await expect(app.get('tracking-dot')).toHaveCount(0);
  await app.tap('tracking');
  await app.get('tracking-dot').waitFor();
  await app.tap('back');
  await say(app, 1);

  await app.lock();
  await say(app, 1);
  await app.tap('next');
  await say(app, 2);
  await app.unlock();
  await app.tap('open-progress');
  await expect(app.get('progress-day').getByRole('cell')).toHaveText([/\w+ \d+/, '1', '1', '2', '2']);
  await expect(app.get('progress-summary')).toContainText('1 telling finished');
});
