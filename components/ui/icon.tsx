import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { COLORS } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: keyof typeof COLORS;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 24, color = 'text', style }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />;
}
