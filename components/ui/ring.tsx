import { StyleSheet, View } from 'react-native';

import { COLORS, RING_WIDTH } from '@/constants/theme';

interface Props {
  color: keyof typeof COLORS;
  /** That of the card it goes around. */
  radius: number;
  width?: number;
  /** Space between the card and the ring. */
  gap?: number;
  testID?: string;
}

/** Drawn outside its parent and at full strength, however dim the card is. */
export function Ring({ color, radius, width = RING_WIDTH.current, gap = 0, testID }: Props) {
  const reach = width + gap;
  const look = {
    inset: -reach,
    borderWidth: width,
    borderRadius: radius + reach,
    borderColor: COLORS[color],
  };
  return <View testID={testID} style={[styles.ring, look]} />;
}

export function ScanRing({ radius }: Pick<Props, 'radius'>) {
  return <Ring testID="scan-highlight" color="scan" radius={radius} width={RING_WIDTH.scan} />;
}

const styles = StyleSheet.create({ ring: { position: 'absolute', pointerEvents: 'none' } });
