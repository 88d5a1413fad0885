import { CELLS_PER_STORY } from '@/constants/limits';
import { countTo } from '@/rules/numbers';
import type { Content } from '@/types/content';
import type { Story } from '@/types/story';

import { nameOf, type StoredRecord } from './record-schema';

/** Records by name. Null removes one. */
export type RecordChanges = Map<string, StoredRecord | null>;

/** With the longest text that a cell may hold, a run is about a quarter of a megabyte. */
const CELLS_PER_RUN = 100;

export const putting = (records: StoredRecord[]): RecordChanges =>
  new Map(records.map((record) => [nameOf(record), record]));
export const removing = (names: string[]): RecordChanges => new Map(names.map((name) => [name, null]));

/** A story in pieces, its own record first, so that no record grows with the story. */
export function recordsOf({ line, sidePages, binnedPages, ...rest }: Story): StoredRecord[] {
  const { id: storyId, style, slotIndex, deletedAt } = rest;
  const more = line.slice(CELLS_PER_STORY);
  const runs = Math.ceil(more.length / CELLS_PER_RUN);
  const cellsOfRun = (index: number) => more.slice(index * CELLS_PER_RUN, (index + 1) * CELLS_PER_RUN);
  return [
    { kind: 'story', story: { ...rest, line: line.slice(0, CELLS_PER_STORY) }, runs },
    ...(deletedAt ? [] : [{ kind: 'slot', storyId, slot: { style, slotIndex } } as const]),
    ...countTo(runs).map((index) => ({ kind: 'run', storyId, index, cells: cellsOfRun(index) }) as const),
    ...sidePages.map((page) => ({ kind: 'side', storyId, page }) as const),
    ...binnedPages.map((page) => ({ kind: 'binned', storyId, page }) as const),
  ];
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Quick, since an edit leaves the cells and pages that it did not change the same objects. */
function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

/** The ids of the items that were added, changed or removed. */
export const changedIds = <T>(before: Readonly<Record<string, T>>, after: Readonly<Record<string, T>>) =>
  before === after ? [] : Object.keys({ ...before, ...after }).filter((id) => before[id] !== after[id]);

export function changedRecords(before: Content, after: Content): RecordChanges {
  const storyIds = changedIds(before.stories, after.stories);
  const imageIds = changedIds(before.images, after.images);
  const touchedIn = ({ stories, images, settings }: Content) =>
    putting([
      ...storyIds.flatMap((id) => stories[id] ?? []).flatMap(recordsOf),
      ...imageIds.flatMap((id) => images[id] ?? []).map((image) => ({ kind: 'image', image }) as const),
      { kind: 'settings', settings },
    ]);
  const [old, next] = [touchedIn(before), touchedIn(after)];
  return new Map([
    ...removing([...old.keys()].filter((name) => !next.has(name))),
    ...[...next].filter(([name, record]) => !isSame(old.get(name), record)),
  ]);
}
