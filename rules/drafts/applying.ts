import { CELLS_PER_STORY } from '@/constants/limits';
import { deletePage } from '@/rules/story/bin';
import { addSidePage, withWholePages } from '@/rules/story/page-edits';
import { blankCells, findCell, isBlank } from '@/rules/story/story';
import { mapCells, patched } from '@/rules/story/story-edits';
import { tidyText } from '@/rules/words/text';
import type { EditContext } from '@/types/content';
import type { Version } from '@/types/draft';
import type { Cell, Story } from '@/types/story';

import { merged, sameOrder } from './merge';

const upToLast = (line: Cell[], matters: (cell: Cell) => boolean) =>
  line.slice(0, Math.max(CELLS_PER_STORY, line.findLastIndex(matters) + 1));

/** The draft's story with its typing tidied, and without the new places at its end that stayed blank. */
export function tidied({ base, story }: Version): Story {
  const tidy = (text: string, saved?: string) => (text === saved ? text : tidyText(text));
  const trimmed = {
    ...story,
    title: tidy(story.title, base.title),
    spokenText: tidy(story.spokenText, base.spokenText),
    line: upToLast(story.line, (cell) => !!findCell(base, cell.id) || !isEmpty(cell)),
  };
  return mapCells(trimmed, (cell) => {
    const saved = findCell(base, cell.id)?.cell;
    return patched(cell, {
      label: tidy(cell.label, saved?.label),
      spokenText: tidy(cell.spokenText, saved?.spokenText),
    });
  });
}

/** Blank, once its typing is tidied. */
export const isEmpty = (cell: Cell) =>
  isBlank({ ...cell, label: tidyText(cell.label), spokenText: tidyText(cell.spokenText) });

export const hasChanges = (version: Version) =>
  merged(version.base, tidied(version), version.base) !== version.base;

/** The bin with each removed cell in it, as the one-cell page that it is in Arrows. */
function binAfterRemoving(saved: Story, kept: Story, context: EditContext) {
  const removed = saved.line.filter((cell) => !isBlank(cell) && !findCell(kept, cell.id));
  const asArrows: Story = { ...saved, style: 'arrows' };
  return removed.reduce((story, { id }) => deletePage(story, id, context), asArrows).binnedPages;
}

/** What saving a draft makes of the story as it is saved now. */
export function applied(version: Version, saved: Story, context: EditContext): Story {
  const story = merged(version.base, tidied(version), saved);
  // New side pages take their places now, since others may have been added while the draft waited.
  const withPages = story.sidePages
    .slice(saved.sidePages.length)
    .reduce(
      (earlier, { id, cells }) =>
        addSidePage(
          { ...earlier, sidePages: earlier.sidePages.filter((page) => page.id !== id) },
          cells,
          context,
        ),
      story,
    );
  if (sameOrder(story.line, saved.line)) return withPages;
  const line = upToLast(story.line, (cell) => !isBlank(cell));
  return withWholePages(
    {
      ...withPages,
      line: [...line, ...blankCells(CELLS_PER_STORY - line.length, context)],
      binnedPages: binAfterRemoving(saved, story, context),
    },
    context,
  );
}
