import type { Sharing } from '@/services/interfaces/exchange';

import { scratchFile } from '@/services/device/media/file-system';

/** The file stays until the next launch: on Android the receiving app reads it after the sheet closes. */
async function share(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
  type: { mimeType: string; UTI: string },
) {
  const [file, { shareAsync }] = await Promise.all([scratchFile(fileName), import('expo-sharing')]);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, type);
}

export const sharing: Sharing = {
  shareText: (fileName, text) =>
    share(fileName, text, 'utf8', { mimeType: 'text/plain', UTI: 'public.plain-text' }),
  shareImage: (fileName, pngBase64) =>
    share(fileName, pngBase64, 'base64', { mimeType: 'image/png', UTI: 'public.png' }),
};
