import fs from 'node:fs';
import path from 'node:path';

/** Every file under a folder, in order, each as an address relative to it. */
export const filesIn = (folder: string) =>
  fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => fs.statSync(path.join(folder, file)).isFile())
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
