import type { FileTools } from '@/services/interfaces/exchange';

import { archiveFiles } from './archive-files';
import { mediaTools } from './media-tools';
import { print } from './print';

export const fileTools: FileTools = {
  ...archiveFiles,
  ...mediaTools,
  print,

  async pick() {
    const { getDocumentAsync } = await import('expo-document-picker');
    // No system knows a type for .obz. No copy is made before the file's size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false, copyToCacheDirectory: false });
    return assets?.[0] ?? null;
  },
};
