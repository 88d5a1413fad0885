import { countTo } from '@/rules/numbers';
import { FORMAT } from '@/rules/storage/envelope';
import type { Story } from '@/types/story';

import { saveCell } from '../support/cell-edits';
import { FULL_DEVICE, NO_ROOM, copyOf, keyOf } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { cellAt, diskWith, launch, launchWith, present, relaunch, type TestApp } from '../support/test-app';

const NEWER = JSON.stringify({ format: FORMAT + 1, data: { shape: 'unknown' } });
const audio = { localUri: 'old.m4a', durationMs: 900 };

const twoStories = () =>
  diskWith([makeStory('arrows', { id: 'park' }), makeStory('pages', { id: 'zoo' })], {
    tracking: true,
    wordLearning: true,
  });

async function launchWithRecording(...others: Story[]) {
  const park = makeStory('arrows', {
    id: 'park',
    cells: { 1: { audio } },
    sides: { more: [{ label: 'Secret' }] },
  });
  const disk = await diskWith([park, ...others]);
  disk.media.set(audio.localUri, 'sound');
  return launch(disk);
}

const firstCell = (test: TestApp, storyId = 'park') => cellAt(test.story(storyId), 1).id;
const filesOf = ({ disk }: TestApp) => [...disk.media.keys()];

describe('a save that fails', () => {
  it('on a full device changes nothing, leaves no file, and takes the same draft once there is room', async () => {
    const test = await launchWith([makeStory('arrows', { id: 'park' })]);
    const imageId = await test.app.media.attachPhoto('draft', 'file:///tmp/photo', 'camera');
    const save = () => saveCell(test.app.edits, 'park', firstCell(test), { imageId });
    const [content, disk] = [test.content(), copyOf(test.disk)];
    test.storage.setFault({ after: 2, lands: false, then: 'none' });
    expect(await save()).toBeNull();
    expect(test.notice()).toBe('Not enough space — nothing was changed.');
    expect([test.content(), test.disk]).toEqual([content, disk]);
    await save();
    expect([filesOf(test), test.notice()]).toEqual([[imageId], undefined]);
  });

  it.each([
    ['database or disk is full (code 13 SQLITE_FULL)', /^Not enough space/],
    ['write failed: ENOSPC (No space left on device)', /^Not enough space/],
    ['Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640', /^Not enough space/],
    ['QuotaExceededError', /^Not enough space/],
    ['disk I/O error (code 10 SQLITE_IOERR)', /storage failed — nothing was changed/],
  ])('with "%s" names its cause', async (message, notice) => {
    const test = await launchWith([makeStory('arrows', { id: 'park' })]);
    test.storage.setFault({ ...FULL_DEVICE, message });
    await test.app.edits.renameStory('park', 'The zoo');
    expect(test.notice()).toMatch(notice);
  });

  it.each<[string, (test: TestApp) => Promise<unknown>]>([
    ['an opacity of 1', (test) => saveCell(test.app.edits, 'park', firstCell(test), { dimOpacity: 1 })],
    [
      'a length that is no number',
      (test) => saveCell(test.app.edits, 'park', firstCell(test), { audio: { ...audio, durationMs: NaN } }),
    ],
    ['a rate out of range', (test) => test.app.edits.changeSettings({ rate: 9 })],
    ['a title of megabytes', (test) => test.app.edits.renameStory('park', 'x'.repeat(2_000_000))],
  ])('for %s, which the next launch could not read, writes nothing', async (_name, save) => {
    const test = await launchWith([makeStory('arrows', { id: 'park' })]);
    const disk = copyOf(test.disk);
    expect(await save(test)).toBeNull();
    expect([test.notice(), test.disk]).toEqual([expect.stringContaining('cannot store'), disk]);
  });
});

describe('a file', () => {
  it('that an edit let go of is deleted at the next launch, and not while undo can want it', async () => {
    const test = await launchWithRecording();
    await saveCell(test.app.edits, 'park', firstCell(test), { audio: null });
    await test.clock.advance(60_000);
    expect(filesOf(test)).toEqual(['old.m4a']);
    const later = await relaunch(test);
    expect([filesOf(later), later.state().strayFiles]).toEqual([[], []]);
    expect([...later.disk.store.keys()].join()).not.toContain('old.m4a');
  });

  it('stays while a duplicate has it, and goes once that lets go too', async () => {
    let test = await launchWithRecording(makeStory('pages', { id: 'copy', cells: { 1: { audio } } }));
    for (const [storyId, files] of [
      ['park', ['old.m4a']],
      ['copy', []],
    ] as const) {
      await saveCell(test.app.edits, storyId, firstCell(test, storyId), { audio: null });
      test = await relaunch(test);
      expect(filesOf(test)).toEqual(files);
    }
  });

  it('that an undo took back stays, even if its story is then lost', async () => {
    const test = await launchWithRecording();
    await saveCell(test.app.edits, 'park', firstCell(test), { audio: null });
    await test.app.history.undo();
    await settled();
    for (const key of test.disk.store.keys()) if (key.includes('park')) test.disk.store.delete(key);
    test.disk.spare.clear();
    expect(filesOf(await relaunch(test))).toEqual(['old.m4a']);
  });

  it('that was expected, and that no edit came to name, is gone after a relaunch or a drop', async () => {
    const test = await launchWithRecording();
    await test.app.saving.expectFiles(['used.m4a', 'unused.png']);
    for (const name of ['used.m4a', 'unused.png']) test.disk.media.set(name, 'imported');
    await saveCell(test.app.edits, 'park', 'more', { audio: { ...audio, localUri: 'used.m4a' } });
    const later = await relaunch(test);
    expect([filesOf(later), later.state().images]).toEqual([['old.m4a', 'used.m4a'], {}]);
    await test.app.saving.dropFiles(['used.m4a', 'unused.png']);
    expect(filesOf(test)).toEqual(['old.m4a', 'used.m4a']);
  });
});

