import { Inflate } from 'fflate';

import { MAX_ENTRY_BYTES, MAX_FILE_BYTES } from '@/constants/exchange';
import type { Bytes, ByteSource } from '@/types/exchange';

import { checksum } from './checksum';
import { FileProblem } from './file-problem';
import { DEFLATED, DIRECTORY_ENTRY, END_RECORD, LOCAL_HEADER, STORED, viewOf } from './zip-format';

// fflate reads a zip's directory only from a file that is wholly in memory, and checks no checksum.

const LONGEST_COMMENT = 0xffff;
const ENCRYPTED = 1;
/** Stands for a number that is given in a Zip64 record instead. */
const IN_ZIP64 = 0xffffffff;
const COUNT_IN_ZIP64 = 0xffff;
const ZIP64_FIELD = 1;
/** Unpacks to 16 MB at most, so that an entry which lies about its size is caught early. */
const INFLATE_STEP = 16 * 1024;

export interface ZipEntry {
  name: string;
  size: number;
  crc: number;
  /** Rejects unless the bytes have the size and checksum above. */
  read(): Promise<Bytes>;
  /** Where its own header lies in the file. */
  offset: number;
}

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readDirectory(source: ByteSource) {
  const tailStart = Math.max(0, source.size - END_RECORD.length - LONGEST_COMMENT);
  const tail = viewOf(await source.read(tailStart, source.size - tailStart));
  let end = tail.byteLength - END_RECORD.length;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) end -= 1;
  if (end < 0) throw new FileProblem('cutShort');

  let [length, start] = [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
  if (length === IN_ZIP64 || start === IN_ZIP64) {
    const record = viewOf(await source.read(Math.min(uint64(tail, end - 12), source.size), 56));
    [length, start] = [uint64(record, 40), uint64(record, 48)];
  }
  if (start + length > source.size || length > MAX_ENTRY_BYTES) throw new FileProblem('damaged');
  return { directory: await source.read(start, length), count: tail.getUint16(end + 10, true) };
}

/** Gives a function that passes a number on, or takes the next one of the entry's Zip64 field in its place. */
function widener(view: DataView, extraStart: number) {
  let taken = 0;
  return (value: number) => {
    if (value !== IN_ZIP64) return value;
    let field = extraStart;
    while (view.getUint16(field, true) !== ZIP64_FIELD) field += 4 + view.getUint16(field + 2, true);
    return uint64(view, field + 4 + 8 * taken++);
  };
}

function inflate(packed: Bytes, size: number): Bytes {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((part) => {
    bytes.set(part, filled);
    filled += part.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP)
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  } catch {
    throw new FileProblem('damaged');
  }
  return bytes;
}

function entryAt(source: ByteSource, view: DataView, at: number, name: string): ZipEntry {
  const method = view.getUint16(at + 10, true);
  const isReadable = !(view.getUint16(at + 8, true) & ENCRYPTED) && [STORED, DEFLATED].includes(method);
  const crc = view.getUint32(at + 16, true);
  const nameLength = view.getUint16(at + 28, true);
  const isBare = method === STORED && view.getUint16(at + 30, true) === 0;
  const wide = widener(view, at + DIRECTORY_ENTRY.length + nameLength);
  const size = wide(view.getUint32(at + 24, true));
  const packedSize = wide(view.getUint32(at + 20, true));
  const offset = wide(view.getUint32(at + 42, true));
  if (size > MAX_ENTRY_BYTES || packedSize > 2 * MAX_ENTRY_BYTES) throw new FileProblem('entryTooLarge');
  if (offset + LOCAL_HEADER.length + packedSize > source.size) throw new FileProblem('damaged');

  const isWhole = (bytes: Bytes) => bytes.length === size && checksum(bytes) === crc;

  async function read() {
    if (!isReadable) throw new FileProblem('packing');
    // Our own entries start straight after their names, which saves reading their headers.
    const guess = isBare && (await source.read(offset + LOCAL_HEADER.length + nameLength, size));
    if (guess && isWhole(guess)) return guess;

    const header = viewOf(await source.read(offset, LOCAL_HEADER.length));
    const start = offset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
    const packed = await source.read(start, packedSize);
    const bytes = method === STORED ? packed : inflate(packed, size);
    if (!isWhole(bytes)) throw new FileProblem('damaged');
    return bytes;
  }
  return { name, size, crc, offset, read };
}

async function listEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { directory, count } = await readDirectory(source);
  const view = viewOf(directory);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length;) {
    if (view.getUint32(at, true) !== DIRECTORY_ENTRY.signature) throw new FileProblem('damaged');
    const nameStart = at + DIRECTORY_ENTRY.length;
    const nameEnd = nameStart + view.getUint16(at + 28, true);
    entries.push(entryAt(source, view, at, decoder.decode(directory.slice(nameStart, nameEnd))));
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  if (count !== COUNT_IN_ZIP64 && entries.length < count) throw new FileProblem('damaged');
  if (entries.reduce((total, { size }) => total + size, 0) > MAX_FILE_BYTES)
    throw new FileProblem('tooLarge');
  return entries;
}

/** The entries of a zip, of which only the directory has been read. */
export const readZip = (source: ByteSource) =>
  listEntries(source).catch((error: unknown) => {
    // A number in the directory pointed outside it.
    throw (error as Error).name === 'RangeError' ? new FileProblem('damaged') : error;
  });
