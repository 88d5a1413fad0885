import { unreachablePages } from '@/rules/story/links';
import { bySlot, cellIndex, labelOf, liveStories, type FoundCell } from '@/rules/story/story';
import { foldText } from '@/rules/words/text';
import type { Cell, Stories, Story } from '@/types/story';

import { appearanceOf, type MaskSettings } from './visibility';

export interface SearchResult {
  story: Story;
  /** Absent when it is the title that matches. */
  at?: FoundCell;
}

/** People leave apostrophes out when they search. */
const plain = (text: string) => foldText(text).replaceAll("'", '');

const plainTexts = new WeakMap<Cell | Story, string>();

function searchableText(item: Cell | Story): string {
  const text = plainTexts.get(item) ?? plain(`${labelOf(item)} ${item.spokenText}`);
  plainTexts.set(item, text);
  return text;
}

/** Punctuation counts only in a query that has nothing else. */
function wordsOf(query: string): string[] {
  const words = plain(query)
    .split(/[ \p{P}]/u)
    .filter(Boolean);
  return words.length > 0 ? words : plain(query).split(' ').filter(Boolean);
}

/** Titles first, then cells. Every word must occur, in any order, and some of a cell's may be in its title. */
export function search(
  stories: Stories,
  query: string,
  maskSettings: MaskSettings,
  editing: boolean,
): SearchResult[] {
  const words = wordsOf(query);
  if (words.length === 0) return [];
  const findable = (item: Cell | Story) => editing || appearanceOf(item, maskSettings).drawn;
  const occursIn = (item: Cell | Story) => (word: string) => searchableText(item).includes(word);

  const titles: SearchResult[] = [];
  const cells: SearchResult[] = [];
  for (const story of liveStories(stories).filter(findable).sort(bySlot)) {
    const beyondTitle = words.filter((word) => !occursIn(story)(word));
    if (beyondTitle.length === 0) titles.push({ story });
    let unreachable: Set<string> | undefined;
    for (const at of cellIndex(story).values()) {
      const { cell, sidePage } = at;
      if (!words.some(occursIn(cell)) || !beyondTitle.every(occursIn(cell)) || !findable(cell)) continue;
      if (sidePage && !editing) unreachable ??= unreachablePages(stories, story, maskSettings);
      if (!sidePage || !unreachable?.has(sidePage.id)) cells.push({ story, at });
    }
  }
  return [...titles, ...cells];
}
