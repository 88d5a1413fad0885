import { DEFAULT_SETTINGS } from '@/types/settings';
import type { Content } from '@/types/content';
import type { BinnedPage, ImageAsset, SidePage, Story } from '@/types/story';

import { byDeletion } from '@/rules/story/bin';
import { byOrder } from '@/rules/story/page-edits';
import type { StoredRecord } from './record-schema';

/** Records by name. Null removes one. */
export type RecordChanges = Map<string, StoredRecord | null>;

function diff<T>(
  before: Map<string, T>,
  after: Map<string, T>,
  visit: (id: string, item: T | undefined) => void,
) {
  for (const id of new Set([...before.keys(), ...after.keys()])) {
    if (before.get(id) !== after.get(id)) visit(id, after.get(id));
  }
}

const entries = <T>(record: Readonly<Record<string, T>>) => new Map(Object.entries(record));

/** Each of these is a record of its own, so that no record grows with the number of pages. */
const loosePages = (story: Story | undefined) =>
  new Map([...(story?.sidePages ?? []), ...(story?.binnedPages ?? [])].map((page) => [page.id, page]));

function storyRecord({ sidePages: _side, binnedPages: _binned, ...story }: Story): StoredRecord {
  return { kind: 'story', story };
}

export function changedRecords(before: Content, after: Content): RecordChanges {
  const changes: RecordChanges = new Map();
  if (before.settings !== after.settings)
    changes.set('settings', { kind: 'settings', settings: after.settings });
  if (before.images !== after.images) {
    diff(entries(before.images), entries(after.images), (id, image) =>
      changes.set(`image-${id}`, image ? { kind: 'image', image } : null),
    );
  }
  diff(entries(before.stories), entries(after.stories), (storyId, story) => {
    changes.set(`story-${storyId}`, story ? storyRecord(story) : null);
    diff(loosePages(before.stories[storyId]), loosePages(story), (id, page) =>
      changes.set(`page-${id}`, page ? { kind: 'page', storyId, page } : null),
    );
  });
  return changes;
}

export function contentFrom(records: StoredRecord[]): Content {
  const stories: Record<string, Story> = {};
  const images: Record<string, ImageAsset> = {};
  const pages: { storyId: string; page: SidePage | BinnedPage }[] = [];
  let settings = DEFAULT_SETTINGS;
  for (const record of records) {
    if (record.kind === 'story')
      stories[record.story.id] = { ...record.story, sidePages: [], binnedPages: [] };
    else if (record.kind === 'page') pages.push(record);
    else if (record.kind === 'image') images[record.image.id] = record.image;
    else settings = record.settings;
  }
  for (const { storyId, page } of pages) {
    if ('origin' in page) stories[storyId]?.binnedPages.push(page);
    else stories[storyId]?.sidePages.push(page);
  }
  for (const { sidePages, binnedPages } of Object.values(stories)) {
    sidePages.sort(byOrder);
    binnedPages.sort(byDeletion);
  }
  return { stories, images, settings };
}
