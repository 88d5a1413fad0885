import type { Content, EditContext } from '@/types/content';
import type { Settings } from '@/types/settings';
import type { Cell, Page, SlotAddress, Stories, Story } from '@/types/story';

import { Refusal } from './refusal';
import { baseCells, blankStory, livePages, slotsOf } from './story';

// Every edit gives back the very same object when it alters nothing: that is how saving and undo tell.

export function patched<T extends object>(item: T, patch: Partial<T>): T {
  const keys = Object.keys(patch) as (keyof T)[];
  return keys.some((key) => patch[key] !== item[key]) ? { ...item, ...patch } : item;
}

function mapChanged<T>(items: T[], change: (item: T) => T): T[] {
  const next = items.map(change);
  return next.some((item, index) => item !== items[index]) ? next : items;
}

export function without<T>(record: Readonly<Record<string, T>>, key: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([each]) => each !== key));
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

function mapCells(story: Story, change: (cell: Cell) => Cell): Story {
  const changePage = (page: Page) => patched(page, { cells: mapChanged(page.cells, change) });
  return patched(story, {
    basePages: mapChanged(story.basePages, changePage),
    extraPages: mapChanged(story.extraPages, changePage),
  });
}

export function patchCells(story: Story, cellIds: string[], patch: Partial<Cell>): Story {
  const chosen = new Set(cellIds);
  return mapCells(story, (cell) => (chosen.has(cell.id) ? patched(cell, patch) : cell));
}

export interface StoryFormValues {
  title: string;
  coverImageId: string | null;
  rows: Pick<Cell, 'label' | 'imageId'>[];
}

/** Fills in the story at a slot, or a new one if the slot is empty. */
export function applyStoryForm(
  content: Content,
  slot: SlotAddress,
  form: StoryFormValues,
  context: EditContext,
): Content {
  const story = slotsOf(content.stories, slot.style)[slot.slotIndex] ?? blankStory(slot, context);
  const rows = new Map(baseCells(story).map((cell, index) => [cell.id, form.rows[index]]));
  const filled = mapCells(story, (cell) => patched<Cell>(cell, rows.get(cell.id) ?? {}));
  return withStory(content, patched(filled, { title: form.title, coverImageId: form.coverImageId }));
}

/** Puts a story in its own slot if no other has taken it, else in the first free one. */
export function seated(stories: Stories, story: Story): Story {
  const slots = slotsOf(without(stories, story.id), story.style);
  const slotIndex = slots[story.slotIndex] ? slots.indexOf(undefined) : story.slotIndex;
  if (slotIndex < 0) throw new Refusal('gridFull');
  return patched(story, { slotIndex, deletedAt: null });
}

export function duplicateStory(content: Content, storyId: string, { now, newId }: EditContext): Content {
  const original = storyIn(content, storyId);
  const copiedIds = new Map(livePages(original).map((page) => [page.id, newId()]));
  const binned = new Set(original.deletedPages.map((page) => page.id));
  const copyLink = (pageId: string | null) =>
    pageId === null || binned.has(pageId) ? null : (copiedIds.get(pageId) ?? pageId);
  const copyPage = (page: Page): Page => ({
    ...page,
    id: copiedIds.get(page.id) ?? newId(),
    cells: page.cells.map((cell) => ({ ...cell, id: newId(), linkPageId: copyLink(cell.linkPageId) })),
  });
  const copy = {
    ...original,
    id: newId(),
    createdAt: now,
    basePages: original.basePages.map(copyPage),
    extraPages: original.extraPages.map(copyPage),
    deletedPages: [],
  };
  return withStory(content, seated(content.stories, copy));
}

export function stampChangedStories(before: Content, after: Content, now: string): Content {
  return Object.values(after.stories)
    .filter((story) => story !== before.stories[story.id])
    .reduce((content, story) => withStory(content, patched(story, { updatedAt: now })), after);
}
