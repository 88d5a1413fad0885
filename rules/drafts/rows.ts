import { clamp } from '@/rules/numbers';
import { newCellAt, removeCell, spliced } from '@/rules/story/page-edits';
import { hasMessage, isBlank } from '@/rules/story/story';
import type { EditContext } from '@/types/content';
import type { Cell, Story } from '@/types/story';

// The story form's rows are the cells of the line.

export const rowIndex = ({ line }: Story, cellId: string) => line.findIndex(({ id }) => id === cellId);

/** Each new cell pushes the later ones along as far as the next blank place, or onto a new page. */
function withNewCells(line: Cell[], index: number, labels: string[], { newId }: EditContext): Cell[] {
  const template = newCellAt(line, index, '');
  let placesNeeded = labels.length;
  const later = line.slice(index).filter((cell) => !isBlank(cell) || placesNeeded-- <= 0);
  return [...line.slice(0, index), ...labels.map((label) => ({ ...template, id: newId(), label })), ...later];
}

export const insertRow = (story: Story, index: number, context: EditContext): Story => ({
  ...story,
  line: withNewCells(story.line, index, [''], context),
});

export const removeRow = (story: Story, cellId: string, context: EditContext): Story => ({
  ...story,
  line: removeCell(story.line, cellId, context),
});

export function moveRow(story: Story, cellId: string, toIndex: number): Story {
  const from = rowIndex(story, cellId);
  const cell = story.line[from];
  const to = clamp(toIndex, 0, story.line.length - 1);
  if (!cell || to === from) return story;
  return { ...story, line: spliced(spliced(story.line, from, 1, []), to, 0, [cell]) };
}

/**
 * The first label goes into the row. The next ones go into the rows after it that say nothing, so that photos
 * added first get their words, and the rest into new rows.
 */
export function pasteRows(story: Story, cellId: string, labels: string[], context: EditContext): Story {
  const start = rowIndex(story, cellId);
  if (start < 0) return story;
  const ahead = story.line.slice(start, start + labels.length);
  const taken = ahead.findIndex((cell, at) => at > 0 && (hasMessage(cell) || cell.linkCellId !== null));
  const filled = (taken < 0 ? ahead : ahead.slice(0, taken)).map((cell, at) => ({
    ...cell,
    label: labels[at] ?? '',
  }));
  const line = spliced(story.line, start, filled.length, filled);
  return { ...story, line: withNewCells(line, start + filled.length, labels.slice(filled.length), context) };
}

/** Into the first row without a picture, or else a new row at the end. */
export function placePhoto(story: Story, imageId: string, { newId }: EditContext): Story {
  const { line } = story;
  const free = line.findIndex((cell) => cell.imageId === null);
  const index = free < 0 ? line.length : free;
  const cell = line[index] ?? newCellAt(line, index, newId());
  return { ...story, line: spliced(line, index, 1, [{ ...cell, imageId }]) };
}

/** What Record all goes through: the cells that are filled, or every place of a story that has none yet. */
export function rowsToRecord({ line }: Story): string[] {
  const filled = line.filter((cell) => !isBlank(cell));
  return (filled.length > 0 ? filled : line).map(({ id }) => id);
}

/** The row whose place a dragged one takes when it is let go at this height. */
export function nearestRow<Box extends { top: number; bottom: number }>(rows: Box[], y: number) {
  const distance = ({ top, bottom }: Box) => Math.max(top - y, y - bottom);
  return [...rows].sort((a, b) => distance(a) - distance(b))[0];
}
