import { MAX_ENTRY_BYTES, MAX_FILE_BYTES } from '@/constants/exchange';
import type { Bytes } from '@/types/exchange';

import { checksum } from './checksum';
import { FileProblem } from './file-problem';
import { DIRECTORY_ENTRY, END_RECORD, LOCAL_HEADER, viewOf } from './zip-format';

const VERSION = 20;
const UTF8_NAMES = 0x800;
/** 1 January 1980, the first day that a zip can name. */
const DATE = 0x21;
const MAX_ENTRIES = 0xfffe;

interface Written {
  name: Uint8Array;
  crc: number;
  size: number;
  offset: number;
}

/** The fields that an entry's own header and its line of the directory have in common. */
function describe(view: DataView, at: number, { name, crc, size }: Written) {
  view.setUint16(at, VERSION, true);
  view.setUint16(at + 2, UTF8_NAMES, true);
  view.setUint16(at + 8, DATE, true);
  view.setUint32(at + 10, crc, true);
  view.setUint32(at + 14, size, true);
  view.setUint32(at + 18, size, true);
  view.setUint16(at + 22, name.length, true);
}

/**
 * Writes a zip entry by entry, without compression. Each size goes before its data: fflate's streaming
 * writer puts it after, and streaming readers then cut an entry short where it holds a zip signature.
 */
export function createZipWriter(write: (bytes: Bytes) => Promise<void>) {
  const encoder = new TextEncoder();
  const entries: Written[] = [];
  let offset = 0;
  let directoryLength = 0;

  async function add(path: string, bytes: Bytes) {
    if (bytes.length > MAX_ENTRY_BYTES) throw new FileProblem('entryTooLarge');
    const entry = { name: encoder.encode(path), crc: checksum(bytes), size: bytes.length, offset };
    const header = new Uint8Array(LOCAL_HEADER.length + entry.name.length);
    entries.push(entry);
    offset += header.length + bytes.length;
    directoryLength += DIRECTORY_ENTRY.length + entry.name.length;
    if (offset + directoryLength + END_RECORD.length > MAX_FILE_BYTES || entries.length > MAX_ENTRIES)
      throw new FileProblem('tooLarge');

    const view = viewOf(header);
    view.setUint32(0, LOCAL_HEADER.signature, true);
    describe(view, 4, entry);
    header.set(entry.name, LOCAL_HEADER.length);
    await write(header);
    await write(bytes);
  }

  function end() {
    const directory = new Uint8Array(directoryLength + END_RECORD.length);
    const view = viewOf(directory);
    let at = 0;
    for (const entry of entries) {
      view.setUint32(at, DIRECTORY_ENTRY.signature, true);
      view.setUint16(at + 4, VERSION, true);
      describe(view, at + 6, entry);
      view.setUint32(at + 42, entry.offset, true);
      directory.set(entry.name, at + DIRECTORY_ENTRY.length);
      at += DIRECTORY_ENTRY.length + entry.name.length;
    }
    view.setUint32(at, END_RECORD.signature, true);
    view.setUint16(at + 8, entries.length, true);
    view.setUint16(at + 10, entries.length, true);
    view.setUint32(at + 12, directoryLength, true);
    view.setUint32(at + 16, offset, true);
    return write(directory);
  }

  return {
    add,
    addJson: (path: string, value: object) => add(path, encoder.encode(JSON.stringify(value))),
    end,
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
