import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Takes a list back to its best matches whenever `query` changes. Gives the list's `onScroll`. */
export function useScrollToStart(query: string | undefined, scrollToStart: () => void) {
  // Scrolling makes a browser lay out the page, so a list that has not moved is left alone.
  const moved = useRef(false);
  const scrollBack = useEffectEvent(scrollToStart);
  useEffect(() => {
    if (moved.current) scrollBack();
  }, [query]);
  return ({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) => {
    moved.current = contentOffset.x > 0 || contentOffset.y > 0;
  };
}
