import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardButton } from '@/components/cell/card-button';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';
import type { Room } from '@/rules/layout/magnify';
import { linkTarget } from '@/rules/story/links';
import { scanId } from '@/rules/scanning/scan-targets';
import { isBlank } from '@/rules/story/story';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import type { Rect } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

interface Props {
  story: Story;
  cell: Cell;
  position: number;
  rect: Rect;
  room: Room;
  /** It shares its screen with others, and is the one that the keyboard or the editor would act on. */
  isCurrentOfMany: boolean;
  /** Whether it is sliding through another card's place, so that a finger on it may have been meant for that one. */
  isPassing(): boolean;
}

/** Its props outlast a page turn, which therefore does not draw the cells that it leaves as they are. */
export const PlayerCell = memo(function PlayerCell({
  story,
  cell,
  position,
  rect,
  room,
  isCurrentOfMany,
  isPassing,
}: Props) {
  const { player, state } = useApp();
  const routes = useRoutes();
  const status = useAppState(({ player: now }) =>
    now?.speakingCellId === cell.id ? 'speaking' : now?.failedCellId === cell.id ? 'failed' : undefined,
  );
  // A touched card shrinks when its message ends, or when the page or the highlight leaves it.
  const staysLarge = useAppState(
    ({ player: now, scanFocus }) =>
      now?.speakingCellId === cell.id &&
      now.place.position === position &&
      !now.leadingIn &&
      scanFocus === null,
  );
  const hasDeadLink = useAppState(
    ({ editing, stories, settings }) =>
      editing && !!cell.linkCellId && !linkTarget(stories, story, cell, maskSettingsOf(settings)),
  );

  function press() {
    void player.tap(position);
    if (state.getState().editing && isBlank(cell))
      routes.navigate('CellEditor', { storyId: story.id, cellId: cell.id });
  }

  return (
    <CardButton
      item={cell}
      rect={rect}
      room={room}
      staysLarge={staysLarge}
      scanId={scanId.cell(position)}
      testID={`cell-${position}`}
      faceTestID="cell-face"
      status={status ?? (isCurrentOfMany ? 'current' : undefined)}
      keepsPress
      accepts={() => !isPassing() && player.takesTap(position)}
      onPress={press}
    >
      {status && (
        <View testID={status} style={[styles.badge, styles.status, status === 'failed' && styles.problem]}>
          <Icon name={status === 'failed' ? 'alert' : 'volume-high'} size={20} color="ink" />
        </View>
      )}
      {hasDeadLink && (
        <View style={[styles.badge, styles.problem, styles.deadLink]}>
          <Icon name="unlink" size={16} color="ink" />
          <AppText bold compact size="caption" color="ink" style={styles.shrinks}>
            {t('player.deadLink')}
          </AppText>
        </View>
      )}
    </CardButton>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: SPACE.s,
    padding: 6,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
  status: {
    right: SPACE.s,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accent,
  },
  problem: { backgroundColor: COLORS.warning },
  deadLink: { left: SPACE.s, maxWidth: '90%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
});
