import { makeStory } from '@/__tests__/support/stories';

import { expect, test } from './support/test';

test('search is blind to case, accents, the kind of apostrophe and the order of words', async ({ app }) => {
  const cells = { 2: { label: 'Zoë’s CAFÉ' }, 5: { label: 'Drink', spokenText: "I'd like some juice" } };
  await app.launch([makeStory('arrows', { title: 'Año nuevo', cells })]);
  for (const [query, found] of [
    ["cafe zoe's", 'Zoë’s CAFÉ'],
    ['ANO', 'Año nuevo'],
    ['i’d líke', "I'd like some juice"],
  ] as const) {
    await app.get('search').fill(query);
    await expect(app.get('search-result')).toHaveCount(1);
    await expect(app.get('search-result')).toContainText(found);
  }
});

test('a result opens the player at its cell, in every style', async ({ app }) => {
  const styles = ['arrows', 'pages', 'swipe'] as const;
  await app.launch(styles.map((style) => makeStory(style, { cells: { 6: { label: `Only in ${style}` } } })));
  for (const style of styles) {
    await app.get('search').fill(`only ${style}`);
    await app.tap('search-result');
    await expect(app.get('cell-6')).toHaveAccessibleName(`Only in ${style}`);
    await expect(app.get('cell-6')).toBeInViewport({ ratio: 1 });
    await app.tap('home', 'back');
    await expect(app.get('set-arrows')).toBeVisible();
  }
});

test('a result on a linked page has a way back to its story', async ({ app }) => {
  await app.launch([
    makeStory('arrows', { cells: { 8: { linkCellId: 'a' } }, sides: { a: [{ label: 'Ice cream' }] } }),
  ]);
  await app.get('search').fill('cream');
  await app.tap('search-result');
  await expect(app.get('cell-1')).toHaveAccessibleName('Ice cream');
  await app.tap('back');
  await expect(app.get('cell-1')).toHaveAccessibleName('We went out');
});

test('only an editor finds what is hidden, nobody finds the bin, and locking clears the search', async ({
  app,
  page,
}) => {
  await app.launch([
    makeStory('arrows', { cells: { 3: { visibility: 'hidden' } } }),
    makeStory('pages', { visibility: 'hidden' }),
    makeStory('swipe', { deletedAt: '2027-01-06T12:00:00.000Z' }),
  ]);
  await app.get('search').fill('dog');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await app.unlock();
  await expect(app.get('search-result')).toHaveText([/Cell 3 · Hidden$/, /Cell 3 · Story is hidden$/]);
  await app.lock();
  await expect(app.get('search')).toHaveValue('');
});

test('a disabled story is found, and cannot be opened', async ({ app }) => {
  await app.launch([makeStory('arrows', { visibility: 'dimmed', dimmedActive: false })]);
  await app.get('search').fill('dog');
  await expect(app.get('search-result')).toBeDisabled();
  await expect(app.get('search-result')).toContainText('This story is disabled, so it does not open.');
});

test('the words of a dimmed result are as faint as its card', async ({ app }) => {
  await app.launch([makeStory('arrows', { cells: { 3: { visibility: 'dimmed', dimOpacity: 0.1 } } })]);
  await app.get('search').fill('park dog');
  await expect(app.get('search-result').getByText('I saw a dog').last()).toHaveCSS('opacity', '0.1');
});
