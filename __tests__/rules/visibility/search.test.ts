import { search } from '@/rules/visibility/search';

import { makeStory, type StoryPlan } from '../../support/stories';

function found(plan: StoryPlan, query: string, editing = false) {
  const maskSettings = { dimOpacity: 0.4, dimmedActive: false, showEverything: false };
  const results = search({ park: makeStory('arrows', plan) }, query, maskSettings, editing);
  return results.map(({ story, at }) => at?.cell.label ?? story.title);
}

it.each([
  ['Grandma', 'GRANDMA'],
  ['Café crème', 'cafe creme'],
  ['Cafe', 'cafe\u0301'],
  ['It’s mine', "it's"],
  ["It's mine", 'it’s'],
  ['<b>(1+1)*</b>', '(1+1)*'],
  ['שלום 🐕', '🐕'],
  ['I saw a cat', 'cat.'],
  ['I saw a cat', '“park, cat!”'],
  ['Grandma’s house', 'grandmas'],
  ['Ice cream', 'ice-cream'],
  ['Red\nballoon', 'red balloon'],
])('finds %j by %j', (label, query) => {
  expect(found({ cells: { 1: { label } } }, query)).toEqual([label]);
});

it('finds titles, spoken text and side pages', () => {
  const plan = {
    cells: { 1: { spokenText: 'To the park', linkCellId: 'more' } },
    sides: { more: [{ label: 'Park again' }] },
  };
  expect(found(plan, 'park')).toEqual(['The park', 'We went out', 'Park again']);
});

it.each(['', '  ', '.*'])('finds nothing by %j', (query) => {
  expect(found({}, query)).toEqual([]);
});

it.each<[string, StoryPlan, number, number]>([
  ['a disabled cell', { cells: { 3: { visibility: 'dimmed' } } }, 1, 1],
  ['a hidden cell', { cells: { 3: { visibility: 'hidden' } } }, 0, 1],
  [
    'a side page behind a hidden cell',
    {
      cells: { 3: { label: 'Look', visibility: 'hidden', linkCellId: 'a' } },
      sides: { a: [{ label: 'Dog' }] },
    },
    0,
    1,
  ],
  ['a cell of a disabled story', { visibility: 'dimmed' }, 1, 1],
  ['a cell of a hidden story', { visibility: 'hidden' }, 0, 1],
  ['a cell of a deleted story', { deletedAt: '2027-01-05T00:00:00.000Z' }, 0, 0],
])('finds %s as often as the mode allows', (_name, plan, inUse, inEditMode) => {
  expect([found(plan, 'dog').length, found(plan, 'dog', true).length]).toEqual([inUse, inEditMode]);
});
