import { makeStory } from '@/__tests__/support/stories';

import { expect, test } from './support/test';

test('a full store changes nothing and keeps the typed text', async ({ app, page }) => {
  const stored = () => page.evaluate(() => JSON.stringify(Object.entries(localStorage).sort()));
  await app.launch([makeStory('arrows')]);
  await app.unlock();
  await app.tap('set-arrows', 'slot-2');
  await app.get('story-title').fill('The zoo');
  await app.get('story-label-1').fill('I saw a lion');
  await page.evaluate(() => {
    for (let size = 1 << 22, filler = ''; size >= 1; size >>= 1) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too large: the next round tries half.
      }
    }
  });
  const before = await stored();

  await app.tap('save');
  await expect(app.get('notice')).toHaveText('Not enough space — nothing was changed.');
  await expect(app.get('story-label-1')).toHaveValue('I saw a lion');
  expect((await stored()) === before).toBe(true);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('save');
  await expect(app.get('cell-1')).toHaveText('I saw a lion');
});

test('a story needs a title, and its slot menu renames and edits it', async ({ app }) => {
  await app.launch([]);
  await app.unlock();
  await app.tap('set-pages', 'slot-7');
  await app.get('story-title').fill('  ');
  await app.get('story-label-2').fill('  Hello  ');
  await app.tap('save');
  await expect(app.get('notice')).toHaveText('Give the story a title.');
  await app.get('story-title').fill('Greetings');
  await app.tap('save', 'home');

  await app.holdUntil('slot-7', 'slot-rename');
  await app.tap('slot-rename');
  await app.get('story-title').fill('Hi there');
  await app.tap('save');
  await app.holdUntil('slot-7', 'slot-edit');
  await app.tap('slot-edit');
  await expect(app.get('story-label-2')).toHaveValue('Hello');
  await app.get('story-label-5').fill('Goodbye');
  await app.tap('save');
  await app.get('strip-1').waitFor();

  await app.relaunch();
  await expect(app.get('set-pages')).toContainText('1 story');
  await app.openStory('pages', 7);
  await app.tap('cell-2');
  await expect(app.get('cell-5')).toBeVisible();
  await app.settle();
  await app.tap('cell-5');
  await app.expectSpoken(['Hi there', 'Hello', 'Goodbye']);
});
