import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS, COMPACT_TEXT_GROWTH, FONT_FAMILY, TEXT_SIZE, WEIGHT } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { stylesBy } from './styles-by';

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
  return (
    <Text
      maxFontSizeMultiplier={compact ? COMPACT_TEXT_GROWTH : undefined}
      style={[
        bold ? styles.bold : styles.regular,
        sized(Math.round(TEXT_SIZE[size] * scale)),
        coloured(color),
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Hint(props: Props) {
  return <AppText size="small" color="softText" {...props} />;
}

const sized = stylesBy((fontSize: number) => ({ fontSize }));
const coloured = stylesBy((name: keyof typeof COLORS) => ({ color: COLORS[name] }));
const styles = StyleSheet.create({
  regular: { fontFamily, fontWeight: WEIGHT.regular },
  bold: { fontFamily, fontWeight: WEIGHT.bold },
  centered: { textAlign: 'center' },
});
