import { expect, type Locator, type Page } from '@playwright/test';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const HEIC_PHOTO: PhotoFile = {
  name: 'photo.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
};

/** Red on its left half. Its right half is blue, or clear in a PNG. */
export async function makePhoto(page: Page, format: string, width = 400, height = 300): Promise<PhotoFile> {
  const mimeType = `image/${format}`;
  const bytes = await page.evaluate(
    async (plan) => {
      const canvas = new OffscreenCanvas(plan.width, plan.height);
      const pen = canvas.getContext('2d');
      if (!pen) throw new Error('No canvas');
      pen.fillStyle = plan.mimeType === 'image/png' ? 'transparent' : 'blue';
      pen.fillRect(0, 0, plan.width, plan.height);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, plan.width / 2, plan.height);
      return new Uint8Array(await (await canvas.convertToBlob({ type: plan.mimeType })).arrayBuffer());
    },
    { mimeType, width, height },
  );
  return { name: `photo.${format}`, mimeType, buffer: Buffer.from(bytes) };
}

/** Gives a JPEG the Exif block of a phone held upright: turn a quarter clockwise, and where it was taken. */
export function takenSideways(jpeg: PhotoFile, place: string): PhotoFile {
  const hex = (value: number, bytes: number) => value.toString(16).padStart(bytes * 2, '0');
  const header = '4d4d002a00000008';
  const orientation = '0112 0003 00000001 00060000';
  const gpsPointer = '8825 0004 00000001 00000026';
  const gpsAreaName = `001c 0007 ${hex(place.length, 4)} 00000038`;
  const tables = `${header} 0002 ${orientation} ${gpsPointer} 00000000 0001 ${gpsAreaName} 00000000`;
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tables.replaceAll(' ', ''), 'hex'),
    Buffer.from(place),
  ]);
  const start = Buffer.from(`ffd8ffe1${hex(exif.length + 2, 2)}`, 'hex');
  return { ...jpeg, buffer: Buffer.concat([start, exif, jpeg.buffer.subarray(2)]) };
}

/** The size in pixels of the picture drawn inside `card`, and the colours of two opposite corners. */
export async function pictureIn(card: Locator) {
  await expect(card.locator('img')).toHaveCount(1);
  return card.locator('img').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen?.drawImage(image, 0, 0);
    function colourAt(x: number, y: number) {
      const [red = 0, , blue = 0, alpha = 0] = pen?.getImageData(x, y, 1, 1).data ?? [];
      return alpha === 0 ? 'clear' : red > blue ? 'red' : 'blue';
    }
    return { width, height, topRight: colourAt(width - 1, 0), bottomLeft: colourAt(0, height - 1) };
  });
}
