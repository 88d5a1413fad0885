import { layOutPhoto, LONGEST_SIDE, PHOTO_QUALITY, turnedSize, type Redraw } from './photo-layout';

/** Decoded whole, 48 megapixels take 190 MB. This size leaves enough for a full square crop. */
const DECODED_SIDE = LONGEST_SIDE * 2.5;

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
