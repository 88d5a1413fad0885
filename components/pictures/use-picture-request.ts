import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';
import type { PictureRequest } from '@/types/overlay';
import type { ImageAsset } from '@/types/story';

/** The ways in which a sheet can answer a request for a picture. */
export function usePictureRequest({ draftKey, onPick }: PictureRequest) {
  const { t } = useTranslation();
  const { media, overlays } = useApp();
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  function pick(imageId: string | null) {
    onPick(imageId);
    overlays.closeSheet();
  }

  async function pickPhoto(taking: Promise<string | null>, source: ImageAsset['source']) {
    try {
      const uri = await taking;
      if (!uri) return;
      const imageId = await media.attachPhoto(draftKey, uri, source);
      // A large photo takes seconds, in which its sheet or screen may have been left.
      if (isOpen.current) pick(imageId);
      else media.discardAttachment(imageId);
    } catch {
      overlays.warn(t(source === 'camera' ? 'camera.failed' : 'pictures.notAPicture'));
    }
  }

  return { pick, pickPhoto };
}
