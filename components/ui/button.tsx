import { StyleSheet } from 'react-native';

import { COLORS, OPACITY, RADIUS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { atLeastAsTall, atLeastAsWide } from './target-styles';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A quiet button has no fill, for tools that should not outweigh a screen's main control. */
  tone?: 'plain' | 'quiet' | 'accent' | 'warning';
  /** Icon over a small label, sharing a row equally with others. */
  stacked?: boolean;
  /** It sits in a header, which has no room for the largest text. */
  compact?: boolean;
}

export function Button({ label, icon, tone = 'plain', stacked, compact, style, ...rest }: ButtonProps) {
  const { target } = useMetrics();
  const color = tone === 'plain' || tone === 'quiet' ? 'text' : 'ink';
  return (
    <Touchable
      style={[
        styles.button,
        atLeastAsTall(target),
        atLeastAsWide(target),
        stacked && styles.stacked,
        tone !== 'plain' && styles[tone],
        rest.disabled && styles.inactive,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        bold
        centered
        compact={stacked || compact}
        size={stacked ? 'caption' : 'body'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.control,
  },
  stacked: { flex: 1, flexDirection: 'column', gap: 0, paddingHorizontal: 0 },
  quiet: { backgroundColor: COLORS.clear, borderColor: COLORS.clear },
  accent: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
  warning: { backgroundColor: COLORS.warning, borderColor: COLORS.warning },
  inactive: { opacity: OPACITY.inactive },
  label: { flexShrink: 1 },
});
