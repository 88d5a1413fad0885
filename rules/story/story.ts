import { CELLS_PER_STORY, SLOT_COUNT } from '@/constants/limits';
import { CARD_COLORS } from '@/constants/theme';
import { countTo } from '@/rules/numbers';
import type { EditContext } from '@/types/content';
import {
  STYLES,
  type Cell,
  type Mask,
  type SidePage,
  type SlotAddress,
  type Stories,
  type Story,
  type Style,
} from '@/types/story';

export const UNMASKED: Mask = { visibility: 'shown', dimOpacity: null, dimmedActive: null };

export function blankCell(id: string): Cell {
  return {
    kind: 'cell',
    id,
    ...UNMASKED,
    label: '',
    spokenText: '',
    imageId: null,
    audio: null,
    isCore: false,
    bgColor: CARD_COLORS.white,
    linkCellId: null,
    outsidePlan: false,
  };
}

export const blankCells = (count: number, { newId }: EditContext) =>
  countTo(count).map(() => blankCell(newId()));

export function blankStory({ style, slotIndex }: SlotAddress, context: EditContext): Story {
  return {
    kind: 'story',
    id: context.newId(),
    ...UNMASKED,
    style,
    slotIndex,
    title: '',
    spokenText: '',
    audio: null,
    coverImageId: null,
    createdAt: context.now,
    updatedAt: context.now,
    deletedAt: null,
    plan: null,
    line: blankCells(CELLS_PER_STORY, context),
    sidePages: [],
    binnedPages: [],
  };
}

export const cellsOf = (pages: { cells: Cell[] }[]) => pages.flatMap((page) => page.cells);
/** The cells of the line, then those of the side pages. */
export const liveCells = (story: Story) => [...story.line, ...cellsOf(story.sidePages)];
export const everyCell = (story: Story) => [...liveCells(story), ...cellsOf(story.binnedPages)];
export const liveStories = (stories: Stories) => Object.values(stories).filter((story) => !story.deletedAt);

export function liveStory(stories: Stories, id: string): Story | undefined {
  const story = stories[id];
  return story?.deletedAt ? undefined : story;
}

export const isBlank = (cell: Cell) =>
  !cell.label && !cell.spokenText && !cell.imageId && !cell.audio && !cell.linkCellId;

export const labelOf = (item: Cell | Story) => (item.kind === 'cell' ? item.label : item.title);
export const spokenTextOf = (item: Cell | Story) => item.spokenText || labelOf(item);
export const hasMessage = (cell: Cell) => spokenTextOf(cell) !== '' || cell.audio !== null;

/** The Library's order. */
export const bySlot = (a: SlotAddress, b: SlotAddress) =>
  STYLES.indexOf(a.style) - STYLES.indexOf(b.style) || a.slotIndex - b.slotIndex;

/** The 25 slots of a Home Grid, row by row. */
export function slotsOf(stories: Stories, style: Style): (Story | undefined)[] {
  const slots = new Array<Story | undefined>(SLOT_COUNT).fill(undefined);
  for (const story of liveStories(stories)) if (story.style === style) slots[story.slotIndex] = story;
  return slots;
}

export interface FoundCell {
  story: Story;
  cell: Cell;
  /** Null for a cell of the line. */
  sidePage: SidePage | null;
  /** From 1, along the line or the side page. */
  position: number;
}

const cellIndexes = new WeakMap<Story, Map<string, FoundCell>>();

/** Every live cell of a story by its id, in the order of `liveCells`. */
export function cellIndex(story: Story): ReadonlyMap<string, FoundCell> {
  const known = cellIndexes.get(story);
  if (known) return known;
  const index = new Map<string, FoundCell>();
  for (const sidePage of [null, ...story.sidePages]) {
    (sidePage?.cells ?? story.line).forEach((cell, at) =>
      index.set(cell.id, { story, cell, sidePage, position: at + 1 }),
    );
  }
  cellIndexes.set(story, index);
  return index;
}

export const findCell = (story: Story, cellId: string) => cellIndex(story).get(cellId);

/** A cell that is in no Restore bin, in whichever story holds it. */
export function findCellIn(stories: Stories, cellId: string): FoundCell | undefined {
  const story = liveStories(stories).find((each) => findCell(each, cellId));
  return story && findCell(story, cellId);
}
