import type { Sharing } from '@/services/interfaces/exchange';

/** A browser gives no word of when it has finished reading a download. */
const KEEP_ADDRESS_MS = 60_000;

export function download(fileName: string, content: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}

export const sharing: Sharing = {
  shareText: async (fileName, text) => download(fileName, new Blob([text], { type: 'text/plain' })),
  shareImage: async (fileName, pngBase64) =>
    download(fileName, await (await fetch(`data:image/png;base64,${pngBase64}`)).blob()),
};
