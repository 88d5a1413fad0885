import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { Cell, Stories, Story } from '@/types/story';

import { findCell, findCellIn, liveStories, type FoundCell } from './story';

/** Where the player stands. */
export interface Place {
  storyId: string;
  /** Null on the story's line. */
  sidePageId: string | null;
  /** From 1, along the line or the side page, or `HOME_COLUMN`. */
  position: number;
}

export const HOME_COLUMN = 0;

export function placeOf({ story, sidePage, position }: FoundCell): Place {
  return { storyId: story.id, sidePageId: sidePage?.id ?? null, position };
}

/**
 * The cell that a link leads to. A link into a side page passes over that page's cells that are not
 * drawn. Undefined if the cell is deleted, is not drawn or is in a closed story.
 */
export function linkTarget(
  stories: Stories,
  from: Story,
  { linkCellId }: Cell,
  maskSettings: MaskSettings,
): FoundCell | undefined {
  const named = linkCellId && (findCell(from, linkCellId) ?? findCellIn(stories, linkCellId));
  if (!named || (named.story !== from && !appearanceOf(named.story, maskSettings).responds)) return undefined;
  const candidates = named.sidePage?.cells.slice(named.position - 1) ?? [named.cell];
  const drawn = candidates.find((cell) => appearanceOf(cell, maskSettings).drawn);
  return drawn && findCell(named.story, drawn.id);
}

/** The ids of the side pages of `story` to which no chain of responding links leads. */
export function unreachablePages(stories: Stories, story: Story, maskSettings: MaskSettings): Set<string> {
  const unreached = new Set(story.sidePages.map(({ id }) => id));
  if (unreached.size === 0) return unreached;
  const entrances = liveStories(stories).filter(
    (each) => each !== story && appearanceOf(each, maskSettings).responds,
  );
  // The story itself goes first, since it usually reaches all of its own pages.
  const queue = [...entrances, story].map((from) => ({ from, cells: from.line }));
  const reached = new Set<string>();
  for (let visit = queue.pop(); visit && unreached.size > 0; visit = queue.pop()) {
    for (const cell of visit.cells) {
      const target =
        appearanceOf(cell, maskSettings).responds && linkTarget(stories, visit.from, cell, maskSettings);
      if (!target || !target.sidePage || reached.has(target.sidePage.id)) continue;
      reached.add(target.sidePage.id);
      unreached.delete(target.sidePage.id);
      queue.push({ from: target.story, cells: target.sidePage.cells });
    }
  }
  return unreached;
}
