import { t } from '@/locales';
import { summarizeMasks } from '@/rules/visibility/masking';
import { stepCount } from '@/rules/visibility/plans';
import type { MaskSettings } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

/** As "Step 3 of 8". Null for a story without a teaching plan. */
export const stepName = (story: Story) =>
  story.plan && t('plan.stepOf', { step: story.plan.step, total: stepCount(story.plan.kind, story) });

/** What an editor is reminded of about a story: its step or "2 dimmed · 1 hidden", and whether it can speak at all. */
export function maskNotes(
  story: Story,
  maskSettings: MaskSettings,
): { masked: string | null; warning: string | null } {
  const { dimmed, hidden, silent } = summarizeMasks(story, maskSettings);
  const counts = [
    dimmed > 0 && t('masks.dimmed', { count: dimmed }),
    hidden > 0 && t('masks.hidden', { count: hidden }),
  ];
  return {
    masked: stepName(story) ?? (counts.filter(Boolean).join(' · ') || null),
    warning: silent ? t('masks.silent') : null,
  };
}
