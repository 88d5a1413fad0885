import { libraryPictureId, mediaInStories } from '@/rules/story/media';
import type { TemporaryFile } from '@/services/interfaces/media';
import type { PreparedPhoto } from '@/services/interfaces/photos';
import { UnsettledCommit } from '@/services/record-store';
import type { Content } from '@/types/content';
import type { AudioAsset, ImageAsset } from '@/types/story';

import type { Core, LoadedPicture } from './app-state';

interface Attachment {
  /** The draft or the import that it belongs to. */
  owner: string;
  temporaryUri: string;
  image?: ImageAsset;
}

/** Finds pictures and recordings. A new one stays a temporary file of its owner until a save refers to it. */
export function createMedia({ state, services }: Core) {
  const attachments = new Map<string, Attachment>();
  const requested = new Set<string>();
  let arrivals: Record<string, LoadedPicture | null> | null = null;

  const nameFor = (file: TemporaryFile) => `${services.device.newId()}.${file.extension}`;

  const imageRecord = (imageId: string) =>
    attachments.get(imageId)?.image ?? state.getState().images[imageId];

  function attachImage(owner: string, photo: PreparedPhoto, source: ImageAsset['source']): string {
    const id = nameFor(photo);
    const createdAt = new Date(services.clock.now()).toISOString();
    const image = { id, source, width: photo.width, height: photo.height, createdAt };
    attachments.set(id, { owner, temporaryUri: photo.uri, image });
    return id;
  }

  async function locate(name: string): Promise<string | null> {
    return attachments.get(name)?.temporaryUri ?? services.media.locate(name).catch(() => null);
  }

  async function findPicture(imageId: string): Promise<LoadedPicture | null> {
    const pictureId = libraryPictureId(imageId);
    if (pictureId !== null) {
      const source = (await import('@/data/picture-files')).pictureFile(pictureId);
      return source === undefined ? null : { source, aspect: 1 };
    }
    const source = await locate(imageId);
    const image = imageRecord(imageId);
    return source === null ? null : { source, aspect: image ? image.width / image.height : 1 };
  }

  // Pictures that arrive together are drawn together.
  function publish(imageId: string, picture: LoadedPicture | null) {
    // A browser may only have lost its server for a moment, so the next card asks again.
    if (!picture && libraryPictureId(imageId) !== null) requested.delete(imageId);
    if (!arrivals) {
      services.clock.after(0, () => {
        state.setState(({ pictures }) => ({ pictures: { ...pictures, ...arrivals } }));
        arrivals = null;
      });
    }
    arrivals ??= {};
    arrivals[imageId] = picture;
  }

  function loadPicture(imageId: string) {
    if (requested.has(imageId)) return;
    requested.add(imageId);
    void findPicture(imageId)
      .catch(() => null)
      .then((picture) => publish(imageId, picture));
  }

  function release(name: string) {
    const attachment = attachments.get(name);
    attachments.delete(name);
    if (attachment) services.media.discard(attachment.temporaryUri);
  }

  return {
    locate,
    loadPicture,
    /** Looks again for pictures whose files have been brought back. */
    reloadPictures(names: string[]) {
      for (const name of names) if (requested.delete(name)) loadPicture(name);
    },
    reportBrokenPicture: (imageId: string) => publish(imageId, null),

    /** Gives the photo's image id. Rejects when `uri` is no picture. */
    attachPhoto: async (owner: string, uri: string, source: ImageAsset['source']) =>
      attachImage(owner, await services.photos.prepare(uri, source === 'camera' ? 'square' : 'none'), source),

    /** Gives the image id of a copy that is turned clockwise. Rejects when the photo's file is gone. */
    async attachTurned(owner: string, imageId: string, quarterTurns: number): Promise<string> {
      const uri = await locate(imageId);
      if (uri === null) throw new Error('The photo is gone.');
      const photo = await services.photos.turn(uri, quarterTurns);
      return attachImage(owner, photo, imageRecord(imageId)?.source ?? 'user');
    },

    attachRecording(owner: string, recording: TemporaryFile & { durationMs: number }): AudioAsset {
      const localUri = nameFor(recording);
      attachments.set(localUri, { owner, temporaryUri: recording.uri });
      return { localUri, durationMs: recording.durationMs };
    },

    /** The photos of a draft that are not saved yet. */
    attachedPhotos: (owner: string): ImageAsset[] =>
      [...attachments.values()].flatMap((each) => (each.owner === owner && each.image) || []),

    discardAttachments(owner: string) {
      for (const [name, attachment] of attachments) if (attachment.owner === owner) release(name);
    },

    /** Saves the new files that `content` refers to, then runs `commit`. If that fails, no file stays. */
    async commitWithFiles(content: Content, commit: (content: Content) => Promise<void>): Promise<Content> {
      const used = attachments.size > 0 ? mediaInStories(content) : new Set<string>();
      const fresh = [...attachments].filter(([name]) => used.has(name));
      const newImages = fresh.flatMap(([name, { image }]) => (image ? [[name, image] as const] : []));
      const complete =
        newImages.length > 0
          ? { ...content, images: { ...content.images, ...Object.fromEntries(newImages) } }
          : content;
      try {
        for (const [name, { temporaryUri }] of fresh) await services.media.keep(temporaryUri, name);
        await commit(complete);
      } catch (error) {
        if (fresh.length > 0 && !(error instanceof UnsettledCommit))
          await services.media.remove(fresh.map(([name]) => name)).catch(() => undefined);
        throw error;
      }
      for (const [name, { image }] of fresh) {
        if (image) {
          const source = await services.media.locate(name).catch(() => null);
          const picture = source === null ? null : { source, aspect: image.width / image.height };
          state.setState(({ pictures }) => ({ pictures: { ...pictures, [name]: picture } }));
        }
        release(name);
      }
      return complete;
    },
  };
}

export type Media = ReturnType<typeof createMedia>;
