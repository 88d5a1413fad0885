import type { ExchangeServices, FileTools } from '@/services/interfaces/exchange';
import type { Bytes, ByteSource } from '@/types/exchange';

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
});

export function createFakeExchange() {
  const shared: { fileName: string; contents: string }[] = [];
  const sent: { fileName: string; bytes: Bytes }[] = [];
  const printed: string[] = [];
  const outside = new Map<string, ByteSource>();
  /** Files that have been opened or begun, and not yet closed, shared or discarded. */
  const unfinished = new Set<string>();
  let picked: string | null = null;
  let onOpened: ((uri: string) => void) | undefined;

  function addressOf(file: Uint8Array | ByteSource) {
    const uri = `content://files/${outside.size}`;
    outside.set(uri, 'read' in file ? file : sourceOf(file));
    return uri;
  }

  const tools: FileTools = {
    batchBytes: 40,
    pick: async () => (picked ? { uri: picked } : null),
    async open({ uri }) {
      const source = outside.get(uri);
      if (!source) throw new Error('No such file');
      unfinished.add(uri);
      return { ...source, close: () => void unfinished.delete(uri) };
    },
    async create(fileName) {
      const parts: Bytes[] = [];
      unfinished.add(fileName);
      return {
        write: async (bytes) => void parts.push(bytes),
        async share() {
          unfinished.delete(fileName);
          sent.push({ fileName, bytes: new Uint8Array(Buffer.concat(parts)) });
        },
        discard: () => void unfinished.delete(fileName),
      };
    },
    // The address ends in the content, by which the fake photo service tells what it cannot read.
    temporary: async (bytes) => `temporary:${Buffer.from(bytes).toString('latin1')}`,
    libraryPicture: async (pictureId) => new Uint8Array(Buffer.from(`picture ${pictureId}`)),
    soundLength: async () => null,
    print: async (html) => void printed.push(html),
  };

  const share = async (fileName: string, contents: string) => void shared.push({ fileName, contents });
  const services: ExchangeServices = {
    sharing: { shareText: share, shareImage: share },
    loadFileTools: async () => tools,
    onFileOpened: (listener) => void (onOpened = listener),
  };
  return {
    services,
    tools,
    shared,
    sent,
    printed,
    unfinished,
    /** What the file picker gives from now on. */
    choose: (file: Uint8Array | ByteSource) => void (picked = addressOf(file)),
    openWith: (file: Uint8Array) => onOpened?.(addressOf(file)),
  };
}
