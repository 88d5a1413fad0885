import { cellsOf, isBlank } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { BinnedPage, Cell, SidePage, Story } from '@/types/story';

import type { Format1Cell, Format1Page, Format1Story } from './records';

/** A story of release 1, with its extra and binned pages. */
export interface Format1Parts {
  story: Format1Story;
  pages: Format1Page[];
}

/** Until its link is resolved, the cell names a page. A link to a page that is gone stays so, and leads nowhere. */
const cellFrom = ({ linkPageId, ...cell }: Format1Cell): Cell => ({
  kind: 'cell',
  ...cell,
  linkCellId: linkPageId,
  outsidePlan: false,
});

/** Release 1's stories, each telling what it told. They go together, since a link can lead into another story. */
export function storiesFromFormat1(all: Format1Parts[], maskSettings: MaskSettings): Story[] {
  const isDrawn = (cell: Cell) => appearanceOf(cell, maskSettings).drawn;
  const isFilled = (cell: Cell) => !isBlank(cell);
  const everyPage = all.flatMap(({ story, pages }) => [...story.basePages, ...pages]);

  /** A link to a page arrived at its first drawn cell. */
  const entrances = new Map(
    everyPage.map((page) => {
      const cells = page.cells.map(cellFrom);
      // A link into a side page passes over hidden cells by itself, and stops doing so when they are shown.
      const drawn = page.isExtra ? undefined : cells.find(isDrawn);
      return [page.id, (drawn ?? cells.find(isFilled) ?? cells[0])?.id];
    }),
  );
  const linksTo = new Map<string | null, number>();
  for (const { linkPageId } of everyPage.flatMap(({ cells }) => cells))
    linksTo.set(linkPageId, (linksTo.get(linkPageId) ?? 0) + 1);

  const pageFrom = ({ id, order, cells }: Format1Page): SidePage => ({
    id,
    order,
    cells: cells.map(({ linkPageId, ...cell }) =>
      cellFrom({ ...cell, linkPageId: linkPageId && (entrances.get(linkPageId) ?? linkPageId) }),
    ),
  });

  /** Follows the links from the line's last cell, and joins each page whose joining changes nothing that is told. */
  function joinChain(base: Cell[], extraPages: SidePage[]) {
    const line = [...base];
    const unjoined = new Map(extraPages.map((page) => [entrances.get(page.id), page]));
    /** As masked, the story ends at a link that is not followed, so nothing drawn may come after it. */
    let hasEnded = false;
    for (;;) {
      const at = line.findLastIndex(isFilled);
      const last = line[at];
      const page = last?.linkCellId && unjoined.get(last.linkCellId);
      if (!last || !page) break;
      const drawn = page.cells.find(isDrawn);
      hasEnded ||= !drawn || !appearanceOf(last, maskSettings).responds;
      // On the line, another link to this page could no longer pass over its hidden first cell.
      const breaksLink = drawn !== page.cells.find(isFilled) && linksTo.get(page.id) !== 1;
      if (drawn && (hasEnded || breaksLink)) break;
      line[at] = { ...last, linkCellId: null };
      line.push(...page.cells);
      unjoined.delete(entrances.get(page.id));
    }
    return { line, sidePages: [...unjoined.values()] };
  }

  function binnedFrom(page: Format1Page): BinnedPage[] {
    const { id, order, cells } = pageFrom(page);
    const origin = page.isExtra
      ? ({ kind: 'side', order } as const)
      : ({ kind: 'base', index: order } as const);
    return page.deletedAt ? [{ id, deletedAt: page.deletedAt, cells, origin }] : [];
  }

  return all.map(({ story: { basePages, ...story }, pages }) => {
    const base = cellsOf(basePages.map(pageFrom));
    return {
      kind: 'story',
      ...story,
      spokenText: '',
      audio: null,
      plan: null,
      coverImageId: story.coverImageId ?? base.find((cell) => cell.imageId && isDrawn(cell))?.imageId ?? null,
      ...joinChain(base, pages.filter(({ deletedAt }) => !deletedAt).map(pageFrom)),
      binnedPages: pages.flatMap(binnedFrom),
    };
  });
}
