import { byDeletion } from '@/rules/story/bin';
import { byOrder } from '@/rules/story/page-edits';
import type { AudioAsset, Cell, Story } from '@/types/story';

/** Changes every cell, the binned ones too, in the order of `everyCell`. */
function mapEveryCell(story: Story, change: (cell: Cell) => Cell): Story {
  const inPage = <Page extends { cells: Cell[] }>(page: Page) => ({ ...page, cells: page.cells.map(change) });
  return {
    ...story,
    line: story.line.map(change),
    sidePages: story.sidePages.map(inPage),
    binnedPages: story.binnedPages.map(inPage),
  };
}

/** The story with its pictures and recordings under other names. A null takes one away. */
export function withMediaNames(story: Story, rename: (name: string) => string | null): Story {
  const image = (imageId: string | null) => (imageId === null ? null : rename(imageId));
  function sound(audio: AudioAsset | null) {
    const localUri = audio && rename(audio.localUri);
    return audio && localUri ? { ...audio, localUri } : null;
  }
  return {
    ...mapEveryCell(story, (cell) => ({ ...cell, imageId: image(cell.imageId), audio: sound(cell.audio) })),
    coverImageId: image(story.coverImageId),
    audio: sound(story.audio),
  };
}

interface Ids {
  /** For the story and its pages. */
  own(id: string): string;
  /** In the order of `everyCell`. */
  cells: string[];
  /** For wherever a cell is named. */
  target(cellId: string): string;
}

export function withIds(story: Story, { own, cells, target }: Ids): Story {
  let index = 0;
  const { sidePages, binnedPages, ...rest } = mapEveryCell(story, (cell) => ({
    ...cell,
    id: cells[index++] ?? cell.id,
    linkCellId: cell.linkCellId === null ? null : target(cell.linkCellId),
  }));
  return {
    ...rest,
    id: own(story.id),
    sidePages: sidePages.map((page) => ({ ...page, id: own(page.id) })),
    binnedPages: binnedPages.map(({ origin, ...page }) => ({
      ...page,
      id: own(page.id),
      origin: origin.kind === 'extra' ? { ...origin, after: origin.after.map(target) } : origin,
    })),
  };
}

/** Pages in the order in which storage gives them back. */
export const withSortedPages = (story: Story): Story => ({
  ...story,
  sidePages: [...story.sidePages].sort(byOrder),
  binnedPages: [...story.binnedPages].sort(byDeletion),
});
