import * as v from 'valibot';

import { CELLS_PER_STORY, DIM_OPACITY, SLOT_COUNT } from '@/constants/limits';

import { between, finiteNumber, wholeFrom } from './schema-parts';

export const STYLES = ['arrows', 'pages', 'swipe'] as const;
export type Style = (typeof STYLES)[number];

export const VISIBILITIES = ['shown', 'dimmed', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const PLAN_KINDS = ['grow', 'finish', 'fade'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

const text = v.string();
const maybeText = v.nullable(text);

export const maskSchema = v.object({
  visibility: v.picklist(VISIBILITIES),
  dimOpacity: v.nullable(between(DIM_OPACITY)),
  dimmedActive: v.nullable(v.boolean()),
});
/** How a cell or a story's slot is masked. A null follows the value in Settings. */
export type Mask = v.InferOutput<typeof maskSchema>;

export const imageSchema = v.object({
  /** Also its file's name in the media folder. */
  id: text,
  source: v.picklist(['camera', 'user']),
  width: finiteNumber,
  height: finiteNumber,
  createdAt: text,
});
/** A photo. Bundled pictures need no record: their id names the file that ships with the app. */
export type ImageAsset = v.InferOutput<typeof imageSchema>;

const audioSchema = v.object({
  /** Relative to the media folder, whose own path changes between iOS updates. */
  localUri: text,
  durationMs: finiteNumber,
});
export type AudioAsset = v.InferOutput<typeof audioSchema>;

export const cellSchema = v.object({
  kind: v.literal('cell'),
  id: text,
  ...maskSchema.entries,
  label: text,
  spokenText: text,
  imageId: maybeText,
  audio: v.nullable(audioSchema),
  isCore: v.boolean(),
  bgColor: text,
  /** A jump that an editor chose. Going on to the next cell is never a link. */
  linkCellId: maybeText,
  /** The story's teaching plan passes over this cell. */
  outsidePlan: v.boolean(),
});
export type Cell = v.InferOutput<typeof cellSchema>;

const pageCells = v.pipe(v.array(cellSchema), v.nonEmpty());

export const sidePageSchema = v.object({ id: text, order: finiteNumber, cells: pageCells });
/** Cells off the line, which only a link reaches. */
export type SidePage = v.InferOutput<typeof sidePageSchema>;

export const binnedPageSchema = v.object({
  id: text,
  deletedAt: text,
  cells: pageCells,
  origin: v.variant('kind', [
    v.object({ kind: v.literal('base'), index: wholeFrom(0) }),
    /** `after` holds the ids of the extra cells that came before the page, nearest first. */
    v.object({ kind: v.literal('extra'), after: v.array(text) }),
    v.object({ kind: v.literal('side'), order: finiteNumber }),
  ]),
});
export type BinnedPage = v.InferOutput<typeof binnedPageSchema>;

const planSchema = v.object({ kind: v.picklist(PLAN_KINDS), step: wholeFrom(1) });
export type Plan = v.InferOutput<typeof planSchema>;

export const storySchema = v.object({
  kind: v.literal('story'),
  id: text,
  ...maskSchema.entries,
  style: v.picklist(STYLES),
  slotIndex: v.pipe(wholeFrom(0), v.maxValue(SLOT_COUNT - 1)),
  title: text,
  /** This and `audio` are said in place of the title, as a cell's are in place of its label. */
  spokenText: text,
  audio: v.nullable(audioSchema),
  coverImageId: maybeText,
  createdAt: text,
  updatedAt: text,
  deletedAt: maybeText,
  plan: v.nullable(planSchema),
  /** The cells in the order in which they are told. The style only cuts them into pages. */
  line: v.pipe(v.array(cellSchema), v.minLength(CELLS_PER_STORY)),
  sidePages: v.array(sidePageSchema),
  binnedPages: v.array(binnedPageSchema),
});
export type Story = v.InferOutput<typeof storySchema>;

/** A page as an editor meets it: cut from the line by the story's style, or a side page. Never stored. */
export interface Page {
  /** The id of its first cell. */
  id: string;
  kind: BinnedPage['origin']['kind'];
  /** From 1, along the line or among the side pages. */
  number: number;
  cells: Cell[];
}

export type Stories = Readonly<Record<string, Story>>;
export type Images = Readonly<Record<string, ImageAsset>>;

export interface SlotAddress {
  style: Style;
  slotIndex: number;
}
