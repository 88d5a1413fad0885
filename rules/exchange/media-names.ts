import { BROWSER_SOUNDS, extensionOf, isMediaName, stemByContent, stemOf } from './media-types';
import type { OwnMedia } from './own-boards';

// A file keeps its name from device to device, which is how a story is known again when it comes back. A WAV that
// was made from a browser's recording has that recording's checksum added to its name, for the same reason.
const MADE_FROM = /^(.+)-([\da-f]{1,8})\.wav$/;

const ownName = ({ id, originalCrc }: OwnMedia) =>
  originalCrc === undefined ? id : `${stemOf(id)}-${originalCrc.toString(16)}.wav`;

/** The saved files that may be the same as one in an archive, each with the checksum that it would then have. */
export function lookalikesOf(media: OwnMedia, saved: Set<string>): { name: string; crc: number }[] {
  const [, stem, originalCrc] = MADE_FROM.exec(ownName(media)) ?? [];
  const originals = originalCrc
    ? BROWSER_SOUNDS.map((extension) => ({ name: `${stem}.${extension}`, crc: parseInt(originalCrc, 16) }))
    : [];
  return [...originals, { name: ownName(media), crc: media.crc }].filter(({ name }) => saved.has(name));
}

/** The name of the same file if it is here, and otherwise a name that is free. */
export function nameHere(media: OwnMedia, saved: Set<string>, checksums: Map<string, number>): string {
  const same = lookalikesOf(media, saved).find(({ name, crc }) => checksums.get(name) === crc);
  if (same) return same.name;
  const name = ownName(media);
  // Two browsers may decode one recording to slightly different samples.
  if (isMediaName(name) && (!saved.has(name) || MADE_FROM.test(name))) return name;
  const byContent = `${stemByContent(media)}.${extensionOf(name)}`;
  return isMediaName(byContent) ? byContent : `${stemByContent(media)}.bin`;
}
