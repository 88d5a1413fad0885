// People's devices hold data like this sample. It may never change, and all of it must open in every release.
import { HEALTHY_STORAGE } from '@/store/storage-health';
import { DEFAULT_SETTINGS } from '@/types/settings';

import sample from '../fixtures/format-1.json';
import { NO_ROOM, cutOffsOf, diskFrom } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { launch, present, relaunch } from '../support/test-app';

const openSample = () => launch(diskFrom(sample));

const UNMASKED = { visibility: 'shown', dimOpacity: null, dimmedActive: null };
const PLAIN_CELL = {
  kind: 'cell',
  ...UNMASKED,
  spokenText: '',
  imageId: null,
  audio: null,
  isCore: false,
  bgColor: '#FFFFFF',
  linkCellId: null,
  outsidePlan: false,
};
const PLAIN_STORY = {
  kind: 'story',
  ...UNMASKED,
  spokenText: '',
  audio: null,
  coverImageId: null,
  createdAt: '2027-01-02T09:00:00.000Z',
  updatedAt: '2027-01-03T10:00:00.000Z',
  deletedAt: null,
  plan: null,
  sidePages: [],
  binnedPages: [],
};
const LABELS =
  'We went out|It was sunny|I saw a dog|He had a ball|I threw it|He ran fast|Then we ate|The end';

const cellsOf = (story: string, changes: Record<number, object> = {}) =>
  LABELS.split('|').map((label, at) => ({
    ...PLAIN_CELL,
    id: `${story}-c${at + 1}`,
    label,
    ...changes[at + 1],
  }));

const STORIES = {
  park: {
    ...PLAIN_STORY,
    id: 'park',
    style: 'arrows',
    slotIndex: 6,
    title: 'The park',
    coverImageId: 'picked.png',
    visibility: 'dimmed',
    dimOpacity: 0.6,
    dimmedActive: true,
    line: cellsOf('park', {
      1: {
        label: 'Café "שלום" 🐕',
        spokenText: 'We went\nto the café',
        imageId: 'taken.jpg',
        audio: { localUri: 'hello.m4a', durationMs: 1800 },
        isCore: true,
        bgColor: '#FFF3B0',
        linkCellId: 'more-c1',
        visibility: 'dimmed',
        dimOpacity: 0.8,
        dimmedActive: true,
      },
      2: { visibility: 'hidden', imageId: 'library:1F415' },
      3: { label: '' },
    }),
    sidePages: [{ id: 'more', order: 1, cells: [{ ...PLAIN_CELL, id: 'more-c1', label: 'One more thing' }] }],
    binnedPages: [
      {
        id: 'binned',
        origin: { kind: 'base', index: 2 },
        deletedAt: '2027-01-03T10:00:00.000Z',
        cells: [{ ...PLAIN_CELL, id: 'binned-c1', label: 'I saw a dog' }],
      },
    ],
  },
  zoo: {
    ...PLAIN_STORY,
    id: 'zoo',
    style: 'pages',
    slotIndex: 0,
    title: 'The zoo',
    deletedAt: '2027-01-04T11:00:00.000Z',
    line: cellsOf('zoo'),
  },
  beach: {
    ...PLAIN_STORY,
    id: 'beach',
    style: 'swipe',
    slotIndex: 24,
    title: 'The beach',
    visibility: 'hidden',
    line: cellsOf('beach', { 8: { visibility: 'dimmed', dimmedActive: false } }),
  },
};

