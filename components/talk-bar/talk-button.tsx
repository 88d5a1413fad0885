import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScanRing } from '@/components/ui/ring';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE, TEXT_SIZE } from '@/constants/theme';
import { useScanFocus } from '@/hooks/use-app';
import { fitLabel } from '@/rules/layout/label-fit';
import type { Size } from '@/types/geometry';

interface Props extends Size {
  /** Both its test handle and what a scan knows it by. */
  id: string;
  label: string;
  icon?: IconName;
  onPress(): void;
}

export function TalkButton({ id, label, icon, width, height, onPress }: Props) {
  const scanned = useScanFocus(id);
  const room = { width: width - SPACE.xs, height: icon ? height / 3 : height - SPACE.xs };
  const { fontSize, lineHeight, lines } = fitLabel(label, room, TEXT_SIZE.caption, TEXT_SIZE.title);
  return (
    <Touchable steady testID={id} onPress={onPress} style={[styles.button, { width, height }, scanned && styles.above]}>
      {icon && <Icon name={icon} />}
      <AppText centered allowFontScaling={false} numberOfLines={lines} style={{ fontSize, lineHeight }}>
        {label}
      </AppText>
      {scanned && <ScanRing radius={RADIUS.thumbnail} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Solid, so that it reads above a magnified card.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.sheet,
  },
  above: { zIndex: 1 },
});
