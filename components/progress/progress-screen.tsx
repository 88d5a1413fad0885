import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Hint } from '@/components/ui/app-text';
import { EmptyState, Form, Section } from '@/components/ui/layout';
import { Loading } from '@/components/ui/loading';
import { Screen } from '@/components/ui/screen';
import { TaskButton } from '@/components/ui/task-button';
import { Toggle } from '@/components/ui/toggle';
import { useApp, useAppState } from '@/hooks/use-app';
import { useAsync } from '@/hooks/use-async';
import type { ScreenProps } from '@/hooks/use-routes';
import { progressOf, progressSummary, progressTable, type DayProgress } from '@/rules/activity/progress';

import { FigureTable } from './figure-table';
import { ProgressChart } from './progress-chart';

export function ProgressScreen({ route }: ScreenProps<'Progress'>) {
  const { t } = useTranslation();
  const { activity } = useApp();
  const { storyId } = route.params;
  const title = useAppState((state) => state.stories[storyId]?.title) || t('progress.untitled');
  const log = useAsync(storyId, async (id) => ({
    days: progressOf(await activity.readAround(id), id),
    hasGaps: (await activity.outline()).hasGaps,
  }));
  return (
    <Screen title={t('progress.title')}>
      <Form>
        <TrackingOffer />
        {log.status === 'loading' && <Loading />}
        {log.status === 'failed' && (
          <EmptyState icon="alert-circle" title={t('log.unreadable')} detail={t('progress.tryAgain')} />
        )}
        {log.status === 'ready' && <Report title={title} {...log.value} />}
      </Form>
    </Screen>
  );
}

/** It stays once tracking is on, so that a slip can be taken back. */
function TrackingOffer() {
  const { t } = useTranslation();
  const { edits } = useApp();
  const isOn = useAppState((state) => state.settings.tracking);
  const [wasOn] = useState(isOn);
  if (isOn && wasOn) return null;
  return (
    <Section title={t(isOn ? 'progress.trackingOn' : 'progress.trackingOff')}>
      <Toggle
        testID="tracking"
        label={t('settings.tracking')}
        hint={t('progress.trackingHint')}
        value={isOn}
        onChange={(tracking) => edits.changeSettings({ tracking })}
      />
    </Section>
  );
}

function Report({ title, days, hasGaps }: { title: string; days: DayProgress[]; hasGaps: boolean }) {
  const { t } = useTranslation();
  const { exchange } = useApp();
  const gaps = hasGaps && <Hint color="warningText">{t('log.gaps')}</Hint>;
  if (days.length === 0) {
    return (
      <EmptyState icon="list" title={t('progress.empty')} detail={t('progress.emptyDetail', { title })}>
        {gaps}
      </EmptyState>
    );
  }
  const table = progressTable(days);
  const summary = progressSummary(days);
  const notes = [summary, ...(hasGaps ? [t('log.gaps')] : []), t('progress.meaning')];
  return (
    <>
      <Section title={title}>
        <AppText testID="progress-summary">{summary}</AppText>
        {gaps}
        <ProgressChart days={days} />
      </Section>
      <Section title={table.heading}>
        <FigureTable {...table} />
        <Hint>{t('progress.meaning')}</Hint>
      </Section>
      <TaskButton
        icon="print"
        label={t('progress.print')}
        testID="print-progress"
        onPress={() =>
          exchange.printReport({ title: t('progress.printTitle', { title }), notes, tables: [table] })
        }
      />
    </>
  );
}
