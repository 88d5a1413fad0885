import { MAX_ENTRY_BYTES, WAV_SAMPLE_RATE } from '@/constants/exchange';
import { libraryPictureId } from '@/rules/story/media';
import { everyCell } from '@/rules/story/story';
import type { Parcel } from '@/types/exchange';

import { BROWSER_SOUNDS, extensionOf, mediaTypeOf, stemOf } from './media-types';
import { mediaNamesIn } from './parcels';

const LIBRARY_PICTURE = {
  width: 512,
  height: 512,
  license: {
    type: 'CC BY-SA 4.0',
    copyright_notice_url: 'https://creativecommons.org/licenses/by-sa/4.0/',
    author_name: 'OpenMoji',
    author_url: 'https://openmoji.org',
  },
};
const LARGE_PHOTO_BYTES = 128 * 1024;

/** A picture or recording on its way into a file. */
export interface OutgoingMedia {
  /** Its name in the app, and its id in the file. */
  name: string;
  group: 'images' | 'sounds';
  path: string;
  becomesWav: boolean;
  /** A guess, by which to keep a batch small. */
  size: number;
  /** How a board lists it. */
  listing: object;
}

/** By name. A file that is no longer among `savedFiles` is passed over. */
export function outgoingMedia(parcel: Parcel, savedFiles: string[], canMakeWav: boolean) {
  const saved = new Set(savedFiles);
  const photos = new Map(parcel.images.map((image) => [image.id, image]));
  const speakers = parcel.stories.flatMap((story) => [story, ...everyCell(story)]);
  const lengths = new Map(
    speakers.flatMap(({ audio }) => (audio ? [[audio.localUri, audio.durationMs]] : [])),
  );

  function describe(name: string): OutgoingMedia {
    const pictureId = libraryPictureId(name);
    const durationMs = lengths.get(name);
    const group = durationMs === undefined ? 'images' : 'sounds';
    const duration = Math.max(1, Math.ceil((durationMs ?? 0) / 1000));
    const wavBytes = 2 * WAV_SAMPLE_RATE * duration;
    // Another app's sound may be too long for a WAV, and must not stop every backup.
    const becomesWav = canMakeWav && BROWSER_SOUNDS.includes(extensionOf(name)) && wavBytes < MAX_ENTRY_BYTES;
    const path = `${group}/${pictureId ? `library-${pictureId}.webp` : becomesWav ? `${stemOf(name)}.wav` : name}`;
    const { width, height } = photos.get(name) ?? LIBRARY_PICTURE;
    const picture = pictureId ? LIBRARY_PICTURE : { width: Math.round(width), height: Math.round(height) };
    return {
      name,
      group,
      path,
      becomesWav,
      size: group === 'sounds' ? wavBytes : LARGE_PHOTO_BYTES,
      listing: {
        id: name,
        path,
        content_type: mediaTypeOf(path),
        ...(group === 'sounds' ? { duration } : picture),
      },
    };
  }

  const names = mediaNamesIn(parcel).filter((name) => saved.has(name) || libraryPictureId(name));
  return new Map(names.map((name) => [name, describe(name)]));
}
