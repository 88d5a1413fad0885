import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { create } from 'zustand';

import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import type { Notice } from '@/types/overlay';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';

/** Where the open sheet lies. Its Undo, Redo and Done are at its top. */
export const useSheetLayout = create<{ layout: LayoutRectangle | null }>(() => ({ layout: null }));

/** Lets every touch through, so that it is never in the communicator's way. */
export function NoticeBar() {
  const notice = useAppState((state) => state.notice);
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  return notice && <Bar {...notice} />;
}

/** It lies under the screen's header, or at the foot if a tall sheet's header is there. */
function Bar({ text, tone }: Notice) {
  const { insets, headerHeight, window } = useMetrics();
  const sheet = useSheetLayout(({ layout }) => layout);
  const [height, setHeight] = useState(headerHeight);
  const top = insets.top + headerHeight;
  const fits = !sheet || top + height <= Math.min(sheet.y, window.height - sheet.height);
  const isProblem = tone === 'problem';
  return (
    <View
      style={[styles.place, fits ? { top } : { bottom: insets.bottom + SPACE.s }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Row style={[styles.bar, isProblem && styles.problem]}>
        <Icon
          name={isProblem ? 'alert-circle' : 'information-circle'}
          color={isProblem ? 'warning' : 'accent'}
        />
        <AppText role="alert" testID="notice" style={styles.text}>
          {text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.m, right: SPACE.m, alignItems: 'center', pointerEvents: 'none' },
  bar: {
    maxWidth: FORM_WIDTH,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.sheet,
    flexShrink: 1,
    alignSelf: 'center',
  },
  problem: { borderColor: COLORS.warning },
  text: { flexShrink: 1 },
});
