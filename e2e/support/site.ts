import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { filesIn } from '@/scripts/web/files-in';
import { addServiceWorker } from '@/scripts/web/service-worker';

const BUILD = process.env.E2E_BUILD ?? 'dist';
export const FOLDER = '/our family/story-voice/';

/** A static server of a test's own, on loopback, with the app in a sub-folder. */
export async function openSite() {
  let serve = sirv(BUILD, { dev: true });
  const prefix = encodeURI(FOLDER);
  const server = createServer((request, response) => {
    const { url = '' } = request;
    if (url === '/') return response.writeHead(302, { location: prefix }).end();
    if (!url.startsWith(prefix) || site.withheld?.test(url)) return response.writeHead(404).end();
    request.url = url.slice(prefix.length - 1);
    serve(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const site = {
    port: (server.address() as AddressInfo).port,
    /** Files that the server says it does not have. */
    withheld: null as RegExp | null,
    deploy: (build: string) => void (serve = sirv(build, { dev: true })),
    stop: () => server.close().closeAllConnections(),
  };
  return site;
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** Writes a later version into `folder`: as after a real change, it shares no script's name with this one. */
export function buildNextVersion(folder: string, title: string) {
  const rename = (text: string) => text.replace(/-[0-9a-f]{32}(?=\.js)/g, '$&-next');
  for (const file of filesIn(BUILD).filter((name) => !name.startsWith('packs/'))) {
    const [from, to] = [path.join(BUILD, file), path.join(folder, rename(file))];
    fs.mkdirSync(path.dirname(to), { recursive: true });
    if (!/\.(js|html)$/.test(file)) fs.copyFileSync(from, to);
    else
      fs.writeFileSync(
        to,
        rename(fs.readFileSync(from, 'utf8')).replace('<title>Story Voice', `<title>${title}`),
      );
  }
  addServiceWorker(folder);
}
