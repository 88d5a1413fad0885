import { createStore } from 'zustand/vanilla';

import { withVersion } from '@/rules/drafts/draft';
import type { Core } from '@/store/app-state';
import type { EditContext } from '@/types/content';
import type { Draft } from '@/types/draft';
import type { Story } from '@/types/story';

export type DraftEdit = (story: Story, context: EditContext) => Story;

export interface DraftsState {
  /** The open draft, and any that were kept when the app locked by itself. */
  drafts: Draft[];
  openId: string | null;
  isMicrophoneDenied: boolean;
  /** How loud the microphone is, from 0 to 1. */
  level: number;
}

export const openDraftOf = ({ drafts, openId }: DraftsState) => drafts.find(({ id }) => id === openId);

/** Holds the drafts, apart from the app's state so that a keystroke wakes nothing outside its form. */
export function createDraftShelf({ services }: Core) {
  const store = createStore<DraftsState>(() => ({
    drafts: [],
    openId: null,
    isMicrophoneDenied: false,
    level: 0,
  }));

  const context = (): EditContext => ({
    now: new Date(services.clock.now()).toISOString(),
    newId: services.device.newId,
    reservedSlots: [],
  });

  const update = (id: string | null, change: (draft: Draft) => Partial<Draft>) =>
    store.setState(({ drafts }) => ({
      drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...change(draft) } : draft)),
    }));

  return {
    store,
    context,
    update,
    find: (id: string) => store.getState().drafts.find((draft) => draft.id === id),
    open: () => openDraftOf(store.getState()),
    openId: () => store.getState().openId,

    /** One step of the draft's history, unless it continues the latest step's `run`. */
    change: (id: string | null, edit: DraftEdit, run?: string) =>
      update(id, (draft) => {
        const story = edit(draft.now.story, context());
        return story === draft.now.story ? draft : withVersion(draft, { story }, run);
      }),
  };
}

export type DraftShelf = ReturnType<typeof createDraftShelf>;
