import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { EmptyState, Row } from '@/components/ui/layout';
import { Loading } from '@/components/ui/loading';
import { List, listStyles } from '@/components/ui/list';
import { useApp } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';
import { dayLabel } from '@/rules/dates';
import { localDay, localTime } from '@/rules/activity/local-time';
import { circumstancesOf, isSpeech, wordsOf } from '@/rules/activity/wording';
import type { ActivityEvent, LogStretch } from '@/types/activity';

const iconOf = (event: ActivityEvent): IconName =>
  isSpeech(event) ? 'volume-high' : event.type === 'word' ? 'text' : 'navigate';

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
  const spoken = isSpeech(event);
  const circumstances = circumstancesOf(event);
  return (
    <Row testID="log-event" accessible style={listStyles.row}>
      <Hint
        size="caption"
        style={styles.time}
      >{`${dayLabel(localDay(event), 'MMM d')}\n${localTime(event)}`}</Hint>
      <Icon name={iconOf(event)} size={18} color={spoken ? 'accent' : 'softText'} />
      <View style={styles.text}>
        <AppText color={spoken ? 'text' : 'softText'}>{wordsOf(event)}</AppText>
        {circumstances !== '' && <Hint size="caption">{circumstances}</Hint>}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] }, text: { flex: 1 } });
