import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { atLeastAsTall } from './target-styles';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  testID?: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** It sets up another control, and should not outshine it. */
  quiet?: boolean;
}

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  quiet,
}: Props<Value>) {
  const { target } = useMetrics();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen && !quiet ? 'ink' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              atLeastAsTall(target),
              chosen && (quiet ? styles.chosenQuietly : styles.chosen),
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText
              bold
              centered
              compact
              size={quiet ? 'caption' : 'small'}
              color={color}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.thumbnail, backgroundColor: COLORS.panel },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 2,
    borderColor: COLORS.clear,
  },
  chosen: { backgroundColor: COLORS.accent },
  chosenQuietly: { borderColor: COLORS.accent },
  label: { flexShrink: 1 },
});
