import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type Corner } from '@/components/ui/round-button';
import { atLeastAsTall, atLeastAsWide } from '@/components/ui/target-styles';
import { COLORS, LAYER, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState, useMaskSettings } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { needsNextButton } from '@/rules/player/player';
import { moreTarget } from '@/rules/scanning/player-round';
import { scanId } from '@/rules/scanning/scan-targets';
import { roundOf } from '@/rules/story/pages';
import { isScanning } from '@/store/app-state';
import { playedStoriesOf } from '@/store/player-view';

import { usePlayerLayout } from './player-layout';

/** The way back, the dots and the way on: under the story, or in the header of a short screen. */
export function PlayerFooter({ isCovered }: { isCovered: boolean }) {
  const { target, gutter } = useMetrics();
  const { stage } = usePlayerLayout();
  if (stage.footer === 'in-header') {
    return (
      <>
        <Progress isCovered={isCovered} />
        <WayBack growsFrom="right top" />
        <WayOn growsFrom="right top" />
      </>
    );
  }
  const corner = [styles.corner, atLeastAsWide(target), atLeastAsTall(target)];
  return (
    <View style={[styles.footer, { left: gutter, right: gutter, bottom: gutter }]}>
      <View style={corner}>
        <WayBack growsFrom="left bottom" />
      </View>
      <Progress isCovered={isCovered} />
      <View style={corner}>
        <WayOn growsFrom="right bottom" />
      </View>
    </View>
  );
}

function WayBack({ growsFrom }: { growsFrom: Corner }) {
  const { player } = useApp();
  const canRetrace = useAppState((now) => !!now.player?.trail.length);
  return (
    canRetrace && (
      <RoundButton
        steady
        icon="return-up-back"
        label={t('scan.back')}
        testID="back"
        scan={{ id: scanId.back, growsFrom }}
        onPress={() => void player.dispatch({ type: 'retrace' })}
      />
    )
  );
}

/** More, which leads a scan to the next eight cells, and Next, where a tap on a page would not turn it. */
function WayOn({ growsFrom }: { growsFrom: Corner }) {
  const { player } = useApp();
  const { view, stage } = usePlayerLayout();
  const maskSettings = useMaskSettings();
  const more = useAppState(isScanning) ? moreTarget(view, maskSettings) : undefined;
  const needsNext = useAppState(
    (now) => !stage.arrows && !!now.player && needsNextButton(now.player, view, playedStoriesOf(now)),
  );
  return (
    <>
      {more !== undefined && (
        <RoundButton
          steady
          icon="ellipsis-horizontal"
          label={t('scan.more')}
          testID="more"
          scan={{ id: scanId.more, growsFrom }}
          onPress={() => void player.dispatch({ type: 'show', position: more, by: 'swipe' })}
        />
      )}
      {needsNext && (
        <RoundButton
          steady
          accent
          icon="arrow-forward"
          label={t('player.next')}
          testID="next"
          onPress={() => void player.dispatch({ type: 'turn', direction: 1 })}
        />
      )}
    </>
  );
}

/** Also how a screen reader, which takes swipes for itself, turns the page. */
function Progress({ isCovered }: { isCovered: boolean }) {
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
      style={[styles.dots, isCovered && styles.covered]}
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
  footer: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  corner: { zIndex: LAYER.control, flexDirection: 'row', gap: SPACE.xs, pointerEvents: 'box-none' },
  dots: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: SPACE.s },
  covered: { opacity: 0, pointerEvents: 'none' },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, borderWidth: 1.5, borderColor: COLORS.outline },
  passed: { borderColor: COLORS.text, backgroundColor: COLORS.text },
  here: { width: 24, borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
