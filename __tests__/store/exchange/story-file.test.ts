import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { withoutBin } from '@/rules/exchange/parcels';
import { liveStories } from '@/rules/story/story';

import {
  deviceHolding,
  deviceWith,
  hasUniqueCellIds,
  importInto,
  recording,
  storiesOn,
  storyFileOf,
} from '../../support/exchanging';
import { jsonIn, withReplaced } from '../../support/open-boards';
import { anyLibrary } from '../../support/random-libraries';
import { makeStory } from '../../support/stories';
import { cellAt, present } from '../../support/test-app';

const story = makeStory('pages', {
  id: 'park',
  cells: {
    1: {
      id: 'one',
      imageId: 'dog.webp',
      spokenText: 'We all went out',
      bgColor: '#FFF3B0',
      linkCellId: 'aside',
    },
    2: { id: 'two', imageId: 'library:1f31e', audio: recording('sun.m4a'), visibility: 'hidden' },
    3: { label: '' },
  },
  more: [{ id: 'nine', label: 'Again' }],
  sides: { aside: [{ label: 'By the way' }] },
});

it('carries all of any story but its deleted pages', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async ({ content, files }) => {
      const [first] = liveStories(content.stories);
      fc.pre(first !== undefined);
      const home = await deviceWith();
      await importInto(home, await storyFileOf(await deviceHolding(content, files), first));
      expect(storiesOn(home)).toEqual([withoutBin(first)]);
      expect(files).toMatchObject(Object.fromEntries(home.disk.media));
      expect(home.disk.media.has('unused.webp')).toBe(false);
    }),
    { seed: 16, numRuns: 20 },
  );
}, 60_000);

it('is Open Board Format as other apps read it', async () => {
  const file = await storyFileOf(await deviceWith([story]), story);
  const [root = '', side, ...rest] = Object.keys(unzipSync(file));
  expect(rest).toEqual(['images/dog.webp', 'images/library-1f31e.webp', 'sounds/sun.m4a', 'manifest.json']);
  expect(jsonIn(file, 'manifest.json')).toMatchObject({
    format: 'open-board-0.1',
    root,
    paths: {
      boards: { 'story-park': root },
      images: { 'dog.webp': rest[0] },
      sounds: { 'sun.m4a': rest[2] },
    },
  });

  const { buttons, ...board } = jsonIn<{ buttons: object[] }>(file, root);
  const id = expect.any(String);
  expect(board).toMatchObject({
    format: 'open-board-0.1',
    name: 'The park',
    locale: 'en',
    grid: {
      rows: 3,
      columns: 4,
      order: [
        ['cell-one', 'cell-two', null, id],
        [id, id, id, id],
        ['cell-nine', null, null, null],
      ],
    },
    images: [
      { id: 'dog.webp', width: 800, height: 600, content_type: 'image/webp', path: rest[0] },
      { path: rest[1], license: { type: 'CC BY-SA 4.0' } },
    ],
    sounds: [{ id: 'sun.m4a', duration: 2, content_type: 'audio/mp4', path: rest[2] }],
  });
  expect(buttons.slice(0, 2)).toMatchObject([
    {
      vocalization: 'We all went out',
      background_color: 'rgb(255, 243, 176)',
      image_id: 'dog.webp',
      load_board: { path: side },
    },
    { label: 'It was sunny', hidden: true, sound_id: 'sun.m4a' },
  ]);
});

it('comes back to its own device as a copy with its own links, which shares the files', async () => {
  const test = await deviceWith([story]);
  const offer = await importInto(test, await storyFileOf(test, story));
  expect(offer).toMatchObject({
    confirmLabel: 'Add a copy',
    found: [
      'Found 9 cells, 1 side page, 2 pictures, 1 recording.',
      '1 cell is hidden, and stays hidden.',
      'An identical story is already here.',
      'It goes to Pages, slot 2.',
    ],
  });
  const [original, copy] = storiesOn(test);
  expect(original).toBe(story);
  expect(copy?.line[0]).toMatchObject({ imageId: 'dog.webp', linkCellId: copy?.sidePages[0]?.cells[0]?.id });
  expect(test.disk.media.size).toBe(2);
  expect(hasUniqueCellIds(test)).toBe(true);
});

it('never overwrites another photo of the same name', async () => {
  const file = await storyFileOf(await deviceWith([story]), story);
  const test = await deviceWith(
    [makeStory('swipe', { coverImageId: 'dog.webp' })],
    {},
    { 'dog.webp': 'our own dog' },
  );
  await importInto(test, file);
  await importInto(test, file);
  const imageId = present(cellAt(test.story('park'), 1).imageId);
  expect([test.disk.media.get('dog.webp'), test.disk.media.get(imageId)]).toEqual([
    'our own dog',
    'bytes of dog.webp',
  ]);
  expect(Object.keys(test.state().images)).toEqual(['dog.webp', imageId]);
});

it.each(['../../spare/settings.webp', '/etc/dog.webp', 'dog.html', '__proto__x'])(
  'never saves a file as %j',
  async (name) => {
    const file = await storyFileOf(await deviceWith([story]), story);
    const test = await deviceWith();
    await importInto(test, withReplaced(file, '"dog.webp"', JSON.stringify(name)));
    const imageId = present(cellAt(test.story('park'), 1).imageId);
    expect([imageId, test.disk.media.get(imageId)]).toEqual([
      expect.stringMatching(/^\w+\.(webp|bin)$/),
      'bytes of dog.webp',
    ]);
  },
);

it('mends a link to another story once that is imported too', async () => {
  const asking = makeStory('arrows', { cells: { 8: { linkCellId: 'nine' } } });
  const [school, home] = [await deviceWith([asking, story]), await deviceWith()];
  const offer = await importInto(home, await storyFileOf(school, asking));
  expect(offer?.found).toContain(
    '1 link leads to a story that is not here. It works once that story is imported.',
  );
  await importInto(home, await storyFileOf(school, story));
  expect(cellAt(home.story(asking.id), 8).linkCellId).toBe(cellAt(home.story('park'), 9).id);
});

it('leaves the slot and the ids of an unreadable story alone', async () => {
  const file = await storyFileOf(await deviceWith([story]), story);
  const test = await deviceWith();
  test.app.state.setState({ unreadableRecords: 1, unreadableSlots: [story] });
  await importInto(test, file);
  expect(storiesOn(test)).toMatchObject([{ slotIndex: 1, id: expect.not.stringMatching('park') }]);
});
