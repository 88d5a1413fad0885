import { formatOf } from './photo-format';
import { layOutPhoto, LONGEST_SIDE, PHOTO_QUALITY, turnedSize, type Redraw, type Size } from './photo-layout';
import { takeWebpOrientation, UPRIGHT } from './webp-orientation';

function penFor({ width, height }: Size) {
  const pen = new OffscreenCanvas(width, height).getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas to draw the photo on.');
  pen.imageSmoothingQuality = 'high';
  return pen;
}

/** Only an image element decodes SVG. It runs no script of the file's, and fetches nothing for it. */
async function decodeSvg(file: ArrayBuffer): Promise<ImageBitmap> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([file], { type: 'image/svg+xml' }));
  try {
    await image.decode();
    // A drawing is sharp at any size, however small it says it is.
    const [width, height] = [image.naturalWidth || LONGEST_SIDE, image.naturalHeight || LONGEST_SIDE];
    const full = (length: number) => Math.ceil((length * LONGEST_SIDE) / Math.max(width, height));
    const pen = penFor({ width: full(width), height: full(height) });
    pen.drawImage(image, 0, 0, full(width), full(height));
    return pen.canvas.transferToImageBitmap();
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

// On the web expo-image-manipulator resamples in JavaScript, which freezes the page on a large photo.
export const redrawPhoto: Redraw = async (uri, crop, quarterTurns) => {
  const file = await (await fetch(uri)).arrayBuffer();
  const format = formatOf(new Uint8Array(file));
  const orientation = format === 'WebP' ? takeWebpOrientation(file) : UPRIGHT;
  const picture = await (format === 'SVG' ? decodeSvg(file) : createImageBitmap(new Blob([file])));
  try {
    const { region, size } = layOutPhoto(picture, crop);
    const turns = orientation.quarterTurns + quarterTurns;
    const saved = turnedSize(size, turns);
    const pen = penFor(saved);
    pen.translate(saved.width / 2, saved.height / 2);
    pen.rotate((turns * Math.PI) / 2);
    if (orientation.mirrored) pen.scale(-1, 1);
    pen.translate(-size.width / 2, -size.height / 2);
    const { originX, originY, width, height } = region;
    pen.drawImage(picture, originX, originY, width, height, 0, 0, size.width, size.height);
    // Safari answers with a PNG.
    const blob = await pen.canvas.convertToBlob({ type: 'image/webp', quality: PHOTO_QUALITY });
    return { uri: URL.createObjectURL(blob), extension: blob.type.replace('image/', ''), ...saved };
  } finally {
    picture.close();
  }
};
