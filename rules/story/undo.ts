import { MAX_UNDO_STEPS } from '@/constants/limits';
import type { Content } from '@/types/content';
import type { Dimming } from '@/types/settings';
import type { Story } from '@/types/story';

import { seated, withSettings, withStory, without } from './story-edits';

export type UndoAction =
  | 'addStory'
  | 'editStory'
  | 'renameStory'
  | 'duplicateStory'
  | 'deleteStory'
  | 'restoreStory'
  | 'editCell'
  | 'visibility'
  | 'addPage'
  | 'deletePage'
  | 'restorePage'
  | 'reorder';

/** One whole action: a story as it was before it (null if it made the story), or the app's dimming. */
export type UndoStep =
  | { action: UndoAction; storyId: string; title: string; before: Story | null }
  | { action: 'appDimming'; before: Dimming };

export const pushStep = (steps: UndoStep[], step: UndoStep) => [...steps, step].slice(-MAX_UNDO_STEPS);

export function stepBetween(
  action: UndoAction | 'appDimming',
  before: Content,
  after: Content,
): UndoStep | null {
  if (action === 'appDimming') {
    const { dimOpacity, dimmedActive } = before.settings;
    return { action, before: { dimOpacity, dimmedActive } };
  }
  const story = Object.values(after.stories).find((each) => each !== before.stories[each.id]);
  if (!story) return null;
  const earlier = before.stories[story.id] ?? null;
  const isNew = action === 'editStory' && !earlier;
  return { action: isNew ? 'addStory' : action, storyId: story.id, title: story.title, before: earlier };
}

export function undoStep(content: Content, step: UndoStep, now: string): Content {
  if (step.action === 'appDimming') return withSettings(content, step.before);
  const { before, storyId } = step;
  if (before) return withStory(content, before.deletedAt ? before : seated(content.stories, before));
  const added = content.stories[storyId];
  // There is no redo, so a story that someone typed goes to the bin rather than nowhere.
  if (added && step.action === 'addStory') return withStory(content, { ...added, deletedAt: now });
  return { ...content, stories: without(content.stories, storyId) };
}

/**
 * Drops each step that would bring back something deleted forever, and with it the earlier steps of
 * the same story, which lie behind it.
 */
export function forgetSteps(steps: UndoStep[], bringsBack: (before: Story) => boolean): UndoStep[] {
  const cutOff = new Set<string>();
  const stays = (step: UndoStep) => {
    if (step.action === 'appDimming') return true;
    if (step.before && bringsBack(step.before)) cutOff.add(step.storyId);
    return !cutOff.has(step.storyId);
  };
  return [...steps].reverse().filter(stays).reverse();
}
