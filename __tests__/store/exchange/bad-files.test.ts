import fc from 'fast-check';

import { MAX_ENTRY_BYTES, MAX_FILE_BYTES, MAX_FILE_CELLS } from '@/constants/exchange';
import { countTo } from '@/rules/numbers';
import type { ByteSource } from '@/types/exchange';

import { backupOf, deviceWith, importInto, recording, storiesOn } from '../../support/exchanging';
import { sourceOf } from '../../support/fake-exchange';
import { board, bytesOf, withReplaced, zipOf } from '../../support/open-boards';
import { makeStory } from '../../support/stories';
import { cellAt } from '../../support/test-app';

const story = makeStory('arrows', { cells: { 1: { imageId: 'dog.webp', audio: recording('bark.m4a') } } });
const plain = JSON.stringify(board(['café']));
let backup: Uint8Array;

beforeAll(async () => {
  backup = await backupOf(await deviceWith([story]));
});

/** The zip with a number changed in every line of its directory. */
function claiming(zip: Uint8Array, field: 'flags' | 'size', value: number) {
  const bytes = Buffer.from(zip);
  for (let at = bytes.indexOf('PK\x01\x02'); at >= 0; at = bytes.indexOf('PK\x01\x02', at + 1))
    bytes.writeUInt32LE(value, at + (field === 'flags' ? 8 : 24));
  return bytes;
}

const manyEntries = () => zipOf(Object.fromEntries(countTo(50).map((n) => [`${n}.obf`, plain])));

it.each<[string, () => Uint8Array | ByteSource, string]>([
  ['an empty file', () => new Uint8Array(), 'empty'],
  ['a photo', () => bytesOf('\x89PNG\r\n'), 'another kind'],
  ['a letter', () => bytesOf('{\\rtf1 Dear all}'), 'another kind'],
  ['other JSON', () => bytesOf({ name: 'package' }), 'another kind'],
  [
    'another zip',
    () => zipOf({ 'word/document.xml': '<a/>', 'manifest.json': { name: 'x' } }),
    'another kind',
  ],
  ['half a backup', () => backup.slice(0, backup.length / 2), 'cut short'],
  ['half a board', () => bytesOf(plain.slice(0, 60)), 'cut short'],
  ['a board cut after a brace', () => bytesOf(plain.slice(0, -1)), 'cut short'],
  ['a mistyped board', () => bytesOf(plain.replace(':', '')), 'damaged'],
  ['a board in Latin-1', () => Buffer.from(plain, 'latin1'), 'not UTF-8'],
  ['a board in UTF-16', () => Buffer.from(`\ufeff${plain}`, 'utf16le'), 'not UTF-8'],
  [
    'a changed byte in a recording',
    () => Buffer.from(Buffer.from(backup).toString('latin1').replace('of bark', 'of dark'), 'latin1'),
    'damaged',
  ],
  ['a missing photo', () => withReplaced(backup, 'images/dog', 'images/cat'), 'damaged'],
  ['a slot that no grid has', () => withReplaced(backup, '"slotIndex":0', '"slotIndex":25'), 'damaged'],
  ['a password', () => claiming(backup, 'flags', 1), 'password'],
  ['a later release', () => withReplaced(backup, /_format":\d+/g, '_format":99'), 'newer version'],
  ['a board of actions', () => bytesOf(board([{ label: 'Clear', action: ':clear' }])), 'no button'],
  ['over 2 GB', () => ({ ...sourceOf(backup), size: MAX_FILE_BYTES + 1 }), '2 GB'],
  ['over 2 GB unpacked', () => claiming(manyEntries(), 'size', MAX_ENTRY_BYTES), '2 GB'],
  ['an entry over 50 MB', () => claiming(backup, 'size', MAX_ENTRY_BYTES + 1), '50 MB'],
  [
    'an entry larger than it says',
    () => claiming(zipOf({ 'a.obf': ' '.repeat(1e6) }), 'size', 10),
    'damaged',
  ],
  ['too many cells', () => bytesOf(board(countTo(MAX_FILE_CELLS + 1).map(String))), '50,000'],
])('refuses %s by its cause, and changes nothing', async (_, makeFile, cause) => {
  const test = await deviceWith();
  await importInto(test, makeFile());
  expect(test.notice()).toMatch(new RegExp(`${cause}.* Nothing was changed\\.$`));
  expect([storiesOn(test), test.disk.media.size, test.exchange.unfinished.size]).toEqual([[], 0, 0]);
  expect(test.state().sheet).toBeNull();
});

it('imports a backup with any byte changed either whole or not at all', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(600),
      fc.integer({ min: 1, max: 255 }),
      fc.boolean(),
      async (distance, flip, isNearEnd) => {
        const at = isNearEnd ? backup.length - 1 - distance : Math.floor((distance / 601) * backup.length);
        const test = await deviceWith();
        await importInto(
          test,
          backup.map((byte, index) => (index === at ? byte ^ flip : byte)),
        );
        const isRefused = /Nothing was changed\.$/.test(test.notice() ?? '');
        expect([storiesOn(test), test.disk.media.size]).toEqual(isRefused ? [[], 0] : [[story], 2]);
      },
    ),
    { seed: 16, numRuns: 300 },
  );
}, 60_000);

it('writes no file that it would refuse', async () => {
  const test = await deviceWith([story]);
  test.services.media.read = async (names) => names.map(() => new Uint8Array(MAX_ENTRY_BYTES + 1));
  await test.app.exchange.backUp();
  expect(test.notice()).toContain('50 MB');
  await test.app.exchange.shareStory({
    ...story,
    line: countTo(MAX_FILE_CELLS + 1).map(() => cellAt(story, 2)),
  });
  expect(test.notice()).toContain('50,000 cells');
  expect([test.exchange.sent, test.exchange.unfinished.size]).toEqual([[], 0]);
});
