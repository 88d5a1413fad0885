import { MAX_UNDO_STEPS } from '@/constants/limits';
import type { Content, EditContext } from '@/types/content';
import type { Settings } from '@/types/settings';
import type { Story } from '@/types/story';

import { seated, withSettings, withStory, without } from './story-edits';

export type StepAction =
  | 'addStory'
  | 'editStory'
  | 'renameStory'
  | 'moveStory'
  | 'duplicateStory'
  | 'deleteStory'
  | 'restoreStory'
  | 'editCell'
  | 'visibility'
  | 'startPlan'
  | 'planStep'
  | 'endPlan'
  | 'addPage'
  | 'deletePage'
  | 'restorePage'
  | 'reorder'
  | 'import'
  | 'settings'
  | 'scanSetup';

/** Just what a step changed, as it was on one side of it. A null story did not exist. */
interface Snapshot {
  stories: Record<string, Story | null>;
  settings: Partial<Settings>;
}

/** One whole action, in however many stories. */
export interface Step {
  action: StepAction;
  /** The title of the story that the action was about, for its notice. */
  title: string;
  before: Snapshot;
  after: Snapshot;
}

export type Direction = 'undo' | 'redo';

/** The steps that can be taken back, and those that were. The next of each is its last. */
export type History = Record<Direction, Step[]>;

export const NO_HISTORY: History = { undo: [], redo: [] };

function changedKeys<T extends object>(before: T, after: T): (keyof T)[] {
  const keys = Object.keys({ ...before, ...after }) as (keyof T)[];
  return keys.filter((key) => before[key] !== after[key]);
}

export function stepBetween(action: StepAction, title: string, before: Content, after: Content): Step {
  const storyIds = changedKeys(before.stories, after.stories);
  const settingNames = changedKeys(before.settings, after.settings);
  const snapshot = ({ stories, settings }: Content): Snapshot => ({
    stories: Object.fromEntries(storyIds.map((id) => [id, stories[id] ?? null])),
    settings: Object.fromEntries(settingNames.map((name) => [name, settings[name]])),
  });
  return { action, title, before: snapshot(before), after: snapshot(after) };
}

export const withStep = ({ undo }: History, step: Step): History => ({
  undo: [...undo, step].slice(-MAX_UNDO_STEPS),
  redo: [],
});

function withSnapshot(content: Content, { stories, settings }: Snapshot, context: EditContext): Content {
  // The stories all leave their slots first, so that two can swap back.
  const others = { ...content, stories: without(content.stories, ...Object.keys(stories)) };
  const restored = Object.values(stories).reduce<Content>(
    (now, story) =>
      story ? withStory(now, story.deletedAt ? story : seated(now.stories, story, context)) : now,
    others,
  );
  return withSettings(restored, settings);
}

/** Redo ends with the next edit, so a story that someone typed goes to the bin rather than nowhere. */
function undoneSnapshot({ action, before, after }: Step, now: string): Snapshot {
  if (action !== 'addStory') return before;
  const binned = Object.entries(after.stories).map(([id, story]) => [
    id,
    story && { ...story, deletedAt: now },
  ]);
  return { ...before, stories: Object.fromEntries(binned) };
}

/** Undoes or redoes the next step. */
export function travel(
  content: Content,
  { undo, redo }: History,
  direction: Direction,
  context: EditContext,
) {
  const step = (direction === 'undo' ? undo : redo).at(-1);
  if (!step) return { content, history: { undo, redo } };
  return direction === 'undo'
    ? {
        content: withSnapshot(content, undoneSnapshot(step, context.now), context),
        history: { undo: undo.slice(0, -1), redo: [...redo, step] },
      }
    : {
        content: withSnapshot(content, step.after, context),
        history: { undo: [...undo, step], redo: redo.slice(0, -1) },
      };
}

/**
 * After a Delete forever: drops Redo, each step that holds what was deleted, and with it the earlier
 * steps of the same stories, which lie behind it.
 */
export function forgetSteps({ undo }: History, holdsDeleted: (story: Story) => boolean): History {
  const cutOff = new Set<string>();
  const stays = ({ before, after }: Step) => {
    const storyIds = Object.keys(before.stories);
    const versions = [...Object.values(before.stories), ...Object.values(after.stories)];
    const goes =
      storyIds.some((id) => cutOff.has(id)) || versions.some((story) => story && holdsDeleted(story));
    if (goes) for (const id of storyIds) cutOff.add(id);
    return !goes;
  };
  return { undo: [...undo].reverse().filter(stays).reverse(), redo: [] };
}
