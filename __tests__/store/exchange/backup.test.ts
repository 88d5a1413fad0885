import fc from 'fast-check';

import { MAX_ENTRY_BYTES } from '@/constants/exchange';
import { countTo } from '@/rules/numbers';
import { liveStories } from '@/rules/story/story';

import { saveCell } from '../../support/cell-edits';
import {
  backupOf,
  deviceHolding,
  deviceWith,
  hasUniqueCellIds,
  importInto,
  recording,
  storiesOn,
  unlocked,
} from '../../support/exchanging';
import { anyLibrary } from '../../support/random-libraries';
import { editContext, makeStory } from '../../support/stories';
import { cellAt, present, relaunch, type TestApp } from '../../support/test-app';

const WORDS = [{ word: 'Zoë', count: 3, lastUsed: editContext.now }];

/** The first cell of the park links to the third of the zoo. */
function linkedStories() {
  const zoo = makeStory('pages', { title: 'The zoo', cells: { 1: { imageId: 'lion.webp' } } });
  const park = makeStory('arrows', { cells: { 1: { linkCellId: cellAt(zoo, 3).id } } });
  return { park, zoo };
}

const addedTo = (test: TestApp, ...known: { id: string }[]) =>
  storiesOn(test).filter((story) => known.every(({ id }) => id !== story.id));

it('gives an empty app the same content and bytes, and changes nothing the second time', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async ({ content, files }) => {
      const old = await deviceHolding(content, files);
      await old.app.words.merge(WORDS);
      const backup = await backupOf(old);
      const fresh = await deviceWith();
      await importInto(fresh, backup);

      const again = unlocked(await relaunch(fresh));
      expect(again.content()).toEqual(content);
      expect(again.disk.media).toEqual(old.disk.media);
      expect(await again.app.words.all()).toEqual(WORDS);
      await importInto(again, backup);
      expect(again.state().history.undo).toEqual([]);
      expect(again.disk.media).toEqual(old.disk.media);
    }),
    { seed: 16, numRuns: 40 },
  );
}, 60_000);

it('never holds the edit code or the log', async () => {
  const test = await deviceWith([makeStory('arrows')], { tracking: true });
  await test.app.lock.chooseCode('2580');
  test.disk.log.set('log/today', 'something private');
  const held = Buffer.from(await backupOf(test)).toString();
  expect(held).toContain('I saw a dog');
  expect(held).not.toContain(present(test.state().lock.code).hash);
  expect(held).not.toContain('something private');
  expect(test.exchange.sent[0]?.fileName).toMatch(/^Story Voice backup \d{4}-\d\d-\d\d\.obz$/);
});

describe('on a device with stories', () => {
  it('skips an identical story, keeps both of a changed one, and leads its links to the story that is here', async () => {
    const { park, zoo } = linkedStories();
    const test = await deviceWith([park, zoo]);
    const backup = await backupOf(test);
    await saveCell(test.app.edits, park.id, cellAt(park, 2).id, { label: 'It rained' });

    const offer = await importInto(test, backup);
    expect(offer?.found).toEqual([
      'Found 2 stories, 16 cells, 1 picture.',
      '1 identical story is already here, and is skipped.',
      '1 story differs from the one here. Both are kept.',
    ]);
    const [copy, ...others] = addedTo(test, park, zoo);
    expect([copy?.slotIndex, copy?.line[1]?.label, others]).toEqual([1, 'It was sunny', []]);
    expect(copy?.line[0]?.linkCellId).toBe(cellAt(zoo, 3).id);
    expect(cellAt(test.story(park.id), 2).label).toBe('It rained');
    expect(hasUniqueCellIds(test)).toBe(true);
  });

  it('links two changed stories to each other, and knows them the next time', async () => {
    const { park, zoo } = linkedStories();
    const test = await deviceWith([park, zoo]);
    const backup = await backupOf(test);
    for (const { id } of [park, zoo]) await test.app.edits.renameStory(id, 'Changed');
    await importInto(test, backup);
    await importInto(test, backup);
    const [parkCopy, zooCopy, ...others] = addedTo(test, park, zoo);
    expect([parkCopy?.line[0]?.linkCellId, others]).toEqual([present(zooCopy).line[2]?.id, []]);
    expect(cellAt(test.story(park.id), 1).linkCellId).toBe(cellAt(zoo, 3).id);
  });

  it('sees a link that was turned to another cell as a difference', async () => {
    const { park, zoo } = linkedStories();
    const test = await deviceWith([park, zoo]);
    const backup = await backupOf(test);
    await saveCell(test.app.edits, park.id, cellAt(park, 1).id, { linkCellId: cellAt(zoo, 4).id });
    await importInto(test, backup);
    expect(addedTo(test, park, zoo).map(({ title }) => title)).toEqual(['The park']);
  });

  it('brings a deleted story back out of the bin, and a lost photo back to its cell', async () => {
    const { park, zoo } = linkedStories();
    const test = await deviceWith([park, zoo]);
    const backup = await backupOf(test);
    await test.app.edits.deleteStory(zoo.id);
    test.disk.media.clear();
    test.app.media.loadPicture('lion.webp');
    await test.clock.advance(0);
    await importInto(test, backup);
    await test.clock.advance(0);
    expect(test.state().pictures['lion.webp']).toMatchObject({
      source: expect.stringContaining('lion.webp'),
    });
    expect(storiesOn(test).map(({ deletedAt }) => deletedAt)).toEqual([null, null]);
    expect([...test.disk.media]).toEqual([['lion.webp', 'bytes of lion.webp']]);
  });

  it('seats each story in its own slot before any other, and bins what finds none', async () => {
    const inSlots = (title: string, slots: number[]) =>
      slots.map((slotIndex) => makeStory('swipe', { slotIndex, title: `${title} ${slotIndex}` }));
    const backup = await backupOf(await deviceWith(inSlots('Old', [0, 1, 23])));
    const here = inSlots('New', countTo(23));
    const test = await deviceWith(here);
    const offer = await importInto(test, backup);
    expect(offer?.found).toContain('1 story finds no free slot, and goes to the Restore bin.');
    expect(
      addedTo(test, ...here).map(({ title, slotIndex, deletedAt }) => [title, deletedAt ? 'bin' : slotIndex]),
    ).toEqual([
      ['Old 0', 24],
      ['Old 1', 'bin'],
      ['Old 23', 23],
    ]);
    expect(liveStories(test.state().stories)).toEqual(expect.arrayContaining(here));
  });

  it('changes the settings only if asked, never the cloud backup, and all in one undo step', async () => {
    const backup = await backupOf(
      await deviceWith(Object.values(linkedStories()), { voice: 'male', cloudBackup: true }),
    );
    const test = await deviceWith([makeStory('swipe')]);
    const before = test.content();
    expect((await importInto(test, backup))?.takesSettings).toBe(false);
    expect(test.state().settings).toBe(before.settings);
    await test.app.history.undo();

    await importInto(test, backup, true);
    const after = test.content();
    expect(after.settings).toMatchObject({ voice: 'male', cloudBackup: false });
    await test.app.history.undo();
    expect(test.content()).toEqual({ ...before, images: after.images });
    await test.app.history.redo();
    expect((await relaunch(test)).content()).toEqual(after);
    expect([...test.disk.media.keys()]).toEqual(['lion.webp']);
  });
});

