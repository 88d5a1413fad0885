import { createContext, use, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { unreachableProps } from '@/components/ui/platform-props';
import { HOME_COLUMN } from '@/rules/story/links';

import { HomeColumn } from '../home-controls';
import { PlayerCell } from '../player-cell';
import { usePlayerLayout } from '../player-layout';

const never = () => false;

/** Asks whether the pages are still on their way to rest. */
export const SlidingContext = createContext(never);

/** One screen of cards. Only the one in view can be reached. */
export function Page({ index }: { index: number }) {
  const { view, stage, screens, screenIndex } = usePlayerLayout();
  const isSliding = use(SlidingContext);
  const isInView = index === screenIndex;
  // A neighbour is drawn after the frame that opens the story or turns the page, ready for the next turn.
  const isDue = useDeferredValue(true, isInView) || isInView;
  const { columns, room } = stage;
  const isOneOfMany = columns.length > 1;
  // A card on its own cannot be mistaken for another as it slides in.
  const isPassing = isOneOfMany ? isSliding : never;

  function renderColumn(position: number, column: number) {
    const [cell, rect] = [view.cells[position - 1], columns[column]];
    if (!rect) return null;
    if (position === HOME_COLUMN)
      return <HomeColumn key={position} rect={rect} isInView={isInView} isPassing={isPassing} />;
    return (
      cell && (
        <PlayerCell
          key={cell.id}
          story={view.story}
          cell={cell}
          position={position}
          rect={rect}
          room={room}
          isCurrentOfMany={isOneOfMany && position === view.place.position}
          isPassing={isPassing}
        />
      )
    );
  }

  return (
    <View {...unreachableProps(!isInView)} style={styles.page}>
      {isDue && screens[index]?.map(renderColumn)}
    </View>
  );
}

const styles = StyleSheet.create({ page: { position: 'absolute', inset: 0 } });
