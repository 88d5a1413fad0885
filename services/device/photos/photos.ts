import { mediaFiles } from '@/services/device/media/media-files';
import { UnreadablePhoto, type Photos } from '@/services/interfaces/photos';

import { pickPhotoFiles, readFirstBytes } from './photo-files';
import { formatOf, SIGNATURE_LENGTH } from './photo-format';
import type { Redraw } from './photo-layout';
import { redrawPhoto } from './redraw-photo';

const redrawOrExplain: Redraw = async (uri, crop, quarterTurns) => {
  try {
    return await redrawPhoto(uri, crop, quarterTurns);
  } catch (error) {
    const format = await readFirstBytes(uri, SIGNATURE_LENGTH).then(formatOf, () => null);
    // Every device reads WebP, so one that fails is damaged.
    throw new UnreadablePhoto(format === 'WebP' ? null : format, error);
  }
};

export const photos: Photos = {
  pick: async () => (await pickPhotoFiles(false))[0] ?? null,
  pickSeveral: () => pickPhotoFiles(true),
  // The source is large and may say where it was taken.
  prepare: (uri, crop) => redrawOrExplain(uri, crop, 0).finally(() => mediaFiles.discard(uri)),
  turn: (uri, quarterTurns) => redrawOrExplain(uri, 'none', ((quarterTurns % 4) + 4) % 4),
};
