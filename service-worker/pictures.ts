import { registerRoute } from 'workbox-routing';

import type { PicturePack } from '@/types/offline';

import { addressOf, findKept } from './files';

/** Answers for each library picture out of its pack, or from the server while that pack is not here. */
export function servePictures(packs: PicturePack[]) {
  const folder = addressOf('./');
  for (const pack of packs) {
    const indexOf = ({ href }: URL) => pack.pictures.findIndex(([url]) => url === href.slice(folder.length));
    let bytes: Blob | undefined;

    registerRoute(
      ({ url }) => indexOf(url) >= 0,
      async ({ url, request }) => {
        bytes ??= await (await findKept(pack.url))?.blob();
        if (!bytes) return fetch(request);
        const startOf = (index: number) =>
          pack.pictures.slice(0, index).reduce((sum, [, size]) => sum + size, 0);
        const index = indexOf(url);
        return new Response(bytes.slice(startOf(index), startOf(index + 1), 'image/webp'));
      },
    );
  }
}
