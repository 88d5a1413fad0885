import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';

/** Lets every touch through, so that it is never in the communicator's way. */
export function NoticeBar() {
  const notice = useAppState((state) => state.notice);
  const { insets, headerHeight } = useMetrics();
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  if (!notice) return null;
  const isProblem = notice.tone === 'problem';
  return (
    <View style={[styles.place, { top: insets.top + headerHeight }]}>
      <Row style={[styles.bar, isProblem && styles.problem]}>
        <Icon
          name={isProblem ? 'alert-circle' : 'information-circle'}
          color={isProblem ? 'warning' : 'accent'}
        />
        <AppText role="alert" testID="notice" style={styles.text}>
          {notice.text}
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
