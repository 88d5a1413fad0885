import { memo } from 'react';

import { useApp } from '@/hooks/use-app';

import type { CardPictureProps } from './card-picture';

/** One element, where expo-image would mount several and make the browser lay out the page for each. */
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
    <img
      src={typeof source === 'object' ? source.uri : String(source)}
      alt=""
      draggable={false}
      style={{ position: 'absolute', left, top, width, height, borderRadius: radius, objectFit: 'contain' }}
      onLoad={onDrawn}
      onError={() => media.reportBrokenPicture(imageId)}
    />
  );
});
