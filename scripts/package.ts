// Zips a web build into release/. It unpacks to one folder, which any static server can serve from any path.
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { version } from '../package.json';

const NAME = `story-voice-web-${version}`;
const BUILD = '.expo/package';

execSync(`npx expo export --platform web --output-dir ${BUILD}`, {
  env: { ...process.env, WEB_BASE_URL: '.' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const files = fs
  .readdirSync(BUILD, { recursive: true, encoding: 'utf8' })
  .filter((file) => fs.statSync(path.join(BUILD, file)).isFile())
  .map((file) => [[NAME, ...file.split(path.sep)].join('/'), fs.readFileSync(path.join(BUILD, file))]);

const archive = path.join('release', `${NAME}.zip`);
fs.mkdirSync('release', { recursive: true });
fs.writeFileSync(archive, zipSync(Object.fromEntries(files)));
console.log(`${archive}: ${files.length} files, ${(fs.statSync(archive).size / 1e6).toFixed(1)} MB`);
