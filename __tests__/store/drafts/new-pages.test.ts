import { launchForms } from '@/__tests__/support/forms';
import { LABELS, makeStory } from '@/__tests__/support/stories';
import { cellAt } from '@/__tests__/support/test-app';
import { openCell } from '@/rules/drafts/draft';
import { asPlanned, joinsPlan } from '@/rules/drafts/planned';
import { startPlan } from '@/rules/visibility/plans';
import { STYLES } from '@/types/story';

describe.each(STYLES)('a new page in %s', (style) => {
  it('is cell 9, and exists only once it is saved', async () => {
    const story = makeStory(style);
    const forms = await launchForms(story);
    forms.openNewPage();
    forms.back();
    forms.openNewPage();
    expect(openCell(forms.draft().now)?.position).toBe(9);
    forms.typeLabel(' \u200b');
    await forms.drafts.save();
    expect(forms.notice()).toMatch(/A new page needs/);
    expect(forms.saved()).toEqual(story);

    forms.typeLabel('And more');
    await forms.drafts.save();
    expect(forms.savedLabels().slice(0, 9)).toEqual([...LABELS, 'And more']);
  });

  it('starts hidden after a hidden cell', async () => {
    const forms = await launchForms(makeStory(style, { cells: { 8: { visibility: 'hidden' } } }));
    forms.openNewPage();
    forms.typeLabel('And more');
    await forms.drafts.save();
    expect(cellAt(forms.saved(), 9).visibility).toBe('hidden');
  });
});

it('a cell that joins a teaching plan is shown in its form as it will be saved', async () => {
  const forms = await launchForms(
    startPlan(makeStory('arrows', { cells: { 8: { label: '' } } }), 'grow', false),
  );
  forms.openForm();
  forms.typeRow(8, 'The end');
  const { now } = forms.draft();
  expect([7, 8].map((position) => joinsPlan(now, forms.rowId(position)))).toEqual([false, true]);
  await forms.drafts.save();
  expect(cellAt(forms.saved(), 8).visibility).toBe('hidden');
  expect(asPlanned(now).line).toEqual(forms.saved().line);
});

it('"Save and next" leads along the line, and then to a new page', async () => {
  const forms = await launchForms(makeStory('arrows'));
  const go = jest.fn();
  for (const position of [7, 8]) {
    forms.openCell(position);
    forms.typeLabel(`Now ${position}`);
    await forms.drafts.saveAndNext(go);
  }
  expect(go.mock.calls).toEqual([[cellAt(forms.saved(), 8).id], [undefined]]);
  expect(forms.savedLabels().slice(6)).toEqual(['Now 7', 'Now 8']);
});

describe('the link picker’s new page', () => {
  async function beginSidePage() {
    const sides = { old: [{ label: 'Old page' }] };
    const forms = await launchForms(makeStory('arrows', { cells: { 3: { linkCellId: 'old' } }, sides }));
    forms.openCell(3);
    forms.typeLabel('I saw a cat');
    forms.drafts.addSidePage();
    return forms;
  }
  const UNLINKED = { label: 'I saw a cat', linkCellId: 'old' };

  it('is saved with its link as one step, and returns to the cell', async () => {
    const forms = await beginSidePage();
    const before = forms.saved();
    const pageId = forms.openCellId();
    forms.typeLabel('It was grey');
    await forms.drafts.save();
    expect(cellAt(forms.saved(), 3)).toMatchObject({ label: 'I saw a cat', linkCellId: pageId });
    expect(forms.saved().sidePages[1]).toMatchObject({
      order: 1,
      cells: [{ id: pageId, label: 'It was grey' }],
    });
    expect(forms.openCellId()).toBe(cellAt(before, 3).id);

    forms.back();
    await forms.app.history.undo();
    expect(forms.saved()).toEqual(before);
  });

  it.each(['', 'Half a sen'])('leaves the cell’s draft as it was when abandoned at "%s"', async (text) => {
    const forms = await beginSidePage();
    forms.typeLabel(text);
    forms.back();
    if (text) await forms.answer('discard');
    await forms.drafts.save();
    expect(cellAt(forms.saved(), 3)).toMatchObject(UNLINKED);
    expect(forms.saved().sidePages).toHaveLength(1);
  });

  it('is left out when the lock saves while it is blank', async () => {
    const forms = await beginSidePage();
    forms.drafts.leave(forms.app.lock.leaveEditMode);
    await forms.answer('confirm');
    expect(cellAt(forms.saved(), 3)).toMatchObject(UNLINKED);
    expect([forms.saved().sidePages.length, forms.state().editing]).toEqual([1, false]);
  });

  it('can itself lead to a new page', async () => {
    const forms = await beginSidePage();
    forms.typeLabel('One');
    forms.drafts.addSidePage();
    const lastId = forms.openCellId();
    forms.typeLabel('Two');
    for (let saves = 0; saves < 3; saves += 1) await forms.drafts.save();
    expect(
      forms.saved().sidePages.map(({ order, cells: [cell] }) => [order, cell?.label, cell?.linkCellId]),
    ).toEqual([
      [0, 'Old page', null],
      [1, 'One', lastId],
      [2, 'Two', null],
    ]);
    expect(forms.state().screen.name).toBe('Library');
  });
});
