import type { PreparedPhoto } from '@/services/interfaces/photos';

export const LONGEST_SIDE = 1024;
/** Photos are saved as WebP, the one format that is both small and able to stay transparent. */
export const PHOTO_QUALITY = 0.8;

export type Crop = 'square' | 'none';

/** `quarterTurns` are clockwise, from 0 to 3. */
export type Redraw = (uri: string, crop: Crop, quarterTurns: number) => Promise<PreparedPhoto>;

export interface Size {
  width: number;
  height: number;
}

/** The part of a picture to keep, and the size to save it at, which is never larger than that part. */
export function layOutPhoto({ width, height }: Size, crop: Crop) {
  const side = Math.min(width, height);
  const kept = crop === 'square' ? { width: side, height: side } : { width, height };
  const scale = Math.min(1, LONGEST_SIDE / Math.max(kept.width, kept.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return {
    region: {
      originX: Math.floor((width - kept.width) / 2),
      originY: Math.floor((height - kept.height) / 2),
      ...kept,
    },
    size: { width: scaled(kept.width), height: scaled(kept.height) },
  };
}

export const turnedSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
