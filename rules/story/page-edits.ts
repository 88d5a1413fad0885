import { CELLS_PER_STORY } from '@/constants/limits';
import type { EditContext } from '@/types/content';
import type { Cell, Page, SidePage, Story } from '@/types/story';

import { cellsPerPage, pageCount, pageOf, startOf } from './pages';
import { Refusal } from './refusal';
import { blankCell, blankCells, findCell, isBlank } from './story';

// Ties are broken by id so that side pages come back from storage in the order they had in memory.
export const byOrder = (a: SidePage, b: SidePage) => a.order - b.order || (a.id < b.id ? -1 : 1);

export function pageHolding(story: Story, cellId: string): Page {
  const page = pageOf(story, cellId);
  if (!page) throw new Refusal('gone');
  return page;
}

export const spliced = (cells: Cell[], start: number, count: number, added: Cell[]) => [
  ...cells.slice(0, start),
  ...added,
  ...cells.slice(start + count),
];

/** The story with its last page filled up with blank places, as a Swipe page has. */
export function withWholePages(story: Story, context: EditContext): Story {
  const missing = pageCount(story) * cellsPerPage(story.style) - story.line.length;
  return { ...story, line: [...story.line, ...blankCells(missing, context)] };
}

/** A cell for this index of the line. After a hidden cell it starts hidden, so that no lesson runs ahead. */
export function newCellAt(line: Cell[], index: number, id: string): Cell {
  const before = line.slice(0, index).findLast((cell) => !isBlank(cell));
  return { ...blankCell(id), visibility: before?.visibility === 'hidden' ? 'hidden' : 'shown' };
}

/** Puts cells on a new page at the end of the line. */
export function addPage(story: Story, cells: Cell[], context: EditContext): Story {
  const used = cells.slice(0, cells.findLastIndex((cell) => !isBlank(cell)) + 1);
  if (used.length === 0) throw new Refusal('blankPage');
  return withWholePages({ ...story, line: [...withWholePages(story, context).line, ...used] }, context);
}

export function addSidePage(story: Story, cells: Cell[], { newId }: EditContext): Story {
  if (cells.every(isBlank)) throw new Refusal('blankPage');
  // Past the binned side pages too, which keep their places.
  const order = [...story.sidePages, ...story.binnedPages.map(({ origin }) => origin)].reduce(
    (next, each) => ('order' in each ? Math.max(next, each.order + 1) : next),
    0,
  );
  return { ...story, sidePages: [...story.sidePages, { id: newId(), order, cells }] };
}

export const withoutSidePage = (story: Story, page: Page): Story => ({
  ...story,
  sidePages: story.sidePages.filter(({ cells }) => cells !== page.cells),
});

/** Moves a side page to the end of the line. Links to its cells still lead to them. */
export function joinLine(story: Story, cellId: string, context: EditContext): Story {
  const page = pageHolding(story, cellId);
  return page.kind === 'side' ? addPage(withoutSidePage(story, page), page.cells, context) : story;
}

/** Closes the gap that a cell leaves, and keeps the line at eight places or more. */
export function removeCell(line: Cell[], cellId: string, context: EditContext): Cell[] {
  const rest = line.filter(({ id }) => id !== cellId);
  return [...rest, ...blankCells(CELLS_PER_STORY - rest.length, context)];
}

/** Swaps `size` cells with as many beside them. Gives back the same cells at either end. */
function swapped(cells: Cell[], start: number, size: number, direction: 1 | -1): Cell[] {
  const first = direction === 1 ? start : start - size;
  if (first < 0 || first + 2 * size > cells.length) return cells;
  const pair = cells.slice(first, first + 2 * size);
  return spliced(cells, first, pair.length, [...pair.slice(size), ...pair.slice(0, size)]);
}

/** Swaps a page of the line with its neighbour. */
export function movePage(story: Story, cellId: string, direction: 1 | -1, context: EditContext): Story {
  const page = pageHolding(story, cellId);
  if (page.kind === 'side') return story;
  const whole = withWholePages(story, context).line;
  const line = swapped(whole, startOf(story, page), cellsPerPage(story.style), direction);
  return line === whole ? story : { ...story, line };
}

/** Swaps a cell with its neighbour on the line, or on its side page. */
export function moveCell(story: Story, cellId: string, direction: 1 | -1): Story {
  const found = findCell(story, cellId);
  if (!found) throw new Refusal('gone');
  const { sidePage, position } = found;
  const before = sidePage?.cells ?? story.line;
  const cells = swapped(before, position - 1, 1, direction);
  if (cells === before) return story;
  if (!sidePage) return { ...story, line: cells };
  return {
    ...story,
    sidePages: story.sidePages.map((each) => (each === sidePage ? { ...each, cells } : each)),
  };
}
