import { COLORS, RADIUS } from '@/constants/theme';

import type { MiniPictureProps } from './mini-picture';

/** One element, where expo-image would mount several and make the browser lay out the page for each. */
export function MiniPicture({ source, place, opacity }: MiniPictureProps) {
  return (
    <img
      src={typeof source === 'object' ? source.uri : String(source)}
      alt=""
      decoding="async"
      loading="lazy"
      style={{
        ...place,
        position: 'absolute',
        objectFit: 'cover',
        opacity,
        borderRadius: RADIUS.mini,
        backgroundColor: COLORS.card,
      }}
    />
  );
}
