import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryButtons, type DraftHistory } from '@/components/history/history-buttons';
import { LockButton } from '@/components/lock/lock-button';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useAppState, useEditing } from '@/hooks/use-app';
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
  draft?: DraftHistory;
}

export function Header({ title, leading, actions, draft }: HeaderProps) {
  const { headerHeight, gutter, body } = useMetrics();
  const editing = useEditing();
  const tracking = useAppState((state) => state.settings.tracking);
  const showEverything = useAppState((state) => state.showEverything);
  return (
    <Row
      style={[
        styles.header,
        { height: headerHeight, paddingHorizontal: gutter },
        body.width < 500 && styles.tight,
      ]}
    >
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
      {/* Undo keeps to the lock's side on every screen, so it never appears where Save was. */}
      {actions}
      {editing && <HistoryButtons draft={draft} />}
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

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  tight: { gap: SPACE.xs },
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
