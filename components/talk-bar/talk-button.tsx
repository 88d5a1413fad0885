import { StyleSheet } from 'react-native';

import { Sign } from '@/components/cell/sign';
import type { IconName } from '@/components/ui/icon';
import { ScanRing } from '@/components/ui/ring';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, LAYER, RADIUS, TEXT_SIZE, WIDE_SCREEN } from '@/constants/theme';
import { useScanFocus } from '@/hooks/use-app';
import { useMagnification } from '@/hooks/use-magnification';
import { magnify } from '@/rules/layout/magnify';
import type { Rect } from '@/types/geometry';

export interface Talk {
  /** Both its test handle and what a scan knows it by. */
  id: string;
  label: string;
  icon?: IconName;
  onPress(): void;
}

export function TalkButton({ id, label, icon, onPress, rect, limit }: Talk & { rect: Rect; limit: Rect }) {
  const scanned = useScanFocus(id);
  const factor = useMagnification(scanned);
  const place = magnify(rect, limit, factor);
  const isWide = limit.width >= WIDE_SCREEN;
  const size = icon ? (isWide ? 'small' : 'caption') : isWide ? 'lead' : 'small';
  return (
    <Touchable
      steady
      testID={id}
      layer={LAYER.control}
      onPress={onPress}
      style={[styles.button, place, icon && styles.tool, scanned && styles.above]}
    >
      <Sign
        label={label}
        within={place}
        textSize={TEXT_SIZE[size] * factor}
        icon={icon && { name: icon, size: TEXT_SIZE.title * factor }}
      />
      {scanned && <ScanRing radius={RADIUS.thumbnail} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.sheet,
  },
  tool: { backgroundColor: COLORS.solidControl },
  above: { zIndex: LAYER.magnified },
});