describe('data stored in format 1', () => {
  it('opens with every story, photo and setting', async () => {
    const test = await openSample();
    expect(test.state()).toMatchObject({ status: 'ready', ...HEALTHY_STORAGE });
    expect(test.content()).toEqual({
      stories: STORIES,
      images: {
        'taken.jpg': {
          id: 'taken.jpg',
          source: 'camera',
          width: 1024,
          height: 1024,
          createdAt: '2027-01-02T09:10:00.000Z',
        },
        'picked.png': {
          id: 'picked.png',
          source: 'user',
          width: 640,
          height: 480,
          createdAt: '2027-01-02T09:20:00.000Z',
        },
      },
      settings: {
        ...DEFAULT_SETTINGS,
        voice: 'male',
        rate: 0.8,
        finishSentences: true,
        dimOpacity: 0.25,
        dimmedActive: false,
        magnification: 2.5,
        scanning: true,
        switchCount: 2,
        scanPattern: 'rowcol',
        scanIntervalMs: 2750,
        auditoryPreview: true,
        scanInput: 'touch',
        switchKeys: ['Backquote+Digit1', 'Backquote+Digit3'],
        wordLearning: true,
        tracking: true,
        cloudBackup: true,
      },
    });
    expect([...test.disk.media.keys()]).toEqual(['taken.jpg', 'picked.png', 'hello.m4a']);
  });

  it('is whole after a first launch and a first edit that are cut off at any write', async () => {
    const { content, state } = await openSample();
    const cutOffs = await cutOffsOf(diskFrom(sample), async (disk) => {
      await (await launch(disk)).app.edits.changeSettings({ voice: 'female' });
      await settled();
    });
    for (const disk of cutOffs) {
      const later = await launch(disk);
      const { stories, images, settings, lock } = later.state();
      expect({ stories, images, settings: { ...settings, voice: 'male' } }).toEqual(content());
      expect([lock.code, disk.media.size]).toEqual([state().lock.code, 3]);
      expect(later.state()).toMatchObject(HEALTHY_STORAGE);
    }
    expect([...present(cutOffs.at(-1)).store.values()].join()).not.toContain('linkPageId');
  });

  it('can be deleted forever on a device too full to migrate it', async () => {
    const test = await openSample();
    test.storage.setFault(NO_ROOM);
    await test.app.edits.deleteStoryForever('zoo');
    await test.app.edits.deletePageForever('park', 'binned');
    const later = await relaunch(test);
    expect(later.state().stories).toEqual({
      beach: STORIES.beach,
      park: { ...STORIES.park, binnedPages: [] },
    });
    expect(later.state()).toMatchObject(HEALTHY_STORAGE);
  });

  it('keeps the slot of a story that is cut short', async () => {
    const disk = diskFrom(sample);
    disk.store.set('record/story-beach/7', sample.store['record/story-beach/7'].slice(0, 400));
    expect((await launch(disk)).state().unreadableSlots).toEqual([{ style: 'swipe', slotIndex: 24 }]);
  });

  it('keeps its edit code, lock-out and wait', async () => {
    const { app, state, clock } = await openSample();
    expect(state().lock).toMatchObject({
      wrongTries: 2,
      lockedOutAt: Date.parse('2027-01-06T11:59:50Z'),
      forgottenAt: Date.parse('2027-01-06T11:00:00Z'),
    });
    await clock.advance(50_000);
    expect(await app.lock.unlock('2468')).toBe(true);
  });

  it('keeps its learned words', async () => {
    const { app, state } = await openSample();
    await app.words.load();
    expect(Object.values(state().words)).toEqual([
      { word: 'friend', count: 3, lastUsed: '2027-01-03T10:00:00.000Z' },
      { word: 'Zoë', count: 1, lastUsed: '2027-01-02T09:00:00.000Z' },
    ]);
  });

  it('keeps its log, and exports it as release 1 did', async () => {
    const { app, shared } = await openSample();
    expect(await app.activity.read(null)).toMatchObject([
      { method: 'scan', cellId: 'park-c1', text: 'We went\nto the café' },
      { method: 'touch', text: 'Home' },
      { method: 'touch', text: 'friend' },
    ]);
    expect(await app.activity.outline()).toEqual({ days: ['2027-01-06', '2027-01-05'], hasGaps: false });
    await app.activity.exportLam(null);
    expect(present(shared.at(-1)).contents.split('\n').slice(4, -1)).toEqual([
      '*[YY-MM-DD=27-01-05]*',
      '14:02:11 CAA "We went to the café"',
      '14:02:12 CTL "Home"',
      '*[YY-MM-DD=27-01-06]*',
      '08:02:11 WPR "friend"',
    ]);
  });

  it('keeps its crash reports when another is queued', async () => {
    const { app, disk } = await openSample();
    app.reportCrash('Broken');
    await settled();
    expect(JSON.parse(disk.store.get('crashes') ?? '').data).toEqual([
      { at: '2027-01-04T08:00:00.000Z', kind: 'TypeError', frames: ['index.android.bundle:1:2345'] },
      { at: '2027-01-06T12:00:00.000Z', kind: 'string', frames: [] },
    ]);
  });
});
