import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';
import type { PictureRequest } from '@/types/overlay';
import type { ImageAsset } from '@/types/story';

/** The ways in which a sheet can answer a request for a picture. */
export function usePictureRequest({ draftKey, onPick }: PictureRequest) {
  const { t } = useTranslation();
  const { media, overlays } = useApp();

  function pick(imageId: string | null) {
    onPick(imageId);
    overlays.closeSheet();
  }

  async function pickPhoto(taking: Promise<string | null>, source: ImageAsset['source']) {
    try {
      const uri = await taking;
      if (uri) pick(await media.attachPhoto(draftKey, uri, source));
    } catch {
      overlays.warn(t(source === 'camera' ? 'camera.failed' : 'pictures.notAPicture'));
    }
  }

  return { pick, pickPhoto };
}
