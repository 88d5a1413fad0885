import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { stepName } from '@/components/visibility/mask-notes';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import { stepCount } from '@/rules/visibility/plans';
import type { Story } from '@/types/story';

/** The way to a story's teaching plan and its progress. A running plan is stepped from here, in one tap. */
export function PlanControls({ story }: { story: Story }) {
  const { masks, overlays, navigator } = useApp();
  const { id: storyId, plan } = story;

  function openProgress() {
    overlays.closeSheet();
    navigator.push({ name: 'Progress', params: { storyId } });
  }

  return (
    <Row style={styles.row}>
      {plan && (
        <Button
          stacked
          tone="quiet"
          icon="play-back"
          label={t('plan.previous')}
          aria-label={t('plan.previousStep')}
          testID="step-previous"
          disabled={plan.step <= 1}
          onPress={() => void masks.stepPlan(storyId, -1)}
        />
      )}
      <Button
        stacked
        tone="quiet"
        icon="school"
        label={stepName(story) ?? t('plan.title')}
        testID="open-plan"
        style={plan && styles.step}
        onPress={() => overlays.openSheet({ kind: 'plan', storyId })}
      />
      {plan && (
        <Button
          stacked
          icon="play-forward"
          label={t('plan.nextStep')}
          testID="step-next"
          disabled={plan.step >= stepCount(plan.kind, story)}
          onPress={() => void masks.stepPlan(storyId, 1)}
        />
      )}
      <Button
        stacked
        tone="quiet"
        icon="stats-chart"
        label={t('plan.progress')}
        testID="open-progress"
        onPress={openProgress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 }, step: { flex: 1.3 } });
