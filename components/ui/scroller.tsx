import type { ComponentPropsWithRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { usePresses } from './presses/use-press-target';

/** A scroll view that may hold sliders and handles. A phone's would take their finger as soon as it wandered. */
export function Scroller(props: ComponentPropsWithRef<typeof ScrollView>) {
  const { feedback } = usePresses().tracker;
  const staysStill = useStore(feedback, ({ isDragging }) => isDragging && Platform.OS !== 'web');
  return <ScrollView keyboardShouldPersistTaps="handled" scrollEnabled={!staysStill} {...props} />;
}
