import { GRID_SIDE } from '@/constants/limits';
import type { Settings } from '@/types/settings';
import { STYLES, type Cell, type Stories, type Story, type Style } from '@/types/story';

import { countTo } from '@/rules/numbers';
import type { PlayerView } from '@/rules/player/player-view';
import { slotsOf } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';

/** `id` is what a control watches for to draw its highlight. */
export type ScanTarget = { id: string } & (
  | { kind: 'set'; style: Style }
  | { kind: 'slot'; story: Story }
  | { kind: 'row'; row: number; targets: ScanTarget[] }
  | { kind: 'cell'; cell: Cell; position: number }
  | { kind: 'leave-row' | 'library' | 'back' | 'home' | 'clear-search' }
);

export const scanId = {
  set: (style: Style) => `set-${style}`,
  slot: (slotIndex: number) => `slot-${slotIndex}`,
  row: (row: number) => `row-${row}`,
  leaveRow: (row: number) => `leave-row-${row}`,
  cell: (position: number) => `cell-${position}`,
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
        targets: [...targets, { id: scanId.leaveRow(row), kind: 'leave-row' }],
      },
    ];
  });
  return [...rows, { id: scanId.back, kind: 'library' }];
}

export function playerTargets(
  { cells }: PlayerView,
  maskSettings: MaskSettings,
  canRetrace: boolean,
): ScanTarget[] {
  const responding = cells.flatMap((cell, index): ScanTarget[] =>
    appearanceOf(cell, maskSettings).responds
      ? [{ id: scanId.cell(index + 1), kind: 'cell', cell, position: index + 1 }]
      : [],
  );
  const back: ScanTarget[] = canRetrace ? [{ id: scanId.back, kind: 'back' }] : [];
  return [...responding, ...back, { id: scanId.home, kind: 'home' }];
}
