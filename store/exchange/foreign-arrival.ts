import { MAX_RECORDING_MS } from '@/constants/limits';
import type { Archive } from '@/rules/exchange/archive';
import { checksum } from '@/rules/exchange/checksum';
import { readForeign, type ForeignMedia } from '@/rules/exchange/foreign-boards';
import { storyFromBoards } from '@/rules/exchange/foreign-story';
import { mediaTypeOf, soundExtension, stemByContent, stemOf } from '@/rules/exchange/media-types';
import { causeOf } from '@/rules/storage/failure';
import type { EditContext } from '@/types/content';
import type { Bytes } from '@/types/exchange';
import type { AudioAsset, ImageAsset } from '@/types/story';

import type { Arrival } from './arrival';
import type { Needs } from './needs';
import type { Job } from './transfers';

interface Reading {
  job: Job;
  context: EditContext;
  /** Is given each temporary file that is made, by the name that it is to be saved under. */
  temporary: Map<string, string>;
}

const stemFor = (bytes: Bytes) => stemByContent({ crc: checksum(bytes), size: bytes.length });

/** Another app's boards as one story. Its pictures are made ready now, to be able to say which cannot be. */
export async function foreignArrival(
  { state, services, tools }: Needs,
  archive: Archive,
  { job, context, temporary }: Reading,
): Promise<Arrival> {
  const { boards, leftOut } = await readForeign(archive);
  const saved = new Set(await services.media.list());
  const savedPhotos = Object.values(state.getState().images).filter(({ id }) => saved.has(id));
  const photosByStem = new Map(savedPhotos.map((image) => [stemOf(image.id), image]));

  async function adoptPicture(bytes: Bytes): Promise<ImageAsset | undefined> {
    const stem = stemFor(bytes);
    if (photosByStem.has(stem)) return photosByStem.get(stem);
    const photo = await services.photos
      .prepare(await tools.temporary(bytes, 'picture'), 'none')
      .catch((error: unknown) => {
        if (causeOf(error) === 'full') throw error;
      });
    if (!photo) return undefined;
    const { uri, extension, width, height } = photo;
    const image: ImageAsset = {
      id: `${stem}.${extension}`,
      source: 'user',
      width,
      height,
      createdAt: context.now,
    };
    temporary.set(image.id, uri);
    photosByStem.set(stem, image);
    return image;
  }

  async function adoptSound(
    bytes: Bytes,
    { declaredSeconds }: ForeignMedia,
  ): Promise<AudioAsset | undefined> {
    const extension = soundExtension(bytes);
    if (!extension) return undefined;
    const localUri = `${stemFor(bytes)}.${extension}`;
    const uri = temporary.get(localUri) ?? (await tools.temporary(bytes, extension, mediaTypeOf(localUri)));
    temporary.set(localUri, uri);
    // A recording is stopped soon after its length, so a guess must not be short.
    const guess =
      declaredSeconds > 0 ? Math.min(1000 * (declaredSeconds + 1), MAX_RECORDING_MS) : MAX_RECORDING_MS;
    return { localUri, durationMs: (await tools.soundLength(uri)) ?? guess };
  }

  const buttons = boards.flatMap((board) => board.buttons);
  const wanted = [...new Set(buttons.flatMap(({ picture, sound }) => [picture ?? [], sound ?? []].flat()))];
  const pictures = new Map<ForeignMedia, ImageAsset>();
  const sounds = new Map<ForeignMedia, AudioAsset>();
  const lost = { pictures: 0, sounds: 0 };
  for (const [index, media] of wanted.entries()) {
    job.report(index / wanted.length);
    const bytes = await media.read();
    const image = bytes && media.group === 'images' && (await adoptPicture(bytes));
    const audio = bytes && media.group === 'sounds' && (await adoptSound(bytes, media));
    if (image) pictures.set(media, image);
    else if (audio) sounds.set(media, audio);
    else lost[media.group === 'images' ? 'pictures' : 'sounds'] += 1;
  }

  const { story, lostLinks } = storyFromBoards(
    boards,
    { pictures, sounds },
    state.getState().stories,
    context,
  );
  const fresh = [...temporary].filter(([name]) => !saved.has(name));
  return {
    parcel: { kind: 'board', stories: [story], images: [...new Set(pictures.values())] },
    leftOut: { ...leftOut, ...lost, links: lostLinks },
    newFiles: fresh.map(([name]) => name),
    async saveFiles({ report }) {
      for (const [index, [name, uri]] of fresh.entries()) {
        report(index / fresh.length);
        await services.media.keep(uri, name);
      }
    },
  };
}
