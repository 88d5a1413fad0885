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
import { neighbourStop, type PlayerView } from '@/rules/player/player-view';
import type { Rect, Size } from '@/types/geometry';

import { RING_ROOM, cardInColumn } from './card-area';
import { PlayerCell } from './player-cell';
import { usePlayerLayout } from './player-layout';

export function ArrowsLayout({ width, height }: Size) {
  const { gutter, target } = useMetrics();
  const arrowWidth = Math.round(clamp(width * 0.13, target, 140));
  const area = { width: width - 2 * (gutter + arrowWidth + gutter), height: height - 2 * RING_ROOM };
  const rect = cardInColumn(area, 0, area.width);
  return (
    <View style={[styles.row, { gap: gutter }]}>
      <Arrow direction={-1} width={arrowWidth} height={rect.height} />
      <View style={area}>
        <Cards rect={rect} area={area} />
      </View>
      <Arrow direction={1} width={arrowWidth} height={rect.height} />
    </View>
  );
}

function Cards({ rect, area }: { rect: Rect; area: Size }) {
  const { view } = usePlayerLayout();
  const { story, cells, stops, place } = view;
  // The neighbours are drawn unseen, after the turn's own frame, so that the next turn finds them ready.
  const settled = useDeferredValue<PlayerView | null>(view, null);
  const neighbours = settled
    ? [neighbourStop(settled, -1), settled.place.position, neighbourStop(settled, 1)]
    : [];

  return stops.map((position) => {
    const cell = cells[position - 1];
    const isCurrent = position === place.position;
    return (
      cell &&
      (isCurrent || neighbours.includes(position)) && (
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
  });
}

function Arrow({ direction, width, height }: Size & { direction: 1 | -1 }) {
  const { player } = useApp();
  const active = useAppState(() => player.canTurn(direction));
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
