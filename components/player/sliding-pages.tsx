import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_DISTANCE } from '@/constants/limits';
import { TIMING } from '@/constants/timing';
import { countTo } from '@/rules/numbers';
import type { Size } from '@/types/geometry';

interface Props extends Size {
  count: number;
  index: number;
  pageWidth: number;
  swipeable: boolean;
  animated: boolean;
  renderPage(index: number): ReactElement;
  onSwipe(direction: 1 | -1): void;
}

const easing = Easing.out(Easing.cubic);

// Pages get their content past the carousel, which is costly to draw again.
const PageContext = createContext<Props['renderPage'] | null>(null);
const Page = ({ index }: { index: number }) => use(PageContext)?.(index);
const renderItem = ({ item }: { item: number }) => <Page index={item} />;

export function SlidingPages({
  count,
  index,
  width,
  height,
  pageWidth,
  swipeable,
  animated,
  renderPage,
  onSwipe,
}: Props) {
  const offset = useSharedValue(-index * pageWidth);
  const [firstIndex] = useState(index);
  const [swipes, setSwipes] = useState(0);
  const startX = useSharedValue(0);
  const inset = (width - pageWidth) / 2;
  const duration = animated ? TIMING.pageTurn : 0;

  // Not `scrollTo`, which does nothing while the carousel is near that page, even on its way from it.
  useEffect(
    () => offset.set(withTiming(-index * pageWidth, { duration, easing })),
    [offset, index, pageWidth, duration, swipes],
  );

  // The carousel would snap a slow swipe back however far it went, so distance alone decides here.
  function endSwipe(travel: number) {
    if (Math.abs(travel) >= SWIPE_DISTANCE) onSwipe(travel < 0 ? 1 : -1);
    setSwipes((earlier) => earlier + 1);
  }

  function configure(gesture: CarouselPanGesture) {
    gesture
      .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
      .onBegin((event) => {
        'worklet';
        startX.set(event.absoluteX);
      })
      .onEnd((event) => {
        'worklet';
        scheduleOnRN(endSwipe, event.absoluteX - startX.get());
      });
  }

  function placePage(pagesAway: number) {
    'worklet';
    return { transform: [{ translateX: inset + pagesAway * pageWidth }] };
  }

  return (
    <PageContext value={renderPage}>
      <GestureHandlerRootView style={{ width, height }}>
        <Carousel
          scrollOffsetValue={offset}
          data={countTo(count)}
          defaultIndex={firstIndex}
          loop={false}
          style={{ width, height }}
          itemSize={pageWidth}
          itemAnimation={placePage}
          animation={{ type: 'timing', duration, easing }}
          scrollEnabled={swipeable}
          onConfigurePanGesture={configure}
          renderItem={renderItem}
        />
      </GestureHandlerRootView>
    </PageContext>
  );
}
