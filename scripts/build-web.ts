// Builds the web app into dist/, which any static server can serve from any folder. Arguments go to
// `expo export`, as in `npm run build:web -- --source-maps`.
import { execFileSync } from 'node:child_process';

import { addCompileHints } from './web/compile-hints';
import { addServiceWorker } from './web/service-worker';
import { splitEntry } from './web/split-entry';

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', ...process.argv.slice(2)],
  {
    env: { ...process.env, WEB_BASE_URL: '.' },
    stdio: 'inherit',
  },
);
splitEntry('dist');
addCompileHints('dist');
addServiceWorker('dist');
