import { Image } from 'expo-image';

import { COLORS, RADIUS } from '@/constants/theme';
import type { LoadedPicture } from '@/store/app-state';

import type { MiniPlace } from './mini-places';

export interface MiniPictureProps {
  source: LoadedPicture['source'];
  place: MiniPlace;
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
