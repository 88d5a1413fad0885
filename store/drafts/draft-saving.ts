import { t } from '@/locales';
import { applied } from '@/rules/drafts/applying';
import { isBusy, isEmptyPage, stepActionOf, unsavedRest } from '@/rules/drafts/draft';
import { rewrittenFields, textIn } from '@/rules/drafts/items';
import { firstProblem } from '@/rules/drafts/text-errors';
import type { Edits } from '@/store/edits';
import type { Overlays } from '@/store/overlays';
import type { createWords } from '@/store/words';
import type { Draft } from '@/types/draft';
import type { Story } from '@/types/story';

import type { DraftPhotos } from './draft-photos';
import type { DraftRecording } from './draft-recording';
import { openDraftOf, type DraftShelf } from './draft-shelf';

const TASK = 'draft';

interface Needs {
  shelf: DraftShelf;
  photos: DraftPhotos;
  recording: DraftRecording;
  edits: Edits;
  overlays: Overlays;
  words: ReturnType<typeof createWords>;
}

/** Turns a draft into one saved edit. */
export function createDraftSaving({ shelf, photos, recording, edits, overlays, words }: Needs) {
  /** What follows each draft's save that is under way. A second request replaces it, and saves nothing twice. */
  const sequels = new Map<string, (saved: Story) => void>();

  // A refusal is about the draft as it was then, so it goes when the draft changes or closes.
  shelf.store.subscribe((now, before) => {
    if (openDraftOf(now)?.now !== openDraftOf(before)?.now) overlays.succeeded(TASK);
  });

  function checkTexts({ id, now }: Draft): boolean {
    const problem = firstProblem(now);
    if (!problem) return true;
    shelf.update(id, () => ({ problem }));
    overlays.warn(problem.text, TASK);
    return false;
  }

  function isReady(draft: Draft): boolean {
    if (!isEmptyPage(draft.now)) return checkTexts(draft);
    overlays.warn(t('refusal.blankPage'), TASK);
    return false;
  }

  function commit({ form, now }: Draft): Promise<Story | null> {
    if (form.name === 'StoryForm' && !form.params.storyId) {
      return edits.addStory(form.params, ({ id, createdAt }, context) => ({
        ...applied(now, now.base, context),
        id,
        createdAt,
      }));
    }
    return edits.editStory(stepActionOf(now), now.base.id, (saved, context) => applied(now, saved, context));
  }

  function learnWords({ now, pickedWords }: Draft) {
    const fields = rewrittenFields(now);
    const textOf = (story: Story) => fields.map((field) => textIn(story, field)).join('\n');
    void words.learnSaved(textOf(now.base), textOf(now.story), pickedWords);
  }

  /** The form stays open while it is written, so whatever it gains meanwhile is written next. */
  async function writeAll(draftId: string): Promise<Story | null> {
    if (shelf.find(draftId)?.take) await recording.stop();
    while (shelf.find(draftId)?.photos) await photos.settled();
    const written = shelf.find(draftId);
    const saved = written && isReady(written) && (await commit(written));
    if (!saved) return null;
    learnWords(written);
    const latest = shelf.find(draftId);
    if (!latest || (latest.now === written.now && !isBusy(latest))) return saved;
    shelf.update(draftId, () => unsavedRest(latest, written, saved));
    return writeAll(draftId);
  }

  return {
    checkTexts,
    isSaving: (draftId: string) => sequels.has(draftId),

    /** Waits for what is under way. If nothing is saved, a notice says why and the draft stays as it is. */
    async save(draftId: string, sequel: (saved: Story) => void) {
      const isUnderWay = sequels.has(draftId);
      sequels.set(draftId, sequel);
      if (isUnderWay) return;
      try {
        const saved = await writeAll(draftId);
        if (saved) sequels.get(draftId)?.(saved);
      } finally {
        sequels.delete(draftId);
      }
    },
  };
}
