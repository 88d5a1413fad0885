import { CacheFirst } from 'workbox-strategies';

export const addressOf = (url: string) => new URL(url, location.href).href;

/** Files that are named after their content, and so never go stale. */
export const files = new CacheFirst({
  // Some servers vary their answers by headers that a page sends and a worker does not.
  matchOptions: { ignoreVary: true },
  plugins: [
    {
      // A server may answer for a missing file with its front page, as may a hotel's wi-fi.
      cacheWillUpdate: async ({ response }) =>
        response.ok && !response.headers.get('content-type')?.includes('text/html') ? response : null,
    },
  ],
});

export const findKept = (url: string) =>
  caches.match(url, { ...files.matchOptions, cacheName: files.cacheName });

/** Fetches a file unless it is kept already. Rejects when it could not be fetched or stored. */
export async function keep(url: string, event: ExtendableEvent) {
  await Promise.all(files.handleAll({ request: url, event }));
  if (!(await findKept(url))) throw new Error(`The server has no ${url}`);
}

export async function removeAllBut(urls: string[]) {
  const wanted = new Set(urls.map(addressOf));
  const cache = await caches.open(files.cacheName);
  const unwanted = (await cache.keys()).filter(({ url }) => !wanted.has(url));
  await Promise.all(unwanted.map((request) => cache.delete(request)));
}
