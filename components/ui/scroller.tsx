import { useState, type ComponentPropsWithRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useEditing } from '@/hooks/use-app';

import { usePresses } from './presses/use-press-target';

/**
 * A scroll view takes a finger as soon as it wanders, and calls off every other press. So this one keeps still while
 * a phone's slider or handle has the finger, and in the locked app while it has nothing to scroll.
 */
export function Scroller({
  onLayout,
  onContentSizeChange,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>) {
  const { feedback } = usePresses().tracker;
  const isHeld = useStore(feedback, ({ isDragging }) => isDragging && Platform.OS !== 'web');
  const editing = useEditing();
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isHeld && (editing || contentHeight - height > 1)}
      {...props}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      onContentSizeChange={(width, wholeHeight) => {
        setContentHeight(wholeHeight);
        onContentSizeChange?.(width, wholeHeight);
      }}
    />
  );
}
