import { LABELS, makeStory } from '@/__tests__/support/stories';
import { countTo } from '@/rules/numbers';

import { SMALL_PHONE } from './support/browser';
import { hear, speakATake, takes, watchDevices } from './support/devices';
import {
  chooseFiles,
  editStory,
  expectRows,
  failToSave,
  openStoryForm,
  paste,
  saveForm,
} from './support/editor';
import { storedUnder } from './support/local-storage';
import { makePhoto, pictureIn } from './support/photos';
import { expect, test } from './support/test';

const MESSAGE = [
  '1. Guess what! 🎉',
  '2. We saw Dr. Lee.',
  '',
  '3. She said “well done”.',
  '4. Then we had a really big ice cream for 3.50 each. It dripped all down my new coat.',
  '5. It was Monday.',
  '6. What did you do?',
].join('\r\n');
const STORY = [
  'Guess what! 🎉',
  'It was Monday.',
  'We saw Dr. Lee.',
  'I was brave.',
  'She said “well done”.',
  'Then we had a really big ice cream for 3.50 each.',
  'It dripped all down my new coat.',
  'What did you do?',
];

test('a story is pasted, reordered, pictured, recorded and moved in a few taps, and then told', async ({
  app,
  page,
  context,
}) => {
  await watchDevices(app);
  await app.launch([]);
  await app.unlock();
  await app.tap('set-arrows', 'slot-1');
  await app.get('story-title').fill('The dentist');
  const photos = await Promise.all(countTo(6).map((index) => makePhoto(page, 'jpeg', 400 + index)));

  await test.step('a pasted message takes no tap', () => paste(app, 'story-label-1', MESSAGE));
  await test.step('cell 6 goes to place 2 in one drag', async () => {
    const to = await app.centre('story-drag-2');
    // The finger rests before it lifts, or Chromium takes the next tap as stopping a fling.
    await app.touch(await app.centre('story-drag-6'), {
      to,
      during: () =>
        expect(page.getByTestId('lifted-row'))
          .toBeInViewport()
          .then(() => page.waitForTimeout(100)),
    });
  });
  await test.step('a sentence goes in at place 4 in two taps', async () => {
    await app.tap('story-label-4', 'row-insert');
    await page.keyboard.type('I was brave.');
    await expectRows(app, STORY);
  });
  await test.step('six photos take one tap', () => chooseFiles(app, 'add-photos', ...photos));
  await test.step('eight recordings take ten taps, with Save', async () => {
    await context.grantPermissions(['microphone']);
    await app.tap('record-all');
    for (const label of STORY) {
      await expect(app.get('record-cell')).toContainText(label);
      await speakATake(app);
      await app.tap('record-next');
    }
    await saveForm(app);
  });
  const recorded = await takes(app);
  await app.tap('home');
  await test.step('Arrows to Pages takes four', async () => {
    await app.holdUntil('slot-1', 'slot-move');
    await app.tap('slot-move', 'move-pages', 'move-slot-3');
    await expect(app.get('notice')).toContainText('Pages');
  });

  await app.lock();
  await app.relaunch();
  await app.openStory('pages', 3);
  expect(new Set(recorded).size).toBe(STORY.length);
  for (const [index, label] of STORY.entries()) {
    const cell = `cell-${index + 1}`;
    await expect(app.get(cell)).toContainText(label);
    if (index < photos.length) expect((await pictureIn(app.get(cell))).width).toBe(400 + index);
    expect(await hear(app, cell)).toBe(recorded[index]);
  }
  await app.expectSpoken(['The dentist']);
});

