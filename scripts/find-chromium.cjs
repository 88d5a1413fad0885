const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'google-chrome', 'google-chrome-stable'];

/** The browser named by CHROMIUM_PATH, or one on the PATH. Undefined leaves Playwright to its own. */
exports.findChromium = () =>
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
