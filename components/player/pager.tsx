import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { carousel } from '@/components/lazy-parts';
import { unreachableProps } from '@/components/ui/platform-props';
import { WIDE_SCREEN } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { swipeTarget } from '@/rules/player/player-view';
import { isScanning } from '@/store/app-state';

import { RING_ROOM, insideRing } from './card-area';
import { usePlayerLayout } from './player-layout';

interface Props {
  pageWidth: number;
  renderPosition(position: number): ReactNode;
}

/** The screens of Pages and Swipe. The player decides which one shows; the carousel only follows. */
export function Pager({ pageWidth, renderPosition }: Props) {
  const { view, width, height, screens, screenIndex } = usePlayerLayout();
  const { player } = useApp();
  const parts = useLazy(carousel);
  const scanning = useAppState(isScanning);
  const reducedMotion = useReducedMotion();
  const area = insideRing({ width: pageWidth, height });

  // Screens that come within reach are drawn after the frame that opens or turns to this one.
  const settledIndex = useDeferredValue(screenIndex, Infinity);

  const renderScreen = (index: number) => (
    <View {...unreachableProps(index !== screenIndex)} style={[styles.page, area]}>
      {(index === screenIndex || Math.abs(index - settledIndex) <= 2) && screens[index]?.map(renderPosition)}
    </View>
  );

  // It reads the player's place when it is called, so that a turn does not rebuild the carousel's gesture.
  function swipe(direction: 1 | -1) {
    const now = player.currentView();
    const position = now ? swipeTarget(now, width >= WIDE_SCREEN, direction) : undefined;
    if (position !== undefined) void player.dispatch({ type: 'show', position, by: 'swipe' });
  }

  // The story can be spoken before the carousel has loaded.
  if (!parts) return <View style={styles.still}>{renderScreen(screenIndex)}</View>;
  return (
    <parts.SlidingPages
      // Other screens or another size start it afresh, at the player's place.
      key={[view.story.id, view.place.sidePageId, width, height, ...screens].join()}
      count={screens.length}
      index={screenIndex}
      width={width}
      height={height}
      pageWidth={pageWidth}
      swipeable={!scanning}
      animated={!reducedMotion}
      renderPage={renderScreen}
      onSwipe={swipe}
    />
  );
}

const styles = StyleSheet.create({ page: { margin: RING_ROOM }, still: { alignItems: 'center' } });
