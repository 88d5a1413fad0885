import { takeWebpOrientation, UPRIGHT } from '@/services/device/photos/webp-orientation';

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

const EXIF_BLOCKS = [
  (value: number) => hex(`4d4d002a 00000008 0001 0112 0003 00000001 000${value}0000`),
  (value: number) => hex(`457869660000 49492a00 08000000 0100 1201 0300 01000000 0${value}000000`),
];

/** Its picture chunk has an odd length, and so a byte of padding. */
const webpWith = (exif: Buffer) =>
  Uint8Array.of(...Buffer.from('RIFF\0\0\0\0WEBPVP8 \x03\0\0\0abc\0EXIF'), exif.length, 0, 0, 0, ...exif)
    .buffer;

it.each([
  [1, false, 0],
  [2, true, 0],
  [3, false, 2],
  [4, true, 2],
  [5, true, 3],
  [6, false, 1],
  [7, true, 1],
  [8, false, 3],
  [0, false, 0],
])('reads orientation %i, and leaves the file marked upright', (value, mirrored, quarterTurns) => {
  for (const block of EXIF_BLOCKS) {
    const file = webpWith(block(value));
    expect([takeWebpOrientation(file), takeWebpOrientation(file)]).toEqual([
      { mirrored, quarterTurns },
      UPRIGHT,
    ]);
  }
});

it('takes a file that is cut short as upright', () => {
  for (const file of EXIF_BLOCKS.map((block) => webpWith(block(6))))
    for (let length = 0; length < file.byteLength; length++)
      expect(takeWebpOrientation(file.slice(0, length))).toEqual(UPRIGHT);
});
