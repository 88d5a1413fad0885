import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { toPercent } from '@/rules/numbers';

interface Props {
  role: 'meter' | 'progressbar';
  label: string;
  testID: string;
  fraction: number;
}

export function Gauge({ label, fraction, ...rest }: Props) {
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
      {...rest}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACE.m, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: COLORS.control },
  filled: { flex: 1, borderRadius: RADIUS.round, backgroundColor: COLORS.accent },
});
