import type { Photos } from '@/services/interfaces/photos';

import { mediaFiles } from '@/services/device/media/media-files';
import { redrawPhoto } from './redraw-photo';

export const photos: Photos = {
  async pick() {
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    // The system's picker needs no permission, and at full quality hands over the file undecoded.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.[0]?.uri ?? null;
  },

  // The source is large and may say where it was taken.
  prepare: (uri, crop) => redrawPhoto(uri, crop).finally(() => mediaFiles.discard(uri)),
};
