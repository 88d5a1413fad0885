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

  const pageFrom = ({ id, order, cells }: Format1Page): SidePage => ({
    id,
    order,
    cells: cells.map(({ linkPageId, ...cell }) =>
      cellFrom({ ...cell, linkPageId: linkPageId && (entrances.get(linkPageId) ?? linkPageId) }),
    ),
  });

  const linksTo = new Map<string | null, number>();
  for (const { linkCellId } of cellsOf(everyPage.map(pageFrom)))
    linksTo.set(linkCellId, (linksTo.get(linkCellId) ?? 0) + 1);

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
      if (drawn && hasEnded) break;
      // Another link must still arrive: on the line it passes over no hidden cell, nor one that is left blank.
      const otherLinks = (linksTo.get(last.linkCellId) ?? 1) - 1;
      const unlinked = { ...last, linkCellId: null };
      if (otherLinks > 0 && drawn && drawn !== page.cells.find(isFilled)) break;
      if (isBlank(unlinked) && linksTo.get(last.id)) break;
      line[at] = unlinked;
      line.push(...page.cells);
      linksTo.set(last.linkCellId, otherLinks);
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
