import { str } from 'crc-32';
import * as v from 'valibot';

import type { Content } from '@/types/content';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/types/settings';
import { storySchema, type ImageAsset, type Story } from '@/types/story';

/** The schema puts the fields in one order. */
const markOf = (schema: v.GenericSchema, value: object) =>
  str(JSON.stringify(v.safeParse(schema, value).output));

const storyMarks = new WeakMap<Story, number>();

function storyMark(story: Story): number {
  const mark = storyMarks.get(story) ?? markOf(storySchema, { ...story, updatedAt: '' });
  storyMarks.set(story, mark);
  return mark;
}

const settingsMark = (settings: Settings) => markOf(settingsSchema, { ...settings, cloudBackup: false });

/** A checksum for each piece of work, which is all that need be remembered of a backup. */
export function marksOf(work: { stories: Story[]; images: ImageAsset[]; settings?: Settings }): number[] {
  const { stories, images, settings = DEFAULT_SETTINGS } = work;
  return [...stories.map(storyMark), ...images.map(({ id }) => str(id)), settingsMark(settings)];
}

/** Settings count as work only once there is a story or a photo. */
export function hasWorkBeyond(held: number[], content: Content): boolean {
  const [stories, images] = [Object.values(content.stories), Object.values(content.images)];
  if (stories.length + images.length === 0) return false;
  const known = new Set([...held, settingsMark(DEFAULT_SETTINGS)]);
  return held.length === 0 || marksOf({ ...content, stories, images }).some((mark) => !known.has(mark));
}
