import fs from 'node:fs';

import { LABELS, makeStory } from '@/__tests__/support/stories';
import { STYLES, type Style } from '@/types/story';

import { PLAIN_HTTP_HOST } from './support/browser';
import type { Driver } from './support/driver';
import { editCell, saveForm } from './support/editor';
import { makePhoto, pictureIn } from './support/photos';
import { FOLDER, buildNextVersion, openSite, type Site } from './support/site';
import { expect, test as base } from './support/test';

const test = base.extend<{ site: Site; host: string }>({
  host: ['127.0.0.1', { option: true }],
  site: async ({ host: _ }, provide) => {
    const site = await openSite();
    await provide(site);
    site.stop();
  },
  baseURL: ({ host, site }, provide) => provide(`http://${host}:${site.port}`),
});

const oneOfEachStyle = () => STYLES.map((style) => makeStory(style, { slotIndex: 1 }));
const reconnect = (app: Driver) => app.page.evaluate(() => dispatchEvent(new Event('online')));
const keptFiles = (app: Driver) =>
  app.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => url);
  });

async function openSettings(app: Driver) {
  await app.unlock();
  await app.tap('open-settings');
}

const expectStatus = (app: Driver, words: string) =>
  expect(app.get('offline-status')).toContainText(words, { timeout: 30_000 });

async function tellFirstAndLastCell(app: Driver, style: Style) {
  await app.openStory(style, 2);
  for (const position of [1, 8]) {
    await app.turnTo(style, position);
    await app.tap(`cell-${position}`);
    await expect.poll(async () => (await app.spoken()).at(-1)).toBe(LABELS[position - 1]);
  }
  await app.tap('home', 'back');
}

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('loaded once from a sub-folder, the app tells and makes stories with no server', async ({
    app,
    page,
    context,
    site,
  }) => {
    await context.grantPermissions(['microphone']);
    await app.launch(oneOfEachStyle());
    expect(decodeURI(page.url())).toContain(FOLDER);
    await openSettings(app);
    await expectStatus(app, 'Ready to use offline');
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    // A test's browser profile is a private one.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    site.stop();
    await app.relaunch();
    for (const style of STYLES) await tellFirstAndLastCell(app, style);

    await openSettings(app);
    await expectStatus(app, 'Ready to use offline');
    await app.tap('back');
    await app.addStory('arrows', 'Offline', ['A pizza', 'My photo']);
    await editCell(app, 1);
    await app.tap('source-library');
    await app.tap(app.get('picture').first());
    await saveForm(app);
    expect((await pictureIn(app.get('cell-1'))).width).toBeGreaterThan(0);

    await editCell(app, 2);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('source-device')]);
    await chooser.setFiles(await makePhoto(page, 'jpeg'));
    await app.get('cell-preview').locator('img').waitFor();
    await app.tap('record');
    await expect(page.getByRole('timer')).toHaveText(/0:(?!00)/);
    await app.tap('record-stop');
    await app.get('record-play').waitFor();
    await saveForm(app);
    expect(await pictureIn(app.get('cell-2'))).toMatchObject({ width: 400, bottomLeft: 'red' });

    const played = await page.evaluateHandle(() => {
      const recordings: string[] = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => void recordings.push(this.src));
      };
      return recordings;
    });
    await app.tap('cell-2');
    await expect.poll(() => played.jsonValue()).toEqual([expect.stringMatching(/^blob:/)]);
    expect(await app.spoken()).not.toContain('My photo');
  });

  test('a version deployed under an open app waits for the next launch', async ({
    app,
    page,
    site,
  }, info) => {
    const next = info.outputPath('next');
    buildNextVersion(next, 'The next version');
    await app.launch(oneOfEachStyle());
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.openStory('arrows', 2);
    await app.tap('next');

    site.deploy(next);
    const first = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    await reconnect(app);
    await page.waitForFunction((worker) => navigator.serviceWorker.controller !== worker, first);

    await app.tap('cell-2');
    await expect.poll(() => app.spoken()).toContain(LABELS[1]);
    // These parts have not run yet, and the server no longer has them.
    await app.tap('home', 'back');
    await tellFirstAndLastCell(app, 'swipe');
    await openSettings(app);
    await expectStatus(app, 'Ready to use offline');
    await expect(page).toHaveTitle('Story Voice');

    site.stop();
    fs.rmSync(next, { recursive: true });
    await app.relaunch();
    await expect(page).toHaveTitle('The next version');
    await openSettings(app);
    await expectStatus(app, 'Ready to use offline');
    expect((await keptFiles(app)).filter((url) => /(?<!-next)\.js$/.test(url))).toEqual([]);
  });

  test('the code comes first, and Settings says when the pictures have followed', async ({
    app,
    page,
    site,
  }) => {
    site.withheld = /packs\//;
    await app.launch(oneOfEachStyle());
    await openSettings(app);
    await expectStatus(app, 'not saved on this device yet');
    expect(await keptFiles(app)).toContainEqual(expect.stringContaining('/prediction-'));
    site.withheld = null;
    await reconnect(app);
    await expectStatus(app, 'Ready to use offline');

    await expect(app.get('data-not-kept')).toContainText('has not promised to keep your stories');
    await page.evaluate(() => {
      navigator.storage.persist = async () => true;
      dispatchEvent(new Event('appinstalled'));
    });
    await expect(app.get('data-not-kept')).toHaveCount(0);
  });
});

test.describe('over plain http', () => {
  test.use({ host: PLAIN_HTTP_HOST });

  test('a code can be chosen and used, and Settings says what offline use needs', async ({ app, page }) => {
    await app.launch();
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await app.unlock();
    await app.relaunch();
    await openSettings(app);
    await expectStatus(app, 'https address');
  });

  test('a part that cannot load stops no story and traps nobody, and is tried again', async ({
    app,
    site,
  }) => {
    site.withheld = /carousel|editor-tools/;
    await app.launch(oneOfEachStyle());
    await tellFirstAndLastCell(app, 'swipe');
    await openSettings(app);
    await expect(app.get('not-loaded')).toBeVisible();
    await app.tap('stop-waiting', 'open-settings');
    site.withheld = null;
    await expect(app.get('tracking')).toBeAttached();
  });
});
