const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'google-chrome', 'google-chrome-stable'];

const findBrowser = (names) =>
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

/** The browser named by CHROMIUM_PATH, or one on the PATH. Undefined leaves Playwright to its own. */
exports.findChromium = () => findBrowser(NAMES);

/** The same, but Chromium's headless shell comes first, since it needs a third less CPU. */
exports.findLightChromium = () => findBrowser(['chromium-headless-shell']) ?? findBrowser(NAMES);
