import type { Dimming } from '@/types/settings';
import type { Cell, Story, Visibility } from '@/types/story';

import { isBlank } from '@/rules/story/story';

/** What decides, beside its own mask, how a cell reaches the communicator. */
export interface MaskSettings extends Dimming {
  showEverything: boolean;
}

export interface Appearance {
  state: Visibility | 'blank';
  /** It is drawn, stopped at by page turns, and found by search. */
  drawn: boolean;
  /** It speaks, magnifies, follows its link, is logged and is scanned. */
  responds: boolean;
  opacity: number;
}

const SHOWN: Appearance = { state: 'shown', drawn: true, responds: true, opacity: 1 };
const HIDDEN: Appearance = { state: 'hidden', drawn: false, responds: false, opacity: 0 };
const BLANK: Appearance = { ...HIDDEN, state: 'blank' };

/** The one rule that every surface asks. A story stands for its slot on the Home Grid. */
export function appearanceOf(item: Cell | Story, maskSettings: MaskSettings): Appearance {
  if (item.kind === 'cell' && isBlank(item)) return BLANK;
  if (maskSettings.showEverything || item.visibility === 'shown') return SHOWN;
  if (item.visibility === 'hidden') return HIDDEN;
  return {
    state: 'dimmed',
    drawn: true,
    responds: item.dimmedActive ?? maskSettings.dimmedActive,
    opacity: item.dimOpacity ?? maskSettings.dimOpacity,
  };
}

export function maskSettingsOf({ dimOpacity, dimmedActive }: Dimming, showEverything = false): MaskSettings {
  return { dimOpacity, dimmedActive, showEverything };
}

/** The masks as they are saved, which the editor's marks and shared images keep to. */
export const asSaved = (maskSettings: MaskSettings): MaskSettings => ({
  ...maskSettings,
  showEverything: false,
});
