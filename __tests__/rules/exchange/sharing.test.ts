import { cardColour } from '@/rules/exchange/colours';
import { cellsToShare, storyFileCautions, usualPaper } from '@/rules/exchange/sharing';

import { makeContent, makeStory } from '../../support/stories';
import { cellAt } from '../../support/test-app';

const other = makeStory('swipe');
const story = makeStory('arrows', {
  cells: {
    1: { linkCellId: 'open' },
    2: { visibility: 'hidden', linkCellId: 'secret' },
    3: { visibility: 'dimmed', dimOpacity: 0.3, dimmedActive: false, linkCellId: 'locked' },
    4: { visibility: 'dimmed', linkCellId: cellAt(other, 1).id },
    5: { label: '' },
    6: { label: '', visibility: 'hidden' },
  },
  sides: { open: [{ label: 'Aside' }], secret: [{ label: 'Secret' }], locked: [{ label: 'Locked' }] },
});
const { stories } = makeContent([story, other]);

describe.each([false, true])('with Show everything %s', (showEverything) => {
  const maskSettings = { dimOpacity: 0.4, dimmedActive: true, showEverything };

  it('a picture or a print holds what the communicator can reach, as it is drawn', () => {
    expect(
      cellsToShare(stories, story, maskSettings).map(({ cell, opacity }) => `${cell.label} ${opacity}`),
    ).toEqual([
      'We went out 1',
      'I saw a dog 0.3',
      'He had a ball 0.4',
      'Then we ate 1',
      'The end 1',
      'Aside 1',
    ]);
  });

  it('the editor is told what more the file holds, and what it lacks', () => {
    expect(storyFileCautions(stories, story, maskSettings)).toEqual({
      hiddenCells: 1,
      unreachablePages: 2,
      outsideLinks: 1,
    });
  });
});

it.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['ja', 'a4'],
])('the paper for %s is %s', (locale, paper) => {
  expect(usualPaper(locale)).toBe(paper);
});

it.each([
  ['rgb(200, 200, 200)', '#C8C8C8'],
  ['rgba(0, 0, 0, 0.1)', '#E6E6E6'],
  ['#000', '#A3A3A3'],
  ['#0000ff', '#A3A3FF'],
  ['rgb(300, -4, x)', '#FFFFFF'],
])('another app’s colour %s becomes %s, on which a label reads', (colour, card) => {
  expect(cardColour(colour)).toBe(card);
});
