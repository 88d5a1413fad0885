import fc from 'fast-check';
import * as v from 'valibot';

import { editContext, makeCell, makeStory } from '@/__tests__/support/stories';
import { applied } from '@/rules/drafts/applying';
import { patchItem } from '@/rules/drafts/items';
import { insertRow, moveRow, pasteRows, removeRow } from '@/rules/drafts/rows';
import { deletePage } from '@/rules/story/bin';
import { addPage } from '@/rules/story/page-edits';
import { everyCell, findCell } from '@/rules/story/story';
import { STYLES, storySchema, type Story } from '@/types/story';

type Move = (story: Story, cellId: string, index: number, text: string) => Story;

const retype: Move = (story, cellId, _, label) => patchItem(story, cellId, { label });
const reorder: Move = (story, cellId, index) => moveRow(story, cellId, index);
const IN_THE_FORM: Move[] = [
  retype,
  reorder,
  (story, _, index) => insertRow(story, index, editContext),
  (story, cellId) => removeRow(story, cellId, editContext),
  (story, cellId, _, text) => pasteRows(story, cellId, [`${text}a`, `${text}b`, `${text}c`], editContext),
];
const ELSEWHERE: Move[] = [
  retype,
  reorder,
  (story, cellId) => deletePage(story, cellId, editContext),
  (story, _, __, label) => addPage(story, [makeCell({ label })], editContext),
];

const editsFrom = (moves: Move[], name: string) =>
  fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat(), fc.nat()), { maxLength: 6 }).map(
    (steps) => (base: Story) =>
      steps.reduce((story, [move, cell, place], step) => {
        const { line } = story;
        return move(story, line[cell % line.length]?.id ?? '', place % line.length, `${name} ${step}`);
      }, base),
  );

const stories = fc
  .constantFrom(...STYLES)
  .map((style) =>
    makeStory(style, { cells: { 4: { label: '' }, 8: { label: '' } }, more: [{ label: 'More' }] }),
  );
const told = ({ line }: Story) => line.map(({ label }) => label).filter(Boolean);
const OPTIONS = { seed: 15, numRuns: 500 };

it('saves exactly what the form shows when nothing else has changed', () => {
  const property = fc.property(stories, editsFrom(IN_THE_FORM, 'draft'), (base, draft) => {
    const story = draft(base);
    expect(told(applied({ base, story, trail: [] }, base, editContext))).toEqual(told(story));
  });
  fc.assert(property, OPTIONS);
});

it('keeps every later change, and all of the draft that no later change has touched', () => {
  const edits = [editsFrom(IN_THE_FORM, 'draft'), editsFrom(ELSEWHERE, 'later')] as const;
  const property = fc.property(stories, ...edits, (base, draft, change) => {
    const [story, later] = [draft(base), change(base)];
    const saved = applied({ base, story, trail: [] }, later, editContext);
    const untouched = story.line.filter(({ id }) => findCell(base, id)?.cell === findCell(later, id)?.cell);
    const ids = everyCell(saved).map(({ id }) => id);

    expect(told(saved)).toEqual(
      expect.arrayContaining([
        ...told(later).filter((label) => label.startsWith('later')),
        ...untouched.map(({ label }) => label).filter((label) => label.startsWith('draft')),
      ]),
    );
    expect(saved.binnedPages).toEqual(expect.arrayContaining(later.binnedPages));
    expect([v.is(storySchema, saved), new Set(ids).size]).toEqual([true, ids.length]);
  });
  fc.assert(property, OPTIONS);
});
