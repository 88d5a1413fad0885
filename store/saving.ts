import { t } from '@/locales';
import { masksChanged } from '@/rules/visibility/masking';
import { unusedFiles } from '@/rules/story/media';
import { changedRecords, contentFrom } from '@/rules/storage/records';
import { Refusal } from '@/rules/story/refusal';
import type { History } from '@/rules/story/history';
import { createQueue } from '@/services/queue';
import { openRecordStore, type RecordStore } from '@/services/record-store';
import type { Content, EditContext } from '@/types/content';

import { contentOf, type Core } from './app-state';
import type { Media } from './media';
import type { Overlays } from './overlays';

export interface Change {
  content: Content;
  history: History;
}

interface Needs extends Core {
  overlays: Overlays;
  media: Media;
}

/** The one way that content changes: a pure function, then storage, and only then the screen. */
export function createSaving({ state, services, overlays, media }: Needs) {
  const inTurn = createQueue();
  let records: RecordStore | undefined;

  async function apply(change: (before: Change, context: EditContext) => Change): Promise<Content | null> {
    const store = records;
    if (!store || store.isNewer) {
      overlays.warn(t('storage.newerFormat'));
      return null;
    }
    const before = contentOf(state.getState());
    const context = {
      now: new Date(services.clock.now()).toISOString(),
      newId: services.device.newId,
      reservedSlots: [],
    };
    const next = change({ content: before, history: state.getState().history }, context);
    if (next.content === before) {
      state.setState({ history: next.history });
      return before;
    }
    const commit = (content: Content) => store.commit(changedRecords(before, content));
    // An earlier failure is taken back before any file is touched, since it may refer to the same files.
    const saved = await store
      .settle()
      .then(() => media.commitWithFiles(next.content, commit))
      .catch(() => null);
    if (!saved) {
      overlays.warn(t('storage.full'));
      return null;
    }
    state.setState(({ showEverything }) => ({
      ...saved,
      history: next.history,
      showEverything: showEverything && !masksChanged(before.stories, saved.stories),
    }));
    return saved;
  }

  return {
    async open(): Promise<RecordStore> {
      records = await openRecordStore(services.store);
      state.setState({
        ...contentFrom(records.records),
        unreadableRecords: records.unreadable,
        isNewerFormat: records.isNewer,
      });
      return records;
    },

    /** Gives the content as it was saved, or null when nothing could be, which a notice has then explained. */
    save: (change: (before: Change, context: EditContext) => Change): Promise<Content | null> =>
      inTurn(() => apply(change)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        overlays.warn(t(`refusal.${error.reason}`));
        return null;
      }),

    /** Only at launch, when no undo step can refer to a file, and only if every record could be read. */
    sweepMedia: () =>
      inTurn(async () => {
        if (!records || records.isNewer || records.unreadable > 0) return;
        const unused = unusedFiles(contentOf(state.getState()), await services.media.list());
        if (unused.length > 0) await services.media.remove(unused);
      }),
  };
}

export type Saving = ReturnType<typeof createSaving>;
