/** Enough to pass the comments that may open an SVG. */
export const SIGNATURE_LENGTH = 4096;

const SIGNATURES = [
  ['HEIC', /^[^]{4}ftyp(?:he[iv][cxms]|m[is]f1(?![^]{0,32}avif))/],
  ['TIFF', /^(?:II[*+]\0|MM\0[*+])/],
  ['WebP', /^RIFF[^]{4}WEBP/],
  ['SVG', /^(?:\xef\xbb\xbf)?\s*(?:<[?!][^]*)?<svg\s/],
] as const;

export const asLetters = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** The formats that need care, told by content, since a file's name may be missing or wrong. */
export function formatOf(bytes: Uint8Array) {
  const start = asLetters(bytes.subarray(0, SIGNATURE_LENGTH));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? null;
}
