import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photos } from '@/services/device/photos/photos';
import { UnreadablePhoto } from '@/services/interfaces/photos';

import { emptyFileSystem } from '../../../support/file-system';
import { settled } from '../../../support/manual-clock';

const mockImage = { width: 400, height: 300, release() {}, saveAsync: async () => ({ uri: 'redrawn' }) };
const mockDecode = jest.fn();
const mockSteps = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release() {},
};

jest.mock('expo-image', () => ({ Image: { loadAsync: mockDecode, clearDiskCache: async () => true } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockSteps },
  SaveFormat: { WEBP: 'webp' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function temporaryFile(content: string) {
  const file = new File(Paths.cache, 'picked');
  file.write(Uint8Array.from(Buffer.from(content, 'latin1')));
  return file;
}

beforeEach(() => {
  emptyFileSystem();
  mockDecode.mockResolvedValue(mockImage);
});

it('asks a phone for several photos in the order picked', async () => {
  const picker = jest.mocked(launchImageLibraryAsync);
  const assets = ['b', 'a'].map((uri) => ({ uri, width: 1, height: 1 }));
  picker
    .mockResolvedValueOnce({ canceled: false, assets })
    .mockResolvedValue({ canceled: true, assets: null });
  expect([await photos.pickSeveral(), await photos.pickSeveral()]).toEqual([['b', 'a'], []]);
  expect(picker.mock.lastCall).toMatchObject([{ allowsMultipleSelection: true, orderedSelection: true }]);
});

it('keeps an SVG as it is on Android, which cannot redraw one', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg"/>';
  const { uri, ...photo } = await photos
    .prepare(temporaryFile(drawing).uri, 'none')
    .finally(platform.restore);
  await settled();
  expect([photo, await new File(uri).text()]).toEqual([
    { extension: 'svg', width: 400, height: 300 },
    drawing,
  ]);
});

it.each([
  [1, 90, { width: 300, height: 400 }],
  [2, 180, { width: 400, height: 300 }],
  [-1, 270, { width: 300, height: 400 }],
])('turns a copy by %i quarters, and keeps the source', async (quarterTurns, degrees, size) => {
  const source = temporaryFile('photo');
  expect(await photos.turn(source.uri, quarterTurns)).toEqual({ uri: 'redrawn', extension: 'webp', ...size });
  await settled();
  expect([mockSteps.rotate.mock.lastCall, source.exists]).toEqual([[degrees], true]);
});

it.each([
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['HEIC', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
  ['TIFF', 'II*\0\x08\0\0\0'],
  ['TIFF', 'MM\0*\0\0\0\x08'],
  ['SVG', '<?xml version="1.0"?>\n<!-- A cat -->\n<svg xmlns="http://www.w3.org/2000/svg"/>'],
  [null, '\0\0\0\x18ftypmif1\0\0\0\0mif1avif'],
  [null, 'RIFF\0\0\0\0WEBP'],
  [null, '<p>Not a picture</p>'],
  [null, ''],
])('gives %s as the format of %j when it cannot be read, and discards it', async (format, content) => {
  mockDecode.mockRejectedValue(new Error('Failed to load an image'));
  const source = temporaryFile(content);
  const error = await photos.prepare(source.uri, 'none').catch((reason: unknown) => reason);
  await settled();
  expect([error instanceof UnreadablePhoto && error.format, source.exists]).toEqual([format, false]);
});
