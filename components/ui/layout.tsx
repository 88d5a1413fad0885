import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';

import { AppText, Hint } from './app-text';
import { Icon, type IconName } from './icon';
import { Scroller } from './scroller';

export function Row({ style, ...rest }: ViewProps) {
  return <View style={[styles.row, style]} {...rest} />;
}

export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

/** A column that scrolls, and keeps to a readable width on a tablet. */
export function Form({ children }: { children: ReactNode }) {
  return <Scroller contentContainerStyle={layoutStyles.column}>{children}</Scroller>;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" bold size="lead">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** For what starts out of sight: it is drawn just after its screen has appeared. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, detail, children, testID }: EmptyStateProps) {
  return (
    <View testID={testID} style={styles.empty}>
      <Icon name={icon} size={48} color="accent" />
      <AppText bold centered size="lead">
        {title}
      </AppText>
      {detail && <Hint centered>{detail}</Hint>}
      {children}
    </View>
  );
}

export const layoutStyles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: FORM_WIDTH + 2 * SPACE.m,
    alignSelf: 'center',
    padding: SPACE.m,
    gap: SPACE.m,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
  section: { gap: SPACE.m, padding: SPACE.m, borderRadius: RADIUS.card, backgroundColor: COLORS.well },
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: FORM_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.xl,
  },
});
