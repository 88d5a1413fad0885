import type { Archive } from '@/rules/exchange/archive';
import { inBatches, readingAhead } from '@/rules/exchange/batches';
import { checksum } from '@/rules/exchange/checksum';
import { lookalikesOf, nameHere } from '@/rules/exchange/media-names';
import { isMediaName, mediaTypeOf } from '@/rules/exchange/media-types';
import { readOwn, type OwnMedia } from '@/rules/exchange/own-boards';
import { mediaNamesIn } from '@/rules/exchange/parcels';
import { withMediaNames } from '@/rules/exchange/story-mapping';
import { libraryPictureId } from '@/rules/story/media';

import type { Arrival } from './arrival';
import type { Needs } from './needs';
import { readMedia } from './read-media';
import type { Job } from './transfers';

/** What each file of the archive is called here. One whose bytes are here already takes that file's name. */
async function namesHere(needs: Needs, incoming: OwnMedia[], saved: Set<string>, job: Job) {
  const lookalikes = incoming.flatMap((media) =>
    lookalikesOf(media, saved).map(({ name }) => ({ name, size: media.size })),
  );
  const checksums = new Map<string, number>();
  for (const batch of inBatches(lookalikes, needs.tools.batchBytes)) {
    job.report(checksums.size / lookalikes.length);
    const names = batch.map(({ name }) => name);
    for (const [name, bytes] of await readMedia(needs, names)) checksums.set(name, checksum(bytes));
  }
  return new Map(incoming.map((media) => [media.id, nameHere(media, saved, checksums)]));
}

/** A story file or a backup of this app's, whose pictures and recordings keep their bytes. */
export async function ownArrival(needs: Needs, archive: Archive, job: Job): Promise<Arrival> {
  const { media: savedFiles } = needs.services;
  const { parcel, media } = await readOwn(archive);
  const incoming = mediaNamesIn(parcel).flatMap((name) => (!libraryPictureId(name) && media.get(name)) || []);
  // A backup is too large to read twice, so damage in it comes to light only as it is restored.
  if (parcel.kind === 'story') for (const { read } of incoming) await read();

  const saved = new Set(await savedFiles.list());
  const names = await namesHere(needs, incoming, saved, job);
  // A file that its maker had lost keeps its name, so that another file can still bring it.
  const rename = (name: string) =>
    names.get(name) ?? (libraryPictureId(name) || isMediaName(name) ? name : null);
  const renamed = new Map(incoming.map((each) => [names.get(each.id) ?? '', each]));
  const fresh = [...renamed].flatMap(([name, { size, read }]) =>
    saved.has(name) ? [] : { name, size, read },
  );

  async function readBatch(batch: typeof fresh) {
    const files = [];
    for (const { name, read } of batch) files.push({ name, type: mediaTypeOf(name), bytes: await read() });
    return files;
  }

  return {
    parcel: {
      ...parcel,
      stories: parcel.stories.map((story) => withMediaNames(story, rename)),
      images: parcel.images.flatMap((image) => {
        const id = names.get(image.id);
        return id ? { ...image, id } : [];
      }),
    },
    leftOut: {},
    newFiles: fresh.map(({ name }) => name),
    saveFiles: ({ report }) =>
      readingAhead(inBatches(fresh, needs.tools.batchBytes), readBatch, (files, progress) => {
        report(progress);
        return savedFiles.write(files);
      }),
  };
}
