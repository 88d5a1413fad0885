import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { EmptyState, Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { Toggle } from '@/components/ui/toggle';
import { stepName } from '@/components/visibility/mask-notes';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import { isBlank } from '@/rules/story/story';
import { coveredCells, hiddenByHand, startPlan } from '@/rules/visibility/plans';
import { PLAN_KINDS, type Story } from '@/types/story';

import { PlanSteps } from './plan-steps';

/** Chooses, changes or ends a story's teaching plan. Nothing changes until a button at its foot is pressed. */
export function PlanSheet({ story }: { story: Story }) {
  const { masks, overlays } = useApp();
  const running = story.plan;
  const [kind, setKind] = useState(running?.kind ?? 'grow');
  const [includeHidden, setIncludeHidden] = useState(false);
  const isRunning = kind === running?.kind;
  const pictured = isRunning ? story : startPlan(story, kind, includeHidden);
  const includeLabel = t('plan.include', { count: hiddenByHand(story).length });

  async function finishWith(saving: Promise<Story | null>) {
    if (await saving) overlays.closeSheet();
  }

  if (story.line.every(isBlank)) {
    return (
      <BottomSheet title={t('plan.title')}>
        <EmptyState icon="school" title={t('plan.noCells')} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      asks
      title={running ? `${t(`plan.kinds.${running.kind}`)} · ${stepName(story)}` : t('plan.title')}
    >
      <Form>
        <Choice
          label={t('plan.title')}
          options={PLAN_KINDS.map((value) => ({
            value,
            label: t(`plan.kinds.${value}`),
            testID: `plan-${value}`,
          }))}
          value={kind}
          onChange={(value) => setKind(value)}
        />
        <AppText size="small" style={styles.about}>
          {t(`plan.about.${kind}`)}
        </AppText>
        {pictured.plan && <PlanSteps story={pictured} plan={pictured.plan} />}
        {hiddenByHand(story).length > 0 &&
          (isRunning ? (
            <Button
              icon="eye"
              label={includeLabel}
              testID="plan-include"
              onPress={() => void masks.includeInPlan(story.id)}
            />
          ) : (
            <Toggle
              label={includeLabel}
              testID="plan-include"
              value={includeHidden}
              onChange={setIncludeHidden}
            />
          ))}
        <Hint>{t(running ? 'plan.endHint' : 'plan.startHint')}</Hint>
      </Form>
      <Row style={styles.actions}>
        {running && (
          <Button
            label={t('plan.end')}
            testID="plan-end"
            style={styles.action}
            onPress={() => void finishWith(masks.endPlan(story.id))}
          />
        )}
        <Button
          tone={isRunning ? 'plain' : 'accent'}
          label={t(isRunning ? 'plan.restart' : 'plan.start')}
          testID="plan-start"
          style={styles.action}
          disabled={coveredCells(pictured).length === 0}
          onPress={() => void finishWith(masks.startPlan(story.id, kind, includeHidden && !isRunning))}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // As tall as the longest of the three, so that the choices stay under the finger.
  about: { minHeight: 60 },
  actions: { padding: SPACE.m, paddingTop: SPACE.xs },
  action: { flex: 1 },
});
