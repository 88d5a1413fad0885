import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryButtons, type DraftHistory } from '@/components/history/history-buttons';
import { LockButton } from '@/components/lock/lock-button';
import { COLORS, LAYER, RADIUS, SPACE } from '@/constants/theme';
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
  /** A magnified card lies where the title is. */
  titleHidden?: boolean;
  /** Takes the place of the Back button. Null leaves none. */
  leading?: ReactNode;
  actions?: ReactNode;
  draft?: DraftHistory;
}

/** Below this width the buttons close up. */
const TIGHT = 500;
/** Below this width five buttons all but fill the row. */
const CROWDED = 360;
const DOT_SIZE = 16;

/** Touches pass between its buttons, to a card that has grown under it. */
export function Header({ title, titleHidden, leading, actions, draft }: HeaderProps) {
  const { headerHeight, gutter, body } = useMetrics();
  const editing = useEditing();
  const tracking = useAppState((state) => state.settings.tracking);
  const isCrowded = body.width < CROWDED;
  // Save is wider than a round button, and a form scrolls, so it can spare its title a line.
  const hasOwnLine = isCrowded && !!draft;
  const dotInset = gutter - SPACE.xs;
  return (
    <>
      <Row
        style={[
          styles.header,
          { height: headerHeight, paddingHorizontal: gutter },
          body.width < TIGHT && styles.tight,
          isCrowded && styles.crowded,
        ]}
      >
        {leading === undefined ? <BackButton /> : leading}
        <Fill
          style={[
            styles.words,
            leading === null ? styles.indented : !(isCrowded && actions) && styles.spaced,
            titleHidden && styles.unseen,
          ]}
        >
          {!hasOwnLine && <Heading title={title} />}
        </Fill>
        {/* Undo keeps to the lock's side on every screen, so it never appears where Save was. */}
        {actions}
        {editing && <HistoryButtons draft={draft} />}
        <LockButton />
        {tracking && (
          <View
            accessible
            role="img"
            aria-label={t('header.tracking')}
            testID="tracking-dot"
            style={[styles.dot, { top: dotInset, right: dotInset }]}
          />
        )}
      </Row>
      {hasOwnLine && (
        <Row style={styles.ownLine}>
          <Heading title={title} />
        </Row>
      )}
    </>
  );
}

function Heading({ title }: { title: string }) {
  const { body } = useMetrics();
  const editing = useEditing();
  const showEverything = useAppState((state) => state.showEverything);
  return (
    <>
      <AppText
        role="heading"
        bold
        compact
        size={body.width < TIGHT ? 'lead' : 'title'}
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
    </>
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
  header: { zIndex: LAYER.control, pointerEvents: 'box-none' },
  tight: { gap: SPACE.xs },
  crowded: { gap: 2 },
  spaced: { paddingLeft: SPACE.xs },
  words: { pointerEvents: 'none' },
  unseen: { opacity: 0 },
  ownLine: { justifyContent: 'space-between', paddingHorizontal: SPACE.m },
  indented: { paddingLeft: SPACE.s },
  title: { flexShrink: 1, textAlign: 'left' },
  markers: { gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    pointerEvents: 'none',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: COLORS.text,
    backgroundColor: COLORS.recording,
  },
});
