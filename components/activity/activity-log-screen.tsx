import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState, Loading, Row, layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TaskButton } from '@/components/ui/task-button';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';
import { dayLabel } from '@/rules/dates';

import { EventList } from './event-list';

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const { activity, overlays } = useApp();
  const [clearings, setClearings] = useState(0);
  const [day, setDay] = useState<string | null>(null);
  const log = useAsync(clearings, activity.parts);
  const parts = log.status === 'ready' ? log.value : [];
  const days = [...new Set(parts.map((part) => part.day))].sort().reverse();
  const isEmpty = parts.length === 0;

  async function clear() {
    await activity.clear().catch(() => overlays.warn(t('log.clearFailed')));
    setDay(null);
    setClearings(clearings + 1);
  }

  const askToClear = () =>
    overlays.ask({
      title: t('log.clearTitle'),
      detail: t('bin.cannotBeUndone'),
      confirmLabel: t('common.clear'),
      onConfirm: () => void clear(),
    });

  return (
    <Screen title={t('log.title')}>
      <View style={[layoutStyles.column, styles.tools]}>
        <Row>
          <TaskButton
            stacked
            tone="accent"
            icon="share-social"
            label={t(day ? 'log.exportDay' : 'log.export')}
            testID="export-lam"
            onPress={() => activity.exportLam(day)}
          />
          <Button
            stacked
            icon="trash"
            label={t('common.clear')}
            testID="clear-log"
            disabled={isEmpty}
            onPress={askToClear}
          />
        </Row>
        {!isEmpty && (
          <FlatList
            horizontal
            data={[null, ...days]}
            initialNumToRender={6}
            keyExtractor={(each) => each ?? 'all'}
            contentContainerStyle={styles.days}
            renderItem={({ item }) => (
              <Button
                role="radio"
                aria-checked={item === day}
                tone={item === day ? 'accent' : 'plain'}
                testID={`log-day-${item ?? 'all'}`}
                label={item ? dayLabel(item, 'EEE MMM d') : t('log.allDays')}
                onPress={() => setDay(item)}
              />
            )}
          />
        )}
        {activity.hasGaps() && <Hint color="warningText">{t('log.gaps')}</Hint>}
      </View>
      {log.status === 'loading' ? (
        <Loading />
      ) : isEmpty ? (
        <EmptyState
          icon="list"
          title={t(log.status === 'failed' ? 'log.unreadable' : 'log.empty')}
          detail={t('log.emptyDetail')}
        />
      ) : (
        <EventList key={day} parts={parts.filter((part) => day === null || part.day === day)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { flexGrow: 0 }, days: { gap: SPACE.s } });
