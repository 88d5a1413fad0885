import { libraryPictureId, mediaOf, unusedFiles } from '@/rules/story/media';
import type { Content } from '@/types/content';
import type { ImageAsset, Images } from '@/types/story';

import { changedIds } from './records';

const PHOTO = /\.(jpe?g|png|webp|gif|svg)$/i;

/** The files that the stories and photos changed by an edit name, on one side of it. */
export function filesTouched(side: Content, otherSide: Content): string[] {
  const stories = changedIds(side.stories, otherSide.stories).flatMap((id) => side.stories[id] ?? []);
  const photos = changedIds(side.images, otherSide.images).filter((id) => side.images[id]);
  return [...new Set([...stories.flatMap(mediaOf), ...photos])].filter(
    (name) => libraryPictureId(name) === null,
  );
}

/** The files that something named before an edit, and that nothing names after it. */
export function filesLetGo(before: Content, after: Content): string[] {
  const kept = new Set(filesTouched(after, before));
  const dropped = filesTouched(before, after).filter((name) => !kept.has(name));
  // Most edits drop none, and need not look through the other stories.
  return dropped.length > 0 ? unusedFiles(after, dropped) : [];
}

/** Entries for the photos that have no record, so that User Images lists them. Their shape is not known. */
export function recordlessPhotos(images: Images, files: string[], now: string): Images {
  const entry = (id: string): ImageAsset => ({ id, source: 'user', width: 1, height: 1, createdAt: now });
  return Object.fromEntries(files.filter((id) => PHOTO.test(id) && !images[id]).map((id) => [id, entry(id)]));
}
