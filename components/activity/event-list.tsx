import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row, layoutStyles } from '@/components/ui/layout';
import { useApp } from '@/hooks/use-app';
import { localDay, localTime } from '@/rules/lam';
import type { ActivityEvent } from '@/types/activity';

const KIND_ICONS: Record<ActivityEvent['kind'], IconName> = {
  speak: 'volume-high',
  word: 'text',
  navigate: 'navigate',
};

/** More than any screen holds: a list that does not fill its screen reports its end only once. */
const ROWS_AHEAD = 50;

/** Noon keeps the day the same in every time zone. */
export const dayLabel = (day: string, pattern: string) => format(`${day}T12:00`, pattern);

/** Latest first. Each earlier day is read only when the list gets there. */
export function EventList({ days }: { days: string[] }) {
  const { t } = useTranslation();
  const { activity, overlays } = useApp();
  const [loaded, setLoaded] = useState<ActivityEvent[][]>([]);
  const [wanted, setWanted] = useState(ROWS_AHEAD);
  const rows = loaded.flat();
  const dayToRead = rows.length < wanted ? days[loaded.length] : undefined;

  useEffect(() => {
    if (!dayToRead) return;
    let current = true;
    activity.read(dayToRead).then(
      (events) => current && setLoaded((earlier) => [...earlier, events.reverse()]),
      () => overlays.warn(t('log.unreadable')),
    );
    return () => {
      current = false;
    };
  }, [activity, overlays, t, dayToRead]);

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      initialNumToRender={14}
      windowSize={3}
      onEndReached={() => setWanted(rows.length + ROWS_AHEAD)}
      contentContainerStyle={layoutStyles.column}
      renderItem={({ item }) => (
        <Row testID="log-event" accessible>
          <Hint
            size="caption"
            style={styles.time}
          >{`${dayLabel(localDay(item), 'MMM d')}\n${localTime(item)}`}</Hint>
          <Icon
            name={KIND_ICONS[item.kind]}
            size={18}
            color={item.kind === 'speak' ? 'accent' : 'softText'}
          />
          <AppText color={item.kind === 'speak' ? 'text' : 'softText'} style={styles.text}>
            {item.text}
          </AppText>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] }, text: { flex: 1 } });
