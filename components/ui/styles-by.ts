import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * A style for each of a few values, such as the two sizes of a target. On the web it is a class, which
 * is quicker than a style given in place and is never freed.
 */
export function stylesBy<Key extends string | number, Style extends TextStyle | ViewStyle>(
  make: (key: Key) => Style,
) {
  const made = new Map<Key, Style>();
  return (key: Key) => {
    const style = made.get(key) ?? StyleSheet.create({ style: make(key) }).style;
    made.set(key, style);
    return style;
  };
}
