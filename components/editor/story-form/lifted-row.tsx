import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { nameOf } from '@/components/cell/describe';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { COLORS, FORM_WIDTH, RADIUS, RING_WIDTH, SPACE } from '@/constants/theme';
import { useDraftItem } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';

import type { RowDrag } from './row-drag';

/** The row that is being dragged, with the number that it would get, and a line where it would drop. */
export function LiftedRow({ drag }: { drag: RowDrag }) {
  const { target } = useMetrics();
  const lifted = useStore(drag.lifted);
  const cell = useDraftItem(lifted?.cellId ?? '');
  if (!lifted || !cell) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.gap, { top: lifted.gapY - RING_WIDTH.current / 2 }]} />
      <Row testID="lifted-row" style={[styles.row, { top: lifted.y - target / 2, height: target }]}>
        <Icon name="reorder-two" color="ink" />
        <AppText bold compact color="ink">
          {lifted.toIndex + 1}
        </AppText>
        <AppText compact color="ink" numberOfLines={1} style={styles.name}>
          {nameOf(cell)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    height: '100%',
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_WIDTH + 2 * SPACE.m,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  gap: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    height: RING_WIDTH.current,
    backgroundColor: COLORS.accent,
  },
  row: {
    position: 'absolute',
    left: SPACE.m,
    width: '70%',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.accent,
  },
  name: { flex: 1 },
});
