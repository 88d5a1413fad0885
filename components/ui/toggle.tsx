import { StyleSheet, View } from 'react-native';

import { COLORS, OPACITY, RADIUS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { AppText, Hint } from './app-text';
import { atLeastAsTall } from './target-styles';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, which the platform's own would leave too small to hit. */
export function Toggle({ label, hint, value, onChange, disabled, testID }: Props) {
  const { target } = useMetrics();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      style={[styles.row, atLeastAsTall(target)]}
    >
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {hint && <Hint>{hint}</Hint>}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.inactive]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: RADIUS.round, borderWidth: 1, borderColor: COLORS.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.accent, borderColor: COLORS.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: COLORS.text },
  thumbOn: { backgroundColor: COLORS.ink },
  inactive: { opacity: OPACITY.inactive },
});
