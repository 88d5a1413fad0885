import { makeStory } from '@/__tests__/support/stories';

import { openCellEditor } from './support/editor';
import { makePhoto, pictureIn, type PhotoFile } from './support/photos';
import { expect, test } from './support/test';

/** Adds an Exif block to a WebP from Chromium, which always writes the extended header that must announce it. */
function withOrientation(webp: PhotoFile, orientation: number): PhotoFile {
  const exif = `1a000000 4d4d002a 00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  const buffer = Buffer.concat([
    webp.buffer,
    Buffer.from('EXIF'),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
  ]);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.writeUInt8(buffer.readUInt8(20) | 0x08, 20);
  return { ...webp, name: `orientation-${orientation}.webp`, buffer };
}

function drawing(name: string, mimeType: string, size: string): PhotoFile {
  const shapes = '<rect width="40" height="20" fill="blue"/><rect width="20" height="20" fill="red"/>';
  const svg = `<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
  return { name, mimeType, buffer: Buffer.from(svg) };
}

test('SVG, files with no extension and sideways WebP come in whole and upright', async ({ app, page }) => {
  await app.launch([makeStory('arrows')]);
  await openCellEditor(app);
  const [jpeg, webp] = [await makePhoto(page, 'jpeg'), await makePhoto(page, 'webp')];
  const unknown = 'application/octet-stream';
  for (const [file, width, height, topRight, bottomLeft] of [
    [drawing('cat.svg', 'image/svg+xml', 'viewBox="0 0 40 20"'), 1024, 512, 'blue', 'red'],
    [{ ...jpeg, name: 'IMG_0001', mimeType: unknown }, 400, 300, 'blue', 'red'],
    [drawing('cat', unknown, 'width="40" height="20"'), 1024, 512, 'blue', 'red'],
    [withOrientation(webp, 6), 300, 400, 'red', 'blue'],
    [withOrientation(webp, 8), 300, 400, 'blue', 'red'],
    [withOrientation(webp, 5), 300, 400, 'red', 'blue'],
    [withOrientation(webp, 2), 400, 300, 'red', 'blue'],
  ] as const) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('source-device')]);
    await chooser.setFiles(file);
    await expect(async () =>
      expect(await pictureIn(app.get('cell-preview')), file.name).toEqual({
        width,
        height,
        topRight,
        bottomLeft,
      }),
    ).toPass({ timeout: 20_000 });
  }
});
