import type { Direction, StepAction } from '@/rules/story/history';
import { mediaOf } from '@/rules/story/media';
import { newCellAt, withWholePages } from '@/rules/story/page-edits';
import { blankCell, blankStory, findCell, liveStory } from '@/rules/story/story';
import { patchCells } from '@/rules/story/story-edits';
import type { EditContext } from '@/types/content';
import type { Draft, FormScreen, Version } from '@/types/draft';
import type { Stories, Story } from '@/types/story';

import { hasChanges, isEmpty, tidied } from './applying';
import { merged } from './merge';

/** The same for every opening of a form on the same story, cell or empty slot. */
export const formKey = (form: FormScreen) =>
  form.name === 'CellEditor'
    ? `${form.params.storyId}/${form.params.cellId ?? 'new page'}`
    : (form.params.storyId ?? `${form.params.style}/${form.params.slotIndex}`);

function firstVersion(form: FormScreen, stories: Stories, context: EditContext): Version | undefined {
  if (form.name === 'StoryForm') {
    const { storyId } = form.params;
    const base = storyId ? liveStory(stories, storyId) : blankStory(form.params, context);
    return base && { base, story: base, trail: [] };
  }
  const { storyId, cellId } = form.params;
  const base = liveStory(stories, storyId);
  if (!base) return undefined;
  if (cellId) return findCell(base, cellId) && { base, story: base, trail: [cellId] };
  const { line } = withWholePages(base, context);
  const cell = newCellAt(line, line.length, context.newId());
  return { base, story: { ...base, line: [...line, cell] }, trail: [cell.id] };
}

export const draftFrom = (id: string, form: FormScreen, now: Version): Draft => ({
  id,
  form,
  now,
  undo: [],
  redo: [],
  run: null,
  pickedWords: [],
  photos: null,
  take: null,
  problem: null,
});

/** Undefined when what the form is about has been deleted. */
export function newDraft(form: FormScreen, stories: Stories, context: EditContext): Draft | undefined {
  const version = firstVersion(form, stories, context);
  return version && draftFrom(context.newId(), form, version);
}

const rebased = (version: Version, saved: Story): Version =>
  version.base === saved
    ? version
    : { ...version, base: saved, story: merged(version.base, version.story, saved) };

/** The draft laid over its story as it is saved now. Undefined when what it is about has been deleted. */
export function caughtUp(draft: Draft, stories: Stories): Draft | undefined {
  const { storyId } = draft.form.params;
  const saved = storyId ? liveStory(stories, storyId) : draft.now.base;
  if (!saved || saved === draft.now.base) return saved && draft;
  const now = rebased(draft.now, saved);
  return now.trail.every((id) => findCell(now.story, id)) ? { ...draft, now } : undefined;
}

/** What is left of a draft that went on changing while `written`, an earlier state of it, was being saved. */
export function unsavedRest(draft: Draft, written: Draft, saved: Story): Draft {
  const { id, form, now, photos, take, pickedWords } = draft;
  const story = merged(tidied(written.now), now.story, saved);
  const savedForm =
    form.name === 'StoryForm' ? { ...form, params: { ...form.params, storyId: saved.id } } : form;
  return {
    ...draftFrom(id, savedForm, { ...now, base: saved, story }),
    photos,
    take,
    pickedWords: pickedWords.slice(written.pickedWords.length),
  };
}

export function withVersion(draft: Draft, change: Partial<Version>, run: string | null = null): Draft {
  const undo = run !== null && run === draft.run ? draft.undo : [...draft.undo, draft.now];
  return { ...draft, now: { ...draft.now, ...change }, undo, redo: [], run };
}

export function travelled(draft: Draft, direction: Direction): Draft {
  const version = draft[direction].at(-1);
  if (!version) return draft;
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  return {
    ...draft,
    now: rebased(version, draft.now.base),
    [direction]: draft[direction].slice(0, -1),
    [opposite]: [...draft[opposite], draft.now],
    run: null,
  };
}

export const isBusy = ({ photos, take }: Draft) => photos !== null || take !== null;
export const holdsWork = (draft: Draft) => isBusy(draft) || hasChanges(draft.now);

/** The files that any step of a draft refers to. */
export const mediaInDraft = ({ undo, now, redo }: Draft) =>
  [...undo, now, ...redo].flatMap(({ story }) => mediaOf(story));

/** The cell that the Cell Editor shows. */
export const openCell = ({ story, trail }: Version) => findCell(story, trail.at(-1) ?? '');

export const isNewPage = ({ base, trail }: Version) =>
  trail.length > 0 && !findCell(base, trail.at(-1) ?? '');

export function isEmptyPage(version: Version): boolean {
  const cell = openCell(version)?.cell;
  return !!cell && isNewPage(version) && isEmpty(cell);
}

export const stepActionOf = (version: Version): StepAction =>
  version.trail.length === 0 ? 'editStory' : isNewPage(version) ? 'addPage' : 'editCell';

/** Links the open cell to a new side page and opens that, so that the two are saved or dropped together. */
export function withSidePage(draft: Draft, { newId }: EditContext): Draft {
  const { story, trail } = draft.now;
  const cell = blankCell(newId());
  const linked = patchCells(story, trail.slice(-1), { linkCellId: cell.id });
  // It gets its order when it is saved.
  const sidePages = [...linked.sidePages, { id: cell.id, order: -1, cells: [cell] }];
  return withVersion(draft, { story: { ...linked, sidePages }, trail: [...trail, cell.id] });
}

export const isOnSidePage = ({ now }: Draft) => now.trail.length > 1;

/** Back at the cell from which the open side page was made, with the draft as it was then. */
export function withoutSidePage(draft: Draft): Draft {
  const { base, trail } = draft.now;
  const at = draft.undo.findLastIndex((version) => version.trail.length < trail.length);
  const earlier = draft.undo[at] ?? { base, story: base, trail: trail.slice(0, -1) };
  const undo = draft.undo.slice(0, Math.max(at, 0));
  return { ...draft, now: rebased(earlier, base), undo, redo: [], run: null };
}

/** Whether anything would be lost with the open side page. */
export function sidePageHoldsWork(draft: Draft): boolean {
  return isBusy(draft) || (isNewPage(draft.now) ? !isEmptyPage(draft.now) : hasChanges(draft.now));
}

/** For "Save and next". Undefined after the last cell of the line or of a side page. */
export function cellAfter(story: Story, cellId: string) {
  const found = findCell(story, cellId);
  return found && (found.sidePage?.cells ?? story.line)[found.position];
}
