import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';

import { fileNameFor } from '@/rules/exchange/file-name';
import { mediaFiles } from '@/services/device/media/media-files';
import { sharing } from '@/services/device/exchange/sharing';

import { emptyFileSystem } from '../../../support/file-system';
import { present } from '../../../support/test-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function lastShared() {
  const [uri, options] = present(jest.mocked(shareAsync).mock.lastCall);
  return { file: new File(uri), type: options?.mimeType };
}

beforeEach(emptyFileSystem);

it('hands over the latest export, which stays until the next launch', async () => {
  await sharing.shareText('lam.txt', 'A longer, earlier export');
  await sharing.shareText('lam.txt', 'שלום 🐕');
  const { file, type } = lastShared();
  expect([await file.text(), type]).toEqual(['שלום 🐕', 'text/plain']);
  await mediaFiles.clearTemporary();
  expect(file.exists).toBe(false);
});

it.each(['The park', '100% fun #1', 'Zoë’s [big] day 🐕', 'a%20b', '../up/down?', 'שלום עולם'])(
  'shares the picture of %j under its own name',
  async (title) => {
    const name = fileNameFor(title, 'png');
    await sharing.shareImage(name, Buffer.from([137, 80, 78, 71]).toString('base64'));
    const { file, type } = lastShared();
    expect([decodeURIComponent(present(file.uri.split('/Scratch/')[1])), type]).toEqual([name, 'image/png']);
    expect([...(await file.bytes())]).toEqual([137, 80, 78, 71]);
  },
);

it('gives any title an address that Android’s java.net.URI accepts', async () => {
  const titles = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(titles, async (title) => {
      await sharing.shareImage(fileNameFor(title, 'png'), '');
      expect(lastShared().file.uri).toMatch(/\/Scratch\/([\w\-!.~'()*,;:$&+=@]|%[0-9A-F]{2})+\.png$/);
    }),
    { seed: 7, numRuns: 300 },
  );
});
