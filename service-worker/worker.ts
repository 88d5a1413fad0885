import { clientsClaim } from 'workbox-core';
import { precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import type { CopyRequest, WebRelease } from '@/types/offline';

import { addressOf, files, keep, removeAllBut } from './files';
import { servePictures } from './pictures';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE: WebRelease;

const { shell, code, packs } = RELEASE;
const packUrls = packs.map(({ url }) => url);
const isNamedByContent = (address: string) =>
  ['_expo/', 'assets/'].some((folder) => address.startsWith(addressOf(folder)));

precacheAndRoute(shell, { ignoreURLParametersMatching: [/.*/] });
servePictures(packs);
registerRoute(({ url }) => isNamedByContent(url.href), files);

// A version takes over only once all its code is here. An open page runs on, from the files of its own
// version, and the next launch gets the new page.
self.addEventListener('install', (event) => {
  event.waitUntil(Promise.all(code.map((url) => keep(url, event))));
  void self.skipWaiting();
});
clientsClaim();

async function completeCopy(event: ExtendableEvent) {
  for (const url of [...code, ...packUrls]) await keep(url, event);
}

/** No page still runs an earlier version, and no later one is being fetched. */
async function isOnlyVersionInUse({ scripts }: CopyRequest) {
  const { registration, clients } = self;
  return (
    scripts.filter(isNamedByContent).every((script) => code.map(addressOf).includes(script)) &&
    (await clients.matchAll()).length === 1 &&
    !registration.installing &&
    !registration.waiting
  );
}

let completing: Promise<void> | undefined;

async function answer(event: ExtendableMessageEvent) {
  try {
    if (await isOnlyVersionInUse(event.data)) await removeAllBut([...code, ...packUrls]);
    await (completing ??= completeCopy(event).finally(() => (completing = undefined)));
    event.source?.postMessage(true);
  } catch {
    event.source?.postMessage(false);
  }
}

self.addEventListener('message', (event) => event.waitUntil(answer(event)));
