import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { needsNextButton } from '@/rules/player/player';
import { scanId } from '@/rules/scanning/scan-targets';
import { roundOf } from '@/rules/story/pages';
import { isScanning, maskedStoriesOf } from '@/store/app-state';

import { usePlayerLayout } from './player-layout';

export function PlayerFooter() {
  const { player } = useApp();
  const { target, gutter } = useMetrics();
  const canRetrace = useAppState((now) => !!now.player?.trail.length);
  return (
    <View style={[styles.footer, { height: target, marginHorizontal: gutter }]}>
      <View style={{ width: target }}>
        {canRetrace && (
          <RoundButton
            steady
            icon="return-up-back"
            label={t('scan.back')}
            testID="back"
            scan={{ id: scanId.back, growsFrom: 'left bottom' }}
            onPress={() => void player.dispatch({ type: 'retrace' })}
          />
        )}
      </View>
      <Progress />
      <View style={{ width: target }}>
        <NextButton />
      </View>
    </View>
  );
}

function NextButton() {
  const { player } = useApp();
  const { view } = usePlayerLayout();
  const needed = useAppState(
    (now) => !!now.player && !isScanning(now) && needsNextButton(now.player, view, maskedStoriesOf(now)),
  );
  return (
    needed && (
      <RoundButton
        steady
        accent
        icon="arrow-forward"
        label={t('player.next')}
        testID="next"
        onPress={() => void player.dispatch({ type: 'turn', direction: 1 })}
      />
    )
  );
}

/** Also how a screen reader, which takes swipes for itself, turns the page. */
function Progress() {
  const { view, screens, screenIndex } = usePlayerLayout();
  const { player } = useApp();
  const { stops, place } = view;
  if (stops.length < 2) return null;
  const round = roundOf(place.position);
  const reached = stops.indexOf(place.position) + 1;
  return (
    <View
      accessible
      focusable
      role="slider"
      testID="progress"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={stops.length}
      aria-valuenow={reached}
      aria-valuetext={reached > 0 ? t('player.position', { reached, total: stops.length }) : t('scan.home')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        void player.dispatch({ type: 'turn', direction: nativeEvent.actionName === 'increment' ? 1 : -1 })
      }
      style={styles.dots}
    >
      {stops
        .filter((stop) => stop >= round.first && stop <= round.last)
        .map((stop) => (
          <Dot key={stop} passed={stop < place.position} here={!!screens[screenIndex]?.includes(stop)} />
        ))}
    </View>
  );
}

const Dot = memo(function Dot({ passed, here }: { passed: boolean; here: boolean }) {
  return <View style={[styles.dot, passed && styles.passed, here && styles.here]} />;
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, borderWidth: 1.5, borderColor: COLORS.outline },
  passed: { borderColor: COLORS.text, backgroundColor: COLORS.text },
  here: { width: 24, borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
