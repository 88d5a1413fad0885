import { CELLS_PER_STORY, SLOT_COUNT } from '@/constants/limits';
import { CARD_COLORS } from '@/constants/theme';
import type { EditContext } from '@/types/content';
import type { Cell, Mask, Page, SlotAddress, Stories, Story, Style } from '@/types/story';

import { countTo } from '@/rules/numbers';

const UNMASKED: Mask = { visibility: 'shown', dimOpacity: null, dimmedActive: null };

const cellsPerPage = (style: Style) => (style === 'swipe' ? CELLS_PER_STORY : 1);

export function blankCell(id: string): Cell {
  return {
    id,
    ...UNMASKED,
    label: '',
    spokenText: '',
    imageId: null,
    audio: null,
    isCore: false,
    bgColor: CARD_COLORS.white,
    linkPageId: null,
  };
}

export function blankPage(style: Style, order: number, isExtra: boolean, { newId }: EditContext): Page {
  const cells = countTo(cellsPerPage(style)).map(() => blankCell(newId()));
  return { id: newId(), order, isExtra, deletedAt: null, cells };
}

export function blankStory({ style, slotIndex }: SlotAddress, context: EditContext): Story {
  const orders = countTo(CELLS_PER_STORY / cellsPerPage(style));
  return {
    id: context.newId(),
    ...UNMASKED,
    style,
    slotIndex,
    title: '',
    coverImageId: null,
    createdAt: context.now,
    updatedAt: context.now,
    deletedAt: null,
    basePages: orders.map((order) => blankPage(style, order, false, context)),
    extraPages: [],
    deletedPages: [],
  };
}

export const cellsOf = (pages: Page[]) => pages.flatMap((page) => page.cells);
export const livePages = (story: Story) => [...story.basePages, ...story.extraPages];
export const everyPage = (story: Story) => [...livePages(story), ...story.deletedPages];
export const baseCells = (story: Story) => cellsOf(story.basePages);
export const liveCells = (story: Story) => cellsOf(livePages(story));
export const liveStories = (stories: Stories) => Object.values(stories).filter((story) => !story.deletedAt);

export function liveStory(stories: Stories, id: string): Story | undefined {
  const story = stories[id];
  return story?.deletedAt ? undefined : story;
}

export const isBlank = (cell: Cell) =>
  !cell.label && !cell.spokenText && !cell.imageId && !cell.audio && !cell.linkPageId;

export const spokenTextOf = (cell: Cell) => cell.spokenText || cell.label;
export const hasMessage = (cell: Cell) => spokenTextOf(cell) !== '' || cell.audio !== null;

/** The 25 slots of a Home Grid, row by row. */
export function slotsOf(stories: Stories, style: Style): (Story | undefined)[] {
  const slots = new Array<Story | undefined>(SLOT_COUNT).fill(undefined);
  for (const story of liveStories(stories)) if (story.style === style) slots[story.slotIndex] = story;
  return slots;
}

const pageIndexes = new WeakMap<Story, Map<string, Page>>();

function pageIndex(story: Story): Map<string, Page> {
  const index = pageIndexes.get(story) ?? new Map(livePages(story).map((page) => [page.id, page]));
  pageIndexes.set(story, index);
  return index;
}

export const pageIn = (story: Story, pageId: string | null) =>
  pageId === null ? undefined : pageIndex(story).get(pageId);

/** A page that is in no Restore bin, in whichever story holds it. */
export function findPage(stories: Stories, pageId: string): { story: Story; page: Page } | undefined {
  for (const story of liveStories(stories)) {
    const page = pageIn(story, pageId);
    if (page) return { story, page };
  }
  return undefined;
}

export function findCell(story: Story, cellId: string): { page: Page; cell: Cell } | undefined {
  for (const page of livePages(story)) {
    const cell = page.cells.find(({ id }) => id === cellId);
    if (cell) return { page, cell };
  }
  return undefined;
}

/** From 1 to 8: among the base cells, or within the cell's own extra page. */
export const positionOf = (page: Page, cell: Cell) =>
  (page.isExtra ? 0 : page.order) + page.cells.indexOf(cell) + 1;

export const pageNumber = (story: Story, page: Page) =>
  page.isExtra ? story.basePages.length + story.extraPages.indexOf(page) + 1 : page.order + 1;

export interface BinItem {
  story: Story;
  /** Absent when the whole story was deleted. */
  page?: Page;
  deletedAt: string;
}

/** The Restore bin, latest first. */
export function binOf(stories: Stories): BinItem[] {
  return Object.values(stories)
    .flatMap((story): BinItem[] => [
      ...(story.deletedAt ? [{ story, deletedAt: story.deletedAt }] : []),
      ...story.deletedPages.map((page) => ({ story, page, deletedAt: page.deletedAt ?? story.updatedAt })),
    ])
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}