test('a paste overwrites nothing and is one step, and buttons move and remove rows', async ({
  app,
  page,
}) => {
  const [first = '', second = '', third = '', ...rest] = LABELS;
  await app.launch([makeStory('arrows')]);
  await openStoryForm(app);
  await app.get('story-label-2').fill('One\nTwo\nThree');
  await expectRows(app, [first, 'One', 'Two', 'Three', third, ...rest]);
  await app.tap('undo');
  await expectRows(app, LABELS);
  await app.tap('story-drag-1', 'row-later', 'row-later');
  await expectRows(app, [second, third, first, ...rest]);
  await app.tap('row-remove');
  await expectRows(app, [second, third, ...rest, '']);
  await app.get('story-label-8').fill('Bye');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('for now');
  await expectRows(app, [second, third, ...rest, 'Bye', 'for now']);
});

test('a row that is held at the edge of a small screen scrolls the list', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.launch([makeStory('arrows')]);
  await openStoryForm(app);
  const from = await app.centre('story-drag-1');
  await app.touch(from, {
    to: { ...from, y: SMALL_PHONE.height - 60 },
    during: () => expect(app.get('add-row')).toBeInViewport(),
  });
  await expectRows(app, [...LABELS.slice(1), ...LABELS.slice(0, 1)]);
});

test('a row says what else its cell holds, and one tap drops what would still be said', async ({ app }) => {
  const cells = {
    1: { spokenText: 'I saw a dog' },
    2: { label: '', visibility: 'hidden' },
    3: { linkCellId: 'side' },
  } as const;
  await app.launch([makeStory('arrows', { cells, sides: { side: [{ label: 'Aside' }] } })]);
  await openStoryForm(app);
  await app.get('story-label-1').fill('A cat');
  await app.get('story-label-2').fill('It sat');
  await expect(app.get('story-row-1')).toContainText('Says “I saw a dog”');
  await expect(app.get('story-row-2')).toContainText('Hidden');
  await expect(app.get('story-row-3')).toContainText('Links to Side page 1');
  await app.tap('drop-spoken', 'title-sound');
  await app.get('story-spoken').fill('Here is my cat story');
  await saveForm(app);
  await app.tap('home', 'slot-1', 'cell-1');
  await app.expectSpoken(['Here is my cat story', 'A cat']);
});

test('a story of a thousand cells draws few rows, and Save goes to a wrong one', async ({ app }) => {
  await app.launch([makeStory('arrows')]);
  await openStoryForm(app);
  await paste(
    app,
    'story-label-8',
    countTo(1000)
      .map((index) => `Line ${index}\n`)
      .join(''),
  );
  await app.get('story-label-12').fill('a'.repeat(81));
  await app.get('story-title').focus();
  await app.tap('save');
  await expect(app.get('story-label-12')).toBeFocused();
  await app.get('story-label-12').fill('Short');
  await app.tap('save', 'home');
  await editStory(app);
  await expect(app.get('story-label-12')).toHaveValue('Short');
  expect(await app.get(/^story-label-/).count()).toBeLessThan(100);
  await app.tap('back', 'back');
  await app.get('search').fill('Line 999');
  await expect(app.get('search-result')).toHaveCount(1);
});

test('a full store changes nothing and keeps the typed text', async ({ app, page }) => {
  await app.launch([makeStory('arrows')]);
  await app.unlock();
  await app.tap('set-arrows', 'slot-2');
  await app.get('story-title').fill('The zoo');
  await app.get('story-label-1').fill('I saw a lion');
  const before = await storedUnder(page);
  await failToSave(app);
  await expect(app.get('story-label-1')).toHaveValue('I saw a lion');
  expect(await storedUnder(page)).toEqual(before);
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
  await editStory(app, 7);
  await expect(app.get('story-label-2')).toHaveValue('Hello');
  await app.get('story-label-5').fill('Goodbye');
  await app.tap('save');
  await app.get('strip-1').waitFor();

  await app.relaunch();
  await expect(app.get('set-pages')).toContainText('1 story');
  await app.openStory('pages', 7);
  await app.tap('cell-2');
  await expect(app.get('cell-5')).toBeVisible();
  await app.tap('cell-5');
  await app.expectSpoken(['Hi there', 'Hello', 'Goodbye']);
});
