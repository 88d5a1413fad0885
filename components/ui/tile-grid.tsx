import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

interface Props<Item> {
  items: Item[];
  /** The width to share out, and the least that a tile may have of it. */
  width: number;
  minTileWidth: number;
  tileHeight(tileWidth: number): number;
  renderTile(item: Item, tileWidth: number): ReactElement;
  empty?: ReactElement;
}

/** Draws only the rows in sight, so that thousands of tiles open as quickly as ten. */
export function TileGrid<Item extends { id: string }>({
  items,
  width,
  minTileWidth,
  tileHeight,
  renderTile,
  empty,
}: Props<Item>) {
  const { body } = useMetrics();
  const columns = Math.max(1, Math.floor((width + SPACE.m) / (minTileWidth + SPACE.m)));
  const tileWidth = Math.floor((width - (columns - 1) * SPACE.m) / columns);
  const length = tileHeight(tileWidth) + SPACE.m;
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderTile(item, tileWidth)}
      getItemLayout={(_, index) => ({ length, offset: SPACE.m + length * index, index })}
      initialNumToRender={Math.ceil(body.height / length)}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={columns > 1 && styles.row}
      contentContainerStyle={styles.content}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.m, gap: SPACE.m },
  row: { gap: SPACE.m },
});
