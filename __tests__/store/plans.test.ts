import { newCellAt } from '@/rules/story/page-edits';
import type { PlanKind } from '@/types/story';

import { saveCell, saveNewPage } from '../support/cell-edits';
import { masksOf } from '../support/masks';
import { makeStory } from '../support/stories';
import { cellAt, launchWith, present, relaunch } from '../support/test-app';

async function atStep2(kind: PlanKind) {
  const test = await launchWith([makeStory('arrows', { id: 'park' })]);
  const { masks, edits } = test.app;
  await masks.startPlan('park', kind);
  await masks.stepPlan('park', 1);
  return {
    ...test,
    masks,
    edits,
    idAt: (position: number) => cellAt(test.story('park'), position).id,
    now: () => masksOf(test.story('park')),
  };
}

it('a step is one undo step', async () => {
  const test = await atStep2('grow');
  await test.app.history.undo();
  expect([test.now(), test.story('park').plan?.step]).toEqual(['SHHHHHHH', 1]);
});

it('a cell hidden by hand stays out of the plan until it is shown, and other changes last one step', async () => {
  const { masks, idAt, now } = await atStep2('fade');
  await masks.maskCells('park', [idAt(8)], { visibility: 'hidden' });
  await masks.maskCells('park', [idAt(1)], { dimOpacity: 0.2 });
  expect(now()).toBe('2SSSSS7H');
  await masks.stepPlan('park', 1);
  expect(now()).toBe('SSSS741H');
  await masks.maskCells('park', [idAt(8)], { visibility: 'shown' });
  expect(now()).toBe('SSSS741S');
  await masks.stepPlan('park', 1);
  expect(now()).toBe('SSSS7411');
});

it('no step shows a cell that was hidden by hand while the plan hid it too', async () => {
  const { masks, idAt, now, notice } = await atStep2('grow');
  await masks.maskCells('park', [idAt(2), idAt(3)], { visibility: 'hidden' });
  expect(notice()).toBe('The plan now passes over those 2 cells.');
  await masks.stepPlan('park', 1);
  expect(now()).toBe('SHHSSHHH');
});

it.each([
  ['grow', 'SSHHHHHHH'],
  ['finish', 'xxxxxxxSS'],
  ['fade', 'SSSSSSS74'],
] as const)('a new cell joins %s', async (kind, expected) => {
  const test = await atStep2(kind);
  await saveNewPage(test.edits, 'park', { ...newCellAt(test.story('park').line, 8, 'new'), label: 'More' });
  expect(test.now()).toBe(expected);
  await test.masks.endPlan('park');
  expect(test.now()).toBe('SSSSSSSSS');
});

it('the masks follow the line through a reorder and a deletion', async () => {
  const { edits, idAt, now } = await atStep2('finish');
  await edits.movePage('park', idAt(7), -1);
  expect(now()).toBe('xxxxxxSS');
  await edits.deletePage('park', idAt(8));
  expect(now()).toBe('xxxxxSS.');
});

it('a plan survives an edit, a move, a duplicate and a relaunch', async () => {
  const test = await atStep2('grow');
  await saveCell(test.edits, 'park', test.idAt(5), { label: 'Other words' });
  await test.edits.moveStory('park', { style: 'swipe', slotIndex: 3 });
  const copy = present(await test.edits.duplicateStory('park'));
  const later = await relaunch(test);
  for (const id of ['park', copy.id])
    expect(masksOf(present(await later.app.masks.stepPlan(id, 1)))).toBe('SSSHHHHH');
});
