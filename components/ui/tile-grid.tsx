import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useScrollToStart } from '@/hooks/use-scroll-to-start';
import { clamp } from '@/rules/numbers';

interface Props<Item> {
  items: Item[];
  /** The width to share out, and the least that a tile may have of it. */
  width: number;
  minTileWidth: number;
  tileHeight(tileWidth: number): number;
  renderTile(item: Item, tileWidth: number): ReactElement;
  empty?: ReactElement;
  /** The item to bring into sight. */
  revealId?: string | null;
  /** What the items were found by. */
  query?: string;
}

/** Draws only the rows in sight, so that thousands of tiles open as quickly as ten. */
export function TileGrid<Item extends { id: string }>({
  items,
  width,
  minTileWidth,
  tileHeight,
  renderTile,
  empty,
  revealId,
  query,
}: Props<Item>) {
  const columns = Math.max(1, Math.floor((width + SPACE.m) / (minTileWidth + SPACE.m)));
  const tileWidth = Math.floor((width - (columns - 1) * SPACE.m) / columns);
  const length = tileHeight(tileWidth) + SPACE.m;
  const list = useRef<FlatList<Item>>(null);
  const onScroll = useScrollToStart(query, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false }),
  );
  const scrolled = useRef(0);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const row = Math.floor(items.findIndex(({ id }) => id === revealId) / columns);
  // A list cannot scroll to a row that it has not yet made room for.
  const canReveal = row >= 0 && height > 0 && contentHeight >= (row + 1) * length;
  useEffect(() => {
    if (!canReveal) return;
    const offset = clamp(scrolled.current, (row + 1) * length + SPACE.m - height, row * length);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [canReveal, row, length, height]);

  return (
    <FlatList
      ref={list}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, value) => setContentHeight(value)}
      onScroll={(event) => {
        scrolled.current = event.nativeEvent.contentOffset.y;
        onScroll(event);
      }}
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderTile(item, tileWidth)}
      getItemLayout={(_, index) => ({ length, offset: SPACE.m + length * index, index })}
      initialNumToRender={3}
      updateCellsBatchingPeriod={16}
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
