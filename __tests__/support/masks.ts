import { appearanceOf, maskSettingsOf } from '@/rules/visibility/visibility';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { Story } from '@/types/story';

/** A letter a cell: Shown, Hidden, `.` for blank, `x` for disabled, and an active dimmed cell's tenths. */
export function masksOf({ line }: Story): string {
  return line
    .map((cell) => appearanceOf(cell, maskSettingsOf(DEFAULT_SETTINGS)))
    .map(
      ({ state, responds, opacity }) =>
        ({ shown: 'S', hidden: 'H', blank: '.', dimmed: responds ? opacity * 10 : 'x' })[state],
    )
    .join('');
}
