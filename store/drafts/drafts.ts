import { t } from '@/locales';
import {
  cellAfter,
  draftFrom,
  holdsWork,
  isBusy,
  isOnSidePage,
  sidePageHoldsWork,
  travelled,
  withSidePage,
  withoutSidePage,
} from '@/rules/drafts/draft';
import { patchItem } from '@/rules/drafts/items';
import type { Direction } from '@/rules/story/history';
import { findCell } from '@/rules/story/story';
import type { Activity } from '@/store/activity';
import { watch, type Core } from '@/store/app-state';
import type { Edits } from '@/store/edits';
import type { Media } from '@/store/media';
import type { Overlays } from '@/store/overlays';
import type { Player } from '@/store/player';
import type { Voice } from '@/store/voice';
import type { createWords } from '@/store/words';
import type { Draft, ItemParts, TextField } from '@/types/draft';
import type { Story } from '@/types/story';

import { createDraftLifetime } from './draft-lifetime';
import { createDraftPhotos } from './draft-photos';
import { createDraftRecording } from './draft-recording';
import { createDraftSaving } from './draft-saving';
import { createDraftShelf, type DraftEdit } from './draft-shelf';

interface Needs extends Core {
  activity: Activity;
  edits: Edits;
  media: Media;
  overlays: Overlays;
  player: Player;
  voice: Voice;
  words: ReturnType<typeof createWords>;
}

