import * as v from 'valibot';

import { CELLS_PER_STORY } from '@/constants/limits';
import { imageRecord, settingsRecord } from '@/rules/storage/record-schema';
import { cellSchema, maskSchema, storySchema } from '@/types/story';

const text = v.string();

const cell = v.object({
  ...maskSchema.entries,
  ...v.pick(cellSchema, ['id', 'label', 'spokenText', 'imageId', 'audio', 'isCore', 'bgColor']).entries,
  linkPageId: v.nullable(text),
});

const page = v.object({
  id: text,
  order: v.number(),
  isExtra: v.boolean(),
  deletedAt: v.nullable(text),
  cells: v.pipe(v.array(cell), v.nonEmpty()),
});

const story = v.object({
  ...maskSchema.entries,
  ...v.pick(storySchema, ['id', 'style', 'slotIndex', 'title', 'coverImageId']).entries,
  ...v.pick(storySchema, ['createdAt', 'updatedAt', 'deletedAt']).entries,
  basePages: v.pipe(
    v.array(page),
    v.check((pages) => pages.flatMap(({ cells }) => cells).length === CELLS_PER_STORY),
  ),
});

export type Format1Cell = v.InferOutput<typeof cell>;
export type Format1Page = v.InferOutput<typeof page>;
export type Format1Story = v.InferOutput<typeof story>;

/** Reads a record of release 1. Stories and pages keep their old shape until all are read, since links join them. */
export const recordFromFormat1 = v.union([
  v.pipe(
    v.object({ kind: v.literal('story'), story }),
    v.transform((record) => ({ ...record, kind: 'format-1-story' as const })),
  ),
  v.pipe(
    v.object({ kind: v.literal('page'), storyId: text, page }),
    v.transform((record) => ({ ...record, kind: 'format-1-page' as const })),
  ),
  imageRecord,
  settingsRecord,
]);

export const format1PageName = (pageId: string) => `page-${pageId}`;
