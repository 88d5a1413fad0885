import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';

/** Chromium compiles three at a time on four cores. A fourth would wait its turn. */
const PARTS = 3;
const ENTRY_TAG = /<script src="([^"]*\/index-\w+\.js)" defer><\/script>/;
const MODULE_START = /^(?=__d\()/m;

function cutBetweenModules(bundle: string): string[] {
  const parts = Array.from({ length: PARTS }, () => '');
  let length = 0;
  for (const module of bundle.split(MODULE_START)) {
    const own = Math.floor((length / bundle.length) * PARTS);
    // The other parts keep its line breaks, so that a position is the same as in the whole bundle's source map.
    for (const index of parts.keys()) parts[index] += index === own ? module : module.replace(/.+/g, '');
    length += module.length;
  }
  return parts;
}

/** Serves the launch bundle as a few scripts, since a browser compiles each script on a thread of its own. */
export function splitEntry(folder: string) {
  const pageFile = path.join(folder, 'index.html');
  const page = fs.readFileSync(pageFile, 'utf8');
  const [tag, entry] = ENTRY_TAG.exec(page) ?? [];
  if (!tag || !entry) throw new Error(`${pageFile} names no launch bundle`);

  const tags = cutBetweenModules(fs.readFileSync(path.join(folder, entry), 'utf8')).map((part) => {
    const url = `${path.posix.dirname(entry)}/launch-${createHash('md5').update(part).digest('hex')}.js`;
    // Throws if a cut has fallen inside a module.
    new Script(part, { filename: url });
    fs.writeFileSync(path.join(folder, url), part);
    return tag.replace(entry, url);
  });
  fs.rmSync(path.join(folder, entry));
  fs.writeFileSync(pageFile, page.replace(tag, tags.join('')));
}
