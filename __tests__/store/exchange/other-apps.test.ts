import { SLOT_COUNT } from '@/constants/limits';
import { countTo } from '@/rules/numbers';
import { findCell, isBlank } from '@/rules/story/story';
import type { Cell } from '@/types/story';

import { deviceWith, importInto, storiesOn } from '../../support/exchanging';
import { board, bytesOf, dataUri, zipOf } from '../../support/open-boards';
import { makeStory } from '../../support/stories';
import { present, relaunch } from '../../support/test-app';

const labelsOf = (cells: Cell[]) => cells.filter((cell) => !isBlank(cell)).map(({ label }) => label);

async function imported(file: unknown) {
  const test = await deviceWith();
  const offer = await importInto(test, bytesOf(file));
  expect(test.notice()).toMatch(/^Imported/);
  const story = present(storiesOn(await relaunch(test))[0]);
  const targets = (cells: Cell[]) =>
    cells.map(({ linkCellId }) => findCell(story, linkCellId ?? '')?.cell.label);
  return { test, story, targets, leftOut: offer?.leftOut };
}

it('tells the buttons in the grid’s order, however loosely they are written', async () => {
  const { story } = await imported({
    name: ' Mixed\0',
    buttons: [
      {
        id: 2,
        label: ' cat ',
        vocalization: 'feline',
        background_color: 'rgba( 0, 255, 0, 0.5) ',
        image_id: '',
      },
      null,
      { id: 'spare', label: 'unplaced' },
      { id: '0', label: 7, hidden: true, background_color: '#ff3', load_board: null },
      { id: 1, label: '<b>{{title}}</b> &amp;', vocalization: {}, background_color: 'url(evil)' },
    ],
    grid: { order: [[1, null], null, ['gone', 0, '2', 1]] },
  });
  expect(story.title).toBe('Mixed');
  expect(story.line).toHaveLength(8);
  expect(story.line.slice(0, 4)).toMatchObject([
    { label: '<b>{{title}}</b> &amp;', spokenText: '', bgColor: '#FFFFFF', visibility: 'shown' },
    { label: '7', bgColor: '#FFFF33', visibility: 'hidden' },
    { label: 'cat', spokenText: 'feline', bgColor: '#80FF80' },
    { label: 'unplaced', visibility: 'hidden' },
  ]);
});

it('reads the same through a byte order mark and CRLF', async () => {
  const text = JSON.stringify(board(['café', '水']), null, 2).replaceAll('\n', '\r\n');
  expect(labelsOf((await imported(`\ufeff${text}\r\n`)).story.line)).toEqual(['café', '水']);
});

describe('linked boards', () => {
  const boards = {
    'boards/colours.obf': board(['green', { label: 'top', load_board: { id: 'main' } }]),
    'boards/lonely.obf': board(['never reached']),
    'boards/empty.obf': board([]),
    'boards/main.obf': board(
      [
        { label: 'colours', load_board: { path: 'boards/colours.obf' } },
        { label: 'nothing', load_board: { path: 'boards/empty.obf' } },
        { label: 'remote', load_board: { url: 'https://example.com/board' } },
        { label: 'Clear', action: ':clear' },
        { label: '+less', action: '+less' },
      ],
      { id: 'main' },
    ),
  };
  const entries = { ...boards, 'manifest.json': { root: 'boards/main.obf' } };
  const renamed = (rename: (name: string) => string) =>
    Object.fromEntries(Object.entries(entries).map(([name, each]) => [rename(name), each]));

  it.each([
    ['plainly', entries],
    [
      'on a Mac',
      {
        '__MACOSX/Set/._manifest.json': '\0',
        '__MACOSX/Set/boards/._main.obf': '\0',
        ...renamed((name) => `Set/${name}`),
      },
    ],
    ['on Windows', renamed((name) => name.replace('/', '\\').toUpperCase())],
  ])('zipped %s become side pages', async (_, zipped) => {
    const { story, targets, leftOut } = await imported(zipOf(zipped));
    expect(labelsOf(story.line)).toEqual(['colours', 'nothing', 'remote', '+less']);
    expect(targets(story.line.slice(0, 3))).toEqual(['green', undefined, undefined]);
    expect(story.sidePages.map(({ cells }) => targets(cells))).toEqual([[undefined, 'colours']]);
    expect(leftOut).toEqual([
      '1 button that is only an action',
      '2 links to boards that are empty or not in the file',
      '1 board that no button leads to',
    ]);
  });

  it.each([{}, { 'manifest.json': { paths: null } }])(
    'start at the one that nothing links to, given %j',
    async (manifest) => {
      const file = zipOf({ ...boards, 'boards/colours.obf': board(['green']), ...manifest });
      expect((await imported(file)).story.line[0]?.label).toBe('colours');
    },
  );

  it('run on over several side pages when they are very large', async () => {
    const large = board(countTo(301).map((n) => `word ${n}`));
    const { story, targets } = await imported(zipOf({ ...entries, 'boards/colours.obf': large }));
    expect(story.sidePages.flatMap(({ cells }) => targets(cells.slice(-1)))).toEqual([
      'word 150',
      'word 300',
      undefined,
    ]);
  });
});

