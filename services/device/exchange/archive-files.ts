import { File, FileMode, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { scratchFile } from '@/services/device/media/file-system';
import type { FileTools } from '@/services/interfaces/exchange';

const BUSY_MS = 100;
let restedAt = 0;

/** A file handle blocks, so without a rest now and then no progress would be drawn and no Cancel heard. */
async function rest() {
  if (performance.now() - restedAt < BUSY_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  restedAt = performance.now();
}

function closeAndDelete(handle: FileHandle | undefined, file: File | undefined) {
  try {
    handle?.close();
    if (file?.exists) file.delete();
  } catch {
    // The next launch clears the scratch folder.
  }
}

export const archiveFiles: Pick<FileTools, 'batchBytes' | 'open' | 'create'> = {
  batchBytes: 512 * 1024,

  async open({ uri }) {
    const original = new File(uri);
    if (!original.exists) throw new Error('The file is not there.');
    // On Android another app's file may be a stream, which cannot be read in parts.
    const copy = uri.startsWith('content:') ? await scratchFile('incoming') : undefined;
    // iOS hands over a copy of its own, which is then the app's to delete.
    const isOurs = Platform.OS === 'ios' && /Inbox\/[^/]+$/.test(uri);
    let handle: FileHandle | undefined;
    return {
      size: original.size,
      async read(start, length) {
        if (copy && !handle) await original.copy(copy, { overwrite: true });
        handle ??= (copy ?? original).open(FileMode.ReadOnly);
        await rest();
        handle.offset = start;
        return handle.readBytes(length);
      },
      close: () => closeAndDelete(handle, isOurs ? original : copy),
    };
  },

  async create(fileName) {
    const file = await scratchFile(fileName);
    file.create({ overwrite: true });
    let handle: FileHandle | undefined = file.open(FileMode.WriteOnly);
    return {
      async write(bytes) {
        handle?.writeBytes(bytes);
        await rest();
      },
      // The file stays until the next launch: on Android the receiving app reads it after the sheet closes.
      async share() {
        handle?.close();
        handle = undefined;
        await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
      },
      discard: () => closeAndDelete(handle, file),
    };
  },
};
