import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Ring } from '@/components/ui/ring';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { COLORS, RADIUS } from '@/constants/theme';
import type { Size } from '@/types/geometry';

import { cardRadius } from './cell-face';

interface Props extends Size, Omit<TouchableProps, 'children'> {
  /** Its place in the story. */
  tag: string | number;
  chosen: boolean;
  children: ReactNode;
}

/** A numbered preview, ringed when it is chosen. */
export function Thumbnail({ width, height, tag, chosen, children, ...touch }: Props) {
  return (
    <Touchable role="radio" aria-checked={chosen} style={{ width, height }} {...touch}>
      {children}
      {chosen && <Ring color="accent" radius={cardRadius({ width, height })} width={3} gap={1} />}
      <AppText
        bold
        compact
        centered
        size="caption"
        color={chosen ? 'ink' : 'text'}
        style={[styles.tag, chosen && styles.chosenTag]}
      >
        {tag}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: -3,
    left: -3,
    minWidth: 18,
    overflow: 'hidden',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.sheet,
  },
  chosenTag: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
