import type { PlayerView } from '@/rules/player/player-view';
import { roundOf } from '@/rules/story/pages';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';

import { scanId, type ScanTarget } from './scan-targets';
import type { ScanRound } from './scanning';

/** The position of the first responding cell at or after `position`. */
export function respondingFrom({ cells }: PlayerView, maskSettings: MaskSettings, position: number) {
  const index = cells.findIndex(
    (cell, at) => at + 1 >= position && appearanceOf(cell, maskSettings).responds,
  );
  return index < 0 ? undefined : index + 1;
}

/** Where More leads: to the first responding cell after the eight in view. */
export const moreTarget = (view: PlayerView, maskSettings: MaskSettings) =>
  respondingFrom(view, maskSettings, roundOf(view.place.position).last + 1);

interface Options {
  maskSettings: MaskSettings;
  canRetrace: boolean;
  /** The talk bar's phrases, or null when it is off. */
  phrases: string[] | null;
  /** The position just after the cell that was last told. */
  toldUpTo: number;
}

function talkBar(phrases: string[], leadsTo: string): ScanTarget {
  const spoken = phrases.flatMap((text, index): ScanTarget[] =>
    text ? [{ id: scanId.phrase(index), kind: 'phrase', text }] : [],
  );
  return {
    id: scanId.talkBar,
    kind: 'talk-bar',
    targets: [
      { id: scanId.again, kind: 'again' },
      ...spoken,
      { id: scanId.leaveBar, kind: 'leave-bar', leadsTo },
    ],
  };
}

/** The eight cells in view and the ways on. The talk bar comes just after the next cell to tell. */
export function playerRound(
  view: PlayerView,
  { maskSettings, canRetrace, phrases, toldUpTo }: Options,
): ScanRound {
  const { first, last } = roundOf(view.place.position);
  const next = respondingFrom(view, maskSettings, toldUpTo);
  const more = moreTarget(view, maskSettings);
  // Once the round's last cell is told, the next step is the next cell, with no need for More.
  const runsOn = more !== undefined && next === more;
  const cells = view.cells.slice(first - 1, runsOn ? more : last).flatMap((cell, index) => {
    const position = first + index;
    const target = { id: scanId.cell(position), kind: 'cell', cell, position } as const;
    return appearanceOf(cell, maskSettings).responds ? [target] : [];
  });

  const waysOn: ScanTarget[] = [];
  if (more !== undefined && !runsOn) waysOn.push({ id: scanId.more, kind: 'more', position: more });
  if (canRetrace) waysOn.push({ id: scanId.back, kind: 'back' });
  waysOn.push({ id: scanId.home, kind: 'home' });

  const targets: ScanTarget[] = [...cells, ...waysOn];
  const nextIndex = cells.findIndex(({ position }) => position === next);
  const leadsTo = (cells[nextIndex] ?? waysOn[0])?.id ?? scanId.home;
  if (phrases) targets.splice(nextIndex < 0 ? cells.length : nextIndex + 1, 0, talkBar(phrases, leadsTo));
  const resume = cells.find(({ position }) => position >= view.place.position) ?? targets[0];
  return { targets, resume: resume?.id ?? scanId.home };
}
