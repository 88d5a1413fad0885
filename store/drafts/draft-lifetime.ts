import { t } from '@/locales';
import { caughtUp, formKey, holdsWork, newDraft } from '@/rules/drafts/draft';
import { tidyText } from '@/rules/words/text';
import { watch, type Core } from '@/store/app-state';
import type { Media } from '@/store/media';
import type { Overlays } from '@/store/overlays';
import type { FormScreen } from '@/types/draft';

import type { DraftPhotos } from './draft-photos';
import type { DraftRecording } from './draft-recording';
import type { DraftShelf } from './draft-shelf';

interface Needs extends Core {
  shelf: DraftShelf;
  photos: DraftPhotos;
  recording: DraftRecording;
  media: Media;
  overlays: Overlays;
  isSaving(draftId: string): boolean;
}

/** When a draft begins, is put aside, comes back and ends. */
export function createDraftLifetime(needs: Needs) {
  const { state, navigator, shelf, photos, recording, media, overlays, isSaving } = needs;
  const { store } = shelf;

  function releaseFiles(draftId: string) {
    media.discardAttachments(draftId);
    photos.forgetTurns();
  }

  function drop(draftId: string) {
    const wasOpen = shelf.openId() === draftId;
    if (shelf.find(draftId)?.take) void recording.cancel();
    store.setState(({ drafts, openId }) => ({
      drafts: drafts.filter(({ id }) => id !== draftId),
      openId: wasOpen ? null : openId,
    }));
    releaseFiles(draftId);
    if (wasOpen) state.setState({ sheet: null, question: null });
  }

  /** For a form that went without being asked: the app locked by itself, or a screen crashed. */
  function putAside(draftId: string | null) {
    const draft = shelf.open();
    if (draft?.id !== draftId) return;
    if (!holdsWork(draft)) return drop(draftId);
    store.setState({ openId: null });
    void recording.stop();
  }

  const keptDrafts = () =>
    store.getState().drafts.flatMap((draft) => caughtUp(draft, state.getState().stories) ?? []);

  /** Takes up the draft that was kept for this form, or begins one. Null when its story or cell is gone. */
  function open(form: FormScreen): string | null {
    putAside(shelf.openId());
    const kept = keptDrafts().find((each) => formKey(each.form) === formKey(form));
    const draft = kept ?? newDraft(form, state.getState().stories, shelf.context());
    if (!draft) return null;
    store.setState(({ drafts }) => ({
      drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
      openId: draft.id,
    }));
    if (kept && holdsWork(kept)) overlays.notify(t('draft.resumed'));
    // An unlock can lead straight to a form, and the offer of a kept draft must not open a second one.
    if (state.getState().question) overlays.closeTop();
    return draft.id;
  }

  function offerKeptDraft() {
    const draft = keptDrafts().findLast(holdsWork);
    if (!draft) return;
    const title = draft.now.base.title || tidyText(draft.now.story.title);
    overlays.ask({
      title: t('draft.keptTitle'),
      detail: title ? t('draft.keptDetail', { title }) : t('draft.keptUntitled'),
      confirmLabel: t('draft.resume'),
      cancelLabel: t('draft.notNow'),
      onConfirm: () => navigator.push(draft.form),
      onDiscard: () => drop(draft.id),
    });
  }

  watch(
    state,
    ({ editing }) => editing,
    (editing) => (editing ? offerKeptDraft() : putAside(shelf.openId())),
  );

  // Undo and Redo in a form reach saved edits too, and one of those may have made its story.
  watch(
    state,
    ({ stories }) => [stories] as const,
    ([stories]) => {
      const draft = shelf.open();
      if (!draft || isSaving(draft.id)) return;
      const current = caughtUp(draft, stories);
      if (current) return shelf.update(draft.id, () => current);
      drop(draft.id);
      navigator.back();
    },
  );

  return { open, putAside, drop, releaseFiles };
}
