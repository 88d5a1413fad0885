import { editContext, makeCell, makeStory } from '@/__tests__/support/stories';
import { applied } from '@/rules/drafts/applying';
import { splitRow } from '@/rules/drafts/pasting';
import { isLinkClosed } from '@/rules/drafts/planned';
import { insertRow, moveRow, pasteRows, removeRow } from '@/rules/drafts/rows';
import { restorePage } from '@/rules/story/bin';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { Story, Style } from '@/types/story';

/** A letter is a label and its cell's id, `.` a blank place, and `#` a picture without words. */
const storyOf = (row: string, style: Style = 'arrows') =>
  makeStory(style, {
    line: [...row].map((mark) =>
      makeCell(mark === '.' ? {} : mark === '#' ? { imageId: 'photo' } : { id: mark, label: mark }),
    ),
  });
const rowOf = ({ line }: Story) => line.map(({ label, imageId }) => label || (imageId ? '#' : '.')).join('');
const savedFrom = (base: Story, story: Story) => applied({ base, story, trail: [] }, base, editContext);

describe('pasting', () => {
  it.each([
    ['A.......', 'xyz', 'xyz.....'],
    ['A.B..C..', 'wxyz', 'wxyzBC..'],
    ['BAC.D...', 'xy', 'BxyCD...'],
    ['A##B....', 'wxyz', 'wxyzB...'],
    ['BCDEFGAH', 'xyz', 'BCDEFGxyzH'],
    ['A.......', 'qrstuvwxyz', 'qrstuvwxyz'],
  ])('into A of %s the labels %s gives %s', (before, labels, after) => {
    const story = storyOf(before);
    expect(rowOf(savedFrom(story, pasteRows(story, 'A', [...labels], editContext)))).toBe(after);
  });

  it.each([
    ['A dog- One\n- Two', 'A dog', ['A dog', 'One', 'Two']],
    ['1. One\n2. TwoA dog', 'A dog', ['One', 'Two', 'A dog']],
    ['A dog ran\nIt sat', 'A dog ', ['A dog ran', 'It sat']],
    ['A dog!\nIt sat', 'A dog', ['A dog!', 'It sat']],
  ])('that makes %j of %j runs no two words together', (typed, previous, labels) => {
    expect(splitRow(typed, previous)).toEqual({ kind: 'split', labels });
  });

  it('leaves a cell that has only a recording alone, and hides new cells after a hidden one', () => {
    const audio = { localUri: 'take.m4a', durationMs: 900 };
    const story = makeStory('arrows', {
      cells: { 1: { id: 'A', visibility: 'hidden' }, 2: { label: '', audio } },
    });
    expect(pasteRows(story, 'A', ['x', 'y'], editContext).line.slice(1, 3)).toMatchObject([
      { label: 'y', visibility: 'hidden', audio: null },
      { label: '', visibility: 'shown', audio },
    ]);
  });
});

it('an inserted row pushes the later ones as far as the next blank, and a blank one at the end is not saved', () => {
  expect(rowOf(insertRow(storyOf('ABC.D...'), 1, editContext))).toBe('A.BCD...');
  const full = storyOf('ABCDEFGH');
  expect(savedFrom(full, insertRow(full, 8, editContext))).toBe(full);
});

it('a row moves to any place, and stops at the ends', () => {
  const story = storyOf('ABCDEFGH');
  expect(rowOf(moveRow(story, 'F', 1))).toBe('AFBCDEGH');
  expect(moveRow(story, 'A', -1)).toBe(story);
});

it.each(['arrows', 'swipe'] as const)(
  'a row that is removed in %s goes to the Restore bin alone',
  (style) => {
    const story = storyOf('ABCDEFGH', style);
    const saved = savedFrom(story, removeRow(story, 'C', editContext));
    expect(rowOf(saved)).toBe('ABDEFGH.');
    expect(rowOf(restorePage(saved, saved.binnedPages[0]?.id ?? '', editContext))).toBe('ABDEFGHC');
  },
);

it.each([
  ['shown', false],
  ['hidden', true],
  ['blank', true],
  ['in a hidden story', true],
  ['deleted', false],
])('a link to a cell that is %s is closed: %s', (linkCellId, isClosed) => {
  const story = makeStory('arrows', {
    cells: { 2: { id: 'shown' }, 3: { id: 'hidden', visibility: 'hidden' }, 4: { id: 'blank', label: '' } },
  });
  const other = makeStory('pages', { visibility: 'hidden', cells: { 1: { id: 'in a hidden story' } } });
  const version = { base: story, story, trail: [] };
  const maskSettings = { ...DEFAULT_SETTINGS, showEverything: false };
  expect(isLinkClosed(version, makeCell({ linkCellId }), { [other.id]: other }, maskSettings)).toBe(isClosed);
});
