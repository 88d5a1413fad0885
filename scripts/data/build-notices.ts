import { readFileSync } from 'node:fs';

import { readPackageFile, writeProjectJson } from './project-files';

writeProjectJson('data/notices.json', {
  scowl: readFileSync('/usr/share/doc/scowl/copyright', 'utf8').trim(),
  openSubtitles: readPackageFile('@zxcvbn-ts/language-en/NOTICE.md').trim(),
  cuss: readPackageFile('cuss/license').trim(),
  obscenity: readPackageFile('obscenity/LICENSE.md').replace(/^# /, '').trim(),
});
