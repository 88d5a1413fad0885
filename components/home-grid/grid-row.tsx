import { StyleSheet, View } from 'react-native';

import { WayOut } from '@/components/cell/way-out';
import { ScanRing } from '@/components/ui/ring';
import { GRID_SIDE } from '@/constants/limits';
import { COLORS, LAYER, RADIUS } from '@/constants/theme';
import { useAppState, useEditing, useMaskSettings, useScanFocus } from '@/hooks/use-app';
import { useMagnification } from '@/hooks/use-magnification';
import { t } from '@/locales';
import { magnifyRow, type RowPlaces } from '@/rules/layout/grid-layout';
import type { Room } from '@/rules/layout/magnify';
import { scanId } from '@/rules/scanning/scan-targets';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { Story, Style } from '@/types/story';

import { DamagedSlot, EmptySlot, StorySlot } from './slot';

interface Props {
  style: Style;
  row: number;
  slots: (Story | undefined)[];
  places: RowPlaces;
  room: Room;
}

// The slots of all rows are siblings, so that a magnified one can rise above every other.
export function GridRow({ style, row, slots, places, room }: Props) {
  const editing = useEditing();
  const maskSettings = useMaskSettings();
  const damaged = useAppState((state) => state.unreadableSlots);
  const scanned = useScanFocus(scanId.row(row));
  const leaving = useScanFocus(scanId.leaveRow(row));
  const factor = useMagnification(scanned);
  const stories = slots.slice(row * GRID_SIDE, (row + 1) * GRID_SIDE);
  const drawn = stories.filter((story) => story && appearanceOf(story, maskSettings).drawn);
  const large =
    factor > 1 && drawn.length > 0 ? magnifyRow(places.row, drawn.length, room.limit, factor) : null;

  return (
    <>
      {large && <View style={[styles.ground, large.row]} />}
      {places.slots.map((rect, column) => {
        const slotIndex = row * GRID_SIDE + column;
        const story = stories[column];
        const limit = large?.slots[drawn.indexOf(story)];
        if (story)
          return (
            <StorySlot
              key={column}
              story={story}
              rect={rect}
              room={limit ? { ...room, limit } : room}
              inLargeRow={!!limit}
            />
          );
        if (!editing) return null;
        return damaged.some((slot) => slot.style === style && slot.slotIndex === slotIndex) ? (
          <DamagedSlot key={column} slotIndex={slotIndex} rect={rect} />
        ) : (
          <EmptySlot key={column} style={style} slotIndex={slotIndex} rect={rect} />
        );
      })}
      {scanned && (
        <View testID={`row-${row + 1}`} style={[styles.highlight, (large ?? places).row]}>
          <ScanRing radius={RADIUS.thumbnail} />
        </View>
      )}
      {leaving && (
        <WayOut testID="leave-row" label={t('scan.leave-row')} rect={places.row} limit={room.limit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    zIndex: LAYER.magnified,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.ground,
  },
  highlight: { position: 'absolute', zIndex: LAYER.control, pointerEvents: 'none' },
});
