import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ScanRing } from '@/components/ui/ring';
import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState, useScanFocus } from '@/hooks/use-app';
import { t } from '@/locales';
import { magnify } from '@/rules/layout/magnify';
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

interface ColumnProps extends Rect {
  areaWidth: number;
  areaHeight: number;
  onScreen: boolean;
}

/** The first of Swipe's nine columns. Off the screen, it leaves its handle and highlight to the corner. */
export const HomeColumn = memo(function HomeColumn({
  areaWidth,
  areaHeight,
  onScreen,
  ...rect
}: ColumnProps) {
  const { player } = useApp();
  const scanned = useScanFocus(scanId.home) && onScreen;
  const zoom = useAppState((state) => (scanned ? state.settings.magnification : 1));
  const place = magnify(rect, { width: areaWidth, height: areaHeight }, zoom);
  return (
    <Touchable
      steady
      swipeable
      testID={onScreen ? 'home' : undefined}
      onPress={() => player.goHome()}
      style={[styles.column, place, zoom > 1 && styles.magnified]}
    >
      <Icon name="home" size={Math.min(place.width, place.height) / 3} />
      <AppText bold compact size="title">
        {t('scan.home')}
      </AppText>
      {scanned && <ScanRing radius={RADIUS.card} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.control,
  },
  magnified: { zIndex: 1, backgroundColor: COLORS.ground },
});
