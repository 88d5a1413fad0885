import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row, layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { atLeastAsTall } from '@/components/ui/target-styles';
import { TaskButton } from '@/components/ui/task-button';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';
import { useMetrics } from '@/hooks/use-metrics';
import { dayLabel } from '@/rules/dates';

import { EventList } from './event-list';

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const { activity, overlays } = useApp();
  const { target } = useMetrics();
  const [clearings, setClearings] = useState(0);
  const [day, setDay] = useState<string | null>(null);
  const outline = useAsync(clearings, activity.outline);
  const { days, hasGaps } = outline.status === 'ready' ? outline.value : { days: [], hasGaps: false };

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
            disabled={days.length === 0}
            onPress={askToClear}
          />
        </Row>
        {/* It keeps its room while the days are read, so that the events do not move. */}
        <View style={atLeastAsTall(target)}>
          {days.length > 0 && <DayChoice days={days} value={day} onChange={setDay} />}
        </View>
        {hasGaps && <Hint color="warningText">{t('log.gaps')}</Hint>}
      </View>
      <EventList key={clearings} day={day} />
    </Screen>
  );
}

interface DayChoiceProps {
  days: string[];
  /** Null stands for all days. */
  value: string | null;
  onChange(day: string | null): void;
}

function DayChoice({ days, value, onChange }: DayChoiceProps) {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      data={[null, ...days]}
      initialNumToRender={6}
      keyExtractor={(day) => day ?? 'all'}
      contentContainerStyle={styles.days}
      renderItem={({ item: day }) => (
        <Button
          role="radio"
          aria-checked={day === value}
          tone={day === value ? 'accent' : 'plain'}
          testID={`log-day-${day ?? 'all'}`}
          label={day ? dayLabel(day, 'EEE MMM d') : t('log.allDays')}
          onPress={() => onChange(day)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ tools: { flexGrow: 0 }, days: { gap: SPACE.s } });
