import { useImperativeHandle, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { PAGING } from '@/constants/paging';
import { LAYER } from '@/constants/theme';
import type { Rect } from '@/types/geometry';

import { Page } from './page';
import { pagesInReach, type TrackProps } from './track';

const easing = Easing.bezier(...PAGING.easing);

/** Needs no library, so it is there in a story's first frame. */
export function PlainTrack({ ref, stage, count, index, reach }: TrackProps) {
  const [offset] = useState(() => new Animated.Value(-index * stage.page.width));
  useImperativeHandle(ref, () => ({
    follow: (value) => offset.setValue(value),
    // Even a move that takes no time is an animation, since only its end tells React where the pages are.
    slide: (toValue, duration) =>
      Animated.timing(offset, { toValue, duration, easing, useNativeDriver: true }).start(),
  }));
  return (
    <View style={styles.track}>
      {pagesInReach({ count, index, reach }).map((page) => (
        <MovingPage key={page} index={page} place={stage.page} offset={offset} isInView={page === index} />
      ))}
    </View>
  );
}

interface PageProps {
  index: number;
  place: Rect;
  offset: Animated.Value;
  isInView: boolean;
}

function MovingPage({ index, place, offset, isInView }: PageProps) {
  const moved = { transform: [{ translateX: Animated.add(offset, index * place.width) }] };
  return (
    <Animated.View style={[styles.page, place, moved, isInView && styles.inView]}>
      <Page index={index} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute' },
  inView: { zIndex: LAYER.magnified },
});
