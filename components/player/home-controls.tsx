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

/** A magnified card could cover the Home column, so with magnification on the corner button stays. */
export const useHomeStaysInCorner = () => useAppState((state) => state.settings.magnification > 1);

interface ColumnProps {
  rect: Rect;
  isInView: boolean;
  isPassing(): boolean;
}

/** The first of Swipe's nine columns. While the corner button is drawn, that has the handle and the highlight. */
export const HomeColumn = memo(function HomeColumn({ rect, isInView, isPassing }: ColumnProps) {
  const { player } = useApp();
  const isOnlyHome = !useHomeStaysInCorner() && isInView;
  const scanned = useScanFocus(scanId.home) && isOnlyHome;
  return (
    <Touchable
      steady
      testID={isOnlyHome ? 'home' : undefined}
      accepts={() => !isPassing()}
      onPress={() => player.goHome()}
      style={[styles.column, rect]}
    >
      <Icon name="home" size={Math.min(rect.width, rect.height) / 3} />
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
});
