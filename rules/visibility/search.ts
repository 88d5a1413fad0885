import { STYLES, type Cell, type Page, type Stories, type Story } from '@/types/story';

import { livePages, liveStories } from '@/rules/story/story';
import { foldText } from '@/rules/words/text';
import { appearanceOf, type Viewing } from './visibility';

export interface SearchResult {
  story: Story;
  /** Absent when it is the title that matches. */
  at?: { page: Page; cell: Cell };
}

const foldedTexts = new WeakMap<Cell | Story, string>();

function searchableText(item: Cell | Story): string {
  const text =
    foldedTexts.get(item) ?? foldText('label' in item ? `${item.label} ${item.spokenText}` : item.title);
  foldedTexts.set(item, text);
  return text;
}

/** Titles first, then cells. Every word of the query must occur, in any order. */
export function search(stories: Stories, query: string, viewing: Viewing, editing: boolean): SearchResult[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const findable = (item: Cell | Story) => editing || appearanceOf(item, viewing).drawn;
  const matches = (item: Cell | Story) => words.every((word) => searchableText(item).includes(word));

  const open = liveStories(stories)
    .filter(findable)
    .sort((a, b) => STYLES.indexOf(a.style) - STYLES.indexOf(b.style) || a.slotIndex - b.slotIndex);
  const results: SearchResult[] = open.filter(matches).map((story) => ({ story }));
  for (const story of open) {
    for (const page of livePages(story)) {
      for (const cell of page.cells)
        if (matches(cell) && findable(cell)) results.push({ story, at: { page, cell } });
    }
  }
  return results;
}
