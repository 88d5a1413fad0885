import { memo, useImperativeHandle, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { PAGING } from '@/constants/paging';
import { countTo } from '@/rules/numbers';

import { Page } from './page';
import type { TrackProps } from './track';

const easing = Easing.bezier(...PAGING.easing);
const renderItem = ({ item }: { item: number }) => <Page index={item} />;

/** Its pages are costly to mount in mid-slide. This keeps all three screens of a tablet's eight cells. */
const LEAST_REACH = 2;

// The press rule alone tells a swipe from a tap. `scrollEnabled` reaches the carousel's own gesture only when
// the carousel is drawn again, so that gesture also asks for more travel than any screen allows.
const BEYOND_ANY_SCREEN = 100_000;
const disarm = (gesture: CarouselPanGesture) => void gesture.minDistance(BEYOND_ANY_SCREEN);

/** A turn does not draw the carousel again: it only moves its offset. */
export function CarouselTrack({ index, ...rest }: TrackProps) {
  const [firstIndex] = useState(index);
  return <FollowingCarousel index={firstIndex} {...rest} />;
}

const FollowingCarousel = memo(function FollowingCarousel({ ref, stage, count, index, reach }: TrackProps) {
  const { left, width: pageWidth } = stage.page;
  const offset = useSharedValue(-index * pageWidth);
  useImperativeHandle(ref, () => ({
    follow: (value) => offset.set(value),
    slide: (value, duration) => offset.set(duration > 0 ? withTiming(value, { duration, easing }) : value),
  }));

  function placePage(pagesAway: number) {
    'worklet';
    return {
      transform: [{ translateX: left + pagesAway * pageWidth }],
      zIndex: Math.abs(pagesAway) < 0.5 ? 1 : 0,
    };
  }

  return (
    <GestureHandlerRootView>
      <Carousel
        scrollEnabled={false}
        onConfigurePanGesture={disarm}
        scrollOffsetValue={offset}
        data={countTo(count)}
        defaultIndex={index}
        renderWindowSize={Math.max(reach, LEAST_REACH) + 1}
        style={{ width: stage.width, height: stage.height }}
        itemSize={pageWidth}
        itemAnimation={placePage}
        renderItem={renderItem}
      />
    </GestureHandlerRootView>
  );
});
