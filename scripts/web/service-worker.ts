import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { PicturePack, WebRelease } from '@/types/offline';

import { filesIn } from './files-in';

/** About a megabyte, so that a poor connection loses little when it drops. */
const PICTURES_PER_PACK = 128;

const hashOf = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex').slice(0, 20);

/** Writes `sw.js` for the export in `folder`, and the packs in which it fetches the library's pictures. */
export function addServiceWorker(folder: string) {
  const all = filesIn(folder);
  const named = (pattern: RegExp) => all.filter((url) => pattern.test(url));
  const read = (url: string) => fs.readFileSync(path.join(folder, url));

  function pack(urls: string[]): PicturePack {
    const bytes = Buffer.concat(urls.map(read));
    const url = `packs/${hashOf(bytes)}.bin`;
    fs.mkdirSync(path.join(folder, 'packs'), { recursive: true });
    fs.writeFileSync(path.join(folder, url), bytes);
    return { url, pictures: urls.map((picture) => [picture, read(picture).length]) };
  }

  const pictures = named(/^assets\/.*\.webp$/);
  const release: WebRelease = {
    shell: named(/^(index\.html|manifest\.webmanifest|favicon\.ico|icons\/.*)$/).map((url) => ({
      url,
      revision: hashOf(read(url)),
    })),
    code: named(/^(_expo|assets)\/.*\.(js|css|ttf)$/),
    packs: Array.from({ length: Math.ceil(pictures.length / PICTURES_PER_PACK) }, (_, index) =>
      pack(pictures.slice(index * PICTURES_PER_PACK, (index + 1) * PICTURES_PER_PACK)),
    ),
  };

  buildSync({
    entryPoints: ['service-worker/worker.ts'],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE: JSON.stringify(release) },
  });
}
