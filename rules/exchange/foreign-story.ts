import { CELLS_PER_STORY, MAX_SPOKEN_LENGTH } from '@/constants/limits';
import { t } from '@/locales';
import { countTo } from '@/rules/numbers';
import { blankCell, blankCells, blankStory, isBlank } from '@/rules/story/story';
import { freeSlots, withFirstCover } from '@/rules/story/story-edits';
import { splitBetweenWords } from '@/rules/words/split-text';
import type { EditContext } from '@/types/content';
import { STYLES, type AudioAsset, type Cell, type ImageAsset, type Stories, type Story } from '@/types/story';

import { cardColour } from './colours';
import { cellCounter, FileProblem } from './file-problem';
import type { ForeignBoard, ForeignButton, ForeignMedia } from './foreign-boards';

/** A side page is stored as one record, which has a largest size. */
const SIDE_PAGE_CELLS = 150;

/** What became of the pictures and sounds that could be used. */
export interface AdoptedMedia {
  pictures: ReadonlyMap<ForeignMedia | undefined, ImageAsset>;
  sounds: ReadonlyMap<ForeignMedia | undefined, AudioAsset>;
}

/** One cell, or as many as a long text needs. Each shows the picture. */
function cellsFor(button: ForeignButton, { pictures, sounds }: AdoptedMedia, { newId }: EditContext): Cell[] {
  const labels = splitBetweenWords(button.label);
  const speeches =
    button.vocalization === button.label ? [] : splitBetweenWords(button.vocalization, MAX_SPOKEN_LENGTH);
  return countTo(Math.max(1, labels.length, speeches.length)).map((index) => ({
    ...blankCell(newId()),
    label: labels[index] ?? labels.at(-1) ?? '',
    spokenText: speeches[index] ?? '',
    imageId: pictures.get(button.picture)?.id ?? null,
    audio: (index === 0 && sounds.get(button.sound)) || null,
    visibility: button.hidden ? 'hidden' : 'shown',
    bgColor: cardColour(button.background_color),
  }));
}

/** A board too large for one side page runs on over several, each ending in a link to the next. */
function inPages(cells: Cell[], { newId }: EditContext): Cell[][] {
  return countTo(Math.ceil(cells.length / SIDE_PAGE_CELLS)).map((index) => {
    const end = (index + 1) * SIDE_PAGE_CELLS;
    const next = cells[end];
    const more = next ? [{ ...blankCell(newId()), label: t('importing.more'), linkCellId: next.id }] : [];
    return [...cells.slice(end - SIDE_PAGE_CELLS, end), ...more];
  });
}

/** The first board as the line of a story, for the first free slot, and the others as its side pages. */
export function storyFromBoards(
  boards: ForeignBoard[],
  media: AdoptedMedia,
  here: Stories,
  context: EditContext,
) {
  const countCells = cellCounter();
  const drafts = boards.map((board) => ({
    board,
    buttons: board.buttons.map((button) => {
      const cells = cellsFor(button, media, context);
      countCells(cells.length);
      return { button, cells };
    }),
  }));
  const entrances = new Map<ForeignBoard | undefined, string | undefined>(
    drafts.map(({ board, buttons }) => {
      const filled = buttons.flatMap(({ cells }) => cells).filter((cell) => !isBlank(cell));
      return [board, (filled.find(({ visibility }) => visibility === 'shown') ?? filled[0])?.id];
    }),
  );
  const [line = [], ...sides] = drafts.map(({ buttons }) =>
    buttons
      .flatMap(({ button, cells }) => {
        const linkCellId = entrances.get(button.leadsTo) ?? null;
        return cells.map((cell) => (cell === cells.at(-1) ? { ...cell, linkCellId } : cell));
      })
      .filter((cell) => !isBlank(cell)),
  );
  if (line.length === 0) throw new FileProblem('noCells');

  const name = boards[0]?.name ?? '';
  const [title = t('importing.untitled'), ...overflow] = splitBetweenWords(name);
  const style = STYLES.find((each) => freeSlots(here, each, context).length > 0) ?? STYLES[0];
  const blank = blankStory({ style, slotIndex: 0 }, context);
  const story: Story = {
    ...blank,
    title,
    spokenText: (overflow.length > 0 && splitBetweenWords(name, MAX_SPOKEN_LENGTH)[0]) || '',
    line: [...line, ...blankCells(CELLS_PER_STORY - line.length, context)],
    sidePages: sides
      .flatMap((cells) => inPages(cells, context))
      .map((cells, order) => ({ id: context.newId(), order, cells })),
  };
  const lostLinks = boards
    .flatMap(({ buttons }) => buttons)
    .filter(({ load_board, leadsTo }) => load_board && !entrances.get(leadsTo));
  return { story: withFirstCover(blank, story), lostLinks: lostLinks.length };
}
