import { patchCells, patched } from '@/rules/story/story-edits';
import type { Mask, Story } from '@/types/story';

import type { Core } from './app-state';
import type { Edits } from './edits';

interface Needs extends Core {
  edits: Edits;
}

/** The edits that show, dim and hide. */
export function createMasks({ state, edits }: Needs) {
  return {
    maskCells: (storyId: string, cellIds: string[], mask: Partial<Mask>) =>
      edits.editStory('visibility', storyId, (story) => patchCells(story, cellIds, mask)),
    maskSlot: (storyId: string, mask: Partial<Mask>) =>
      edits.editStory('visibility', storyId, (story) => patched<Story>(story, mask)),
    setShowEverything: (showEverything: boolean) => state.setState({ showEverything }),
  };
}
