import type { Photos } from '@/services/interfaces/photos';

import { layOutPhoto, PHOTO_QUALITY } from './photo-layout';

// On the web expo-image-manipulator resamples in JavaScript, which freezes the page on a large photo.
export const redrawPhoto: Photos['prepare'] = async (uri, crop) => {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const { region, size } = layOutPhoto(picture, crop);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw the photo on.');
    context.imageSmoothingQuality = 'high';
    const { originX, originY, width, height } = region;
    context.drawImage(picture, originX, originY, width, height, 0, 0, size.width, size.height);
    // Safari answers with a PNG.
    const blob = await canvas.convertToBlob({ type: 'image/webp', quality: PHOTO_QUALITY });
    return { uri: URL.createObjectURL(blob), extension: blob.type.replace('image/', ''), ...size };
  } finally {
    picture.close();
  }
};
