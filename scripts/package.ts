// Zips dist/ into release/. It unpacks to one folder, which any static server can serve from any path.
import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { version } from '../package.json';
import { filesIn } from './web/files-in';

const NAME = `story-voice-web-${version}`;

const files = filesIn('dist').map((file) => [`${NAME}/${file}`, fs.readFileSync(path.join('dist', file))]);

const archive = path.join('release', `${NAME}.zip`);
fs.mkdirSync('release', { recursive: true });
fs.writeFileSync(archive, zipSync(Object.fromEntries(files)));
console.log(`${archive}: ${files.length} files, ${(fs.statSync(archive).size / 1e6).toFixed(1)} MB`);
