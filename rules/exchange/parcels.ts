import { mediaOf } from '@/rules/story/media';
import { bySlot, cellsOf } from '@/rules/story/story';
import { mapCells } from '@/rules/story/story-edits';
import type { Content } from '@/types/content';
import type { Parcel } from '@/types/exchange';
import type { Images, Story } from '@/types/story';
import type { WordStat } from '@/types/words';

/** A story as it is given away: what the editor deleted stays behind, with the links to it. */
export function withoutBin(story: Story): Story {
  const binned = new Set<string | null>(cellsOf(story.binnedPages).map(({ id }) => id));
  const unlinked = mapCells(story, (cell) =>
    binned.has(cell.linkCellId) ? { ...cell, linkCellId: null } : cell,
  );
  return { ...unlinked, binnedPages: [] };
}

export function storyParcel(whole: Story, images: Images): Parcel {
  const story = withoutBin(whole);
  return {
    kind: 'story',
    stories: [story],
    images: [...new Set(mediaOf(story))].flatMap((id) => images[id] ?? []),
  };
}

export function backupParcel({ stories, images, settings }: Content, words: WordStat[]): Parcel {
  return {
    kind: 'backup',
    stories: Object.values(stories).sort(bySlot),
    images: Object.values(images),
    settings,
    words,
  };
}

/** Every picture and recording of a parcel, once. */
export const mediaNamesIn = ({ stories, images }: Parcel) => [
  ...new Set([...stories.flatMap(mediaOf), ...images.map(({ id }) => id)]),
];
