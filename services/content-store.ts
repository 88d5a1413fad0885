import { assemble, ofKind } from '@/rules/storage/assembly';
import { damageOf } from '@/rules/storage/damage';
import { filesLetGo, filesTouched } from '@/rules/storage/files';
import { format1PageName } from '@/rules/storage/format-1/records';
import { nameOf, type StoredRecord } from '@/rules/storage/record-schema';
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

const releaseOf = (file: string): StoredRecord => ({ kind: 'released', file });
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
  const released = new Set(ofKind(records, 'released').map(({ file }) => file));

  async function commit(before: Content, after: Content) {
    const own = changedRecords(before, after);
    // Migrated stories are all written with the first edit, since each one's links depend on the others.
    const rewritten = [
      ...altered,
      ...changedIds(before.stories, after.stories).filter((id) => incomplete.has(id)),
    ];
    const letGo = filesLetGo(before, after);
    const takenBack = filesTouched(after, before).filter((file) => released.has(file));
    await store.commit(
      new Map([
        ...own,
        ...removing(rewritten.flatMap((id) => [...(storyRecords.get(id)?.keys() ?? [])])),
        ...putting(rewritten.flatMap((id) => after.stories[id] ?? []).flatMap(recordsOf)),
        ...putting(letGo.map(releaseOf)),
        ...removing(takenBack.map(releaseOf).map(nameOf)),
      ]),
    );
    if (onlyRemoves(own)) store.pruneSpare();
    altered.clear();
    for (const id of rewritten) incomplete.delete(id);
    for (const file of letGo) released.add(file);
    for (const file of takenBack) released.delete(file);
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
    releasedFiles: [...released],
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

    async release(files: string[]) {
      await store.commit(putting(files.map(releaseOf)));
      for (const file of files) released.add(file);
    },

    async forgetReleased(files: string[]) {
      await store.commit(removing(files.map(releaseOf).map(nameOf)));
      for (const file of files) released.delete(file);
    },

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
