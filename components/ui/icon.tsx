import type Ionicons from '@expo/vector-icons/Ionicons';
import { Text, type StyleProp, type TextStyle } from 'react-native';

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

// No icon can be drawn before its font is here, so the icon library need not hold up the first screen either.
const iconFont = lazyModule(async () => {
  const { default: icons } = await import('@expo/vector-icons/Ionicons');
  await icons.loadFont();
  return { face: inFamily(icons.getFontFamily()), glyphs: icons.glyphMap };
});

/** One text with shared styles. The library's own component wraps it twice, and styles each icon in place. */
export function Icon({ name, size = 24, color = 'text', style }: Props) {
  const font = useLazy(iconFont);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[font?.face, sized(Math.round(size)), coloured(color), style]}
    >
      {font && String.fromCodePoint(Number(font.glyphs[name]))}
    </Text>
  );
}

// Every glyph is square, so an icon keeps its room while the font loads.
const sized = stylesBy((size: number) => ({ fontSize: size, minWidth: size }));
const coloured = stylesBy((name: keyof typeof COLORS) => ({ color: COLORS[name] }));
const inFamily = stylesBy((fontFamily: string): TextStyle => ({
  fontFamily,
  fontWeight: 'normal',
  fontStyle: 'normal',
  userSelect: 'none',
}));
