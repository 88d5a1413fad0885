import { addPage, addSidePage } from '@/rules/story/page-edits';
import { patchCells } from '@/rules/story/story-edits';
import type { Edits } from '@/store/edits';
import type { Cell } from '@/types/story';

// What the Cell Editor saves, for tests that are not about its draft.

export const saveCell = (edits: Edits, storyId: string, cellId: string, patch: Partial<Cell>) =>
  edits.editStory('editCell', storyId, (story) => patchCells(story, [cellId], patch));

export const saveNewPage = (edits: Edits, storyId: string, cell: Cell) =>
  edits.editStory('addPage', storyId, (story, context) => addPage(story, [cell], context));

export const saveSidePage = (edits: Edits, storyId: string, cell: Cell) =>
  edits.editStory('addPage', storyId, (story, context) => addSidePage(story, [cell], context));