describe('Delete forever on a full device', () => {
  const everythingIn = ({ disk }: TestApp) => [...disk.store, ...disk.spare].map(([, value]) => value).join();

  it('deletes a story, from the spare copy too, and frees the room of its recordings', async () => {
    const test = await launchWithRecording(makeStory('pages', { id: 'zoo' }));
    await test.app.edits.deleteStory('park');
    test.storage.setFault(NO_ROOM);
    expect(await test.app.edits.deleteStoryForever('park')).not.toBeNull();
    const later = await relaunch(test);
    expect([Object.keys(later.state().stories), filesOf(test)]).toEqual([['zoo'], []]);
    expect(later.state()).toMatchObject({ unreadableRecords: 0, wasRestored: false });
    expect(everythingIn(test)).not.toContain('Secret');
  });

  it('deletes a page', async () => {
    const test = await launchWithRecording();
    await test.app.edits.deletePage('park', 'more');
    await settled();
    test.storage.setFault(NO_ROOM);
    await test.app.edits.deletePageForever('park', present(test.story('park').binnedPages[0]).id);
    expect((await relaunch(test)).story('park').binnedPages).toEqual([]);
    expect(everythingIn(test)).not.toContain('Secret');
  });
});

describe('data from a newer format', () => {
  it.each(['story-park', 'revision'])('in %s lets the rest be told, and nothing is written', async (name) => {
    const disk = await twoStories();
    await settled();
    disk.store.set(keyOf(disk, name), NEWER);
    disk.log.set('log/000000001/2020-01-01', '{"format":1,"data":[[0,0,"speak","touch","c","Old"]]}');
    const before = copyOf(disk);
    const test = await launch(disk);
    const { edits, player, words, reportCrash } = test.app;
    expect(await edits.renameStory('zoo', 'The zoo')).toBeNull();
    expect(await edits.changeSettings({ voice: 'male' })).toBeNull();
    expect(test.notice()).toMatch(/newer version/);
    void player.open(test.story('zoo'));
    await words.learnPick('friend');
    reportCrash(new Error('Broken'));
    await test.clock.advance(2000);
    expect([test.sound.said(), disk]).toEqual([['The park'], before]);
  });

  it('is not overwritten in the lock, the learned words or the crash queue', async () => {
    const disk = await twoStories();
    await settled();
    disk.vault.set('edit-lock', NEWER);
    for (const key of ['crashes', 'words/6']) disk.store.set(key, NEWER);
    const before = copyOf(disk);
    const { app } = await launch(disk);
    await app.lock.chooseCode('1234');
    await app.words.learnPick('friend');
    app.reportCrash(new Error('Broken'));
    await settled();
    expect([disk.store, disk.vault]).toEqual([before.store, before.vault]);
  });
});

it('a second copy of the app says that the data is open elsewhere, and writes nothing', async () => {
  const test = await launch();
  test.storage.setFault(null);
  test.services.device.claimData = async () => false;
  await test.app.start();
  expect([test.state().status, test.storage.writes()]).toEqual(['open-elsewhere', 0]);
});

it('stories can be told on a device that is full at launch', async () => {
  const test = await launch(await twoStories());
  test.storage.setFault(FULL_DEVICE);
  await test.app.start();
  test.app.player.show('park');
  await test.clock.advance(400);
  void test.app.player.tap(1);
  await settled();
  expect([test.sound.said(), test.notice()]).toEqual([['We went out'], undefined]);
  expect(await test.app.activity.outline()).toMatchObject({ hasGaps: true });
});

it('no value nears 1 MB in a story of thousands of the longest cells, and an edit rewrites little', async () => {
  const longest = { label: '\ud83d'.repeat(80), spokenText: '🐕'.repeat(300) };
  const sides = Object.fromEntries(countTo(500).map((page) => [`page${page}`, [longest]]));
  const test = await launchWith([
    makeStory('swipe', { id: 'park', more: countTo(3000).map(() => longest), sides }),
  ]);
  const keys = new Set(test.disk.store.keys());
  await saveCell(test.app.edits, 'park', cellAt(test.story('park'), 2000).id, { label: 'Changed' });
  await settled();
  const sizes = [...test.disk.store.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(300_000);
  expect([...test.disk.store.keys()].filter((key) => !keys.has(key))).toEqual(['record/run-park-19/2']);
  expect((await relaunch(test)).story('park')).toEqual(test.story('park'));
});
