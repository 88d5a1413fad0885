import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellFace } from '@/components/cell/cell-face';
import { AppText } from '@/components/ui/app-text';
import { CELLS_PER_STORY } from '@/constants/limits';
import { COLORS, SPACE } from '@/constants/theme';
import type { SharedCell } from '@/rules/exchange/sharing';
import { faceOf } from '@/rules/story/face';

interface Props {
  title: string;
  cells: SharedCell[];
  onPictureDrawn(cellId: string): void;
  ref: Ref<View>;
}

/** The image that is shared. */
export function StoryPoster({ title, cells, onPictureDrawn, ref }: Props) {
  const isLong = cells.length > 2 * CELLS_PER_STORY;
  const columns = isLong ? 6 : cells.length <= 4 ? 2 : cells.length <= 6 ? 3 : 4;
  const side = isLong ? 160 : 260;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.poster, { width: columns * (side + SPACE.l) - SPACE.l + 2 * SPACE.xl }]}
    >
      <AppText bold centered size="display" allowFontScaling={false}>
        {title}
      </AppText>
      <View style={styles.cells}>
        {cells.map(({ cell, opacity }) => (
          <View key={cell.id}>
            <CellFace
              face={{ ...faceOf(cell), hasLink: false }}
              width={side}
              height={side}
              onPictureDrawn={() => onPictureDrawn(cell.id)}
            />
            <View style={[styles.veil, { opacity: 1 - opacity }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { padding: SPACE.xl, gap: SPACE.xl, backgroundColor: COLORS.ground },
  // A capture may fade each part of a card separately. A veil of the ground dims it as one layer.
  veil: { position: 'absolute', inset: 0, backgroundColor: COLORS.ground },
  cells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.l },
});
