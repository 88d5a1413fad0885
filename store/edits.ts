import { deletePage, dropBinnedPage, restorePage } from '@/rules/story/bin';
import { forgetSteps, stepBetween, withStep, type StepAction } from '@/rules/story/history';
import { mediaInStories, mediaOf } from '@/rules/story/media';
import { joinLine, moveCell, movePage } from '@/rules/story/page-edits';
import { Refusal } from '@/rules/story/refusal';
import { blankStory, everyCell, liveStory } from '@/rules/story/story';
import {
  copyOfStory,
  moveStory,
  patched,
  seated,
  storyIn,
  withFirstCover,
  withSettings,
  withStory,
  without,
} from '@/rules/story/story-edits';
import { followPlan } from '@/rules/visibility/plans';
import type { Content, EditContext } from '@/types/content';
import type { Settings } from '@/types/settings';
import type { SlotAddress, Story } from '@/types/story';

import type { Core } from './app-state';
import type { Saving } from './saving';

type StoryEdit = (story: Story, context: EditContext) => Story;

interface Needs extends Core {
  saving: Saving;
}

/** What every change to a story brings with it. */
function completed(before: Story, after: Story, { now }: EditContext): Story {
  return after === before ? before : { ...withFirstCover(before, followPlan(before, after)), updatedAt: now };
}

/** Everything an editor can change. Each resolves to what it saved, or to null after a notice. */
export function createEdits({ state, services, saving: { save } }: Needs) {
  /** One undo step, over any stories and settings. */
  const change = (
    action: StepAction,
    edit: (content: Content, context: EditContext) => { content: Content; title?: string },
  ) =>
    save((before, context) => {
      const { content, title = '' } = edit(before.content, context);
      if (content === before.content) return before;
      return {
        content,
        history: withStep(before.history, stepBetween(action, title, before.content, content)),
      };
    });

  async function putStory(action: StepAction, make: (content: Content, context: EditContext) => Story) {
    let storyId = '';
    const saved = await change(action, (content, context) => {
      const story = make(content, context);
      storyId = story.id;
      return { content: withStory(content, story), title: story.title };
    });
    return saved && storyIn(saved, storyId);
  }

  const editStory = (action: StepAction, storyId: string, edit: StoryEdit) =>
    putStory(action, ({ stories }, context) => {
      const story = liveStory(stories, storyId);
      if (!story) throw new Refusal(action === 'restorePage' ? 'storyInBin' : 'gone');
      return completed(story, edit(story, context), context);
    });

  const forever = (edit: (content: Content) => Content, holdsDeleted: (story: Story) => boolean) =>
    save(({ content, history }) => ({ content: edit(content), history: forgetSteps(history, holdsDeleted) }));

  async function deleteImage(imageId: string) {
    const saved = await forever(
      (content) => {
        if (mediaInStories(content).has(imageId)) throw new Refusal('imageInUse');
        return { ...content, images: without(content.images, imageId) };
      },
      (story) => mediaOf(story).includes(imageId),
    );
    // A file that will not go now is swept at the next launch.
    if (saved) await services.media.remove([imageId]).catch(() => undefined);
    return saved;
  }

  function deletePageForever(storyId: string, pageId: string) {
    const page = state.getState().stories[storyId]?.binnedPages.find(({ id }) => id === pageId);
    const cellIds = new Set(page?.cells.map(({ id }) => id));
    return forever(
      (content) => withStory(content, dropBinnedPage(storyIn(content, storyId), pageId)),
      (story) => story.id === storyId && everyCell(story).some(({ id }) => cellIds.has(id)),
    );
  }

  return {
    change,
    editStory,
    deleteImage,
    deletePageForever,
    changeSettings: (patch: Partial<Settings>) =>
      change(state.getState().screen.name === 'ScanSetup' ? 'scanSetup' : 'settings', (content) => ({
        content: withSettings(content, patch),
      })),
    changePhrase: (index: number, text: string) =>
      change('settings', (content) => {
        const phrases: Settings['phrases'] = [...content.settings.phrases];
        phrases[index] = text;
        return { content: withSettings(content, { phrases }) };
      }),

    /** `fill` is given a blank story. If the slot has been taken meanwhile, the first free one is used. */
    addStory: (slot: SlotAddress, fill: StoryEdit) =>
      putStory('addStory', ({ stories }, context) => {
        const blank = blankStory(slot, context);
        return seated(stories, completed(blank, fill(blank, context), context), context);
      }),
    renameStory: (storyId: string, title: string, sound?: Pick<Story, 'audio' | 'spokenText'>) =>
      editStory('renameStory', storyId, (story) => patched(story, { title, ...sound })),
    moveStory: (storyId: string, to: SlotAddress) =>
      change('moveStory', (content, context) => ({
        content: moveStory(content, storyId, to, context),
        title: storyIn(content, storyId).title,
      })),
    duplicateStory: (storyId: string) =>
      putStory('duplicateStory', (content, context) =>
        seated(content.stories, copyOfStory(storyIn(content, storyId), context), context),
      ),
    deleteStory: (storyId: string) =>
      editStory('deleteStory', storyId, (story, { now }) => ({ ...story, deletedAt: now })),
    restoreStory: (storyId: string) =>
      putStory('restoreStory', (content, context) =>
        seated(content.stories, storyIn(content, storyId), context),
      ),
    deleteStoryForever: (storyId: string) =>
      forever(
        (content) => ({ ...content, stories: without(content.stories, storyId) }),
        (story) => story.id === storyId,
      ),

    // A live page is named by any of its cells, and a binned one by its own id.
    movePage: (storyId: string, cellId: string, direction: 1 | -1) =>
      editStory('reorder', storyId, (story, context) => movePage(story, cellId, direction, context)),
    moveCell: (storyId: string, cellId: string, direction: 1 | -1) =>
      editStory('reorder', storyId, (story) => moveCell(story, cellId, direction)),
    joinLine: (storyId: string, cellId: string) =>
      editStory('reorder', storyId, (story, context) => joinLine(story, cellId, context)),
    deletePage: (storyId: string, cellId: string) =>
      editStory('deletePage', storyId, (story, context) => deletePage(story, cellId, context)),
    restorePage: (storyId: string, pageId: string) =>
      editStory('restorePage', storyId, (story, context) => restorePage(story, pageId, context)),
  };
}

export type Edits = ReturnType<typeof createEdits>;
