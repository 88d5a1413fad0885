import type { Content, EditContext } from '@/types/content';
import type { Settings } from '@/types/settings';
import type { Cell, SlotAddress, Stories, Story, Style } from '@/types/story';

import { Refusal } from './refusal';
import { bySlot, cellsOf, everyCell, findCell, liveCells, slotsOf } from './story';

// Every edit gives back the very same object when it alters nothing: that is how saving and undo tell.

export function patched<T extends object>(item: T, patch: Partial<T>): T {
  const keys = Object.keys(patch) as (keyof T)[];
  return keys.some((key) => patch[key] !== item[key]) ? { ...item, ...patch } : item;
}

function mapChanged<T>(items: T[], change: (item: T, index: number) => T): T[] {
  const next = items.map(change);
  return next.some((item, index) => item !== items[index]) ? next : items;
}

export function without<T>(record: Readonly<Record<string, T>>, ...keys: string[]): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

export function withStory(content: Content, story: Story): Content {
  if (content.stories[story.id] === story) return content;
  return { ...content, stories: { ...content.stories, [story.id]: story } };
}

export const withSettings = (content: Content, patch: Partial<Settings>) =>
  patched(content, { settings: patched(content.settings, patch) });

export function storyIn(content: Content, storyId: string): Story {
  const story = content.stories[storyId];
  if (!story) throw new Refusal('gone');
  return story;
}

/** Changes the cells of the line and of the side pages. */
export function mapCells(story: Story, change: (cell: Cell) => Cell): Story {
  return patched(story, {
    line: mapChanged(story.line, change),
    sidePages: mapChanged(story.sidePages, (page) =>
      patched(page, { cells: mapChanged(page.cells, change) }),
    ),
  });
}

export function patchCells(story: Story, cellIds: string[], patch: Partial<Cell>): Story {
  if (!cellIds.every((id) => findCell(story, id))) throw new Refusal('gone');
  const chosen = new Set(cellIds);
  return mapCells(story, (cell) => (chosen.has(cell.id) ? patched(cell, patch) : cell));
}

/** A story without a cover takes the first picture that this edit saved in a cell that is not hidden. */
export function withFirstCover(before: Story, after: Story): Story {
  if (after.coverImageId !== null || before.coverImageId !== null) return after;
  const earlier = new Map(everyCell(before).map(({ id, imageId }) => [id, imageId]));
  const pictured = liveCells(after).find(
    ({ id, imageId, visibility }) => imageId && visibility !== 'hidden' && imageId !== earlier.get(id),
  );
  return patched(after, { coverImageId: pictured?.imageId ?? null });
}

const isReserved = (slot: SlotAddress, { reservedSlots }: EditContext) =>
  reservedSlots.some((reserved) => bySlot(reserved, slot) === 0);

/** The indexes of the slots of a Home Grid that a story may take. */
export const freeSlots = (stories: Stories, style: Style, context: EditContext) =>
  slotsOf(stories, style).flatMap((story, slotIndex) =>
    story || isReserved({ style, slotIndex }, context) ? [] : [slotIndex],
  );

/** Puts a story in its own slot if no other has taken it, else in the first free one. */
export function seated(stories: Stories, story: Story, context: EditContext): Story {
  const free = freeSlots(without(stories, story.id), story.style, context);
  const slotIndex = free.includes(story.slotIndex) ? story.slotIndex : free[0];
  if (slotIndex === undefined) throw new Refusal('gridFull');
  return patched(story, { slotIndex, deletedAt: null });
}

/** Moves a story to a slot of any style. A story that is there takes the slot that it left. */
export function moveStory(content: Content, storyId: string, to: SlotAddress, context: EditContext): Content {
  const story = storyIn(content, storyId);
  if (story.deletedAt) throw new Refusal('gone');
  if (isReserved(to, context)) throw new Refusal('slotReserved');
  const other = slotsOf(content.stories, to.style)[to.slotIndex];
  if (other === story) return content;
  const moved = withStory(content, { ...story, style: to.style, slotIndex: to.slotIndex });
  return other ? withStory(moved, { ...other, style: story.style, slotIndex: story.slotIndex }) : moved;
}

/** A copy with ids of its own, whose links to its own cells stay inside it. The bin is not copied. */
export function copyOfStory(original: Story, { now, newId }: EditContext): Story {
  const copiedIds = new Map(liveCells(original).map((cell) => [cell.id, newId()]));
  const binned = new Set(cellsOf(original.binnedPages).map((cell) => cell.id));
  const copyLink = (cellId: string | null) =>
    cellId === null || binned.has(cellId) ? null : (copiedIds.get(cellId) ?? cellId);
  const copy = mapCells(original, (cell) => ({
    ...cell,
    id: copiedIds.get(cell.id) ?? newId(),
    linkCellId: copyLink(cell.linkCellId),
  }));
  return {
    ...copy,
    id: newId(),
    createdAt: now,
    updatedAt: now,
    sidePages: copy.sidePages.map((page, order) => ({ ...page, id: newId(), order })),
    binnedPages: [],
  };
}
