import { findCell, labelOf, liveCells } from '@/rules/story/story';
import { mapCells, patched } from '@/rules/story/story-edits';
import type { ItemParts, TextField, Version } from '@/types/draft';
import type { Cell, Story } from '@/types/story';

export const itemIn = (story: Story, itemId: string): Cell | Story | undefined =>
  itemId === story.id ? story : findCell(story, itemId)?.cell;

export function imageIn(story: Story, itemId: string): string | null {
  return itemId === story.id ? story.coverImageId : (findCell(story, itemId)?.cell.imageId ?? null);
}

export function textIn(story: Story, { itemId, name }: TextField): string {
  const item = itemIn(story, itemId);
  return !item ? '' : name === 'label' ? labelOf(item) : item.spokenText;
}

export function patchItem(story: Story, itemId: string, patch: Partial<ItemParts>): Story {
  if (itemId !== story.id)
    return mapCells(story, (cell) => (cell.id === itemId ? patched<Cell>(cell, patch) : cell));
  const { label = story.title, imageId = story.coverImageId, ...sound } = patch;
  return patched(story, { title: label, coverImageId: imageId, ...sound });
}

/** Wherever the story shows the picture, so that a cover turns with its cell. */
export function replaceImage(story: Story, before: string, after: string): Story {
  const swap = (imageId: string | null) => (imageId === before ? after : imageId);
  const withCover = patched(story, { coverImageId: swap(story.coverImageId) });
  return mapCells(withCover, (cell) => patched(cell, { imageId: swap(cell.imageId) }));
}

/** The fields whose text is not the saved one, in the order of the form. */
export function rewrittenFields({ base, story }: Version): TextField[] {
  return [story, ...liveCells(story)]
    .filter((item) => item !== itemIn(base, item.id))
    .flatMap(({ id }): TextField[] => [
      { itemId: id, name: 'label' },
      { itemId: id, name: 'spokenText' },
    ])
    .filter((field) => textIn(story, field) !== textIn(base, field));
}

/** The sounds that were saved for a label which the draft has rewritten, and that would still be said. */
export function staleSounds({ base, story }: Version, itemId: string) {
  const [before, now] = [itemIn(base, itemId), itemIn(story, itemId)];
  const isRewritten = !!before && !!now && labelOf(before) !== labelOf(now);
  return {
    audio: isRewritten && now.audio !== null && now.audio === before.audio,
    spokenText: isRewritten && now.spokenText !== '' && now.spokenText === before.spokenText,
  };
}
