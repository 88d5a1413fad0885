import { t } from '@/locales';
import { NewerFormat, causeOf } from '@/rules/storage/failure';
import { filesLetGo } from '@/rules/storage/files';
import type { History } from '@/rules/story/history';
import { Refusal } from '@/rules/story/refusal';
import { openContentStore, type ContentStore } from '@/services/content-store';
import { createQueue } from '@/services/queue';
import type { Content, EditContext } from '@/types/content';

import { contentOf, type Core } from './app-state';
import type { Media } from './media';
import type { Overlays } from './overlays';
import { createSavedFiles } from './saved-files';
import { HEALTHY_STORAGE } from './storage-health';

export interface Change {
  content: Content;
  history: History;
}

interface Needs extends Core {
  overlays: Overlays;
  media: Media;
}

const TASK = 'save';

/** The one way that content changes: a pure function, then storage, and only then the screen. */
export function createSaving({ state, services, overlays, media }: Needs) {
  const inTurn = createQueue();
  const files = createSavedFiles({ state, services, inTurn, writable });
  let stored: ContentStore | undefined;

  function writable(): ContentStore {
    if (!stored || stored.isNewer) throw new NewerFormat();
    return stored;
  }

  function explain(error: unknown) {
    overlays.warn(t(`storage.${causeOf(error)}`), TASK);
    return null;
  }

  async function commit(before: Content, { content, history }: Change): Promise<Content> {
    const store = writable();
    try {
      // An earlier failure is taken back before any file is touched, since it may refer to the same files.
      await store.settle();
      return await media.commitWithFiles(content, (complete) => store.commit(before, complete));
    } catch (error) {
      if (causeOf(error) !== 'full' || !(await store.erase(before, content))) throw error;
      files.deleteNow(filesLetGo(before, content), history);
      return content;
    }
  }

  async function apply(change: (before: Change, context: EditContext) => Change): Promise<Content | null> {
    const { history, unreadableSlots } = state.getState();
    const before = contentOf(state.getState());
    const now = new Date(services.clock.now()).toISOString();
    const context = { now, newId: services.device.newId, reservedSlots: unreadableSlots };
    const next = change({ content: before, history }, context);
    if (next.content === before) {
      state.setState({ history: next.history });
      return before;
    }
    const saved = await commit(before, next).catch(explain);
    if (!saved) return null;
    overlays.succeeded(TASK);
    state.setState({ ...saved, history: next.history });
    return saved;
  }

  return {
    async open(): Promise<Pick<ContentStore, 'isNew'>> {
      stored = await openContentStore(services);
      const { content, damage, wasRestored, isNewer } = stored;
      state.setState({
        ...content,
        unreadableRecords: isNewer ? 0 : damage.length,
        unreadableSlots: damage.flatMap(({ slot }) => slot ?? []),
        wasRestored,
        isNewerFormat: isNewer,
      });
      return stored;
    },

    /** Gives the content as it was saved, or null when nothing could be, which a notice has then explained. */
    save: (change: (before: Change, context: EditContext) => Change): Promise<Content | null> =>
      inTurn(() => apply(change)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        overlays.warn(t(`refusal.${error.reason}`), TASK);
        return null;
      }),

    /** Once, just after launch. No save waits for the part of it that touches files. */
    async tidyUp() {
      if (!stored || stored.isNewer) return;
      stored.updateSpare();
      await Promise.allSettled([inTurn(stored.settle), files.deleteReleased(), files.findStrays()]);
    },

    expectFiles: files.expect,
    dropFiles: files.drop,

    /** An editor has seen what launch found. Nothing is deleted, but it is no longer reported and holds no slot. */
    acknowledgeHealth: () =>
      inTurn(async () => {
        const store = writable();
        await store.note([...store.damage.map(({ id }) => id), ...state.getState().strayFiles]);
        state.setState(HEALTHY_STORAGE);
      }).catch(explain),
  };
}

export type Saving = ReturnType<typeof createSaving>;
