import { PRESS } from '@/constants/presses';
import type { PressSettings } from '@/types/presses';

/** "Hold to press" turns swiping off, since a hold would act before a slow swipe had ended. */
export const swipesTurnPages = ({ swiping, holdToPressMs }: PressSettings) => swiping && holdToPressMs === 0;

/** The times are the communicator's. An editor, at the code dialog too, always gets the usual ones. */
export function pressSettingsFor(who: 'communicator' | 'editor', settings: PressSettings): PressSettings {
  const { repeatGuardMs, holdToPressMs } =
    who === 'editor' ? { repeatGuardMs: PRESS.repeatMs, holdToPressMs: 0 } : settings;
  return { repeatGuardMs, holdToPressMs, swiping: swipesTurnPages(settings) };
}
