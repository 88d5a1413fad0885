import type { Cell, Stories, Story } from '@/types/story';

import { bySlot, cellIndex, labelOf, liveStories, type FoundCell } from '@/rules/story/story';
import { foldText } from '@/rules/words/text';
import { appearanceOf, type MaskSettings } from './visibility';

export interface SearchResult {
  story: Story;
  /** Absent when it is the title that matches. */
  at?: FoundCell;
}

const foldedTexts = new WeakMap<Cell | Story, string>();

function searchableText(item: Cell | Story): string {
  const text = foldedTexts.get(item) ?? foldText(`${labelOf(item)} ${item.spokenText}`);
  foldedTexts.set(item, text);
  return text;
}

/** Titles first, then cells. Every word of the query must occur, in any order. */
export function search(
  stories: Stories,
  query: string,
  maskSettings: MaskSettings,
  editing: boolean,
): SearchResult[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const findable = (item: Cell | Story) => editing || appearanceOf(item, maskSettings).drawn;
  const matches = (item: Cell | Story) => words.every((word) => searchableText(item).includes(word));

  const open = liveStories(stories).filter(findable).sort(bySlot);
  const results: SearchResult[] = open.filter(matches).map((story) => ({ story }));
  for (const story of open) {
    for (const at of cellIndex(story).values()) {
      if (matches(at.cell) && findable(at.cell)) results.push({ story, at });
    }
  }
  return results;
}
