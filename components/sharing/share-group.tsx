import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';

/** One way of sharing: its button, with what it does and its options. */
export function ShareGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card, backgroundColor: COLORS.panel },
});
