import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockButton } from '@/components/lock/lock-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState, useEditing } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';
import { scanId } from '@/rules/scanning/scan-targets';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Fill, Row } from './layout';
import { RoundButton } from './round-button';

export interface HeaderProps {
  title: string;
  /** Takes the place of the Back button. Null leaves none. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Takes back a form's unsaved change, ahead of what has been saved. */
  onUndo?(): void;
}

export function Header({ title, leading, actions, onUndo }: HeaderProps) {
  const { headerHeight, gutter, body } = useMetrics();
  const editing = useEditing();
  const tracking = useAppState((state) => state.settings.tracking);
  const showEverything = useAppState((state) => state.showEverything);
  return (
    <Row style={[styles.header, { height: headerHeight, paddingHorizontal: gutter }]}>
      {leading === undefined ? <BackButton /> : leading}
      <Fill style={leading === null && styles.indented}>
        <AppText
          role="heading"
          bold
          compact
          size={body.width < 500 ? 'lead' : 'title'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {(editing || showEverything) && (
          <Row style={styles.markers}>
            {editing && (
              <AppText testID="editing" compact size="caption" color="accent" numberOfLines={1}>
                {t('header.editing')}
              </AppText>
            )}
            {showEverything && <Icon name="eye" size={14} color="scan" />}
            {showEverything && (
              <AppText
                testID="showing-everything"
                compact
                size="caption"
                color="scan"
                numberOfLines={1}
                style={styles.shrinks}
              >
                {t('header.showingEverything')}
              </AppText>
            )}
          </Row>
        )}
      </Fill>
      {tracking && (
        <View
          accessible
          role="img"
          aria-label={t('header.tracking')}
          testID="tracking-dot"
          style={styles.dot}
        />
      )}
      {editing && <UndoButton onUndo={onUndo} />}
      {actions}
      <LockButton />
    </Row>
  );
}

function BackButton() {
  const routes = useRoutes();
  return (
    <RoundButton
      steady
      icon="arrow-back"
      label={t('common.back')}
      testID="back"
      scan={{ id: scanId.back, growsFrom: 'left top' }}
      onPress={() => routes.goBack()}
    />
  );
}

export function UndoButton({ onUndo }: Pick<HeaderProps, 'onUndo'>) {
  const { edits } = useApp();
  const hasSteps = useAppState((state) => state.undoSteps.length > 0);
  return (
    <RoundButton
      steady
      icon="arrow-undo"
      label={t('common.undo')}
      testID="undo"
      disabled={!onUndo && !hasSteps}
      onPress={onUndo ?? edits.undo}
    />
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  indented: { paddingLeft: SPACE.s },
  title: { textAlign: 'left' },
  markers: { gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: COLORS.text,
    backgroundColor: COLORS.recording,
  },
});
