import { UNMASKED, findCell, hasMessage, isBlank, liveCells } from '@/rules/story/story';
import { mapCells, patched } from '@/rules/story/story-edits';
import type { Cell, Mask, Stories, Story } from '@/types/story';

import { appearanceOf, asSaved, type MaskSettings } from './visibility';

export const SCOPES = ['this', 'from', 'upto', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

/** "From" and "up to" run along the whole line, or along the cell's side page. "All" takes in both. */
export function cellsInScope(story: Story, cellId: string, scope: Scope): Cell[] {
  if (scope === 'all') return liveCells(story);
  const found = findCell(story, cellId);
  if (!found) return [];
  const { sidePage, position } = found;
  const cells = sidePage?.cells ?? story.line;
  return cells.slice(scope === 'upto' ? 0 : position - 1, scope === 'from' ? undefined : position);
}

export const DEFAULT_DIMMING = { dimOpacity: null, dimmedActive: null };

/**
 * What an editor's change makes of a cell or slot. Only Shown and Dimmed un-hide, Shown forgets custom
 * values, and giving a custom value dims.
 */
export function masked<Item extends Mask>(item: Item, change: Partial<Mask>): Item {
  const set = (mask: Partial<Mask>) => patched<Mask>(item, mask) as Item;
  if (change.visibility) return set(change.visibility === 'shown' ? UNMASKED : change);
  if (item.visibility === 'hidden') return item;
  const isCustom = Object.values(change).some((value) => value !== null);
  return set(isCustom ? { ...change, visibility: 'dimmed' } : change);
}

/** Hidden takes a cell out of a running plan, even one that the plan had hidden, so that no step shows it. */
export function maskCells(story: Story, cellIds: string[], change: Partial<Mask>): Story {
  const chosen = new Set(cellIds);
  const taught = new Set(story.plan && change.visibility ? story.line.filter((cell) => !isBlank(cell)) : []);
  return mapCells(story, (cell) => {
    if (!chosen.has(cell.id)) return cell;
    const outsidePlan = taught.has(cell) ? change.visibility === 'hidden' : cell.outsidePlan;
    return patched(masked(cell, change), { outsidePlan });
  });
}

/** The one value that all the items have, or undefined where they differ. */
export function sharedValue<Item, Value>(items: Item[], valueOf: (item: Item) => Value): Value | undefined {
  const values = new Set(items.map(valueOf));
  return values.size === 1 ? [...values][0] : undefined;
}

/** Blank places say nothing about a selection, unless it holds nothing else. */
export function withoutBlanks(cells: Cell[]): Cell[] {
  const used = cells.filter((cell) => !isBlank(cell));
  return used.length > 0 ? used : cells;
}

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

export const sameMask = (a: Mask, b: Mask) =>
  a.visibility === b.visibility && a.dimOpacity === b.dimOpacity && a.dimmedActive === b.dimmedActive;

/** Whether any cell or slot that is there both before and after has another mask. */
export function masksChanged(before: Stories, after: Stories): boolean {
  return Object.values(after).some((story) => {
    const earlier = before[story.id];
    if (!earlier || earlier === story) return false;
    return (
      !sameMask(earlier, story) ||
      liveCells(story).some((cell) => !sameMask(findCell(earlier, cell.id)?.cell ?? cell, cell))
    );
  });
}
