import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './layout';
import { useSheetLayout } from './notice-bar';
import { Scroller } from './scroller';
import { Touchable } from './touchable';

// Drawn in the tree rather than in a Modal, which on Android would keep switch keys from the app.
function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <Touchable isBackdrop ownPressEffect role="none" aria-hidden onPress={onPress} style={styles.backdrop} />
  );
}

interface DialogProps {
  label: string;
  children: ReactNode;
  wide?: boolean;
  onDismiss?(): void;
}

export function Dialog({ label, wide, onDismiss, children }: DialogProps) {
  const { overlays } = useApp();
  const { insets } = useMetrics();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.centre}>
      <Backdrop onPress={onDismiss ?? overlays.closeTop} />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[
          styles.dialog,
          {
            maxWidth: wide ? 560 : 360,
            marginTop: insets.top + SPACE.s,
            marginBottom: insets.bottom + SPACE.s,
          },
        ]}
      >
        <Scroller contentContainerStyle={styles.dialogContent}>{children}</Scroller>
      </View>
    </KeyboardAvoidingView>
  );
}

const WIDE_SHEET = 900;

/** The width that a sheet leaves for its content. */
export function useSheetWidth(wide = false): number {
  return Math.min(useMetrics().body.width, wide ? WIDE_SHEET : FORM_WIDTH + 2 * SPACE.m) - 2 * SPACE.m;
}

interface SheetProps {
  title: string;
  children: ReactNode;
  actions?: ReactNode;
  wide?: boolean;
  /** It takes the screen's height, and its content does its own scrolling. */
  tall?: boolean;
  /** Nothing happens until a choice in it is confirmed, so closing it must not look like that. */
  asks?: boolean;
}

export function BottomSheet({ title, actions, wide, tall, asks, children }: SheetProps) {
  const { overlays } = useApp();
  const { insets } = useMetrics();
  const width = useSheetWidth(wide) + 2 * SPACE.m;
  useEffect(() => () => useSheetLayout.setState({ layout: null }), []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.bottom}>
      <Backdrop onPress={overlays.closeSheet} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onLayout={({ nativeEvent: { layout } }) => useSheetLayout.setState({ layout })}
        style={[
          styles.sheet,
          { width, marginTop: insets.top + SPACE.s, paddingBottom: insets.bottom },
          tall && styles.tall,
        ]}
      >
        <Row style={styles.sheetHeader}>
          <AppText role="heading" bold compact size="lead" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {actions}
          <Button
            compact
            tone={asks ? 'plain' : 'accent'}
            label={t(asks ? 'common.close' : 'common.done')}
            testID="done"
            onPress={overlays.closeSheet}
          />
        </Row>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  bottom: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  dialog: {
    width: '94%',
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.sheet,
  },
  dialogContent: { padding: SPACE.l, gap: SPACE.m },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.sheet,
  },
  sheetHeader: { padding: SPACE.m, paddingBottom: SPACE.xs, paddingLeft: SPACE.l },
  title: { flex: 1, minWidth: 0 },
  tall: { flex: 1 },
});
