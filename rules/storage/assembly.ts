import { byDeletion } from '@/rules/story/bin';
import { byOrder } from '@/rules/story/page-edits';
import { slotsOf } from '@/rules/story/story';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import type { Content } from '@/types/content';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { Story } from '@/types/story';

import { storiesFromFormat1 } from './format-1/stories';
import type { ReadRecord } from './versions';

export const ofKind = <Kind extends ReadRecord['kind']>(records: ReadRecord[], kind: Kind) =>
  records.filter((record): record is Extract<ReadRecord, { kind: Kind }> => record.kind === kind);

/** The records of one story, with the names that they are stored under. */
export type StoryRecords = Map<string, ReadRecord>;

export interface Assembly {
  content: Content;
  /** By story id, also where the story's own record is not among them. */
  storyRecords: Map<string, StoryRecords>;
  /** The stories that are no longer what is stored: they were migrated, or had to give up their slot. */
  altered: Set<string>;
  /** The stories that lack a run of cells, or their own record. */
  incomplete: Set<string>;
}

function byStory(records: Map<string, ReadRecord>) {
  const stories = new Map<string, StoryRecords>();
  for (const [name, record] of records) {
    const id = 'story' in record ? record.story.id : 'storyId' in record ? record.storyId : undefined;
    if (id !== undefined) stories.set(id, (stories.get(id) ?? new Map()).set(name, record));
  }
  return stories;
}

/**
 * A story that was unreadable for a while can find its slot taken. It takes the first free one, or goes to
 * the bin, rather than lie unseen under the other.
 */
function seatedApart(found: Story[], altered: Set<string>) {
  const stories: Record<string, Story> = {};
  const taken = new Set<string>();
  const displaced: Story[] = [];
  for (const story of [...found].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))) {
    const slot = story.deletedAt ? story.id : `${story.style} ${story.slotIndex}`;
    if (taken.has(slot)) displaced.push(story);
    else stories[story.id] = story;
    taken.add(slot);
  }
  for (const story of displaced) {
    const slotIndex = slotsOf(stories, story.style).indexOf(undefined);
    stories[story.id] = slotIndex < 0 ? { ...story, deletedAt: story.updatedAt } : { ...story, slotIndex };
    altered.add(story.id);
  }
  return stories;
}

/** Puts the records together, whichever format they are in. */
export function assemble(records: Map<string, ReadRecord>): Assembly {
  const all = [...records.values()];
  const settings = ofKind(all, 'settings')[0]?.settings ?? DEFAULT_SETTINGS;
  const images = Object.fromEntries(ofKind(all, 'image').map(({ image }) => [image.id, image]));
  const storyRecords = byStory(records);
  const piecesOf = ({ id }: { id: string }) => [...(storyRecords.get(id)?.values() ?? [])];
  const incomplete = new Set<string>();

  const joined = ofKind(all, 'story').map(({ story, runs: count }): Story => {
    const pieces = piecesOf(story);
    const runs = ofKind(pieces, 'run').filter(({ index }) => index < count);
    if (runs.length < count) incomplete.add(story.id);
    return {
      ...story,
      line: [...story.line, ...runs.sort((a, b) => a.index - b.index).flatMap(({ cells }) => cells)],
      sidePages: ofKind(pieces, 'side').map(({ page }) => page),
      binnedPages: ofKind(pieces, 'binned').map(({ page }) => page),
    };
  });
  const migrated = storiesFromFormat1(
    ofKind(all, 'format-1-story').map(({ story }) => ({
      story,
      pages: ofKind(piecesOf(story), 'format-1-page').map(({ page }) => page),
    })),
    maskSettingsOf(settings),
  );
  const found = [...joined, ...migrated];
  for (const { sidePages, binnedPages } of found) {
    sidePages.sort(byOrder);
    binnedPages.sort(byDeletion);
  }

  const altered = new Set(migrated.map(({ id }) => id));
  const stories = seatedApart(found, altered);
  for (const id of storyRecords.keys()) if (!stories[id]) incomplete.add(id);
  return { content: { stories, images, settings }, storyRecords, altered, incomplete };
}
