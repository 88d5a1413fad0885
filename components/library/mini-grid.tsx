import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamily } from '@/components/ui/app-text';
import { stylesBy } from '@/components/ui/styles-by';
import { COLORS, WEIGHT } from '@/constants/theme';
import { initialOf } from '@/rules/layout/text-width';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { LoadedPicture } from '@/store/app-state';
import type { Story } from '@/types/story';

import { MiniGaps } from './mini-gaps';
import { MiniPicture } from './mini-picture';
import { MINI_SLOT, placeOf, placed } from './mini-places';
import { useLoadedPictures, type Shelf } from './use-shelf';

interface Props {
  /** Undefined where nothing is drawn. */
  slots: (Story | undefined)[];
  shelf: Shelf;
  side: number;
}

/** A Home Grid in small. Each slot is a single view with no hooks, since 75 are mounted at launch. */
export function MiniGrid({ slots, shelf, side }: Props) {
  useLoadedPictures(slots.flatMap((story) => story?.coverImageId ?? []));
  return (
    <>
      <MiniGaps indexes={slots.flatMap((story, index) => (story ? [] : index))} side={side} />
      {slots.map(
        (story, index) =>
          story && (
            <MiniSlot
              key={index}
              index={index}
              title={story.title}
              picture={story.coverImageId ? shelf.pictures[story.coverImageId] : null}
              opacity={appearanceOf(story, shelf).opacity}
              side={Math.round((side * MINI_SLOT) / 100)}
            />
          ),
      )}
    </>
  );
}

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

const filling = stylesBy((side: number) => ({ fontSize: Math.max(side * 0.62, 1), lineHeight: side }));
const styles = StyleSheet.create({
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
