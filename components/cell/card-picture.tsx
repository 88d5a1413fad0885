import { Image } from 'expo-image';
import { memo } from 'react';

import { useApp } from '@/hooks/use-app';
import type { LoadedPicture } from '@/store/app-state';
import type { Rect } from '@/types/geometry';

export interface CardPictureProps extends Rect {
  imageId: string;
  source: LoadedPicture['source'];
  radius: number;
  onDrawn?(): void;
}

export const CardPicture = memo(function CardPicture({
  imageId,
  source,
  left,
  top,
  width,
  height,
  radius,
  onDrawn,
}: CardPictureProps) {
  const { media } = useApp();
  return (
    <Image
      aria-hidden
      source={source}
      alt=""
      cachePolicy="memory"
      contentFit="contain"
      loading="eager"
      style={{ position: 'absolute', left, top, width, height, borderRadius: radius }}
      onLoad={onDrawn}
      onError={() => media.reportBrokenPicture(imageId)}
    />
  );
});
