import { GRID_SIDE } from '@/constants/limits';
import { t } from '@/locales';
import { countTo } from '@/rules/numbers';
import { FORMAT } from '@/rules/storage/envelope';
import { faceOf } from '@/rules/story/face';
import { everyCell, isBlank } from '@/rules/story/story';
import type { Parcel } from '@/types/exchange';
import type { Cell, SidePage, Story } from '@/types/story';

import { asRgb } from './colours';
import { cellCounter } from './file-problem';
import type { OutgoingMedia } from './outgoing-media';

// Text travels in the standard fields alone. The `ext_storyvoice_` fields hold all the rest of each record.

const OPEN_BOARD = 'open-board-0.1';
const STORY_COLUMNS = 4;

const addressOf = (id: string) => ({ id, path: `boards/${id}.obf` });
type Address = ReturnType<typeof addressOf>;
const lineAddress = ({ id }: Story) => addressOf(`story-${id}`);
const sideAddress = (story: Story, { id }: SidePage) => addressOf(`side-${story.id}-${id}`);

function gridOf(places: (string | null)[], columns: number) {
  const rows = Math.max(1, Math.ceil(places.length / columns));
  const order = countTo(rows).map((row) => countTo(columns).map((at) => places[row * columns + at] ?? null));
  return { rows, columns, order };
}

/** The boards of a file, the root first. A backup's root is a list of its stories, for other apps' sake. */
export function boardsOf({ kind, stories }: Parcel, media: ReadonlyMap<string, OutgoingMedia>) {
  cellCounter()(stories.reduce((count, story) => count + everyCell(story).length, 0));
  const holders = new Map<string | null, Address>();
  for (const story of stories) {
    for (const { id } of story.line) holders.set(id, lineAddress(story));
    for (const page of story.sidePages)
      for (const { id } of page.cells) holders.set(id, sideAddress(story, page));
  }

  const standardButton = (item: Cell | Story, link: Address | undefined) => {
    const { label, imageId, bgColor } = faceOf(item);
    return {
      id: `${item.kind === 'cell' ? 'cell' : 'open'}-${item.id}`,
      label,
      vocalization: item.spokenText || undefined,
      hidden: item.visibility === 'hidden' || undefined,
      background_color: asRgb(bgColor),
      image_id: media.get(imageId ?? '')?.name,
      sound_id: media.get(item.audio?.localUri ?? '')?.name,
      load_board: link,
    };
  };

  function board(
    { id, path }: Address,
    name: string,
    places: (ReturnType<typeof standardButton> | null)[],
    columns: number,
    ownFields = {},
  ) {
    const buttons = places.filter((button) => button !== null);
    const listed = (field: 'image_id' | 'sound_id') =>
      [...new Set(buttons.map((button) => button[field]))].flatMap(
        (each) => media.get(each ?? '')?.listing ?? [],
      );
    const grid = gridOf(
      places.map((button) => button?.id ?? null),
      columns,
    );
    const [images, sounds] = [listed('image_id'), listed('sound_id')];
    return {
      id,
      path,
      json: { format: OPEN_BOARD, id, locale: 'en', name, grid, buttons, images, sounds, ...ownFields },
    };
  }

  function cellBoard(address: Address, name: string, cells: Cell[], ownFields: object) {
    const places = cells.map((cell) => {
      if (isBlank(cell)) return null;
      const { label: _label, spokenText: _spoken, ...rest } = cell;
      const link = holders.get(cell.linkCellId);
      return {
        ...standardButton(cell, link?.id === address.id ? undefined : link),
        ext_storyvoice_cell: rest,
      };
    });
    const columns = Math.min(STORY_COLUMNS, cells.length);
    return board(address, name, places, columns, {
      ...ownFields,
      ext_storyvoice_blanks: cells.filter(isBlank),
    });
  }

  function storyBoards(story: Story) {
    const { title, line, sidePages, ...rest } = story;
    return [
      cellBoard(lineAddress(story), title, line, {
        ext_storyvoice_story: rest,
        ext_storyvoice_side_pages: sidePages.map((page) => sideAddress(story, page).path),
      }),
      ...sidePages.map((page) => {
        const { cells, ...fields } = page;
        return cellBoard(sideAddress(story, page), title, cells, { ext_storyvoice_page: fields });
      }),
    ];
  }

  const boards = stories.flatMap(storyBoards);
  if (kind !== 'backup') return boards;
  const openers = stories.flatMap((story) =>
    story.deletedAt ? [] : standardButton(story, lineAddress(story)),
  );
  return [board(addressOf('story-voice'), t('appName'), openers, GRID_SIDE), ...boards];
}

/** `originals` holds the checksum that each recording had before it became a WAV. */
export function manifestOf(
  parcel: Parcel,
  boards: Address[],
  media: OutgoingMedia[],
  originals: Map<string, number>,
) {
  const pathsOf = (wanted: OutgoingMedia['group']) =>
    Object.fromEntries(media.filter(({ group }) => group === wanted).map(({ name, path }) => [name, path]));
  return {
    format: OPEN_BOARD,
    root: boards[0]?.path,
    paths: {
      boards: Object.fromEntries(boards.map(({ id, path }) => [id, path])),
      images: pathsOf('images'),
      sounds: pathsOf('sounds'),
    },
    ext_storyvoice_format: FORMAT,
    ext_storyvoice_kind: parcel.kind,
    ext_storyvoice_stories: parcel.stories.map((story) => lineAddress(story).path),
    ext_storyvoice_images: parcel.images,
    ext_storyvoice_originals: Object.fromEntries(originals),
    ext_storyvoice_settings: parcel.settings,
    ext_storyvoice_words: parcel.words,
  };
}
