import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Ring } from '@/components/ui/ring';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE, TEXT_SIZE } from '@/constants/theme';
import type { Size } from '@/types/geometry';

import { cardRadius } from './cell-face';

interface Props extends Size, Omit<TouchableProps, 'children'> {
  /** Its place in the story. */
  tag: string | number;
  /** Drawn beside the tag, where it covers no words. */
  icon?: IconName;
  chosen: boolean;
  children: ReactNode;
}

/** A numbered preview, ringed when it is chosen. */
export function Thumbnail({ width, height, tag, icon, chosen, children, ...touch }: Props) {
  return (
    <Touchable role="radio" aria-checked={chosen} style={{ width, height }} {...touch}>
      {chosen && <Ring color="accent" radius={cardRadius({ width, height })} width={3} gap={1} />}
      {children}
      <AppText
        bold
        compact
        centered
        size="caption"
        color={chosen ? 'ink' : 'text'}
        style={[styles.tag, chosen && styles.chosenTag]}
      >
        {tag}
        {icon && <Icon name={icon} size={TEXT_SIZE.caption} color={chosen ? 'ink' : 'text'} />}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: 1 - SPACE.s,
    left: -SPACE.xs,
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
