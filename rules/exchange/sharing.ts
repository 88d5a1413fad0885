import { unreachablePages } from '@/rules/story/links';
import { cellsOf, findCell, findCellIn, liveCells } from '@/rules/story/story';
import { appearanceOf, asSaved, type MaskSettings } from '@/rules/visibility/visibility';
import type { Paper } from '@/types/exchange';
import type { Cell, Stories, Story } from '@/types/story';

export interface SharedCell {
  cell: Cell;
  opacity: number;
}

/** What a picture or a print of a story shows. "Show everything for now" never leaves the device. */
export function cellsToShare(stories: Stories, story: Story, maskSettings: MaskSettings): SharedCell[] {
  const saved = asSaved(maskSettings);
  const unreachable = unreachablePages(stories, story, saved);
  return [...story.line, ...cellsOf(story.sidePages.filter(({ id }) => !unreachable.has(id)))].flatMap(
    (cell) => {
      const { drawn, opacity } = appearanceOf(cell, saved);
      return drawn ? { cell, opacity } : [];
    },
  );
}

/** What the editor should know before a story's file is given away. */
export function storyFileCautions(stories: Stories, story: Story, maskSettings: MaskSettings) {
  const saved = asSaved(maskSettings);
  const cells = liveCells(story);
  const leadsOutside = ({ linkCellId: id }: Cell) => id && !findCell(story, id) && findCellIn(stories, id);
  return {
    hiddenCells: cells.filter((cell) => appearanceOf(cell, saved).state === 'hidden').length,
    unreachablePages: unreachablePages(stories, story, saved).size,
    outsideLinks: cells.filter(leadsOutside).length,
  };
}

/** The paper that is usual where a locale such as en-GB is used. */
export const usualPaper = (locale = Intl.DateTimeFormat().resolvedOptions().locale): Paper =>
  /-(?:US|CA|MX|PH)\b/.test(locale) ? 'letter' : 'a4';
