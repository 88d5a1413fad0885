import * as v from 'valibot';

import { storedSettingsSchema } from '@/types/settings';
import { binnedPageSchema, imageSchema, sidePageSchema, storySchema } from '@/types/story';

const storyId = v.string();

export const recordSchema = v.variant('kind', [
  v.object({ kind: v.literal('story'), story: v.omit(storySchema, ['sidePages', 'binnedPages']) }),
  v.object({ kind: v.literal('page'), storyId, page: v.union([binnedPageSchema, sidePageSchema]) }),
  v.object({ kind: v.literal('image'), image: imageSchema }),
  v.object({ kind: v.literal('settings'), settings: storedSettingsSchema }),
]);

export type StoredRecord = v.InferOutput<typeof recordSchema>;
