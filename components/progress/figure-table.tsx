import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { COLORS, SPACE } from '@/constants/theme';
import type { ProgressTable } from '@/rules/activity/progress';

export function FigureTable({ heading, columns, rows }: ProgressTable) {
  return (
    <View role="table" aria-label={heading} testID="progress-table">
      <View role="row" style={styles.row}>
        {columns.map((column) => (
          <View key={column} role="columnheader" style={styles.cell}>
            <Hint compact centered size="caption">
              {column}
            </Hint>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        // Phones' screen readers know no tables, so a row names its own columns.
        <View
          key={row[0]}
          accessible
          role="row"
          aria-label={row.map((figure, index) => `${columns[index]} ${figure}`).join(', ')}
          testID="progress-day"
          style={[styles.row, styles.ruled]}
        >
          {row.map((figure, index) => (
            <View key={columns[index]} role="cell" style={styles.cell}>
              <AppText compact centered size="small" style={styles.figure}>
                {figure}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  ruled: { borderTopWidth: 1, borderTopColor: COLORS.control },
  cell: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
});
