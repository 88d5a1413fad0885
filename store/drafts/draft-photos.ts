import { t } from '@/locales';
import { imageIn, patchItem, replaceImage } from '@/rules/drafts/items';
import { placePhoto } from '@/rules/drafts/rows';
import { UnreadablePhoto } from '@/services/interfaces/photos';
import { createQueue } from '@/services/queue';
import type { Core } from '@/store/app-state';
import type { Media } from '@/store/media';
import type { Overlays } from '@/store/overlays';
import type { ImageAsset } from '@/types/story';

import type { DraftEdit, DraftShelf } from './draft-shelf';

const TASK = 'photo';
const FULL_TURN = 4;

interface Needs extends Core {
  shelf: DraftShelf;
  media: Media;
  overlays: Overlays;
}

function failureText(errors: unknown[], total: number): string {
  const named = errors.flatMap((error) => (error instanceof UnreadablePhoto && error.format) || []);
  const format = [...new Set(named)].join(t('pictures.or'));
  const reason = format ? t('pictures.unknownFormat', { format }) : null;
  if (total === 1) return reason ?? t('pictures.notAPicture');
  return t('pictures.someFailed', {
    failed: errors.length,
    total,
    reason: reason ?? t('pictures.unreadable'),
  });
}

/** Brings photos into a draft. One that is under way arrives whatever has been closed, unless its draft is gone. */
export function createDraftPhotos({ services, shelf, media, overlays }: Needs) {
  // One at a time, since a large photo takes much memory.
  const inTurn = createQueue();
  /** Each turn is made from the unturned photo, so that turning on does not wear the picture down. */
  const turned = new Map<string, { from: string; quarterTurns: number }>();

  /** Resolves to the errors of the jobs that failed. */
  async function work(draftId: string, jobs: (() => Promise<void>)[]): Promise<unknown[]> {
    const count = (finished: number, added: number) =>
      shelf.update(draftId, ({ photos }) => {
        const [done, total] = [(photos?.done ?? 0) + finished, (photos?.total ?? 0) + added];
        return { photos: done < total ? { done, total } : null };
      });
    count(0, jobs.length);
    const results = await Promise.allSettled(
      jobs.map((job) => inTurn(() => job().finally(() => count(1, 0)))),
    );
    return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  }

  /** Resolves to whether any photo was added. All of them are one step. */
  async function add(
    picking: Promise<string[]>,
    source: ImageAsset['source'],
    place: (imageId: string) => DraftEdit,
  ): Promise<boolean> {
    const draftId = shelf.openId() ?? '';
    const run = services.device.newId();
    const uris = await picking.catch(() => {
      overlays.warn(t(source === 'camera' ? 'camera.failed' : 'pictures.pickerFailed'), TASK);
      return [];
    });
    const errors = await work(
      draftId,
      uris.map((uri) => async () => {
        if (!shelf.find(draftId)) return services.media.discard(uri);
        const imageId = await media.attachPhoto(draftId, uri, source);
        if (shelf.find(draftId)) shelf.change(draftId, place(imageId), run);
        else media.discardAttachments(draftId);
      }),
    );
    if (!shelf.find(draftId) && errors.length === 0) return false;
    if (errors.length > 0) overlays.warn(failureText(errors, uris.length), TASK);
    else if (uris.length > 0) overlays.succeeded(TASK);
    return errors.length < uris.length;
  }

  const addTo = (itemId: string, taking: Promise<string | null>, source: ImageAsset['source']) =>
    add(
      taking.then((uri) => (uri ? [uri] : [])),
      source,
      (imageId) => (story) => patchItem(story, itemId, { imageId }),
    );

  async function turnOnce(draftId: string, itemId: string) {
    const story = shelf.find(draftId)?.now.story;
    const before = story && imageIn(story, itemId);
    if (!before) return;
    const from = turned.get(before)?.from ?? before;
    const quarterTurns = (turned.get(before)?.quarterTurns ?? 0) + 1;
    const after = quarterTurns === FULL_TURN ? from : await media.attachTurned(draftId, from, quarterTurns);
    if (!shelf.find(draftId)) return media.discardAttachments(draftId);
    if (after !== from) turned.set(after, { from, quarterTurns });
    shelf.change(draftId, (now) => replaceImage(now, before, after));
  }

  return {
    pick: (itemId: string) => addTo(itemId, services.photos.pick(), 'user'),
    addFromCamera: (itemId: string, taking: Promise<string>) => addTo(itemId, taking, 'camera'),
    pickSeveral: () =>
      add(
        services.photos.pickSeveral(),
        'user',
        (imageId) => (story, context) => placePhoto(story, imageId, context),
      ),

    /** A quarter turn clockwise. */
    async turn(itemId: string) {
      const draftId = shelf.openId() ?? '';
      const errors = await work(draftId, [() => turnOnce(draftId, itemId)]);
      if (errors.length > 0) overlays.warn(t('pictures.turnFailed'), TASK);
    },

    /** Resolves once every photo that is under way has arrived or failed. */
    settled: () => inTurn(async () => undefined),
    /** An unturned photo may go with its draft's files. */
    forgetTurns: () => turned.clear(),
  };
}

export type DraftPhotos = ReturnType<typeof createDraftPhotos>;
