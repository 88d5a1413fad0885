import * as v from 'valibot';

import { cellsOf } from '@/rules/story/story';
import { wordStatSchema } from '@/rules/words/learning';
import type { Parcel } from '@/types/exchange';
import { storedSettingsSchema } from '@/types/settings';
import { imageSchema, storySchema, type Story } from '@/types/story';

import { checked, readJson, type Archive } from './archive';
import { cellCounter, FileProblem } from './file-problem';
import type { ZipEntry } from './zip-reader';

const text = v.optional(v.string(), '');
const paths = v.record(v.string(), v.string());
/** Checked once the story has been put together. */
const fields = v.optional(v.custom<object>((value) => typeof value === 'object'));

const manifestSchema = v.object({
  paths: v.object({ images: paths, sounds: paths }),
  ext_storyvoice_kind: v.picklist(['story', 'backup']),
  ext_storyvoice_stories: v.array(v.string()),
  ext_storyvoice_images: v.array(imageSchema),
  ext_storyvoice_originals: v.record(v.string(), v.number()),
  ext_storyvoice_settings: v.optional(storedSettingsSchema),
  ext_storyvoice_words: v.optional(v.array(wordStatSchema)),
});

const boardSchema = v.object({
  name: text,
  grid: v.object({ order: v.array(v.array(v.nullable(v.string()))) }),
  buttons: v.array(
    v.object({ id: v.string(), label: text, vocalization: text, ext_storyvoice_cell: fields }),
  ),
  ext_storyvoice_blanks: v.array(v.unknown()),
  ext_storyvoice_story: fields,
  ext_storyvoice_side_pages: v.optional(v.array(v.string()), []),
  ext_storyvoice_page: fields,
});

export interface OwnMedia extends Pick<ZipEntry, 'size' | 'crc' | 'read'> {
  /** What the file's stories call it. */
  id: string;
  /** The checksum of the browser's recording from which this WAV was made. */
  originalCrc: number | undefined;
}

export const isOwn = ({ manifest }: Archive) =>
  v.is(v.object({ ext_storyvoice_format: v.number() }), manifest);

/** Reads a file that this app wrote. `media` is keyed by the names that its stories use. */
export async function readOwn(archive: Archive): Promise<{ parcel: Parcel; media: Map<string, OwnMedia> }> {
  const manifest = checked(manifestSchema, archive.manifest);
  const countCells = cellCounter();

  function entryAt(path: string) {
    const entry = archive.find(path);
    if (!entry) throw new FileProblem('damaged');
    return entry;
  }

  async function readBoard(path: string) {
    const board = checked(boardSchema, await readJson(entryAt(path)));
    const filled = new Map(
      board.buttons.map(({ id, label, vocalization, ext_storyvoice_cell }) => [
        id,
        { ...ext_storyvoice_cell, label, spokenText: vocalization },
      ]),
    );
    // The blank cells fill the grid's empty places in turn, and the places after them are padding.
    let blanks = 0;
    const cells = board.grid.order
      .flat()
      .flatMap((id) =>
        id === null ? board.ext_storyvoice_blanks.slice(blanks, ++blanks) : [filled.get(id)],
      );
    countCells(cells.length);
    return { board, cells };
  }

  async function readStory(path: string): Promise<Story> {
    const { board, cells: line } = await readBoard(path);
    const sidePages = [];
    for (const sidePath of board.ext_storyvoice_side_pages) {
      const side = await readBoard(sidePath);
      sidePages.push({ ...side.board.ext_storyvoice_page, cells: side.cells });
    }
    const story = checked(storySchema, { ...board.ext_storyvoice_story, title: board.name, line, sidePages });
    countCells(cellsOf(story.binnedPages).length);
    const binDates = [story, ...story.binnedPages].flatMap(({ deletedAt }) => deletedAt ?? []);
    if (binDates.some((date) => Number.isNaN(Date.parse(date)))) throw new FileProblem('damaged');
    return story;
  }

  const stories = [];
  for (const path of manifest.ext_storyvoice_stories) stories.push(await readStory(path));
  const kind = manifest.ext_storyvoice_kind;
  if (kind === 'story' && stories.length !== 1) throw new FileProblem('damaged');
  const media = new Map<string, OwnMedia>();
  for (const [id, path] of Object.values(manifest.paths).flatMap(Object.entries<string>)) {
    const { size, crc, read } = entryAt(path);
    media.set(id, { id, size, crc, read, originalCrc: manifest.ext_storyvoice_originals[id] });
  }
  const {
    ext_storyvoice_images: images,
    ext_storyvoice_settings: settings,
    ext_storyvoice_words: words,
  } = manifest;
  return {
    parcel: { kind, stories, images, ...(kind === 'backup' && { settings, words }) },
    media,
  };
}
