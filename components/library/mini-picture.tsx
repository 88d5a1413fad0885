import { Image } from 'expo-image';

import { COLORS, RADIUS } from '@/constants/theme';
import type { LoadedPicture } from '@/store/app-state';

export interface MiniPictureProps {
  source: LoadedPicture['source'];
  place: Record<'left' | 'top' | 'width' | 'height', `${number}%`>;
  opacity?: number;
}

/** A whole thumbnail in one view. */
export function MiniPicture({ source, place, opacity }: MiniPictureProps) {
  return (
    <Image
      source={source}
      alt=""
      cachePolicy="memory"
      priority="low"
      style={{
        ...place,
        position: 'absolute',
        opacity,
        borderRadius: RADIUS.mini,
        backgroundColor: COLORS.card,
      }}
    />
  );
}
