import type { Cell, Page, Stories, Story } from '@/types/story';

import { baseCells, findPage, liveStories, pageIn, positionOf } from './story';
import { appearanceOf, type Viewing } from '@/rules/visibility/visibility';

/** Where the player stands. */
export interface Place {
  storyId: string;
  /** Null among the story's eight base cells. */
  extraPageId: string | null;
  /** From 1 to 8, or `HOME_COLUMN`. */
  position: number;
}

export const HOME_COLUMN = 0;

export function placeOf(story: Story, page: Page, cell: Cell): Place {
  return { storyId: story.id, extraPageId: page.isExtra ? page.id : null, position: positionOf(page, cell) };
}

/** Where a cell's link leads. Null if the page is deleted, draws nothing or is in a closed story. */
export function linkTarget(stories: Stories, from: Story, cell: Cell, viewing: Viewing): Place | null {
  if (!cell.linkPageId) return null;
  const ownPage = pageIn(from, cell.linkPageId);
  const found = ownPage ? { story: from, page: ownPage } : findPage(stories, cell.linkPageId);
  if (!found || (!ownPage && !appearanceOf(found.story, viewing).responds)) return null;
  const first = found.page.cells.find((each) => appearanceOf(each, viewing).drawn);
  return first ? placeOf(found.story, found.page, first) : null;
}

/** The extra pages of `story` to which no chain of responding links leads. */
export function unreachablePages(stories: Stories, story: Story, viewing: Viewing): Set<string> {
  const entrances = liveStories(stories).filter(
    (each) => each !== story && appearanceOf(each, viewing).responds,
  );
  // The story itself goes first, since it usually reaches all of its own pages.
  const queue = [...entrances, story].map((from) => ({ from, cells: baseCells(from) }));
  const reached = new Set<string>();
  const unreached = new Set(story.extraPages.map(({ id }) => id));
  for (let visit = queue.pop(); visit && unreached.size > 0; visit = queue.pop()) {
    for (const cell of visit.cells) {
      const target = appearanceOf(cell, viewing).responds && linkTarget(stories, visit.from, cell, viewing);
      if (!target || !target.extraPageId || reached.has(target.extraPageId)) continue;
      reached.add(target.extraPageId);
      unreached.delete(target.extraPageId);
      const from = stories[target.storyId];
      if (from) queue.push({ from, cells: pageIn(from, target.extraPageId)?.cells ?? [] });
    }
  }
  return unreached;
}
