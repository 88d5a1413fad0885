// What the format 2 sample holds, written out without the app's own builders and defaults.

const UNMASKED = { visibility: 'shown', dimOpacity: null, dimmedActive: null };
const DELETED_AT = '2027-01-03T10:00:00.000Z';

const cell = (id: string, changes: object = {}) => ({
  kind: 'cell',
  id,
  ...UNMASKED,
  label: `Label of ${id}`,
  spokenText: '',
  imageId: null,
  audio: null,
  isCore: false,
  bgColor: '#FFFFFF',
  linkCellId: null,
  outsidePlan: false,
  ...changes,
});

const lineOf = (storyId: string, length: number, changes: Record<number, object> = {}) =>
  Array.from({ length }, (_, at) => cell(`${storyId}-${at + 1}`, changes[at + 1]));

const story = (id: string, changes: object) => ({
  kind: 'story',
  id,
  ...UNMASKED,
  title: `The ${id}`,
  spokenText: '',
  audio: null,
  coverImageId: null,
  createdAt: '2027-01-02T09:00:00.000Z',
  updatedAt: '2027-01-04T11:00:00.000Z',
  deletedAt: null,
  plan: null,
  line: lineOf(id, 8),
  sidePages: [],
  binnedPages: [],
  ...changes,
});

const park = story('park', {
  style: 'arrows',
  slotIndex: 6,
  spokenText: 'Let me tell you about the park',
  audio: { localUri: 'title.m4a', durationMs: 2100 },
  coverImageId: 'picked.png',
  visibility: 'dimmed',
  dimOpacity: 0.6,
  dimmedActive: true,
  plan: { kind: 'fade', step: 1 },
  line: lineOf('park', 10, {
    1: {
      label: 'Café "שלום" 🐕',
      spokenText: 'We went\nto the café',
      imageId: 'taken.jpg',
      audio: { localUri: 'hello.m4a', durationMs: 1800 },
      isCore: true,
      bgColor: '#FFF3B0',
      linkCellId: 'aside-1',
    },
    2: { visibility: 'hidden', outsidePlan: true, imageId: 'library:1F415' },
    3: { label: '' },
    10: { visibility: 'dimmed', dimOpacity: 0.7, dimmedActive: true },
  }),
  sidePages: [{ id: 'aside', order: 1, cells: lineOf('aside', 2) }],
  binnedPages: [
    { kind: 'base', index: 2 },
    { kind: 'extra', after: ['park-9'] },
    { kind: 'side', order: 0 },
  ].map((origin) => ({
    id: `was-${origin.kind}`,
    deletedAt: DELETED_AT,
    cells: [cell(origin.kind)],
    origin,
  })),
});

export const FORMAT_2_CONTENT = {
  stories: {
    park,
    zoo: story('zoo', { style: 'pages', slotIndex: 0, deletedAt: DELETED_AT }),
    beach: story('beach', { style: 'swipe', slotIndex: 24, visibility: 'hidden' }),
  },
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
    repeatGuardMs: 1000,
    holdToPressMs: 500,
    swiping: false,
    talkBar: true,
    phrases: ['Hang on', 'No, not that', 'Et toi ?'],
    scanning: true,
    switchCount: 2,
    scanPattern: 'rowcol',
    scanIntervalMs: 2750,
    scanPauseMs: 30_000,
    auditoryPreview: true,
    scanInput: 'touch',
    switchKeys: ['Backquote+Digit1', 'Backquote+Digit3'],
    wordLearning: true,
    tracking: true,
    cloudBackup: true,
  },
};
