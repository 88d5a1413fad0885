import { turnedSize } from '@/services/device/photos/photo-layout';
import { UnreadablePhoto, type Photos } from '@/services/interfaces/photos';

const SIZE = { width: 1024, height: 768 };
const UNREADABLE = new Map<string, UnreadablePhoto['format']>([
  ['heic', 'HEIC'],
  ['tiff', 'TIFF'],
  ['txt', null],
]);

/** An address that ends in .heic, .tiff or .txt cannot be read. */
export function createFakePhotos() {
  let chosen: string[] = [];
  const photos: Photos = {
    pick: async () => chosen.splice(0)[0] ?? null,
    pickSeveral: async () => chosen.splice(0),
    async prepare(uri) {
      const format = UNREADABLE.get(uri.split('.').at(-1) ?? '');
      if (format !== undefined) throw new UnreadablePhoto(format);
      return { uri, extension: 'jpg', ...SIZE };
    },
    turn: async (uri, quarterTurns) => ({
      uri: `${uri}-turned-${quarterTurns}`,
      extension: 'jpg',
      ...turnedSize(SIZE, quarterTurns),
    }),
  };
  return {
    services: { photos },
    /** What the picker gives the next time that it opens. */
    choose: (...uris: string[]) => void (chosen = uris),
  };
}
