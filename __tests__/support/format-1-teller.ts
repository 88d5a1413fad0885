// How release 1 told a story. It shares no code with the app, so that it can judge the migration.
import type { Format1Cell } from '@/rules/storage/format-1/records';
import type { Format1Parts } from '@/rules/storage/format-1/stories';
import type { Mask } from '@/types/story';

export interface Viewing {
  dimmedActive: boolean;
  showEverything: boolean;
}

const isBlank = (cell: Format1Cell) =>
  !cell.label && !cell.spokenText && !cell.imageId && !cell.audio && !cell.linkPageId;

export const baseCells = ({ story }: Format1Parts) => story.basePages.flatMap(({ cells }) => cells);

export const isDrawn = (cell: Format1Cell, showEverything: boolean) =>
  !isBlank(cell) && (showEverything || cell.visibility !== 'hidden');

/** The labels said when each cell is tapped in turn. Links may loop, so it stops after `most`. */
export function tellFormat1(
  all: Format1Parts[],
  start: Format1Parts,
  viewing: Viewing,
  most: number,
): string[] {
  const drawn = (cell: Format1Cell) => isDrawn(cell, viewing.showEverything);
  const isOpen = ({ visibility, dimmedActive }: Mask) =>
    viewing.showEverything ||
    visibility === 'shown' ||
    (visibility === 'dimmed' && (dimmedActive ?? viewing.dimmedActive));

  function follow(from: Format1Parts, pageId: string | null) {
    for (const parts of all.filter(({ story }) => !story.deletedAt)) {
      const page = [...parts.story.basePages, ...parts.pages].find(({ id }) => id === pageId);
      const first = page?.cells.find(drawn);
      if (!page || page.deletedAt || !first || (parts !== from && !isOpen(parts.story))) continue;
      const cells = page.isExtra ? page.cells : baseCells(parts);
      return { parts, ahead: cells.slice(cells.indexOf(first)) };
    }
    return undefined;
  }

  const said: string[] = [];
  let place = { parts: start, ahead: baseCells(start) };
  for (let taps = 0; taps < most * 200 && said.length < most; taps += 1) {
    const cell = place.ahead.shift();
    if (!cell) break;
    if (!drawn(cell) || !isOpen(cell)) continue;
    if (cell.label) said.push(cell.label);
    place = follow(place.parts, cell.linkPageId) ?? place;
  }
  return said;
}
