import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { CHART } from '@/constants/progress';
import { COLORS, SPACE } from '@/constants/theme';
import { t } from '@/locales';
import type { DayProgress } from '@/rules/activity/progress';
import { dayLabel } from '@/rules/dates';

/** A column for each day on which the story was told. A screen reader gets the table instead. */
export function ProgressChart({ days }: { days: DayProgress[] }) {
  const mostTellings = Math.max(...days.flatMap(({ begun, finished }) => [begun, finished]), 1);
  const mostCells = Math.max(...days.map(({ cellsSaid }) => cellsSaid), 1);
  const isRoomy = days.length <= CHART.labelledDays;
  const named = isRoomy ? days : days.filter((_, index) => index === 0 || index === days.length - 1);
  return (
    <View accessible role="img" aria-label={t('progress.chart')} testID="progress-chart" style={styles.chart}>
      <Band
        most={mostTellings}
        keys={[
          ['begun', styles.begun],
          ['finished', styles.finished],
        ]}
      >
        {days.map(({ day, begun, finished }) => (
          <View key={day} style={styles.column}>
            <Bar share={begun / mostTellings} look={styles.begun} />
            <Bar share={finished / mostTellings} look={styles.finished} />
          </View>
        ))}
      </Band>
      <Band most={mostCells} keys={[['cellsSaid', styles.cells]]}>
        {days.map(({ day, cellsSaid }) => (
          <View key={day} style={styles.column}>
            <Bar share={cellsSaid / mostCells} look={styles.cells} />
          </View>
        ))}
      </Band>
      <View style={styles.days}>
        {named.map(({ day, step }) => (
          <Hint key={day} compact centered size="caption" style={isRoomy && styles.column}>
            {dayLabel(day, 'MMM d')}
            {step !== undefined && `\n${t('log.step', { step })}`}
          </Hint>
        ))}
      </View>
    </View>
  );
}

type Look = StyleProp<ViewStyle>;

interface BandProps {
  /** The figure at the band's top. */
  most: number;
  keys: [figure: 'begun' | 'finished' | 'cellsSaid', look: Look][];
  children: ReactNode;
}

function Band({ most, keys, children }: BandProps) {
  return (
    <View>
      <Row style={styles.legend}>
        <Hint size="caption" style={styles.most}>
          {most}
        </Hint>
        {keys.map(([figure, look]) => (
          <Row key={figure} style={styles.key}>
            <View style={[styles.swatch, look]} />
            <Hint size="caption">{t(`progress.${figure}`)}</Hint>
          </Row>
        ))}
      </Row>
      <View style={styles.band}>{children}</View>
    </View>
  );
}

function Bar({ share, look }: { share: number; look: Look }) {
  return share > 0 && <View style={[styles.bar, look, { height: `${share * 100}%` }]} />;
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.s },
  legend: { flexWrap: 'wrap', gap: SPACE.m, paddingVertical: SPACE.xs },
  most: { flexGrow: 1 },
  key: { gap: SPACE.xs },
  swatch: { width: SPACE.m, height: SPACE.m },
  band: {
    flexDirection: 'row',
    height: CHART.bandHeight,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.outline,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: { position: 'absolute', bottom: 0, width: '75%', maxWidth: CHART.widestBar },
  begun: { borderWidth: 1, borderColor: COLORS.accent },
  finished: { backgroundColor: COLORS.accent },
  cells: { backgroundColor: COLORS.softText },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
});
