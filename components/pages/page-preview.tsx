import { StyleSheet, View } from 'react-native';

import { Card, CardLayers } from '@/components/cell/card';
import { CELLS_PER_STORY } from '@/constants/limits';
import type { Size } from '@/types/geometry';
import type { Page } from '@/types/story';

const COLUMNS = 4;
const GAP = 3;

export function PagePreview({ page, width, height }: Size & { page: Pick<Page, 'cells'> }) {
  const [first, second] = page.cells;
  const small = {
    width: Math.floor((width - (COLUMNS - 1) * GAP) / COLUMNS),
    height: Math.floor((height - GAP) / 2),
  };
  return (
    <View aria-hidden style={[styles.cells, { width, height }]}>
      {first && !second ? (
        <CardLayers marked item={first} width={width} height={height} />
      ) : (
        page.cells
          .slice(0, CELLS_PER_STORY)
          .map((cell) => <Card key={cell.id} marked item={cell} {...small} />)
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
