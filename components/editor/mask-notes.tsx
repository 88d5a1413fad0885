import { STATE_ICONS } from '@/components/cell/editor-mark';
import { useMaskSettings } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { itemIn } from '@/rules/drafts/items';
import { asPlanned, joinsPlan } from '@/rules/drafts/planned';
import { toPercent } from '@/rules/numbers';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';

import { Note } from './note';

/** Says that a cell or story will be saved masked. A blank cell is judged as it will be once it is filled. */
export function MaskNote({ itemId }: { itemId: string }) {
  const maskSettings = asSaved(useMaskSettings());
  const item = useDraft(({ now }) => itemIn(asPlanned(now), itemId));
  if (!item) return null;
  const filled = item.kind === 'cell' ? { ...item, label: item.label || '…' } : item;
  const { state, responds, opacity } = appearanceOf(filled, maskSettings);
  if (state !== 'dimmed' && state !== 'hidden') return null;
  const mask = state === 'hidden' ? state : responds ? 'active' : 'disabled';
  const text = t(`notes.${item.kind}.${mask}`, { percent: toPercent(opacity) });
  return <Note isWarning={!responds} icon={STATE_ICONS[state]} text={text} testID="mask-note" />;
}

export function PlanNote({ cellId }: { cellId: string }) {
  const isJoining = useDraft(({ now }) => joinsPlan(now, cellId));
  return isJoining && <Note icon="school" text={t('notes.joinsPlan')} testID="plan-note" />;
}
