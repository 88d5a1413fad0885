import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { EmptyState, Loading, Row } from '@/components/ui/layout';
import { List, listStyles } from '@/components/ui/list';
import { useApp } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';
import { dayLabel } from '@/rules/dates';
import { localDay, localTime } from '@/rules/activity/lam';
import type { ActivityEvent, LogStretch } from '@/types/activity';

const KIND_ICONS: Record<ActivityEvent['kind'], IconName> = {
  speak: 'volume-high',
  word: 'text',
  navigate: 'navigate',
};

/** One day's events or all of them, latest first. */
export function EventList({ day }: { day: string | null }) {
  const { t } = useTranslation();
  const latest = useAsync(day, useApp().activity.readBack);
  if (latest.status === 'loading') return <Loading />;
  if (latest.status === 'ready' && latest.value.events.length > 0) return <Rows latest={latest.value} />;
  return (
    <EmptyState
      icon="list"
      title={t(latest.status === 'failed' ? 'log.unreadable' : 'log.empty')}
      detail={t('log.emptyDetail')}
    />
  );
}

function Rows({ latest }: { latest: LogStretch }) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  const [shown, setShown] = useState(latest);

  // The list may report its end again while this reads, and each stretch is to be added once.
  const readOn = () =>
    shown.earlier?.().then(
      ({ events, earlier }) =>
        setShown((now) => (now === shown ? { events: [...now.events, ...events], earlier } : now)),
      () => overlays.warn(t('log.unreadable')),
    );

  return (
    <List
      tabIndex={0}
      data={shown.events}
      initialNumToRender={12}
      onEndReachedThreshold={1}
      onEndReached={() => void readOn()}
      renderItem={({ item }) => <EventRow event={item} />}
    />
  );
}

const EventRow = memo(function EventRow({ event }: { event: ActivityEvent }) {
  const spoken = event.kind === 'speak';
  return (
    <Row testID="log-event" accessible style={listStyles.row}>
      <Hint
        size="caption"
        style={styles.time}
      >{`${dayLabel(localDay(event), 'MMM d')}\n${localTime(event)}`}</Hint>
      <Icon name={KIND_ICONS[event.kind]} size={18} color={spoken ? 'accent' : 'softText'} />
      <AppText color={spoken ? 'text' : 'softText'} style={styles.text}>
        {event.text}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] }, text: { flex: 1 } });
