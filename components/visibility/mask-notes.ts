import { t } from '@/locales';
import { summarizeMasks } from '@/rules/visibility/masking';
import type { MaskSettings } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

/** What an editor is reminded of about a story: "2 dimmed · 1 hidden", and whether it can speak at all. */
export function maskNotes(
  story: Story,
  maskSettings: MaskSettings,
): { masked: string | null; warning: string | null } {
  const { dimmed, hidden, silent } = summarizeMasks(story, maskSettings);
  const counts = [
    dimmed > 0 && t('masks.dimmed', { count: dimmed }),
    hidden > 0 && t('masks.hidden', { count: hidden }),
  ];
  return { masked: counts.filter(Boolean).join(' · ') || null, warning: silent ? t('masks.silent') : null };
}
