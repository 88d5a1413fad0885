// Zips the web build into release/. It unpacks to one folder, which any static server can serve.
import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { version } from '../package.json';

const NAME = `story-voice-web-${version}`;
const build = process.env.E2E_BUILD ?? 'dist';

const files = fs
  .readdirSync(build, { recursive: true, encoding: 'utf8' })
  .filter((file) => fs.statSync(path.join(build, file)).isFile())
  .map((file) => [[NAME, ...file.split(path.sep)].join('/'), fs.readFileSync(path.join(build, file))]);

const archive = path.join('release', `${NAME}.zip`);
fs.mkdirSync('release', { recursive: true });
fs.writeFileSync(archive, zipSync(Object.fromEntries(files)));
console.log(`${archive}: ${files.length} files, ${(fs.statSync(archive).size / 1e6).toFixed(1)} MB`);
