import { seal } from '@/rules/storage/envelope';
import { HEALTHY_STORAGE } from '@/store/storage-health';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { saveCell } from '../support/cell-edits';
import { NO_ROOM, copyOf, cutOffsOf, keyOf, type Disk } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { cellAt, launch, launchWith, present, relaunch } from '../support/test-app';

const PARK_SLOT = { style: 'arrows', slotIndex: 0 };

/** A device with an edit code and two stories. Its last edit gave the park a photo and a recording. */
async function usedDevice() {
  const test = await launchWith([
    makeStory('arrows', { id: 'park', more: [{ label: 'More' }], sides: { aside: [{ label: 'Aside' }] } }),
    makeStory('arrows', { id: 'zoo', slotIndex: 1 }),
  ]);
  const { edits, lock, media } = test.app;
  await lock.chooseCode('1234');
  await edits.changeSettings({ scanning: true });
  const imageId = await media.attachPhoto('draft', 'file:///tmp/photo', 'camera');
  const audio = media.attachRecording('draft', {
    uri: 'file:///tmp/take',
    extension: 'm4a',
    durationMs: 900,
  });
  await saveCell(edits, 'park', cellAt(test.story('park'), 1).id, { imageId, audio });
  await settled();
  return { ...test, imageId, files: new Map(test.disk.media) };
}

const LOSSES: [string, (disk: Disk) => unknown][] = [
  ['the store has emptied itself', ({ store }) => store.clear()],
  ['one key is lost', (disk) => disk.store.delete(keyOf(disk, 'story-park'))],
  ['a record is unreadable', (disk) => disk.store.set(keyOf(disk, 'story-park'), '{"format":2,"da')],
  ['a run of cells is lost', (disk) => disk.store.delete(keyOf(disk, 'run-park'))],
  ['the pointer is one too low', ({ store }) => store.set('revision', seal(2))],
  ['the pointer is far too low', ({ store }) => store.set('revision', seal(0))],
];

describe.each(LOSSES)('when %s', (_name, lose) => {
  it('the spare copy brings everything back, the code stays, and the editor is told', async () => {
    const used = await usedDevice();
    lose(used.disk);
    let test = await relaunch(await relaunch(used));
    expect([test.content(), test.disk.media]).toEqual([used.content(), used.files]);
    expect(test.state()).toMatchObject({ ...HEALTHY_STORAGE, wasRestored: true });
    expect(await test.app.lock.unlock('1234')).toBe(true);

    await test.app.saving.acknowledgeHealth();
    test = await launch(copyOf({ ...test.disk, spare: undefined }));
    expect(test.state()).toMatchObject({ ...HEALTHY_STORAGE, ...used.content() });
  });

  it('a restore that is cut off at any write is finished by the next launch', async () => {
    const used = await usedDevice();
    lose(used.disk);
    for (const disk of await cutOffsOf(used.disk, launch))
      expect((await launch(disk)).content()).toEqual(used.content());
  });

  it('without a spare copy no file or record is touched, and the editor is told', async () => {
    const used = await usedDevice();
    used.disk.spare.clear();
    lose(used.disk);
    const ofPark = ({ store }: Disk) => [...store].filter(([key]) => /\/\w+-park/.test(key));
    const first = await relaunch(used);
    expect(first.state()).not.toMatchObject(HEALTHY_STORAGE);
    await first.app.edits.changeSettings({ voice: 'male' });
    await first.app.saving.acknowledgeHealth();
    await settled();

    const later = await relaunch(first);
    expect([later.disk.media, ofPark(later.disk)]).toEqual([used.files, ofPark(used.disk)]);
    expect(later.state()).toMatchObject({ ...HEALTHY_STORAGE, images: { [used.imageId]: {} } });
  });
});

