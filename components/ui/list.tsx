import { useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useScrollToStart } from '@/hooks/use-scroll-to-start';

import { layoutStyles } from './layout';
import { Scroller } from './scroller';

interface Props<Item> extends FlatListProps<Item> {
  /** What the rows were found by. */
  query?: string;
}

/**
 * A column that draws only the rows near the screen. Each row brings its own margin: a list leaves `gap`
 * out of its sums, and then jumps as it scrolls.
 */
export function List<Item>({ query, ...props }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const onScroll = useScrollToStart(query, () =>
    list.current?.scrollToOffset({ offset: 0, animated: false }),
  );
  return (
    <FlatList
      ref={list}
      onScroll={onScroll}
      windowSize={3}
      renderScrollComponent={(scrolling) => <Scroller {...scrolling} />}
      contentContainerStyle={[layoutStyles.column, styles.gapless]}
      {...props}
    />
  );
}

export const listStyles = StyleSheet.create({
  row: { marginBottom: SPACE.m },
  panel: {
    marginBottom: SPACE.m,
    padding: SPACE.s,
    gap: SPACE.s,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.well,
  },
});

const styles = StyleSheet.create({ gapless: { gap: 0 } });
