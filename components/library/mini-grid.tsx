import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamily } from '@/components/ui/app-text';
import { stylesBy } from '@/components/ui/styles-by';
import { GRID_SIDE } from '@/constants/limits';
import { COLORS, RADIUS, WEIGHT } from '@/constants/theme';
import { initialOf } from '@/rules/layout/text-width';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { LoadedPicture } from '@/store/app-state';
import type { Story } from '@/types/story';

import { MiniPicture, type MiniPictureProps } from './mini-picture';
import { useLoadedPictures, type Shelf } from './use-shelf';

/** As percentages of the grid. */
const SLOT = 17.6;
const PITCH = (100 - SLOT) / (GRID_SIDE - 1);

const placeOf = (index: number): MiniPictureProps['place'] => ({
  left: `${(index % GRID_SIDE) * PITCH}%`,
  top: `${Math.floor(index / GRID_SIDE) * PITCH}%`,
  width: `${SLOT}%`,
  height: `${SLOT}%`,
});

interface Props {
  /** Undefined where nothing is drawn. */
  slots: (Story | undefined)[];
  shelf: Shelf;
  side: number;
}

/** A Home Grid in small. Each slot is a single view with no hooks, since 75 are mounted at launch. */
export function MiniGrid({ slots, shelf, side }: Props) {
  useLoadedPictures(slots.flatMap((story) => story?.coverImageId ?? []));
  return slots.map((story, index) =>
    story ? (
      <MiniSlot
        key={index}
        index={index}
        title={story.title}
        picture={story.coverImageId ? shelf.pictures[story.coverImageId] : null}
        opacity={appearanceOf(story, shelf).opacity}
        side={Math.round((side * SLOT) / 100)}
      />
    ) : (
      <Gap key={index} index={index} />
    ),
  );
}

const Gap = memo(function Gap({ index }: { index: number }) {
  return <View style={[placed(index), styles.gap]} />;
});

interface SlotProps {
  index: number;
  title: string;
  /** Undefined while it is being found. */
  picture: LoadedPicture | null | undefined;
  opacity: number;
  side: number;
}

const MiniSlot = memo(function MiniSlot({ index, title, picture, opacity, side }: SlotProps) {
  if (picture) return <MiniPicture source={picture.source} place={placeOf(index)} opacity={opacity} />;
  return (
    <Text
      allowFontScaling={false}
      style={[placed(index), styles.initial, filling(side), opacity < 1 && { opacity }]}
    >
      {picture === null && initialOf(title)}
    </Text>
  );
});

const placed = stylesBy((index: number) => ({
  ...placeOf(index),
  position: 'absolute',
  borderRadius: RADIUS.mini,
}));
const filling = stylesBy((side: number) => ({ fontSize: Math.max(side * 0.62, 1), lineHeight: side }));
const styles = StyleSheet.create({
  gap: { backgroundColor: COLORS.panel },
  initial: {
    overflow: 'hidden',
    fontFamily,
    fontWeight: WEIGHT.regular,
    textAlign: 'center',
    color: COLORS.ink,
    backgroundColor: COLORS.card,
    includeFontPadding: false,
  },
});
