import { CELLS_PER_STORY } from '@/constants/limits';
import { countTo } from '@/rules/numbers';
import type { Cell, Page, Story, Style } from '@/types/story';

import { findCell, isBlank } from './story';

export const cellsPerPage = (style: Style) => (style === 'swipe' ? CELLS_PER_STORY : 1);

export const isBlankPage = ({ cells }: Pick<Page, 'cells'>) => cells.every(isBlank);

const pageWith = (kind: Page['kind'], index: number, cells: Cell[]): Page => ({
  id: cells[0]?.id ?? '',
  kind,
  number: index + 1,
  cells,
});

function linePage({ line, style }: Story, index: number): Page {
  const size = cellsPerPage(style);
  const start = index * size;
  return pageWith(start < CELLS_PER_STORY ? 'base' : 'extra', index, line.slice(start, start + size));
}

export const pageCount = ({ line, style }: Story) => Math.ceil(line.length / cellsPerPage(style));

/** The pages of the line, in the order in which they are told. */
export const linePages = (story: Story) => countTo(pageCount(story)).map((index) => linePage(story, index));

export const sidePagesOf = (story: Story) =>
  story.sidePages.map(({ cells }, index) => pageWith('side', index, cells));

/** The page that holds a cell. */
export function pageOf(story: Story, cellId: string): Page | undefined {
  const found = findCell(story, cellId);
  if (!found) return undefined;
  const { sidePage, position } = found;
  return sidePage
    ? pageWith('side', story.sidePages.indexOf(sidePage), sidePage.cells)
    : linePage(story, Math.floor((position - 1) / cellsPerPage(story.style)));
}

/** Where a page of the line begins in it. */
export const startOf = (story: Story, page: Page) => (page.number - 1) * cellsPerPage(story.style);

/** The eight positions around one that the dots, the edit strip and a scan cover at a time. */
export function roundOf(position: number) {
  const first = Math.floor(Math.max(position - 1, 0) / CELLS_PER_STORY) * CELLS_PER_STORY + 1;
  return { first, last: first + CELLS_PER_STORY - 1 };
}
