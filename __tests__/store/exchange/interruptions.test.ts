import { TIMING } from '@/constants/timing';
import { countTo } from '@/rules/numbers';

import {
  backupOf,
  beginImport,
  deviceWith,
  importInto,
  recording,
  storiesOn,
  unlocked,
} from '../../support/exchanging';
import type { Fault } from '../../support/fake-storage';
import { settled } from '../../support/manual-clock';
import { board, bytesOf, dataUri } from '../../support/open-boards';
import { editContext, makeStory } from '../../support/stories';
import { launch, present, relaunch, type TestApp } from '../../support/test-app';

const here = makeStory('arrows', { title: 'Here', cells: { 1: { imageId: 'mine.webp' } } });
const foreign = bytesOf(
  board([{ label: 'happy', image_id: 1 }], { images: [{ id: 1, data: dataUri('smile') }] }),
);

async function makeBackup() {
  const cells = { 1: { imageId: 'dog.webp' }, 2: { audio: recording('bark.m4a') } };
  const old = await deviceWith([makeStory('arrows', { cells }), makeStory('swipe')], { voice: 'male' });
  await old.app.words.merge(['ant', 'bee'].map((word) => ({ word, count: 2, lastUsed: editContext.now })));
  return backupOf(old);
}

/** All that an editor finds after the next launch has tidied up. */
async function afterRelaunch(test: TestApp) {
  const again = unlocked(await relaunch(test));
  await again.clock.advance(TIMING.afterLaunch);
  await again.app.exchange.checkBackup();
  await settled();
  return {
    content: again.content(),
    files: again.disk.media.size,
    words: (await again.app.words.all()).length,
  };
}

describe.each([
  ['a backup', makeBackup, { stories: 3, files: 3, words: 2 }],
  ['another app’s board', async () => foreign, { stories: 2, files: 2, words: 0 }],
])('importing %s', (_, makeFile, whole) => {
  it.each<Omit<Fault, 'after'>>([
    { lands: false, then: 'none' },
    { lands: true, then: 'none' },
    { lands: false, then: 'additions' },
    { lands: false, then: 'all' },
  ])(
    'is all or nothing, whichever write fails with %j',
    async (fault) => {
      const file = await makeFile();
      const rehearsal = await deviceWith([here]);
      const before = await afterRelaunch(rehearsal);
      rehearsal.storage.setFault(null);
      await importInto(rehearsal, file, true);

      let failures = 0;
      for (const after of countTo(rehearsal.storage.writes())) {
        const test = await deviceWith([here]);
        test.storage.setFault({ ...fault, after });
        await importInto(test, file, true);
        const found = await afterRelaunch(test);
        if (test.state().history.undo.length > 0) {
          expect({ ...found, stories: Object.keys(found.content.stories).length }).toMatchObject(whole);
          continue;
        }
        failures += 1;
        expect([test.notice(), test.content()]).toEqual([
          'Not enough space — nothing was changed.',
          before.content,
        ]);
        expect(found).toEqual(before);
      }
      expect(failures).toBeGreaterThan(3);
    },
    60_000,
  );
});

describe.each<[string, (test: TestApp) => unknown]>([
  ['Cancel', ({ app }) => app.overlays.closeSheet()],
  ['the lock', ({ app }) => app.lock.leaveEditMode()],
])('%s', (_, interrupt) => {
  it('at the question imports nothing', async () => {
    const test = await deviceWith([here]);
    const { ended } = await beginImport(test, foreign);
    interrupt(test);
    await ended;
    expect([storiesOn(test), test.exchange.unfinished.size, test.notice()]).toEqual([[here], 0, undefined]);
  });

  it('while files are being written takes them back', async () => {
    const test = await deviceWith([here]);
    const before = await afterRelaunch(test);
    test.storage.watchWrites(() => test.disk.media.size > 1 && interrupt(test));
    await importInto(test, await makeBackup());
    expect([test.disk.media.size, test.notice()]).toEqual([1, undefined]);
    expect(await afterRelaunch(test)).toEqual(before);
  });

  it('during a backup shares nothing, and leaves no file', async () => {
    const test = await deviceWith([here]);
    const { read } = test.services.media;
    test.services.media.read = (names) => Promise.resolve(interrupt(test)).then(() => read(names));
    await test.app.exchange.backUp();
    await test.app.exchange.checkBackup();
    expect([test.exchange.sent, test.exchange.unfinished.size]).toEqual([[], 0]);
    expect(test.app.exchange.state.getState().needsBackup).toBe(true);
  });
});

it('does nothing for a locked app, and holds a file from another app until the unlock', async () => {
  const test = await launch();
  test.exchange.choose(foreign);
  await Promise.all([test.app.exchange.backUp(), test.app.exchange.chooseFile()]);
  test.exchange.openWith(foreign);
  await settled();
  expect([test.state().sheet, test.exchange.sent, test.exchange.unfinished.size]).toEqual([null, [], 0]);
  expect(test.notice()).toBe('To import that file, hold the lock and enter the code.');

  await test.app.lock.chooseCode('2580');
  await settled();
  expect(present(test.app.exchange.state.getState().transfer)).toMatchObject({
    offer: { title: 'Import “Feelings”?' },
  });
});
