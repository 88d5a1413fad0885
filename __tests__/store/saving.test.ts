import { countTo } from '@/rules/numbers';
import { liveCells } from '@/rules/story/story';

import { FULL_DEVICE, copyOf, type Disk } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { cellAt, diskWith, launch, launchWith, present, relaunch } from '../support/test-app';

const NEWER = '{"format":2,"data":{"shape":"unknown"}}';

async function twoStoriesAndAStrayFile() {
  const disk = await diskWith(
    [makeStory('arrows', { id: 'park', sides: { more: [{}] } }), makeStory('pages', { id: 'zoo' })],
    { tracking: true, wordLearning: true },
  );
  disk.media.set('stray.jpg', 'photo');
  return disk;
}
const keyOf = (disk: Disk, name: string) => present([...disk.store.keys()].find((key) => key.includes(name)));

it('a full device changes nothing, leaves no file, and takes the same draft once there is room', async () => {
  const test = await launchWith([makeStory('arrows', { id: 'park' })]);
  const imageId = await test.app.media.attachPhoto('draft', 'file:///tmp/photo', 'camera');
  const save = () => test.app.edits.saveCell('park', cellAt(test.story('park'), 1).id, { imageId });
  const [content, disk] = [test.content(), copyOf(test.disk)];
  test.storage.setFault({ after: 2, lands: false, then: 'none' });
  expect(await save()).toBe(false);
  expect(test.notice()).toBe('Not enough space — nothing was changed.');
  expect([test.content(), test.disk]).toEqual([content, disk]);
  expect(await save()).toBe(true);
  expect([...test.disk.media.keys()]).toEqual([imageId]);
});

it('unused media is swept at launch, and not before, while undo can still want it', async () => {
  const audio = { localUri: 'old.m4a', durationMs: 900 };
  const test = await launchWith([makeStory('arrows', { id: 'park', cells: { 1: { audio } } })]);
  test.disk.media.set('old.m4a', 'sound');
  await test.app.edits.saveCell('park', cellAt(test.story('park'), 1).id, { audio: null });
  await test.clock.advance(60_000);
  expect(test.disk.media.size).toBe(1);
  expect((await relaunch(test)).disk.media.size).toBe(0);
});

describe('a record that cannot be read', () => {
  it.each<[string, (stored: string) => string]>([
    ['cut short', (stored) => stored.slice(0, 80)],
    ['empty', () => ''],
    ['of the wrong shape', (stored) => stored.replace('"arrows"', '"spiral"')],
  ])('is reported and kept, with its pages and all media, when it is %s', async (_name, damage) => {
    const disk = await twoStoriesAndAStrayFile();
    const key = keyOf(disk, 'story-park');
    const intact = present(disk.store.get(key));
    disk.store.set(key, damage(intact));
    let test = await launch(disk);
    for (const title of ['One', 'Two']) {
      expect([test.state().unreadableRecords, Object.keys(test.state().stories)]).toEqual([1, ['zoo']]);
      expect(await test.app.edits.renameStory('zoo', title)).toBe(true);
      await settled();
      test = await relaunch(test);
    }
    expect([test.disk.store.get(key), test.disk.media.has('stray.jpg')]).toEqual([damage(intact), true]);
    test.disk.store.set(key, intact);
    expect((await relaunch(test)).story('park').sidePages).toHaveLength(1);
  });

  it('loses no story when it is the pointer', async () => {
    const disk = await twoStoriesAndAStrayFile();
    disk.store.set('revision', '{');
    const test = await launch(disk);
    await test.app.edits.renameStory('zoo', 'The zoo');
    const titles = Object.values((await relaunch(test)).state().stories).map(({ title }) => title);
    expect(titles.sort()).toEqual(['The park', 'The zoo']);
  });
});

describe('data from a newer format', () => {
  it.each(['story-park', 'revision'])('in %s lets the rest be told, and nothing is written', async (name) => {
    const disk = await twoStoriesAndAStrayFile();
    disk.store.set(keyOf(disk, name), NEWER);
    disk.log.set('log/000000001/2020-01-01', '{"format":1,"data":[[0,0,"speak","touch","c","Old"]]}');
    const test = await launch(disk);
    const { edits, player, words, reportCrash } = test.app;
    expect(await edits.renameStory('zoo', 'The zoo')).toBe(false);
    expect(await edits.changeSettings({ voice: 'male' })).toBe(false);
    expect(test.notice()).toMatch(/newer version/);
    void player.open(test.story('zoo'));
    await words.countPick('draft', 'friend');
    reportCrash(new Error('Broken'));
    await test.clock.advance(60_000);
    expect([test.sound.said(), test.storage.writes()]).toEqual([['The park'], 0]);
  });

  it('is not overwritten in the lock, the learned words or the crash queue', async () => {
    const disk = await twoStoriesAndAStrayFile();
    disk.vault.set('edit-lock', NEWER);
    for (const key of ['crashes', 'words/6']) disk.store.set(key, NEWER);
    const before = copyOf(disk);
    const { app } = await launch(disk);
    await app.lock.chooseCode('1234');
    await app.words.countPick('draft', 'friend');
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
  const test = await launch(await twoStoriesAndAStrayFile());
  test.storage.setFault(FULL_DEVICE);
  await test.app.start();
  test.app.player.show('park');
  await test.clock.advance(400);
  void test.app.player.tap(1);
  await settled();
  expect([test.sound.said(), test.notice()]).toEqual([['We went out'], undefined]);
  expect(test.app.activity.hasGaps()).toBe(true);
});

it('no value nears 1 MB with thousands of pages of the longest text', async () => {
  const longest = countTo(8).map(() => ({ label: '🐕'.repeat(80), spokenText: '🐕'.repeat(300) }));
  const sides = Object.fromEntries(countTo(2000).map((page) => [`page${page}`, longest]));
  const test = await launchWith([makeStory('swipe', { id: 'park', sides })]);
  await test.app.edits.addPage('park');
  const sizes = [...test.disk.store.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(liveCells(test.story('park'))).toHaveLength(8 * 2002);
}, 60_000);