/** Owns whatever a form has not saved: its changes, its files, its picked words and what is under way. */
export function createDrafts(needs: Needs) {
  const { state, navigator, overlays, player, words, activity } = needs;
  const shelf = createDraftShelf(needs);
  const photos = createDraftPhotos({ ...needs, shelf });
  const recording = createDraftRecording({ ...needs, shelf });
  const parts = { ...needs, shelf, photos, recording };
  const { save, isSaving, checkTexts } = createDraftSaving(parts);
  const { open, putAside, drop, releaseFiles } = createDraftLifetime({ ...parts, isSaving });
  const updateOpen = (change: (draft: Draft) => Partial<Draft>) => shelf.update(shelf.openId(), change);
  const set = (itemId: string, patch: Partial<ItemParts>, run?: string) =>
    shelf.change(shelf.openId(), (story) => patchItem(story, itemId, patch), run);
  const travel = (direction: Direction) =>
    updateOpen((draft) => (isBusy(draft) ? draft : travelled(draft, direction)));

  /** The form goes in the same moment as its draft, so it is not drawn again. */
  const saveAndClose = ({ id }: Draft, go: (saved: Story) => void) =>
    save(id, (saved) => {
      const isStillOpen = shelf.openId() === id;
      drop(id);
      if (isStillOpen) go(saved);
    });

  /** The player under the Cell Editor follows it, so that the editor returns to where they had got to. */
  function turnPlayerTo(cellId: string) {
    const position = (player.currentView()?.cells.findIndex(({ id }) => id === cellId) ?? -1) + 1;
    if (position > 0) void player.dispatch({ type: 'show', position, by: 'editor' });
  }

  /** Saves the new side page with the link to it, and returns to the cell that holds the link. */
  const saveSidePage = ({ id, form, now }: Draft) =>
    save(id, (saved) => {
      shelf.update(id, () =>
        draftFrom(id, form, { base: saved, story: saved, trail: now.trail.slice(0, -1) }),
      );
      releaseFiles(id);
      overlays.notify(t('cellEditor.sidePageSaved'));
    });

  const askBeforeLeaving = (draft: Draft, onConfirm: () => void, onDiscard: () => void) =>
    overlays.ask({
      title: t('draft.leaveTitle'),
      detail: t(
        draft.take ? 'draft.leaveRecording' : draft.photos ? 'draft.leavePhoto' : 'draft.leaveDetail',
      ),
      confirmLabel: t('common.save'),
      cancelLabel: t('draft.keepEditing'),
      onConfirm,
      onDiscard,
    });

  /** Runs `go` once the open draft, if there is one, has been saved or discarded. */
  function leave(go: () => void) {
    const opened = shelf.open();
    if (!opened) return go();
    let draft = opened;
    while (isOnSidePage(draft) && !sidePageHoldsWork(draft)) draft = withoutSidePage(draft);
    function discard() {
      drop(draft.id);
      go();
    }
    function saveFirst() {
      if (draft !== opened) updateOpen(() => draft);
      void saveAndClose(draft, () => go());
    }
    if (holdsWork(draft)) askBeforeLeaving(draft, saveFirst, discard);
    else discard();
  }

  // Record all starts each take by itself, so the one that is cut short may hold only silence.
  async function askAboutLastTake() {
    const draft = shelf.open();
    const found = draft?.take && findCell(draft.now.story, draft.take.itemId);
    if (!found || !(await recording.stopUnasked()) || shelf.openId() !== draft.id) return;
    const { id, audio: earlier } = found.cell;
    const cutShort = findCell((shelf.open() ?? draft).now.story, id)?.cell.audio ?? null;
    // A question that is closed unanswered must not cost a whole recording.
    if (earlier) set(id, { audio: earlier });
    overlays.ask({
      title: t('recordAll.keepTitle', { position: found.position }),
      detail: t('recordAll.keepDetail'),
      confirmLabel: t('recordAll.keep'),
      cancelLabel: null,
      onConfirm: () => set(id, { audio: cutShort }),
      onDiscard: () => set(id, { audio: earlier }),
    });
  }
  watch(
    state,
    ({ sheet }) => sheet?.kind === 'record-all',
    (isOpen) => isOpen || void askAboutLastTake(),
  );

  return {
    store: shelf.store,
    photos,
    recording,
    open,
    putAside,
    leave,
    current: shelf.open,
    hasAny: () => shelf.store.getState().drafts.some(holdsWork),
    change: (edit: DraftEdit) => shelf.change(shelf.openId(), edit),
    set,
    /** Typing on in the same field is one step. */
    type: ({ itemId, name }: TextField, text: string) => set(itemId, { [name]: text }, `${itemId}/${name}`),
    undo: () => travel('undo'),
    redo: () => travel('redo'),

    /** The cell is checked first, since it is saved with the page and is out of sight by then. */
    addSidePage() {
      const draft = shelf.open();
      if (draft && checkTexts(draft)) updateOpen(() => withSidePage(draft, shelf.context()));
    },

    pickWord(word: string) {
      updateOpen(({ pickedWords }) => ({ pickedWords: [...pickedWords, word] }));
      activity.record({ type: 'word', text: word });
      void words.learnPick(word);
    },

    /** Back leaves a new side page for the cell that it was made from, and any other form altogether. */
    back(go: () => void) {
      const draft = shelf.open();
      if (!draft || !isOnSidePage(draft)) return leave(go);
      function discard() {
        void recording.cancel();
        updateOpen(withoutSidePage);
      }
      if (sidePageHoldsWork(draft)) askBeforeLeaving(draft, () => void saveSidePage(draft), discard);
      else discard();
    },

    async save() {
      const draft = shelf.open();
      if (!draft) return;
      if (isOnSidePage(draft)) return saveSidePage(draft);
      await saveAndClose(draft, (saved) => {
        navigator.back();
        if (draft.form.name === 'StoryForm') player.show(saved.id);
      });
    },

    /** `go` is given the next cell, or nothing where a new page comes next. */
    async saveAndNext(go: (cellId: string | undefined) => void) {
      const draft = shelf.open();
      if (!draft) return;
      await saveAndClose(draft, (saved) => {
        const [cellId = ''] = draft.now.trail;
        const nextId = cellAfter(saved, cellId)?.id;
        turnPlayerTo(nextId ?? cellId);
        go(nextId);
      });
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
