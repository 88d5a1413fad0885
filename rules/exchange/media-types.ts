import { libraryPictureId } from '@/rules/story/media';

const MEDIA_TYPES = new Map([
  ['webp', 'image/webp'],
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['svg', 'image/svg+xml'],
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['mp3', 'audio/mpeg'],
  ['wav', 'audio/wav'],
  ['ogg', 'audio/ogg'],
  ['webm', 'audio/webm'],
]);

/** What browsers record, and iPhones do not play. */
export const BROWSER_SOUNDS = ['webm', 'ogg'];

export const extensionOf = (name: string) => name.slice(name.lastIndexOf('.') + 1);
export const stemOf = (name: string) => name.replace(/\.[^.]*$/, '');
export const mediaTypeOf = (name: string) =>
  MEDIA_TYPES.get(libraryPictureId(name) ? 'webp' : extensionOf(name)) ?? 'application/octet-stream';

/** Whether the app could have given a file this name. No other name from outside is ever used. */
export const isMediaName = (name: string) =>
  /^[a-z0-9][\w-]{0,79}\.\w+$/i.test(name) && MEDIA_TYPES.has(extensionOf(name));

/** The same for the same bytes, so that a second import finds the files of the first. */
export const stemByContent = ({ crc, size }: { crc: number; size: number }) =>
  `${crc.toString(36)}_${size.toString(36)}`;

const SIGNATURES = [
  ['wav', /^RIFF[^]{4}WAVE/],
  ['m4a', /^[^]{4}ftyp/],
  ['ogg', /^OggS/],
  ['webm', /^\x1aE\xdf\xa3/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^(?:ID3|\xff[\xe0-\xff])/],
] as const;

/** Told by content, since declared types are unreliable. */
export function soundExtension(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}
