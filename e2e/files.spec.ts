import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { board, bytesOf, zipOf } from '@/__tests__/support/open-boards';
import { makeStory } from '@/__tests__/support/stories';

import { Driver } from './support/driver';
import { openCellEditor, saveForm } from './support/editor';
import { chooseFile } from './support/files';
import { savedFiles } from './support/media-files';
import { makePhoto, pictureIn } from './support/photos';
import { expect, test } from './support/test';

test.use({ permissions: ['microphone'] });

test('another app’s boards are imported, told, and restored on a new device', async ({ app, browser }) => {
  const images = [
    { id: 1, path: 'images/big.png' },
    { id: 2, url: 'https://example.com/never-fetched.png' },
  ];
  const buttons = [
    { label: 'happy', image_id: 1 },
    { label: 'colours', image_id: 2, load_board: { path: 'b.obf' } },
  ];
  await app.launch();
  const { buffer } = await makePhoto(app.page, 'png', 2048, 1024);
  const file = zipOf({
    'a.obf': board(buttons, { images }),
    'b.obf': board(['green']),
    'images/big.png': buffer,
  });
  await expect(app.get('import-file')).toHaveCount(0);
  await app.unlock();

  await chooseFile(app, file.slice(0, -30));
  await expect(app.get('notice')).toContainText('cut short');
  await chooseFile(app, bytesOf(board(['unwanted'])));
  await app.get('confirm').waitFor();
  await app.tap('cancel');
  await chooseFile(app, file);
  await expect(app.get('import-found')).toHaveText(
    'Found 3 cells, 1 side page, 1 picture. It goes to Arrows, slot 1.',
  );
  await expect(app.get('import-left-out')).toContainText('only a web address');
  await app.tap('confirm');
  await expect(app.get('backup-needed')).toBeVisible();
  await app.tap('open-settings');
  const backup = await app.download('backup-file');
  await app.tap('back');
  await expect(app.get('import-file')).toBeVisible();
  await expect(app.get('backup-needed')).toHaveCount(0);

  const context = await browser.newContext();
  const fresh = new Driver(await context.newPage());
  await fresh.launch();
  await fresh.unlock();
  await chooseFile(fresh, backup.path);
  await fresh.tap('confirm');
  await expect(fresh.get('notice')).toHaveText('Restored 1 story.');
  await fresh.relaunch();
  expect(await savedFiles(fresh.page)).toEqual(await savedFiles(app.page));
  await fresh.openStory('arrows');
  expect(await pictureIn(fresh.get('cell-1'))).toMatchObject({ width: 1024, height: 512, topRight: 'clear' });
  await fresh.tap('cell-1', 'next', 'cell-2');
  await expect(fresh.get('cell-1')).toHaveText('green');
  await fresh.expectSpoken(['Feelings', 'happy', 'colours']);
  await context.close();
});

test('a browser’s recording leaves as a WAV, and is known again when it comes back', async ({ app }) => {
  await app.launch([
    makeStory('arrows', { cells: { 2: { visibility: 'hidden', imageId: 'library:1f31e' } } }),
  ]);
  await openCellEditor(app);
  await app.tap('record');
  await expect(app.page.getByRole('timer')).toHaveText(/0:(?!00)\d\d of/);
  await app.tap('record-stop');
  await app.get('record-play').waitFor();
  await saveForm(app);
  await app.tap('share');
  await expect(app.get('share-caution')).toContainText('1 hidden cell');
  const { name, path } = await app.download('share-file');
  expect(name).toBe('The park.obz');

  const entries = unzipSync(readFileSync(path));
  expect(Buffer.from(entries['images/library-1f31e.webp'] ?? [])).toEqual(
    readFileSync('assets/pictures/1f31e.webp'),
  );
  const [, wav = new Uint8Array()] = Object.entries(entries).find(([entry]) => entry.endsWith('.wav')) ?? [];
  const [recorded = Buffer.of()] = await savedFiles(app.page);
  const measure = (bytes: Uint8Array) =>
    app.page.evaluate(async (content) => {
      const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(
        new Uint8Array(content).buffer,
      );
      return { seconds: sound.duration, peak: sound.getChannelData(0).reduce((a, b) => Math.max(a, b)) };
    }, new Uint8Array(bytes));
  const { seconds, peak } = await measure(recorded);
  expect(await measure(wav)).toEqual({
    seconds: expect.closeTo(seconds, 1),
    peak: expect.closeTo(peak, 0.5),
  });

  await app.tap('home', 'back');
  await chooseFile(app, path);
  await expect(app.get('import-found')).toContainText('An identical story is already here.');
});
