import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { COLORS, RADIUS } from '@/constants/theme';
import type { Style } from '@/types/story';

import { MiniPicture } from './mini-picture';
import { SAMPLE_IMAGE_IDS } from './sample-story';
import { useLoadedPictures, type Shelf } from './use-shelf';

/** Each card's cell in the sample, and its left edge and side as percentages of the sketch. */
const CARDS: Record<Style, { cell: number; left: number; size: number }[]> = {
  arrows: [{ cell: 0, left: 24, size: 52 }],
  pages: [{ cell: 1, left: 10, size: 80 }],
  swipe: [
    { cell: 1, left: -38, size: 54 },
    { cell: 2, left: 23, size: 54 },
    { cell: 3, left: 84, size: 54 },
  ],
};

/** How a style looks, for a Library that has no stories to show. */
export function StyleSketch({ style, shelf, side }: { style: Style; shelf: Shelf; side: number }) {
  useLoadedPictures(SAMPLE_IMAGE_IDS);
  return (
    <View style={styles.screen}>
      {CARDS[style].map(({ cell, left, size }) => {
        const picture = shelf.pictures[SAMPLE_IMAGE_IDS[cell] ?? ''];
        const place = {
          left: `${left}%`,
          top: `${(100 - size) / 2}%`,
          width: `${size}%`,
          height: `${size}%`,
        } as const;
        return picture && <MiniPicture key={cell} source={picture.source} place={place} />;
      })}
      {style === 'arrows' && (
        <>
          <Icon name="arrow-back" size={side / 5} />
          <Icon name="arrow-forward" size={side / 5} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingHorizontal: '2%',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.well,
  },
});
