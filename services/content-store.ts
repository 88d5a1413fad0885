import { countTo } from '@/rules/numbers';
import { assemble, ofKind } from '@/rules/storage/assembly';
import { damageOf } from '@/rules/storage/damage';
import { filesLetGo, filesTouched } from '@/rules/storage/files';
import { format1PageName } from '@/rules/storage/format-1/records';
import { nameOf } from '@/rules/storage/record-schema';
import {
  changedIds,
  changedRecords,
  putting,
  recordsOf,
  removing,
  type RecordChanges,
} from '@/rules/storage/records';
import type { Content } from '@/types/content';

import type { Services } from './interfaces/services';
import { openRecordStore } from './record-store';
import { openSpareCopy, type SpareCopy } from './spare-copy';

type Needs = Pick<Services, 'store' | 'spareStore' | 'clock'>;

/** A file system that does not answer must not keep anyone from their stories. */
const SPARE_WAIT_MS = 2000;

/** An import lists all its files, and on a phone each record costs a row and a file of its own. */
const FILES_PER_RECORD = 1000;

const releasesOf = (files: string[]) =>
  countTo(Math.ceil(files.length / FILES_PER_RECORD)).map((part) => ({
    kind: 'released' as const,
    part,
    files: files.slice(part * FILES_PER_RECORD, (part + 1) * FILES_PER_RECORD),
  }));

const onlyRemoves = (changes: RecordChanges) => changes.size > 0 && ![...changes.values()].some(Boolean);

function openSpareInTime({ spareStore, clock }: Needs): Promise<SpareCopy> | undefined {
  if (!spareStore) return undefined;
  return new Promise((resolve, reject) => {
    const cancel = clock.after(SPARE_WAIT_MS, reject);
    openSpareCopy(spareStore).then(resolve, reject).finally(cancel);
  });
}

/** The stories, photos and settings as records, with the account of which files edits have let go of. */
export async function openContentStore(services: Needs) {
  const store = await openRecordStore(services.store, openSpareInTime(services));
  const assembly = assemble(store.records);
  const { storyRecords, altered, incomplete } = assembly;
  const records = [...store.records.values()];
  const noted = new Set(ofKind(records, 'noted').map(({ id }) => id));
  let releases = ofKind(records, 'released');
  const released = () => releases.flatMap(({ files }) => files);

  /** Commits the changes together with the list of released files, as these two change it. */
  async function commitReleasing(changes: RecordChanges, letGo: string[], takenBack: string[]) {
    const files = new Set([...released(), ...letGo]);
    const dropped = takenBack.filter((file) => files.delete(file));
    if (letGo.length + dropped.length === 0) return store.commit(changes);
    const next = releasesOf([...files]);
    await store.commit(new Map([...changes, ...removing(releases.map(nameOf)), ...putting(next)]));
    releases = next;
  }

  async function commit(before: Content, after: Content) {
    const own = changedRecords(before, after);
    // Migrated stories are all written with the first edit, since each one's links depend on the others.
    const rewritten = [
      ...altered,
      ...changedIds(before.stories, after.stories).filter((id) => incomplete.has(id)),
    ];
    await commitReleasing(
      new Map([
        ...own,
        ...removing(rewritten.flatMap((id) => [...(storyRecords.get(id)?.keys() ?? [])])),
        ...putting(rewritten.flatMap((id) => after.stories[id] ?? []).flatMap(recordsOf)),
      ]),
      filesLetGo(before, after),
      filesTouched(after, before),
    );
    if (onlyRemoves(own)) store.pruneSpare();
    altered.clear();
    for (const id of rewritten) incomplete.delete(id);
  }

  /** What a deletion removes. A story that is still stored as it was read may have its pieces under other names. */
  function deletedNames(removals: RecordChanges, before: Content, after: Content): string[] {
    const asRead = changedIds(before.stories, after.stories)
      .filter((id) => altered.has(id) || incomplete.has(id))
      .flatMap((id) => {
        const kept = after.stories[id]?.binnedPages;
        if (!kept) return [...(storyRecords.get(id)?.keys() ?? [])];
        const gone = before.stories[id]?.binnedPages.filter((page) => !kept.includes(page)) ?? [];
        return gone.map((page) => format1PageName(page.id));
      });
    return [...new Set([...removals.keys(), ...asRead])];
  }

  return {
    content: assembly.content,
    isNew: store.isNew,
    isNewer: store.isNewer,
    wasRestored: ofKind(records, 'restored').length > 0,
    /** What could not be read, and no editor has seen yet. */
    damage: damageOf(assembly, store.unreadable).filter(({ id }) => !noted.has(id)),
    /** The files that edits had let go of before this launch. */
    releasedFiles: released(),
    isNoted: (id: string) => noted.has(id),
    isNamedByUnreadable: (file: string) => store.unreadable.some(({ value }) => value.includes(file)),
    settle: store.settle,
    updateSpare: () => store.updateSpare(),
    commit,

    /** Makes a change without writing, for a full device. False, and nothing done, unless it only deletes. */
    async erase(before: Content, after: Content): Promise<boolean> {
      const changes = changedRecords(before, after);
      if (onlyRemoves(changes)) await store.erase(deletedNames(changes, before, after));
      return onlyRemoves(changes);
    },

    release: (files: string[]) => commitReleasing(new Map(), files, []),
    forgetReleased: (files: string[]) => commitReleasing(new Map(), [], files),

    /** Records that an editor has seen these damages and files, and that records were restored. */
    note: (ids: string[]) =>
      store.commit(
        new Map([
          ...putting(ids.map((id) => ({ kind: 'noted', id }))),
          ...removing([nameOf({ kind: 'restored' })]),
        ]),
      ),
  };
}

export type ContentStore = Awaited<ReturnType<typeof openContentStore>>;
