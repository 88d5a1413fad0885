import type { ImageSource } from 'expo-image';

/** A bundled asset: a number on a phone, an address or an object on the web. */
export type PictureFile = number | string | ImageSource;

const files = require.context('../assets/pictures', false, /\.webp$/);
const fileNames = new Set(files.keys());

export function pictureFile(id: string): PictureFile | undefined {
  const fileName = `./${id}.webp`;
  return fileNames.has(fileName) ? files<PictureFile>(fileName) : undefined;
}
