import { StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { countTo } from '@/rules/numbers';
import { coveredCells, maskAt, stepCount } from '@/rules/visibility/plans';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';
import type { Plan, Story } from '@/types/story';

/** A longer story is pictured by this many cells at each of its ends, which is where every plan begins. */
const CELLS_AT_EACH_END = 8;

/** A picture of a plan: a row of cells for its first steps, its present one and its last. */
export function PlanSteps({ story, plan: { kind, step } }: { story: Story; plan: Plan }) {
  const maskSettings = asSaved(useMaskSettings());
  const cells = coveredCells(story);
  const total = stepCount(kind, story);
  const steps = [...new Set([1, 2, 3, step, total])].filter((each) => each <= total).sort((a, b) => a - b);
  const indexes = countTo(cells.length).filter(
    (index) => Math.min(index, cells.length - 1 - index) < CELLS_AT_EACH_END,
  );

  return (
    <View accessible role="img" aria-label={t(`plan.about.${kind}`)} testID="plan-steps" style={styles.steps}>
      {steps.map((each) => (
        <Row key={each} style={styles.step}>
          <AppText compact size="caption" color={each === step ? 'accent' : 'softText'} style={styles.name}>
            {t('plan.step', { step: each })}
          </AppText>
          {indexes.map((index) => {
            const cell = cells[index];
            const look =
              cell &&
              appearanceOf({ ...cell, ...maskAt({ kind, step: each }, index, cells.length) }, maskSettings);
            return (
              <View key={index} style={[styles.cell, !look?.drawn && styles.hidden]}>
                <View style={[styles.face, { opacity: look?.opacity }]} />
                {look?.drawn && !look.responds && <Icon name="volume-medium" size={12} />}
              </View>
            );
          })}
        </Row>
      ))}
      <Hint size="caption">{t(`plan.key.${kind}`)}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACE.xs, padding: SPACE.s, borderRadius: RADIUS.thumbnail, backgroundColor: COLORS.ground },
  step: { gap: SPACE.xs },
  name: { width: 60 },
  cell: {
    flex: 1,
    height: SPACE.xl - SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  hidden: { borderStyle: 'dashed' },
  face: { position: 'absolute', inset: 0, backgroundColor: COLORS.card },
});