describe('the spare copy', () => {
  it('restores a store that is behind it, without what was deleted since', async () => {
    const test = await usedDevice();
    const { store } = copyOf(test.disk);
    await test.app.edits.deletePage('park', 'aside');
    await test.app.edits.deleteStory('zoo');
    await test.app.edits.deleteStoryForever('zoo');
    await settled();
    expect([...test.disk.spare].join()).not.toContain('zoo');
    const behind = copyOf({ ...test.disk, store });
    for (const disk of await cutOffsOf(behind, launch))
      expect((await launch(disk)).content()).toEqual(test.content());
  });

  it('never overrules a later commit, and catches up with it', async () => {
    const test = await usedDevice();
    const { spare } = copyOf(test.disk);
    await test.app.edits.renameStory('park', 'The garden');
    await test.app.edits.deleteStory('zoo');
    await test.app.edits.deleteStoryForever('zoo');
    await settled();
    const later = await launch(copyOf({ ...test.disk, spare }));
    expect([later.content(), later.state().wasRestored]).toEqual([test.content(), false]);
    later.disk.store.clear();
    expect((await relaunch(later)).content()).toEqual(test.content());
  });

  it('still restores when its index is unreadable', async () => {
    const test = await usedDevice();
    test.disk.store.clear();
    test.disk.spare.set('index/3', '{"form');
    expect((await relaunch(test)).content()).toEqual(test.content());
  });

  it('gives the stories back on a device too full to store them again', async () => {
    const test = await usedDevice();
    const content = test.content();
    test.disk.store.clear();
    test.storage.setFault(NO_ROOM);
    await test.app.start();
    await settled();
    expect([test.content(), (await relaunch(test)).content()]).toEqual([content, content]);
  });

  it.each([
    ['ready', (disk: Disk) => disk],
    ['failed', (disk: Disk) => disk.store.clear()],
  ])('that does not answer is done without, unless it is all there is: %s', async (status, prepare) => {
    const test = await usedDevice();
    prepare(test.disk);
    const before = copyOf(test.disk);
    present(test.services.spareStore).list = () => new Promise(() => undefined);
    void test.app.start();
    await test.clock.advance(2000);
    expect([test.state().status, test.disk]).toEqual([status, before]);
  });
});

describe('a story that cannot be read, and has no spare copy', () => {
  it.each<[string, (stored: string) => string]>([
    ['cut short', (stored) => stored.slice(0, 80)],
    ['empty', () => ''],
    ['of the wrong shape', (stored) => stored.replace('"arrows"', '"spiral"')],
  ])('keeps its slot until an editor has seen that it is %s, and is never deleted', async (_name, damage) => {
    const { disk, story } = await usedDevice();
    const key = keyOf(disk, 'story-park');
    const intact = present(disk.store.get(key));
    disk.store.set(key, damage(intact));
    let test = await launch(copyOf({ ...disk, spare: undefined }));
    expect(test.state()).toMatchObject({ unreadableRecords: 1, unreadableSlots: [PARK_SLOT] });
    expect(await test.app.edits.duplicateStory('zoo')).toMatchObject({ slotIndex: 2 });

    await test.app.saving.acknowledgeHealth();
    await test.clock.advance(1000);
    test = await relaunch(test);
    expect(test.state()).toMatchObject(HEALTHY_STORAGE);
    expect(await test.app.edits.duplicateStory('zoo')).toMatchObject(PARK_SLOT);
    await settled();
    expect(test.disk.store.get(key)).toBe(damage(intact));

    test.disk.store.set(key, intact);
    const { stories } = (await relaunch(test)).state();
    expect({ ...stories.park, ...PARK_SLOT }).toEqual(story('park'));
    expect(
      Object.values(stories)
        .map(({ slotIndex }) => slotIndex)
        .sort(),
    ).toEqual([0, 1, 2, 3]);
  });
});

it('an unreadable pointer loses no story', async () => {
  const used = await usedDevice();
  used.disk.store.set('revision', '{');
  const test = await launch(copyOf({ ...used.disk, spare: undefined }));
  await test.app.edits.renameStory('zoo', 'The zoo');
  const titles = Object.values((await relaunch(test)).state().stories).map(({ title }) => title);
  expect(titles.sort()).toEqual(['The park', 'The zoo']);
});

it.each([1, 2])(
  'a missing or bad setting of format %i takes its default, and leaves the others',
  async (format) => {
    const { disk } = await usedDevice();
    const settings = { scanning: true, switchCount: 2, rate: 'fast', magnification: 40 };
    disk.store.set(keyOf(disk, 'settings'), JSON.stringify({ format, data: { kind: 'settings', settings } }));
    expect((await launch(disk)).state().settings).toEqual({
      ...DEFAULT_SETTINGS,
      scanning: true,
      switchCount: 2,
    });
  },
);
