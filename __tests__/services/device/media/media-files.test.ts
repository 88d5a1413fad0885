import { Directory, File, Paths } from 'expo-file-system';

import { mediaFiles } from '@/services/device/media/media-files';

import { settled } from '../../../support/manual-clock';
import { emptyFileSystem } from '../../../support/file-system';
import { present } from '../../../support/test-app';

function fileWith(text: string, folder: Directory, ...path: string[]) {
  const file = new File(folder, ...path);
  file.parentDirectory.create({ idempotent: true });
  file.write(text);
  return file;
}

const savedText = async (name: string) => new File(present(await mediaFiles.locate(name))).text();

beforeEach(emptyFileSystem);
afterEach(() => jest.restoreAllMocks());

it('keeps a copy among the documents, and leaves the original for a second try', async () => {
  const taken = fileWith('photo', Paths.cache, 'Camera', 'taken.jpg');
  await mediaFiles.keep(taken.uri, 'a.webp');
  expect(await mediaFiles.locate('a.webp')).toBe(`${Paths.document.uri}media/a.webp`);
  expect(await savedText('a.webp')).toBe('photo');
  expect(taken.exists).toBe(true);

  await mediaFiles.keep(taken.uri, 'a.webp');
  expect(await mediaFiles.list()).toEqual(['a.webp']);
});

it('leaves no part of a file when the device fills up', async () => {
  const taken = fileWith('photo', Paths.cache, 'Camera', 'taken.jpg');
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    new File(destination.uri).write('pho');
    throw new Error('No space left');
  });
  await expect(mediaFiles.keep(taken.uri, 'a.webp')).rejects.toThrow('No space left');
  expect(await mediaFiles.locate('a.webp')).toBeNull();
  expect(new Directory(Paths.cache, 'Scratch').list()).toEqual([]);
});

it('removes the named files, passing over one that is gone', async () => {
  expect(await mediaFiles.list()).toEqual([]);
  for (const name of ['a.webp', 'b.m4a']) fileWith(name, Paths.document, 'media', name);
  await mediaFiles.remove(['gone.webp', 'a.webp']);
  expect(await mediaFiles.list()).toEqual(['b.m4a']);
});

it('discards a temporary file, but never one outside the cache', async () => {
  const files = [
    fileWith('x', Paths.cache, 'Audio', 'a.m4a'),
    fileWith('x', Paths.document, 'media', 'b.m4a'),
  ];
  for (const { uri } of files) mediaFiles.discard(uri);
  await settled();
  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

it('clears what exports, the camera and the picker left, and nothing else', async () => {
  const left = [
    fileWith('x', Paths.cache, 'Scratch', 'lam-2027-01-06.txt'),
    fileWith('x', Paths.cache, 'Camera', 'taken.jpg'),
    fileWith('x', Paths.cache, '3F2504E0-4F89-41D3-9A0C-0305E82C3301.heic'),
  ];
  const wanted = [
    fileWith('x', Paths.cache, 'ExponentAsset-font.ttf'),
    fileWith('x', Paths.document, 'media', 'a.webp'),
  ];
  await mediaFiles.clearTemporary();
  expect([...left, ...wanted].filter(({ exists }) => exists)).toEqual(wanted);
});

it('writes and reads back bytes, and gives null for a file that is gone', async () => {
  const bytes = new Uint8Array([0, 255, 10]);
  await mediaFiles.write([{ name: 'a.png', type: 'image/png', bytes }]);
  expect(await mediaFiles.read(['gone.png', 'a.png'])).toEqual([null, bytes]);
});
