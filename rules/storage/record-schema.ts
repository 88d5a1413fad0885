import * as v from 'valibot';

import { CELLS_PER_STORY, DIM_OPACITY, SCAN_INTERVAL_MS, SLOT_COUNT, SPEECH_RATE } from '@/constants/limits';
import { STYLES, VISIBILITIES } from '@/types/story';

const text = v.string();
const maybeText = v.nullable(text);
const flag = v.boolean();
const number = v.number();
const between = ({ min, max }: { min: number; max: number }) =>
  v.pipe(number, v.minValue(min), v.maxValue(max));

const mask = {
  visibility: v.picklist(VISIBILITIES),
  dimOpacity: v.nullable(between(DIM_OPACITY)),
  dimmedActive: v.nullable(flag),
};

const cell = v.object({
  id: text,
  ...mask,
  label: text,
  spokenText: text,
  imageId: maybeText,
  audio: v.nullable(v.object({ localUri: text, durationMs: number })),
  isCore: flag,
  bgColor: text,
  linkPageId: maybeText,
});

const page = v.object({ id: text, order: number, isExtra: flag, deletedAt: maybeText, cells: v.array(cell) });

const story = v.object({
  id: text,
  ...mask,
  style: v.picklist(STYLES),
  slotIndex: v.pipe(between({ min: 0, max: SLOT_COUNT - 1 }), v.integer()),
  title: text,
  coverImageId: maybeText,
  createdAt: text,
  updatedAt: text,
  deletedAt: maybeText,
  basePages: v.pipe(
    v.array(page),
    v.check((pages) => pages.flatMap(({ cells }) => cells).length === CELLS_PER_STORY),
  ),
});

const image = v.object({
  id: text,
  source: v.picklist(['camera', 'user']),
  width: number,
  height: number,
  createdAt: text,
});

const settings = v.object({
  voice: v.picklist(['female', 'male']),
  rate: between(SPEECH_RATE),
  finishSentences: flag,
  dimOpacity: between(DIM_OPACITY),
  dimmedActive: flag,
  magnification: between({ min: 1, max: 3 }),
  scanning: flag,
  switchCount: v.picklist([1, 2]),
  scanPattern: v.picklist(['sequential', 'rowcol']),
  scanIntervalMs: between(SCAN_INTERVAL_MS),
  auditoryPreview: flag,
  scanInput: v.picklist(['bluetooth', 'touch']),
  switchKeys: v.tuple([text, text]),
  wordLearning: flag,
  tracking: flag,
  cloudBackup: flag,
});

export const recordSchema = v.variant('kind', [
  v.object({ kind: v.literal('story'), story }),
  v.object({ kind: v.literal('page'), storyId: text, page }),
  v.object({ kind: v.literal('image'), image }),
  v.object({ kind: v.literal('settings'), settings }),
]);

export type StoredRecord = v.InferOutput<typeof recordSchema>;