it('takes media from data, else a path, else the manifest, and never from an address', async () => {
  const images = [
    { id: 0, data: dataUri('inline'), path: 'images/a.png', url: 'https://example.com/a.png' },
    { id: 1, path: '/custom/x.png' },
    { id: 2 },
    { id: 3, data: 'data:image/svg+xml,%3Csvg width="100%"/>' },
    { id: 4, path: '../../outside.png' },
    { id: 5, url: 'https://example.com/b.png' },
    { id: 6, data: dataUri('notes.txt') },
  ];
  const buttons = countTo(8).map((id) => ({ label: `b${id}`, image_id: id, sound_id: id < 2 ? id : '' }));
  const sounds = [
    { id: 0, path: 'sigh.wav', duration: 2 },
    { id: 1, data: dataUri('no sound') },
  ];
  const file = zipOf({
    'manifest.json': { paths: { images: { 2: 'images/a.png' } } },
    'a.obf': board(buttons, { images, sounds }),
    'images/a.png': 'listed',
    'images//custom/x.png': 'custom',
    '../../outside.png': 'outside',
    'sigh.wav': 'ID3 really an MP3',
  });
  const { test, story, leftOut } = await imported(file);
  const contents = story.line.map(({ imageId }) =>
    test.disk.media.get(imageId ?? '')?.replace('temporary:', ''),
  );
  expect(contents).toEqual([
    'inline',
    'custom',
    'listed',
    '<svg width="100%"/>',
    'outside',
    undefined,
    undefined,
    undefined,
  ]);
  expect(story.line[0]).toMatchObject({
    imageId: story.coverImageId,
    audio: { localUri: expect.stringMatching(/\.mp3$/), durationMs: 3000 },
  });
  expect(leftOut).toEqual([
    '1 picture or sound that is only a web address',
    '2 pictures that are missing, or that this device cannot open',
    '1 sound that is missing, or of an unknown kind',
  ]);

  await importInto(test, file);
  expect([...test.disk.media.keys()]).toEqual(
    countTo(6).map(() => expect.stringMatching(/^\w+\.(jpg|mp3)$/)),
  );
});

it('loses no word of a long label or message', async () => {
  const long = countTo(90)
    .map((n) => `word${n}`)
    .join(' ');
  const labelled = (await imported(board([long]))).story.line;
  expect(labelsOf(labelled).join(' ')).toBe(long);
  expect(labelled.every(({ label }) => label.length <= 80)).toBe(true);
  const spoken = (await imported(board([{ label: 'News', vocalization: long }]))).story.line;
  expect(
    spoken
      .map(({ spokenText }) => spokenText)
      .join(' ')
      .trim(),
  ).toBe(long);
  expect(spoken.every(({ spokenText }) => spokenText.length <= 300)).toBe(true);
});

it('goes to the first style that has a free slot', async () => {
  const test = await deviceWith(countTo(SLOT_COUNT).map((slotIndex) => makeStory('arrows', { slotIndex })));
  await importInto(test, bytesOf(board(['happy'])));
  expect(test.notice()).toBe('Imported “Feelings” to Pages, slot 1.');
});
