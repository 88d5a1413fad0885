import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { placed } from './mini-places';

export interface MiniGapsProps {
  indexes: number[];
  /** Of the whole grid. */
  side: number;
}

/** The empty slots of a small Home Grid. */
export function MiniGaps({ indexes }: MiniGapsProps) {
  return indexes.map((index) => <View key={index} style={[placed(index), styles.gap]} />);
}

const styles = StyleSheet.create({ gap: { backgroundColor: COLORS.panel } });
