// People's devices hold data like this sample. Neither it nor what is expected of it may ever change.
import sample from '../fixtures/format-1.json';
import { settled } from '../support/manual-clock';
import { launch, relaunch } from '../support/test-app';

const asMap = (values: Record<string, string>) => new Map(Object.entries(values));
const openSample = () =>
  launch({
    store: asMap(sample.store),
    log: asMap(sample.log),
    vault: asMap(sample.vault),
    media: asMap(sample.media),
  });

const UNMASKED = { visibility: 'shown', dimOpacity: null, dimmedActive: null };
const PLAIN_CELL = {
  ...UNMASKED,
  spokenText: '',
  imageId: null,
  audio: null,
  isCore: false,
  bgColor: '#FFFFFF',
  linkPageId: null,
};
const PLAIN_PAGE = { isExtra: false, deletedAt: null };
const PLAIN_STORY = {
  ...UNMASKED,
  coverImageId: null,
  createdAt: '2027-01-02T09:00:00.000Z',
  updatedAt: '2027-01-03T10:00:00.000Z',
  deletedAt: null,
  extraPages: [],
  deletedPages: [],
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
const pagesOf = (story: string, changes?: Record<number, object>) =>
  cellsOf(story, changes).map((cell, order) => ({
    ...PLAIN_PAGE,
    id: `${story}-p${order + 1}`,
    order,
    cells: [cell],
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
    basePages: pagesOf('park', {
      1: {
        label: 'Café "שלום" 🐕',
        spokenText: 'We went\nto the café',
        imageId: 'taken.jpg',
        audio: { localUri: 'hello.m4a', durationMs: 1800 },
        isCore: true,
        bgColor: '#FFF3B0',
        linkPageId: 'more',
        visibility: 'dimmed',
        dimOpacity: 0.8,
        dimmedActive: true,
      },
      2: { visibility: 'hidden', imageId: 'library:1F415' },
      3: { label: '' },
    }),
    extraPages: [
      {
        ...PLAIN_PAGE,
        id: 'more',
        order: 1,
        isExtra: true,
        cells: [{ ...PLAIN_CELL, id: 'more-c1', label: 'One more thing' }],
      },
    ],
    deletedPages: [
      {
        ...PLAIN_PAGE,
        id: 'binned',
        order: 2,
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
    basePages: pagesOf('zoo'),
  },
  beach: {
    ...PLAIN_STORY,
    id: 'beach',
    style: 'swipe',
    slotIndex: 24,
    title: 'The beach',
    visibility: 'hidden',
    basePages: [
      {
        ...PLAIN_PAGE,
        id: 'beach-p1',
        order: 0,
        cells: cellsOf('beach', { 8: { visibility: 'dimmed', dimmedActive: false } }),
      },
    ],
  },
};

describe('data stored in format 1', () => {
  it('opens with every story, photo and setting', async () => {
    const test = await openSample();
    expect(test.state()).toMatchObject({ status: 'ready', unreadableRecords: 0, isNewerFormat: false });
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

  it('takes an edit, which commits nothing that was left half made', async () => {
    const test = await openSample();
    await test.app.edits.changeSettings({ voice: 'female' });
    expect((await relaunch(test)).state().stories).toEqual(STORIES);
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
    expect(state().words).toEqual({
      friend: { word: 'friend', count: 3, lastUsed: '2027-01-03T10:00:00.000Z' },
      zoe: { word: 'Zoë', count: 1, lastUsed: '2027-01-02T09:00:00.000Z' },
    });
  });

  it('keeps its log', async () => {
    const { app } = await openSample();
    const events = [
      ['2027-01-05T19:02:11Z', -300, 'speak', 'scan', 'park-c1', 'We went\nto the café'],
      ['2027-01-05T19:02:12Z', -300, 'navigate', 'touch', '', 'Home'],
      ['2027-01-06T07:02:11Z', 60, 'word', 'touch', '', 'friend'],
    ] as const;
    expect(await app.activity.read(null)).toEqual(
      events.map(([at, utcOffset, kind, method, cellId, text]) => ({
        timestamp: Date.parse(at),
        utcOffset,
        kind,
        method,
        cellId,
        text,
      })),
    );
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
