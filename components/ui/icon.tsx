import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import { COLORS } from '@/constants/theme';
import { lazyModule, useLazy } from '@/hooks/use-lazy';

import { stylesBy } from './styles-by';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof typeof COLORS;
  style?: StyleProp<TextStyle>;
}

const font = lazyModule(() => Ionicons.loadFont().then(() => Ionicons.glyphMap));

/** One text with shared styles. The library's own component wraps it twice, and styles each icon in place. */
export function Icon({ name, size = 24, color = 'text', style }: Props) {
  const glyphs = useLazy(font);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, sized(Math.round(size)), coloured(color), style]}
    >
      {glyphs && String.fromCodePoint(Number(glyphs[name]))}
    </Text>
  );
}

// Every glyph is square, so an icon keeps its room while the font loads.
const sized = stylesBy((size: number) => ({ fontSize: size, minWidth: size }));
const coloured = stylesBy((name: keyof typeof COLORS) => ({ color: COLORS[name] }));
const styles = StyleSheet.create({
  icon: {
    fontFamily: Ionicons.getFontFamily(),
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
