import type { FileTools } from '@/services/interfaces/exchange';
import type { Bytes } from '@/types/exchange';

import { download } from './sharing.web';

const BATCH_BYTES = 8 * 1024 * 1024;

export const archiveFiles: Pick<FileTools, 'batchBytes' | 'open' | 'create'> = {
  batchBytes: BATCH_BYTES,

  async open({ uri, file }) {
    if (!file) throw new Error('The picker gave no file.');
    // Each read is a round trip to another process, so one read serves the many small ones that follow it.
    let held = { start: 0, bytes: new Uint8Array() };
    return {
      size: file.size,
      async read(start, length) {
        if (start < held.start || start + length > held.start + held.bytes.length) {
          const part = file.slice(start, start + Math.max(length, BATCH_BYTES));
          held = { start, bytes: new Uint8Array(await part.arrayBuffer()) };
        }
        return held.bytes.subarray(start - held.start, start - held.start + length);
      },
      close: () => URL.revokeObjectURL(uri),
    };
  },

  async create(fileName) {
    // The browser keeps a blob outside the page's memory, and on disk if it must.
    const blobs: Blob[] = [];
    const loose: Bytes[] = [];
    let looseBytes = 0;
    return {
      async write(bytes) {
        loose.push(bytes);
        looseBytes += bytes.length;
        if (looseBytes < BATCH_BYTES) return;
        blobs.push(new Blob(loose.splice(0)));
        looseBytes = 0;
      },
      share: async () =>
        download(fileName, new Blob([...blobs, ...loose], { type: 'application/octet-stream' })),
      discard: () => undefined,
    };
  },
};
