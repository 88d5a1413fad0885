import { Platform } from 'react-native';

import { loadFileSystem, scratchFile } from '@/services/device/media/file-system';
import { device } from '@/services/device/system/device';
import type { Size } from '@/types/geometry';

import { readFirstBytes } from './photo-files';
import { formatOf, SIGNATURE_LENGTH } from './photo-format';
import { layOutPhoto, LONGEST_SIDE, PHOTO_QUALITY, turnedSize, type Redraw } from './photo-layout';

/** Decoded whole, 48 megapixels take 190 MB. This size leaves enough for a full square crop. */
const DECODED_SIDE = LONGEST_SIDE * 2.5;

/** Android draws an SVG but cannot turn it into pixels, so the drawing itself is kept. */
async function keepDrawing(uri: string, size: Size) {
  const { File } = await loadFileSystem();
  const copy = await scratchFile(`${device.newId()}.svg`);
  await new File(uri).copy(copy);
  return { uri: copy.uri, extension: 'svg', ...layOutPhoto(size, 'none').size };
}

/** Only the pixels are drawn again, so no metadata survives. */
export const redrawPhoto: Redraw = async (uri, crop, quarterTurns) => {
  const [{ Image }, { ImageManipulator, SaveFormat }] = await Promise.all([
    import('expo-image'),
    import('expo-image-manipulator'),
  ]);
  const held: { release(): void }[] = [];
  function hold<Native extends (typeof held)[number]>(object: Native) {
    held.push(object);
    return object;
  }

  try {
    const decoded = hold(await Image.loadAsync(uri, { maxWidth: DECODED_SIDE, maxHeight: DECODED_SIDE }));
    if (Platform.OS === 'android' && quarterTurns === 0) {
      if (formatOf(await readFirstBytes(uri, SIGNATURE_LENGTH)) === 'SVG')
        return await keepDrawing(uri, decoded);
    }
    // Only a rendered image gives its upright size in pixels.
    const upright = hold(await hold(ImageManipulator.manipulate(decoded)).renderAsync());
    const { region, size } = layOutPhoto(upright, crop);
    const fitted = hold(ImageManipulator.manipulate(upright)).crop(region).resize(size);
    const photo = hold(await (quarterTurns > 0 ? fitted.rotate(90 * quarterTurns) : fitted).renderAsync());
    const saved = await photo.saveAsync({ format: SaveFormat.WEBP, compress: PHOTO_QUALITY });
    return { uri: saved.uri, extension: 'webp', ...turnedSize(size, quarterTurns) };
  } finally {
    held.forEach((object) => object.release());
    // On iOS the loader caches the original, location and all.
    Image.clearDiskCache().catch(() => {});
  }
};
