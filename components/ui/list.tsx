import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';

import { layoutStyles } from './layout';

/**
 * A column that draws only the rows near the screen. Each row brings its own margin: a list leaves `gap`
 * out of its sums, and then jumps as it scrolls.
 */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={3}
      keyboardShouldPersistTaps="handled"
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
