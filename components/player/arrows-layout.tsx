import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { unreachableProps } from '@/components/ui/platform-props';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, OPACITY, RADIUS } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { clamp } from '@/rules/numbers';
import { turn } from '@/rules/player';
import { neighbourStop, viewAt, type PlayerView } from '@/rules/player-view';
import { isScanning, stageOf } from '@/store/app-state';
import type { Size } from '@/types/geometry';

import { RING_ROOM, cardInColumn, type LayoutProps } from './layout-props';
import { PlayerCell } from './player-cell';

export function ArrowsLayout({ view, width, height }: LayoutProps) {
  const { gutter, target } = useMetrics();
  const { story, cells, stops, place } = view;
  const arrowWidth = Math.round(clamp(width * 0.13, target, 140));
  const area = { width: width - 2 * (gutter + arrowWidth + gutter), height: height - 2 * RING_ROOM };
  const rect = cardInColumn(area, 0, area.width);
  // The neighbours are drawn unseen, after the turn's own frame, so that the next turn finds them ready.
  const settled = useDeferredValue<PlayerView | null>(view, null);
  const neighbours = settled
    ? [neighbourStop(settled, -1), settled.place.position, neighbourStop(settled, 1)]
    : [];

  return (
    <View style={[styles.row, { gap: gutter }]}>
      <Arrow direction={-1} width={arrowWidth} height={rect.height} />
      <View style={area}>
        {cells.map((cell, index) => {
          const position = index + 1;
          const isCurrent = position === place.position;
          return (
            (isCurrent || neighbours.includes(position)) &&
            stops.includes(position) && (
              <View
                key={cell.id}
                {...unreachableProps(!isCurrent)}
                style={isCurrent ? styles.page : styles.unseenPage}
              >
                <PlayerCell
                  story={story}
                  cell={cell}
                  position={position}
                  {...rect}
                  areaWidth={area.width}
                  areaHeight={area.height}
                />
              </View>
            )
          );
        })}
      </View>
      <Arrow direction={1} width={arrowWidth} height={rect.height} />
    </View>
  );
}

function Arrow({ direction, width, height }: Size & { direction: 1 | -1 }) {
  const { player } = useApp();
  const active = useAppState((now) => {
    const stage = { ...stageOf(now), scanning: isScanning(now) };
    const view = now.player && viewAt(now.player.place, stage);
    return !!now.player && !!view && turn(now.player, view, direction, stage) !== null;
  });
  return (
    <Touchable
      steady
      testID={direction === 1 ? 'next' : 'previous'}
      aria-label={t(direction === 1 ? 'player.next' : 'player.previous')}
      disabled={!active}
      onPress={() => void player.dispatch({ type: 'turn', direction })}
      style={[styles.arrow, { width, height }, !active && styles.inactive]}
    >
      <Icon name={direction === 1 ? 'arrow-forward' : 'arrow-back'} size={clamp(width * 0.55, 32, 72)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', inset: 0 },
  unseenPage: { position: 'absolute', inset: 0, opacity: 0 },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.control,
  },
  inactive: { opacity: OPACITY.inactive },
});
