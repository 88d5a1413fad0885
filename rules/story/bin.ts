import { CELLS_PER_STORY } from '@/constants/limits';
import { countTo } from '@/rules/numbers';
import type { EditContext } from '@/types/content';
import type { BinnedPage, Stories, Story } from '@/types/story';

import { addPage, byOrder, pageHolding, spliced, withoutSidePage } from './page-edits';
import { isBlankPage, startOf } from './pages';
import { Refusal } from './refusal';
import { blankCells, cellsOf, findCell, isBlank } from './story';

/** How many earlier cells a binned extra page remembers, so that its record stays small in any story. */
const REMEMBERED_CELLS = 200;

// Ties are broken by id so that binned pages come back from storage in the order they had in memory.
export const byDeletion = (a: BinnedPage, b: BinnedPage) =>
  Date.parse(a.deletedAt) - Date.parse(b.deletedAt) || (a.id < b.id ? -1 : 1);

/** The index at which an extra page returns: after the nearest remaining cell that came before it. */
function returnIndex(story: Story, after: string[]): number {
  const nearest = after.map((id) => findCell(story, id)).find((found) => found && !found.sidePage);
  return Math.max(CELLS_PER_STORY, nearest?.position ?? 0);
}

/** The extra cells before an index, nearest first. Binned ones count, so that any order of restoring works. */
function cellsBefore(story: Story, index: number): string[] {
  const binned = story.binnedPages.flatMap(({ origin, cells }) =>
    origin.kind === 'extra'
      ? [{ cells, at: returnIndex(story, origin.after), depth: origin.after.length }]
      : [],
  );
  const live = story.line.map((cell, at) => ({ cells: [cell], at, depth: Infinity }));
  const earlier = [...binned.filter(({ at }) => at <= index), ...live.slice(CELLS_PER_STORY, index)];
  return cellsOf(earlier.sort((a, b) => a.at - b.at || a.depth - b.depth))
    .slice(-REMEMBERED_CELLS)
    .map(({ id }) => id)
    .reverse();
}

/** A base page leaves a blank place, and an extra page's gap closes. A blank page is not worth binning. */
export function deletePage(story: Story, cellId: string, context: EditContext): Story {
  const page = pageHolding(story, cellId);
  const { cells } = page;
  const sidePage = findCell(story, cellId)?.sidePage;
  const index = startOf(story, page);
  const binning = (rest: Story, origin: BinnedPage['origin']): Story => {
    if (isBlankPage(page)) return origin.kind === 'base' ? story : rest;
    const binned = { id: sidePage?.id ?? context.newId(), deletedAt: context.now, cells, origin };
    return { ...rest, binnedPages: [...rest.binnedPages, binned].sort(byDeletion) };
  };

  if (sidePage) return binning(withoutSidePage(story, page), { kind: 'side', order: sidePage.order });
  const isBase = page.kind === 'base';
  const line = spliced(story.line, index, cells.length, blankCells(isBase ? cells.length : 0, context));
  return binning(
    { ...story, line },
    isBase ? { kind: 'base', index } : { kind: 'extra', after: cellsBefore(story, index) },
  );
}

export function dropBinnedPage(story: Story, pageId: string): Story {
  return { ...story, binnedPages: story.binnedPages.filter(({ id }) => id !== pageId) };
}

export function restorePage(story: Story, pageId: string, context: EditContext): Story {
  const page = story.binnedPages.find(({ id }) => id === pageId);
  if (!page) throw new Refusal('gone');
  const { id, cells, origin } = page;
  const rest = dropBinnedPage(story, pageId);
  if (origin.kind === 'side')
    return { ...rest, sidePages: [...rest.sidePages, { id, order: origin.order, cells }].sort(byOrder) };
  if (origin.kind === 'extra')
    return { ...rest, line: spliced(rest.line, returnIndex(story, origin.after), 0, cells) };

  const place = [origin.index, ...countTo(CELLS_PER_STORY)].find(
    (index) =>
      index + cells.length <= CELLS_PER_STORY && rest.line.slice(index, index + cells.length).every(isBlank),
  );
  if (place !== undefined) return { ...rest, line: spliced(rest.line, place, cells.length, cells) };
  return isBlankPage(page) ? rest : addPage(rest, cells, context);
}

export interface BinItem {
  story: Story;
  /** Absent when the whole story was deleted. */
  page?: BinnedPage;
  deletedAt: string;
}

/** The Restore bin, latest first. */
export function binOf(stories: Stories): BinItem[] {
  return Object.values(stories)
    .flatMap((story): BinItem[] => [
      ...(story.deletedAt ? [{ story, deletedAt: story.deletedAt }] : []),
      ...story.binnedPages.map((page) => ({ story, page, deletedAt: page.deletedAt })),
    ])
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}
