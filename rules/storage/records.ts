import { DEFAULT_SETTINGS } from '@/constants/default-settings';
import type { Content } from '@/types/content';
import type { ImageAsset, Page, Story } from '@/types/story';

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
  new Map([...(story?.extraPages ?? []), ...(story?.deletedPages ?? [])].map((page) => [page.id, page]));

function storyRecord({ extraPages: _extra, deletedPages: _deleted, ...story }: Story): StoredRecord {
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
  const pages: { storyId: string; page: Page }[] = [];
  let settings = DEFAULT_SETTINGS;
  for (const record of records) {
    if (record.kind === 'story')
      stories[record.story.id] = { ...record.story, extraPages: [], deletedPages: [] };
    else if (record.kind === 'page') pages.push(record);
    else if (record.kind === 'image') images[record.image.id] = record.image;
    else settings = record.settings;
  }
  for (const { storyId, page } of pages.sort((a, b) => byOrder(a.page, b.page))) {
    stories[storyId]?.[page.deletedAt ? 'deletedPages' : 'extraPages'].push(page);
  }
  return { stories, images, settings };
}
