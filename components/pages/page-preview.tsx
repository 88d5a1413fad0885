import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cell/card';
import type { Size } from '@/types/geometry';
import type { Page } from '@/types/story';

const COLUMNS = 4;
const GAP = 3;

export function PagePreview({ page, width, height }: Size & { page: Page }) {
  const many = page.cells.length > 1;
  const size = many
    ? { width: Math.floor((width - (COLUMNS - 1) * GAP) / COLUMNS), height: Math.floor((height - GAP) / 2) }
    : { width, height };
  return (
    <View aria-hidden style={[styles.cells, { width, height }]}>
      {page.cells.map((cell) => (
        <Card key={cell.id} marked item={cell} {...size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
