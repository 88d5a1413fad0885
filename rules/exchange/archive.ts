import * as v from 'valibot';

import { MAX_ENTRY_BYTES, MAX_FILE_BYTES } from '@/constants/exchange';
import { FORMAT } from '@/rules/storage/envelope';
import type { ByteSource } from '@/types/exchange';

import { FileProblem } from './file-problem';
import { LOCAL_HEADER } from './zip-format';
import { readZip, type ZipEntry } from './zip-reader';

/** An .obz, or an .obf as an archive of one board. */
export interface Archive {
  /** Undefined when there is none. */
  manifest: unknown;
  /** The entries that are named as boards are. */
  boards: ZipEntry[];
  find(path: string | undefined): ZipEntry | undefined;
}

const MAC_EXTRAS = /(?:^|\/)(?:__MACOSX\/|\._)/;
const MANIFEST = /(?:^|\/)manifest\.json$/i;
const [OPENING_BRACE, CLOSING_BRACE] = [0x7b, 0x7d];

const newerSchema = v.union([
  v.object({ ext_storyvoice_format: v.pipe(v.number(), v.gtValue(FORMAT)) }),
  v.object({ format: v.pipe(v.string(), v.regex(/^open-board-[1-9]/)) }),
]);

const openBraces = (bytes: Uint8Array) =>
  bytes.reduce((open, byte) => open + Number(byte === OPENING_BRACE) - Number(byte === CLOSING_BRACE), 0);

export async function readJson(entry: ZipEntry): Promise<unknown> {
  const bytes = await entry.read();
  let text: string | undefined;
  let json: unknown;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    json = JSON.parse(text);
  } catch {
    if (openBraces(bytes) > 0) throw new FileProblem('cutShort');
    throw new FileProblem(text === undefined ? 'encoding' : 'damaged');
  }
  if (v.is(newerSchema, json)) throw new FileProblem('newer');
  return json;
}

export function checked<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new FileProblem('damaged');
  return result.output;
}

const partsOf = (path: string) => path.split(/[\\/]/).filter((part) => part !== '' && part !== '.');
const looseName = (path: string) => partsOf(path).join('/').normalize().toLowerCase();

const lettersAt = async (source: ByteSource, start: number, length: number) =>
  String.fromCharCode(...(await source.read(start, length)));

/** No checksum covers a name, and without its manifest, which comes last, a backup would pass for one story. */
async function hasMisnamedManifest(source: ByteSource, last: ZipEntry | undefined) {
  return (
    last && MANIFEST.test(await lettersAt(source, last.offset + LOCAL_HEADER.length, 'manifest.json'.length))
  );
}

async function zipArchive(source: ByteSource): Promise<Archive> {
  const entries = (await readZip(source)).filter(({ name }) => !MAC_EXTRAS.test(name));
  const [manifest] = entries
    .filter(({ name }) => MANIFEST.test(name))
    .sort((a, b) => a.name.length - b.name.length);
  if (!manifest && (await hasMisnamedManifest(source, entries.at(-1)))) throw new FileProblem('damaged');
  const boards = entries.filter(({ name }) => /\.obf$/i.test(name));
  // Everything may be wrapped in folders, which the paths inside do not name.
  const folders = partsOf((manifest ?? boards[0])?.name ?? '').map((_, depth, all) =>
    all.slice(0, depth).join('/'),
  );
  const exact = new Map(entries.map((entry) => [entry.name, entry]));
  let loose: Map<string, ZipEntry> | undefined;

  function findLoosely(path: string) {
    const known = (loose ??= new Map(entries.map((entry) => [looseName(entry.name), entry])));
    // Cboard leaves "images" out of a picture's path.
    const names = folders.flatMap((folder) => [`${folder}/${path}`, `${folder}/images/${path}`]);
    return names.map((name) => known.get(looseName(name))).find(Boolean);
  }

  return {
    manifest: manifest && (await readJson(manifest)),
    boards,
    find: (path) => (path ? (exact.get(path) ?? findLoosely(path)) : undefined),
  };
}

/** Tells a file's kind by how it begins, since its name may be missing or wrong. */
export async function openArchive(source: ByteSource): Promise<Archive> {
  const { size } = source;
  if (size === 0) throw new FileProblem('empty');
  if (size > MAX_FILE_BYTES) throw new FileProblem('tooLarge');
  const start = await lettersAt(source, 0, 1024);
  if (/^PK(?:[\x03\x05\x07]|$)/.test(start)) return zipArchive(source);
  if (/^(?:\xff\xfe|\xfe\xff)?\0?\{\0/.test(start)) throw new FileProblem('encoding');
  if (!/^(?:\xef\xbb\xbf)?\s*\{\s*(?:"|$)/.test(start)) throw new FileProblem('otherKind');
  if (size > MAX_ENTRY_BYTES) throw new FileProblem('entryTooLarge');
  const board = { name: '', size, crc: 0, offset: 0, read: () => source.read(0, size) };
  return { manifest: undefined, boards: [board], find: () => undefined };
}
