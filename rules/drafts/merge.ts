import { cellsOf, findCell, isBlank } from '@/rules/story/story';
import { mapCells, patched } from '@/rules/story/story-edits';
import type { Cell, Story } from '@/types/story';

export const sameOrder = (a: Cell[], b: Cell[]) =>
  a.length === b.length && a.every(({ id }, index) => id === b[index]?.id);

/** The saved item, with each field that only the draft has changed. */
function mergedFields<Item extends object>(base: Item, drafted: Item, saved: Item): Item {
  if (drafted === base) return saved;
  const changes: Partial<Item> = {};
  for (const key in drafted) if (saved[key] === base[key]) changes[key] = drafted[key];
  return patched(saved, changes);
}

/** The leading cells in their order. One that only `others` holds follows the cell that it follows there. */
function interleaved(leading: Cell[], others: Cell[]): Cell[] {
  const followers = new Map(leading.map(({ id }): [string, Cell[]] => [id, []]));
  const first: Cell[] = [];
  let group = first;
  for (const cell of others) {
    const next = followers.get(cell.id);
    if (next) group = next;
    else group.push(cell);
  }
  return [...first, ...leading.flatMap((cell) => [cell, ...(followers.get(cell.id) ?? [])])];
}

function mergedLine(base: Story, drafted: Story, saved: Story): Cell[] {
  const binned = new Set(cellsOf(saved.binnedPages).map(({ id }) => id));
  const isAdded = (cell: Cell) => {
    const before = findCell(base, cell.id)?.cell;
    // A later edit may have used up the blank place that the draft filled.
    return !before || (isBlank(before) && !isBlank(cell) && !binned.has(cell.id));
  };
  const fromDraft = drafted.line.flatMap((cell) => {
    const found = findCell(saved, cell.id);
    if (found) return found.sidePage ? [] : found.cell;
    return isAdded(cell) ? cell : [];
  });
  const fromSaved = saved.line.filter(
    (cell) => findCell(drafted, cell.id) ?? findCell(base, cell.id)?.cell !== cell,
  );
  const line = sameOrder(base.line, saved.line)
    ? interleaved(fromDraft, fromSaved)
    : interleaved(fromSaved, fromDraft);
  return sameOrder(line, saved.line) ? saved.line : line;
}

/**
 * Lays the changes that led from `base` to `drafted` over the story as it is saved now. Where both have
 * changed the same field, or the order, the saved one is the later and stays. Gives back `saved` itself when
 * nothing is left to change.
 */
export function merged(base: Story, drafted: Story, saved: Story): Story {
  const newPages = drafted.sidePages.filter(({ id }) => !base.sidePages.some((page) => page.id === id));
  const title = mergedFields(base, { ...drafted, line: base.line, sidePages: base.sidePages }, saved);
  const arranged = patched(title, {
    line: mergedLine(base, drafted, saved),
    sidePages: newPages.length > 0 ? [...saved.sidePages, ...newPages] : saved.sidePages,
  });
  return mapCells(arranged, (cell) => {
    const [before, after] = [findCell(base, cell.id), findCell(drafted, cell.id)];
    return before && after ? mergedFields(before.cell, after.cell, cell) : cell;
  });
}
