import { STYLES } from '@/types/story';

import { storedUnder } from './support/local-storage';
import { expect, test } from './support/test';

test('Make the first story lies at the top, and leads through the code straight to the form', async ({
  app,
}) => {
  await app.launch();
  expect((await app.box('first-story')).y).toBeLessThan((await app.box('search')).y);
  await app.tap('first-story', 'cancel');
  await expect(app.get('editing')).toHaveCount(0);

  await app.tap('try-pages', 'home', 'first-story');
  await app.enterCode();
  await app.enterCode();
  await app.get('story-title').waitFor();
  await app.tap('back');
  await app.lock();
  await app.unlock();
  await app.tap('first-story');
  await app.get('story-title').fill('Our trip');
  await app.get('story-label-1').fill('Guess what');
  await app.tap('save', 'home', 'back');
  await expect(app.get('set-pages')).toContainText('1 story');
  await expect(app.get(/^(first-story|try-\w+)$/)).toHaveCount(0);
});

test('each style can be tried on a sample, locked or not, that is never stored, logged or found', async ({
  app,
  page,
}) => {
  await app.launch([], { tracking: true });
  const stored = await storedUnder(page);
  for (const style of STYLES) {
    await app.tap(`try-${style}`);
    await expect(app.get('cell-1').locator('img')).toBeVisible();
    await app.tap('cell-1', 'home');
  }
  await app.expectSpoken(STYLES.flatMap(() => ['A sample story', 'Guess what happened!']));
  await app.get('search').fill('beach');
  await expect(app.get('search-result')).toHaveCount(0);
  await app.get('search').fill('');
  expect(await storedUnder(page)).toEqual(stored);

  await app.unlock();
  await app.tap('try-arrows', 'next');
  await expect(app.get('cell-2')).toHaveText('We went to the beach');
  await expect(app.get('edit-cell')).toHaveCount(0);
  await app.tap('home', 'open-settings', 'open-log');
  await expect(app.get('log-event')).toHaveText([/Edit mode on/]);
});
