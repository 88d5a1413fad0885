import type { CurrentScreen } from '@/types/navigation';
import type { Story } from '@/types/story';

import type { Step } from './history';
import { liveCells } from './story';

/** The story as it was before and after a step that changed nothing else. */
function onlyStory({ before, after }: Step, storyId: string | undefined) {
  const [id, ...others] = Object.keys(before.stories);
  if (id === undefined || id !== storyId || others.length > 0 || Object.keys(before.settings).length > 0)
    return undefined;
  return { before: before.stories[id], after: after.stories[id] };
}

function changesOnlyCell(before: Story, after: Story, cellId: string): boolean {
  const earlier = liveCells(before);
  const later = liveCells(after);
  const changed = later.filter((cell, index) => cell !== earlier[index]);
  return earlier.length === later.length && changed.length === 1 && changed[0]?.id === cellId;
}

/**
 * Whether a screen shows what a step changed: Undo and Redo never change what is out of sight.
 * `storyInView` is the story of the open sheet, or else of the player.
 */
export function isInSight(step: Step, screen: CurrentScreen, storyInView: string | undefined): boolean {
  switch (screen.name) {
    case 'Library':
    case 'HomeGrid':
    case 'RestoreBin':
      return storyInView === undefined || !!onlyStory(step, storyInView);
    case 'Player':
      return !!onlyStory(step, storyInView);
    case 'PageManager':
    case 'StoryForm':
      return !!onlyStory(step, screen.params.storyId);
    case 'CellEditor': {
      const { storyId, cellId } = screen.params;
      const { before, after } = onlyStory(step, storyId) ?? {};
      const editsCells = ['editCell', 'editStory', 'visibility'].includes(step.action);
      if (!editsCells || !before || !after || !cellId) return false;
      return before.title === after.title && changesOnlyCell(before, after, cellId);
    }
    case 'Settings':
      return step.action === 'settings' || step.action === 'scanSetup';
    case 'ScanSetup':
      return step.action === 'scanSetup';
    case 'Progress':
      return 'tracking' in step.before.settings && step.action === 'settings';
    default:
      return false;
  }
}
