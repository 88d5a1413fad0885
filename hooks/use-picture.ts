import { useEffect } from 'react';

import type { LoadedPicture } from '@/store/app-state';

import { useApp, useAppState } from './use-app';

/** Null when there is no picture or its file is gone, and undefined while it is being found. */
export function usePicture(imageId: string | null): LoadedPicture | null | undefined {
  const { media } = useApp();
  useEffect(() => {
    if (imageId) media.loadPicture(imageId);
  }, [media, imageId]);
  return useAppState((state) => (imageId ? state.pictures[imageId] : null));
}
