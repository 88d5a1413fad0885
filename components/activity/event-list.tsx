import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row, layoutStyles } from '@/components/ui/layout';
import { useApp } from '@/hooks/use-app';
import { dayLabel } from '@/rules/dates';
import { localDay, localTime } from '@/rules/lam';
import type { ActivityEvent, LogPart } from '@/types/activity';

const KIND_ICONS: Record<ActivityEvent['kind'], IconName> = {
  speak: 'volume-high',
  word: 'text',
  navigate: 'navigate',
};

/** More than any screen holds: a list that does not fill its screen reports its end only once. */
const ROWS_AHEAD = 50;

/** Latest first. Each earlier part is read only when the list gets there. */
export function EventList({ parts }: { parts: LogPart[] }) {
  const { t } = useTranslation();
  const { activity, overlays } = useApp();
  const [loaded, setLoaded] = useState<ActivityEvent[][]>([]);
  const [wanted, setWanted] = useState(ROWS_AHEAD);
  const rows = loaded.flat();
  const keyToRead = rows.length < wanted ? parts[loaded.length]?.key : undefined;

  useEffect(() => {
    if (!keyToRead) return;
    let current = true;
    activity.readPart(keyToRead).then(
      (events) => current && setLoaded((earlier) => [...earlier, events.reverse()]),
      () => overlays.warn(t('log.unreadable')),
    );
    return () => {
      current = false;
    };
  }, [activity, overlays, t, keyToRead]);

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      initialNumToRender={14}
      windowSize={3}
      onEndReached={() => setWanted(rows.length + ROWS_AHEAD)}
      contentContainerStyle={layoutStyles.column}
      renderItem={({ item }) => <EventRow event={item} />}
    />
  );
}

const EventRow = memo(function EventRow({ event }: { event: ActivityEvent }) {
  const spoken = event.kind === 'speak';
  return (
    <Row testID="log-event" accessible>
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
