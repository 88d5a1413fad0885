import { recordlessPhotos } from '@/rules/storage/files';
import type { History } from '@/rules/story/history';
import { mediaOf, unusedFiles } from '@/rules/story/media';
import type { ContentStore } from '@/services/content-store';
import type { createQueue } from '@/services/queue';

import { contentOf, type Core } from './app-state';

interface Needs extends Pick<Core, 'state' | 'services'> {
  /** The queue of saves. Files are listed and deleted outside it, so that no save waits for them. */
  inTurn: ReturnType<typeof createQueue>;
  writable(): ContentStore;
}

const filesIn = ({ undo, redo }: History) =>
  new Set(
    [...undo, ...redo]
      .flatMap(({ before, after }) => [...Object.values(before.stories), ...Object.values(after.stories)])
      .flatMap((story) => (story ? mediaOf(story) : [])),
  );

/** When saved photos and recordings go: because an edit let go of them, never just because no record names them. */
export function createSavedFiles({ state, services, inTurn, writable }: Needs) {
  async function remove(files: string[]) {
    if (files.length === 0) return;
    await services.media.remove(files);
    await inTurn(() => writable().forgetReleased(files));
  }

  return {
    /** At launch, when no undo step can want them back. They stay while a story that may share them is missing. */
    async deleteReleased() {
      const { content, releasedFiles, damage, isNamedByUnreadable } = writable();
      if (releasedFiles.length > 0 && damage.length === 0)
        await remove(unusedFiles(content, releasedFiles).filter((file) => !isNamedByUnreadable(file)));
    },

    /** For a device too full to record that they were let go of, where whoever is deleting needs the room. */
    deleteNow(files: string[], history: History) {
      const undoable = filesIn(history);
      services.media.remove(files.filter((file) => !undoable.has(file))).catch(() => undefined);
    },

    /** Reports the files that no record names, and puts the photos without a record into User Images. */
    async findStrays() {
      const { content, releasedFiles, isNoted } = writable();
      const released = new Set(releasedFiles);
      const files = (await services.media.list()).filter((file) => !released.has(file));
      const photos = recordlessPhotos(content.images, files, new Date(services.clock.now()).toISOString());
      const strayFiles = unusedFiles(content, files).filter((file) => !isNoted(file));
      if (strayFiles.length > 0 || Object.keys(photos).length > 0)
        await inTurn(async () =>
          state.setState(({ images }) => ({ strayFiles, images: { ...photos, ...images } })),
        );
    },

    /** Notes files that are about to be written. A later launch deletes those that no edit has named by then. */
    expect: (files: string[]) =>
      inTurn(async () => {
        const store = writable();
        if (files.length > 0) await store.release(files);
      }),

    /** Deletes at once those of the expected files that no record names. Never rejects. */
    drop: (files: string[]) =>
      inTurn(async () => {
        // Until a failed change has been taken back, it may name them.
        await writable().settle();
        return unusedFiles(contentOf(state.getState()), files);
      })
        .then(remove)
        .catch(() => undefined),
  };
}
