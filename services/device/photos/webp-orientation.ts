import { asLetters } from './photo-format';

/** What sets a picture upright: first the mirroring, left to right, and then the turns, clockwise. */
export interface Orientation {
  mirrored: boolean;
  quarterTurns: number;
}

export const UPRIGHT: Orientation = { mirrored: false, quarterTurns: 0 };

const ORIENTATION_TAG = 0x0112;
/** By Exif value, from 1 to 8. */
const QUARTER_TURNS = [0, 0, 2, 2, 3, 1, 1, 3];
const MIRRORED_VALUES = [2, 4, 5, 7];

/** Where the Exif block starts, after the "Exif" header that some writers add. */
function findExif(file: ArrayBuffer): number | null {
  const view = new DataView(file);
  const nameAt = (offset: number) => asLetters(new Uint8Array(file, offset, 4));
  for (let chunk = 12; chunk + 12 <= file.byteLength;) {
    if (nameAt(chunk) === 'EXIF') return chunk + (nameAt(chunk + 8) === 'Exif' ? 14 : 8);
    const size = view.getUint32(chunk + 4, true);
    chunk += 8 + size + (size % 2);
  }
  return null;
}

/**
 * Chromium ignores a WebP's Exif orientation. This reads it, and marks `file` upright in place, so that a browser
 * which obeys it does not turn the picture a second time.
 */
export function takeWebpOrientation(file: ArrayBuffer): Orientation {
  const start = findExif(file);
  if (start === null || start + 8 > file.byteLength) return UPRIGHT;
  const exif = new DataView(file, start);
  const littleEndian = exif.getUint16(0) === 0x4949;
  const table = exif.getUint32(4, littleEndian);
  if (table + 2 > exif.byteLength) return UPRIGHT;
  const end = Math.min(exif.byteLength, table + 2 + 12 * exif.getUint16(table, littleEndian));
  for (let entry = table + 2; entry + 12 <= end; entry += 12) {
    if (exif.getUint16(entry, littleEndian) !== ORIENTATION_TAG) continue;
    const value = exif.getUint16(entry + 8, littleEndian);
    exif.setUint16(entry + 8, 1, littleEndian);
    return { mirrored: MIRRORED_VALUES.includes(value), quarterTurns: QUARTER_TURNS[value - 1] ?? 0 };
  }
  return UPRIGHT;
}
