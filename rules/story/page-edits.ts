import type { Content, EditContext } from '@/types/content';
import type { Cell, Page, Story } from '@/types/story';

import { Refusal } from './refusal';
import { blankPage, findCell, findPage, isBlank, liveCells, pageIn } from './story';
import { patchCells } from './story-edits';
import { appearanceOf, viewingOf } from '@/rules/visibility/visibility';

export const isBlankPage = (page: Page) => page.cells.every(isBlank);

// Ties are broken by id so that pages come back from storage in the order they had in memory.
export const byOrder = (a: Page, b: Page) => a.order - b.order || (a.id < b.id ? -1 : 1);

const replaced = (pages: Page[], page: Page) =>
  pages.map((each) => (each.order === page.order ? page : each));

/** The cell to link a new page from: the last that responds and leads nowhere yet. */
function linkingCell(story: Story, { stories, settings }: Content): Cell | undefined {
  const lastExtraPage = story.extraPages.at(-1);
  // Pages added in a row chain up, even before anything is typed on them.
  if (lastExtraPage && isBlankPage(lastExtraPage)) return lastExtraPage.cells.at(-1);
  const viewing = viewingOf(settings);
  const leadsSomewhere = ({ linkPageId }: Cell) => linkPageId !== null && !!findPage(stories, linkPageId);
  return liveCells(story).findLast((cell) => appearanceOf(cell, viewing).responds && !leadsSomewhere(cell));
}

function appendLinked(story: Story, page: Page, content: Content): Story {
  const from = linkingCell(story, content);
  const linked = from ? patchCells(story, [from.id], { linkPageId: page.id }) : story;
  // Past the deleted pages too, which keep their places.
  const order = [...story.extraPages, ...story.deletedPages].reduce(
    (next, each) => Math.max(next, each.order + 1),
    0,
  );
  return { ...linked, extraPages: [...linked.extraPages, { ...page, isExtra: true, order }] };
}

export function addLinkedPage(story: Story, content: Content, context: EditContext): Story {
  return appendLinked(story, blankPage(story.style, 0, true, context), content);
}

export function deletePage(story: Story, pageId: string, context: EditContext): Story {
  const page = pageIn(story, pageId);
  if (!page) throw new Refusal('gone');
  const deletedPages = [...story.deletedPages, { ...page, deletedAt: context.now }].sort(byOrder);
  if (page.isExtra)
    return { ...story, deletedPages, extraPages: story.extraPages.filter((each) => each !== page) };
  const gap = blankPage(story.style, page.order, false, context);
  return { ...story, deletedPages, basePages: replaced(story.basePages, gap) };
}

export function dropDeletedPage(story: Story, pageId: string): Story {
  return { ...story, deletedPages: story.deletedPages.filter(({ id }) => id !== pageId) };
}

export function restorePage(story: Story, pageId: string, content: Content): Story {
  const deleted = story.deletedPages.find(({ id }) => id === pageId);
  if (!deleted) throw new Refusal('gone');
  if (story.deletedAt) throw new Refusal('storyInBin');
  const page = { ...deleted, deletedAt: null };
  const rest = dropDeletedPage(story, pageId);
  if (page.isExtra) return { ...rest, extraPages: [...rest.extraPages, page].sort(byOrder) };

  const gaps = rest.basePages.filter(isBlankPage);
  const gap = gaps.find(({ order }) => order === page.order) ?? gaps[0];
  if (!gap) return appendLinked(rest, page, content);
  return { ...rest, basePages: replaced(rest.basePages, { ...page, order: gap.order }) };
}

/** Swaps a page with its neighbour. Base pages and extra pages each keep to their own list. */
export function movePage(story: Story, pageId: string, direction: 1 | -1): Story {
  const page = pageIn(story, pageId);
  if (!page) throw new Refusal('gone');
  const list = page.isExtra ? 'extraPages' : 'basePages';
  const neighbour = story[list][story[list].indexOf(page) + direction];
  if (!neighbour) return story;
  const moved = replaced(story[list], { ...page, order: neighbour.order });
  return { ...story, [list]: replaced(moved, { ...neighbour, order: page.order }) };
}

/** Swaps a cell of a Swipe page with its neighbour. */
export function moveCell(story: Story, cellId: string, direction: 1 | -1): Story {
  const found = findCell(story, cellId);
  if (!found) throw new Refusal('gone');
  const { page, cell } = found;
  const neighbour = page.cells[page.cells.indexOf(cell) + direction];
  if (!neighbour) return story;
  const cells = page.cells.map((each) => (each === cell ? neighbour : each === neighbour ? cell : each));
  const list = page.isExtra ? 'extraPages' : 'basePages';
  return { ...story, [list]: replaced(story[list], { ...page, cells }) };
}
