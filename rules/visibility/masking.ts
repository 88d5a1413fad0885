import type { Cell, Mask, Stories, Story } from '@/types/story';

import { findCell, hasMessage, liveCells } from '@/rules/story/story';
import { appearanceOf, asSaved, type MaskSettings } from './visibility';

export type Scope = 'this' | 'from' | 'upto' | 'all';

/** "From" and "up to" run along the whole line, or along the cell's side page. "All" takes in both. */
export function cellsInScope(story: Story, cellId: string, scope: Scope): Cell[] {
  if (scope === 'all') return liveCells(story);
  const found = findCell(story, cellId);
  if (!found) return [];
  const { sidePage, position } = found;
  const cells = sidePage?.cells ?? story.line;
  return cells.slice(scope === 'upto' ? 0 : position - 1, scope === 'from' ? undefined : position);
}

export const APP_DIMMING = { dimOpacity: null, dimmedActive: null };

/** How a cell or slot would be if the slider were let go at this opacity. */
export function previewing<Item extends Mask>(item: Item, dimOpacity: number | null): Item {
  return dimOpacity === null ? item : { ...item, visibility: 'dimmed', dimOpacity };
}

export const hasOwnDimming = (mask: Mask) => mask.dimOpacity !== null || mask.dimmedActive !== null;

export interface MaskSummary {
  dimmed: number;
  hidden: number;
  /** The communicator can get no sound out of this story. */
  silent: boolean;
}

export function summarizeMasks(story: Story, maskSettings: MaskSettings): MaskSummary {
  const saved = asSaved(maskSettings);
  const states = liveCells(story).map((cell) => appearanceOf(cell, saved).state);
  const canSpeak = (cell: Cell) =>
    appearanceOf(cell, saved).responds && (hasMessage(cell) || !!cell.linkCellId);
  return {
    dimmed: states.filter((state) => state === 'dimmed').length,
    hidden: states.filter((state) => state === 'hidden').length,
    silent: !appearanceOf(story, saved).responds || !story.line.some(canSpeak),
  };
}

const sameMask = (a: Mask, b: Mask) =>
  a.visibility === b.visibility && a.dimOpacity === b.dimOpacity && a.dimmedActive === b.dimmedActive;

/** Whether any cell or slot that is there both before and after has another mask. */
export function masksChanged(before: Stories, after: Stories): boolean {
  return Object.values(after).some((story) => {
    const earlier = before[story.id];
    if (!earlier || earlier === story) return false;
    const earlierCells = new Map(liveCells(earlier).map((cell) => [cell.id, cell]));
    return (
      !sameMask(earlier, story) ||
      liveCells(story).some((cell) => !sameMask(earlierCells.get(cell.id) ?? cell, cell))
    );
  });
}
