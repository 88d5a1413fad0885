import * as v from 'valibot';

import type { Bytes, LeftOut } from '@/types/exchange';

import { checked, readJson, type Archive } from './archive';
import { fromDataUri } from './data-uri';
import { cellCounter, FileProblem } from './file-problem';
import {
  boardOutlineSchema,
  boardSchema,
  manifestSchema,
  type Board,
  type Button,
  type Manifest,
} from './open-board';
import type { ZipEntry } from './zip-reader';

/** Another app's picture or sound. Buttons that share one share this object. */
export interface ForeignMedia {
  group: 'images' | 'sounds';
  /** Null when the file names it but does not hold it. */
  read(): Promise<Bytes | null>;
  declaredSeconds: number;
}

export interface ForeignButton extends Button {
  picture: ForeignMedia | undefined;
  sound: ForeignMedia | undefined;
  leadsTo: ForeignBoard | undefined;
}

export interface ForeignBoard {
  name: string;
  /** In reading order. */
  buttons: ForeignButton[];
}

async function readBoards(archive: Archive, manifest: Manifest): Promise<Map<ZipEntry | undefined, Board>> {
  const listed = [manifest.root, ...manifest.paths.boards.values()].flatMap(
    (path) => archive.find(path) ?? [],
  );
  const entries = new Set([...archive.boards, ...listed]);
  const countCells = cellCounter();
  const boards = new Map<ZipEntry | undefined, Board>();
  for (const entry of entries) {
    const json = await readJson(entry);
    if (!v.is(boardOutlineSchema, json)) throw new FileProblem(entries.size > 1 ? 'damaged' : 'otherKind');
    countCells(json.buttons.length);
    boards.set(entry, checked(boardSchema, json));
  }
  return boards;
}

/** A button that the grid has no place for is not seen in its own app, so it follows the others, hidden. */
function inReadingOrder({ buttons, grid }: Board): Button[] {
  const byId = new Map(buttons.map((button) => [button.id, button] as const).reverse());
  const placed = new Set(grid.order.flat().flatMap((id) => (id && byId.get(id)) || []));
  if (placed.size === 0) return buttons;
  return [...placed, ...buttons.flatMap((button) => (placed.has(button) ? [] : { ...button, hidden: true }))];
}

/** Such as Clear or Backspace. An action that starts with + spells, and so says something. */
function isOnlyAction({ action, actions, load_board, vocalization }: Button): boolean {
  const all = [action, ...actions].filter(Boolean);
  return all.length > 0 && !all.some((each) => each.startsWith('+')) && !load_board && !vocalization;
}

/** Gives a function that finds a board's pictures and sounds by id, and the addresses that it passed over. */
function mediaFinder(archive: Archive, manifest: Manifest) {
  const known = new Map<ZipEntry | string, ForeignMedia>();
  const addresses = new Set<string>();
  const finderFor = (board: Board, group: ForeignMedia['group']) => {
    const listings = new Map(board[group].map((listing) => [listing.id, listing]));
    return (id: string) => {
      if (!id) return undefined;
      const { data = '', url = '', data_url = '', path, duration } = listings.get(id) ?? {};
      const inline = [data, url].find((uri) => /^data:/i.test(uri));
      const entry = archive.find(path) ?? archive.find(manifest.paths[group].get(id));
      if (!inline && !entry && (url || data_url)) return void addresses.add(url || data_url);
      const key = inline ?? entry ?? `${group} ${id}`;
      const read = async () => fromDataUri(inline ?? '') ?? entry?.read() ?? null;
      if (!known.has(key)) known.set(key, { group, read, declaredSeconds: Number(duration) || 0 });
      return known.get(key);
    };
  };
  return { finderFor, addresses };
}

/** Another app's root board, followed by each board to which its links lead. */
export async function readForeign(archive: Archive): Promise<{ boards: ForeignBoard[]; leftOut: LeftOut }> {
  const manifest = checked(manifestSchema, archive.manifest);
  const byEntry = await readBoards(archive, manifest);
  const all = [...byEntry.values()];
  const byId = new Map(all.flatMap((board) => (board.id ? [[board.id, board]] : [])));
  const boardAt = (path: string | undefined) => byEntry.get(archive.find(path));
  const targetOf = ({ load_board: link }: Button) =>
    link
      ? (boardAt(link.path) ?? boardAt(manifest.paths.boards.get(link.id)) ?? byId.get(link.id))
      : undefined;

  const linked = new Set(all.flatMap((board) => board.buttons.map(targetOf)));
  const root =
    boardAt(manifest.root) ??
    byId.get('root') ??
    all.find((board) => !linked.has(board) && board.buttons.some(targetOf)) ??
    all[0];
  if (!root) throw new FileProblem(manifest.root ? 'damaged' : 'otherKind');

  const reached = new Map<Board, ForeignBoard>();
  function reach(board: Board | undefined) {
    if (board && !reached.has(board)) reached.set(board, { name: board.name, buttons: [] });
    return board && reached.get(board);
  }

  const { finderFor, addresses } = mediaFinder(archive, manifest);
  let actions = 0;
  reach(root);
  // The loop also visits the boards that it adds.
  for (const [board, result] of reached) {
    const [picture, sound] = [finderFor(board, 'images'), finderFor(board, 'sounds')];
    result.buttons = inReadingOrder(board)
      .filter((button) => !isOnlyAction(button))
      .map((button) => ({
        ...button,
        picture: picture(button.image_id),
        sound: sound(button.sound_id),
        leadsTo: reach(targetOf(button)),
      }));
    actions += board.buttons.length - result.buttons.length;
  }
  const leftOut = { actions, addresses: addresses.size, boards: all.length - reached.size };
  return { boards: [...reached.values()], leftOut };
}
