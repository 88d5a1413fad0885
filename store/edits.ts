import { t } from '@/locales';
import { mediaInStories, mediaOf } from '@/rules/story/media';
import {
  addLinkedPage,
  deletePage,
  dropDeletedPage,
  moveCell,
  movePage,
  restorePage,
} from '@/rules/story/page-edits';
import { Refusal } from '@/rules/story/refusal';
import { everyPage } from '@/rules/story/story';
import {
  applyStoryForm,
  duplicateStory,
  patchCells,
  patched,
  seated,
  stampChangedStories,
  storyIn,
  withSettings,
  withStory,
  without,
  type StoryFormValues,
} from '@/rules/story/story-edits';
import {
  forgetSteps,
  pushStep,
  stepBetween,
  undoStep,
  type UndoAction,
  type UndoStep,
} from '@/rules/story/undo';
import type { Content, EditContext } from '@/types/content';
import type { Dimming, Settings } from '@/types/settings';
import type { Cell, Mask, SlotAddress, Story } from '@/types/story';

import type { Core } from './app-state';
import type { Overlays } from './overlays';
import type { Saving } from './saving';

interface Needs extends Core {
  saving: Saving;
  overlays: Overlays;
}

/** Everything an editor can change. Each resolves to whether it was saved. */
export function createEdits({ services, saving: { save }, overlays }: Needs) {
  const undoable = (action: UndoStep['action'], edit: (content: Content, context: EditContext) => Content) =>
    save((before, context) => {
      const edited = edit(before.content, context);
      const step = edited !== before.content && stepBetween(action, before.content, edited);
      if (!step) return before;
      return {
        content: stampChangedStories(before.content, edited, context.now),
        undoSteps: pushStep(before.undoSteps, step),
      };
    });

  const editStory = (
    action: UndoAction,
    storyId: string,
    edit: (story: Story, content: Content, context: EditContext) => Story,
  ) =>
    undoable(action, (content, context) =>
      withStory(content, edit(storyIn(content, storyId), content, context)),
    );

  const forever = (edit: (content: Content) => Content, bringsBack: (before: Story) => boolean) =>
    save(({ content, undoSteps }) => ({
      content: edit(content),
      undoSteps: forgetSteps(undoSteps, bringsBack),
    }));

  async function undo(): Promise<boolean> {
    let undone: UndoStep | undefined;
    const saved = await save((before, { now }) => {
      undone = before.undoSteps.at(-1);
      return undone
        ? { content: undoStep(before.content, undone, now), undoSteps: before.undoSteps.slice(0, -1) }
        : before;
    });
    if (saved && undone)
      overlays.notify(t(`undone.${undone.action}`, { title: 'title' in undone ? undone.title : '' }));
    return saved;
  }

  async function deleteImage(imageId: string): Promise<boolean> {
    const saved = await forever(
      (content) => {
        if (mediaInStories(content).has(imageId)) throw new Refusal('imageInUse');
        return { ...content, images: without(content.images, imageId) };
      },
      (before) => mediaOf(before).includes(imageId),
    );
    // A file that will not go now is swept at the next launch.
    if (saved) await services.media.remove([imageId]).catch(() => undefined);
    return saved;
  }

  return {
    undo,
    deleteImage,
    changeSettings: (patch: Partial<Settings>) =>
      save(({ content, undoSteps }) => ({ content: withSettings(content, patch), undoSteps })),
    changeAppDimming: (patch: Partial<Dimming>) =>
      undoable('appDimming', (content) => withSettings(content, patch)),

    saveStoryForm: (slot: SlotAddress, form: StoryFormValues) =>
      undoable('editStory', (content, context) => applyStoryForm(content, slot, form, context)),
    renameStory: (storyId: string, title: string) =>
      editStory('renameStory', storyId, (story) => patched(story, { title })),
    duplicateStory: (storyId: string) =>
      undoable('duplicateStory', (content, context) => duplicateStory(content, storyId, context)),
    deleteStory: (storyId: string) =>
      editStory('deleteStory', storyId, (story, _content, { now }) => ({ ...story, deletedAt: now })),
    restoreStory: (storyId: string) =>
      editStory('restoreStory', storyId, (story, { stories }) => seated(stories, story)),
    deleteStoryForever: (storyId: string) =>
      forever(
        (content) => ({ ...content, stories: without(content.stories, storyId) }),
        (before) => before.id === storyId,
      ),

    saveCell: (storyId: string, cellId: string, patch: Partial<Cell>) =>
      editStory('editCell', storyId, (story) => patchCells(story, [cellId], patch)),
    maskCells: (storyId: string, cellIds: string[], mask: Partial<Mask>) =>
      editStory('visibility', storyId, (story) => patchCells(story, cellIds, mask)),
    maskSlot: (storyId: string, mask: Partial<Mask>) =>
      editStory('visibility', storyId, (story) => patched<Story>(story, mask)),

    addPage: (storyId: string) => editStory('addPage', storyId, addLinkedPage),
    movePage: (storyId: string, pageId: string, direction: 1 | -1) =>
      editStory('reorder', storyId, (story) => movePage(story, pageId, direction)),
    moveCell: (storyId: string, cellId: string, direction: 1 | -1) =>
      editStory('reorder', storyId, (story) => moveCell(story, cellId, direction)),
    deletePage: (storyId: string, pageId: string) =>
      editStory('deletePage', storyId, (story, _content, context) => deletePage(story, pageId, context)),
    restorePage: (storyId: string, pageId: string) =>
      editStory('restorePage', storyId, (story, content) => restorePage(story, pageId, content)),
    deletePageForever: (storyId: string, pageId: string) =>
      forever(
        (content) => withStory(content, dropDeletedPage(storyIn(content, storyId), pageId)),
        (before) => everyPage(before).some(({ id }) => id === pageId),
      ),
  };
}
