import { GRID_SIDE } from '@/constants/limits';
import type { Settings } from '@/types/settings';
import { STYLES, type Cell, type Stories, type Story, type Style } from '@/types/story';

import { countTo } from '@/rules/numbers';
import { slotsOf } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';

/** `id` is what a control watches for to draw its highlight. */
export type ScanTarget = { id: string } & (
  | { kind: 'set'; style: Style }
  | { kind: 'slot'; story: Story }
  | { kind: 'row'; row: number; targets: ScanTarget[] }
  | { kind: 'cell'; cell: Cell; position: number }
  | { kind: 'more'; position: number }
  | { kind: 'talk-bar'; targets: ScanTarget[] }
  | { kind: 'phrase'; text: string }
  /** The way out of a row or of the talk bar, and the id at which the scan goes on. */
  | { kind: 'leave-row' | 'leave-bar'; leadsTo: string }
  | { kind: 'again' | 'library' | 'back' | 'home' | 'clear-search' }
);

export const scanId = {
  set: (style: Style) => `set-${style}`,
  slot: (slotIndex: number) => `slot-${slotIndex}`,
  row: (row: number) => `row-${row}`,
  leaveRow: (row: number) => `leave-row-${row}`,
  cell: (position: number) => `cell-${position}`,
  more: 'more',
  talkBar: 'talk-bar',
  again: 'say-again',
  phrase: (index: number) => `phrase-${index + 1}`,
  leaveBar: 'leave-bar',
  back: 'back',
  home: 'home',
  clearSearch: 'clear-search',
};

export function libraryTargets(searching: boolean): ScanTarget[] {
  if (searching) return [{ id: scanId.clearSearch, kind: 'clear-search' }];
  return STYLES.map((style) => ({ id: scanId.set(style), kind: 'set', style }));
}

export function gridTargets(
  stories: Stories,
  style: Style,
  maskSettings: MaskSettings,
  pattern: Settings['scanPattern'],
): ScanTarget[] {
  const slots = slotsOf(stories, style);
  const rows = countTo(GRID_SIDE).flatMap((row): ScanTarget[] => {
    const targets = slots
      .slice(row * GRID_SIDE, (row + 1) * GRID_SIDE)
      .flatMap((story): ScanTarget[] =>
        story && appearanceOf(story, maskSettings).responds
          ? [{ id: scanId.slot(story.slotIndex), kind: 'slot', story }]
          : [],
      );
    if (pattern === 'sequential' || targets.length === 0) return targets;
    return [
      {
        id: scanId.row(row),
        kind: 'row',
        row,
        targets: [...targets, { id: scanId.leaveRow(row), kind: 'leave-row', leadsTo: scanId.row(row) }],
      },
    ];
  });
  return [...rows, { id: scanId.back, kind: 'library' }];
}

/** A target by its id, and the row or bar that holds it. */
export function findTarget(targets: ScanTarget[], id: string) {
  for (const outer of targets) {
    if (outer.id === id) return { target: outer, group: undefined };
    const target = 'targets' in outer && outer.targets.find((inner) => inner.id === id);
    if (target) return { target, group: outer };
  }
  return undefined;
}
