import { t } from '@/locales';
import { toPercent } from '@/rules/numbers';
import { appearanceOf, asSaved, type MaskSettings } from '@/rules/visibility/visibility';
import type { Cell, Story } from '@/types/story';

export function nameOf(item: Cell | Story): string {
  if (item.kind === 'story') return item.title;
  const kind = item.imageId ? 'picture' : item.audio ? 'recording' : item.linkCellId ? 'link' : 'empty';
  return item.label || item.spokenText || t(`unnamed.${kind}`);
}

/** What a screen reader says for a card. An editor hears how it is saved, and in full. */
export function describe(item: Cell | Story, maskSettings: MaskSettings, editing: boolean): string {
  const { state, responds, opacity } = appearanceOf(item, editing ? asSaved(maskSettings) : maskSettings);
  if (state === 'shown' || state === 'blank') return nameOf(item);
  const detail =
    editing && state === 'dimmed'
      ? t(responds ? 'marks.active' : 'marks.disabled', { percent: toPercent(opacity) })
      : t(`states.${state}`);
  return `${nameOf(item)}, ${detail.toLowerCase()}`;
}