it('knows a browser’s recording again after it has been to a phone as a WAV', async () => {
  const story = makeStory('arrows', { cells: { 1: { audio: recording('hello.webm') } } });
  const browser = await deviceWith([story]);
  browser.exchange.tools.toWav = async () => new Uint8Array(Buffer.from('RIFF hello'));
  const phone = await deviceWith();
  const backup = await backupOf(browser);
  await importInto(phone, backup);
  const { localUri } = present(cellAt(phone.story(story.id), 1).audio);
  expect([localUri, phone.disk.media.get(localUri)]).toEqual([expect.stringMatching(/\.wav$/), 'RIFF hello']);

  await importInto(phone, backup);
  await importInto(browser, backup);
  await importInto(browser, await backupOf(phone));
  expect([storiesOn(phone).length, phone.disk.media.size]).toEqual([1, 1]);
  expect([storiesOn(browser), [...browser.disk.media.keys()]]).toEqual([[story], ['hello.webm']]);
});

it('backs up a sound that is too long for a WAV as it is', async () => {
  const audio = { localUri: 'audiobook.ogg', durationMs: 20 * 60_000 };
  const browser = await deviceWith([makeStory('arrows', { cells: { 1: { audio } } })]);
  browser.exchange.tools.toWav = async () => new Uint8Array(MAX_ENTRY_BYTES + 1);
  const fresh = await deviceWith();
  await importInto(fresh, await backupOf(browser));
  expect(fresh.disk.media).toEqual(browser.disk.media);
});

it('says when a photo is gone, and backs up the rest', async () => {
  const { zoo } = linkedStories();
  const test = await deviceWith([zoo]);
  test.disk.media.clear();
  const fresh = await deviceWith();
  await importInto(fresh, await backupOf(test));
  expect(test.notice()).toBe('The file lacks 1 item that could not be read on this device.');
  expect([storiesOn(fresh), fresh.state().images]).toEqual([[zoo], {}]);
});

it('lets no unreadable file keep the others out', async () => {
  const test = await deviceWith([
    makeStory('arrows', { coverImageId: 'bad.webp', cells: { 1: { imageId: 'good.webp' } } }),
  ]);
  const { read } = test.services.media;
  test.exchange.tools.batchBytes = Infinity;
  test.services.media.read = (names) =>
    names.includes('bad.webp') ? Promise.reject(new Error('I/O')) : read(names);
  const fresh = await deviceWith();
  await importInto(fresh, await backupOf(test));
  expect([test.notice(), [...fresh.disk.media.keys()]]).toEqual([
    expect.stringContaining('lacks 1 item'),
    ['good.webp'],
  ]);
});

it('knows when there is work that no backup holds', async () => {
  async function needsBackup({ app }: TestApp) {
    await app.exchange.checkBackup();
    return app.exchange.state.getState().needsBackup;
  }
  const { zoo } = linkedStories();
  const [empty, test] = [await deviceWith(), await deviceWith([zoo])];
  expect([await needsBackup(empty), await needsBackup(test)]).toEqual([false, true]);
  await importInto(empty, await backupOf(test));
  expect([await needsBackup(empty), await needsBackup(await relaunch(test))]).toEqual([false, false]);
  await test.app.edits.renameStory(zoo.id, 'The farm');
  expect(await needsBackup(test)).toBe(true);
  await test.app.history.undo();
  expect(await needsBackup(test)).toBe(false);
});
