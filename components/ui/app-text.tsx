import { Platform, Text, type TextProps } from 'react-native';

import { COLORS, COMPACT_TEXT_GROWTH, FONT_FAMILY, TEXT_SIZE, WEIGHT } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

export const fontFamily = Platform.select<string | undefined>(FONT_FAMILY);

interface Props extends TextProps {
  size?: keyof typeof TEXT_SIZE;
  color?: keyof typeof COLORS;
  bold?: boolean;
  centered?: boolean;
  /** It sits in a box of fixed height. */
  compact?: boolean;
}

export function AppText({ size = 'body', color = 'text', bold, centered, compact, style, ...rest }: Props) {
  const { scale } = useMetrics();
  const look = {
    fontFamily,
    fontSize: Math.round(TEXT_SIZE[size] * scale),
    fontWeight: bold ? WEIGHT.bold : WEIGHT.regular,
    color: COLORS[color],
    textAlign: centered ? ('center' as const) : undefined,
  };
  return (
    <Text maxFontSizeMultiplier={compact ? COMPACT_TEXT_GROWTH : undefined} style={[look, style]} {...rest} />
  );
}

export function Hint(props: Props) {
  return <AppText size="small" color="softText" {...props} />;
}
