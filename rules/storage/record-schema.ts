import * as v from 'valibot';

import { wholeFrom } from '@/types/schema-parts';
import { settingsSchema, storedSettingsSchema } from '@/types/settings';
import { binnedPageSchema, cellSchema, imageSchema, sidePageSchema, storySchema } from '@/types/story';

const storyId = v.string();

export const imageRecord = v.object({ kind: v.literal('image'), image: imageSchema });
export const settingsRecord = v.object({ kind: v.literal('settings'), settings: storedSettingsSchema });
export const slotSchema = v.pick(storySchema, ['style', 'slotIndex']);

export const recordSchema = v.variant('kind', [
  /** The line holds its first eight cells, and `runs` counts the records that hold the rest. */
  v.object({
    kind: v.literal('story'),
    story: v.omit(storySchema, ['sidePages', 'binnedPages']),
    runs: wholeFrom(0),
  }),
  v.object({ kind: v.literal('run'), storyId, index: wholeFrom(0), cells: v.array(cellSchema) }),
  v.object({ kind: v.literal('side'), storyId, page: sidePageSchema }),
  v.object({ kind: v.literal('binned'), storyId, page: binnedPageSchema }),
  /** Still says where a story lies when its own record is lost or unreadable. */
  v.object({ kind: v.literal('slot'), storyId, slot: slotSchema }),
  imageRecord,
  settingsRecord,
  /** A part of the list of files that committed edits let go of. */
  v.object({ kind: v.literal('released'), part: wholeFrom(0), files: v.array(v.string()) }),
  /** Damage, or a file without a story, that an editor has seen. */
  v.object({ kind: v.literal('noted'), id: v.string() }),
  /** Records were brought back, and no editor has seen that yet. */
  v.object({ kind: v.literal('restored') }),
]);

export type StoredRecord = v.InferOutput<typeof recordSchema>;

/** Whether the next launch would read this record as it is. Bad settings would turn into their defaults. */
export const isStorable = (record: StoredRecord) =>
  record.kind === 'settings' ? v.is(settingsSchema, record.settings) : v.is(recordSchema, record);

export const storyRecordName = (id: string) => `story-${id}`;

export function nameOf(record: StoredRecord): string {
  switch (record.kind) {
    case 'story':
      return storyRecordName(record.story.id);
    case 'run':
      return `run-${record.storyId}-${record.index}`;
    case 'side':
    case 'binned':
      return `${record.kind}-${record.storyId}-${record.page.id}`;
    case 'slot':
      return `slot-${record.storyId}`;
    case 'image':
      return `image-${record.image.id}`;
    case 'released':
      return `released-${record.part}`;
    case 'noted':
      return `noted-${record.id}`;
    default:
      return record.kind;
  }
}
