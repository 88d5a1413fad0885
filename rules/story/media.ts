import type { Content } from '@/types/content';
import type { Story } from '@/types/story';

import { everyCell } from './story';

const LIBRARY_PREFIX = 'library:';

export const libraryImageId = (pictureId: string) => LIBRARY_PREFIX + pictureId;

/** Null for a photo, whose id is its file's name. */
export const libraryPictureId = (imageId: string) =>
  imageId.startsWith(LIBRARY_PREFIX) ? imageId.slice(LIBRARY_PREFIX.length) : null;

/** The pictures and recordings that a story refers to, its binned pages included. */
export function mediaOf(story: Story): string[] {
  const ofCells = everyCell(story).flatMap((cell) => [cell.imageId, cell.audio?.localUri]);
  return [story.coverImageId, story.audio?.localUri, ...ofCells].filter((name) => typeof name === 'string');
}

export const mediaInStories = ({ stories }: Pick<Content, 'stories'>) =>
  new Set(Object.values(stories).flatMap(mediaOf));

export function unusedFiles(content: Content, files: string[]): string[] {
  const used = mediaInStories(content);
  return files.filter((name) => !used.has(name) && !content.images[name]);
}
