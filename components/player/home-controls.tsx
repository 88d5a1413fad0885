import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Sign } from '@/components/cell/sign';
import { ScanRing } from '@/components/ui/ring';
import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, LAYER, OPACITY, RADIUS, TEXT_SIZE } from '@/constants/theme';
import { useApp, useEditing, useScanFocus } from '@/hooks/use-app';
import { useCover, useMagnification } from '@/hooks/use-magnification';
import { t } from '@/locales';
import { magnify, type Room } from '@/rules/layout/magnify';
import { scanId } from '@/rules/scanning/scan-targets';
import type { Rect } from '@/types/geometry';

export function HomeButton() {
  const { player } = useApp();
  return (
    <RoundButton
      steady
      icon="home"
      label={t('scan.home')}
      testID="home"
      scan={{ id: scanId.home, growsFrom: 'left top' }}
      onPress={() => player.goHome()}
    />
  );
}

interface ColumnProps {
  rect: Rect;
  room: Room;
  isInView: boolean;
  isPassing(): boolean;
}

/** The first of Swipe's nine columns. Out of view, it leaves its handle and highlight to the corner. */
export const HomeColumn = memo(function HomeColumn({ rect, room, isInView, isPassing }: ColumnProps) {
  const { player } = useApp();
  const scanned = useScanFocus(scanId.home) && isInView;
  const [touched, setTouched] = useState(false);
  const editing = useEditing();
  const factor = useMagnification(scanned || (touched && !editing));
  useCover(factor > 1);
  const place = magnify(rect, room.limit, factor);
  const iconSize = (Math.min(rect.width, rect.height) / 3) * factor;
  return (
    <Touchable
      steady
      testID={isInView ? 'home' : undefined}
      layer={factor > 1 ? LAYER.magnified : undefined}
      ownPressEffect
      accepts={() => !isPassing()}
      onPressChange={setTouched}
      onPress={() => player.goHome()}
      style={[styles.column, place, factor > 1 ? styles.magnified : touched && styles.pressed]}
    >
      <Sign
        label={t('scan.home')}
        within={place}
        textSize={TEXT_SIZE.title * factor}
        icon={{ name: 'home', size: iconSize }}
      />
      {scanned && <ScanRing radius={RADIUS.card} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.solidControl,
  },
  pressed: { opacity: OPACITY.pressed },
  magnified: { zIndex: LAYER.magnified },
});
