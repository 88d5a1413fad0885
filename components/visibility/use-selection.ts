import { useState } from 'react';

import { placeName } from '@/components/pages/page-name';
import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';
import { findCell } from '@/rules/story/story';
import { cellsInScope, sharedValue, withoutBlanks, type Scope } from '@/rules/visibility/masking';
import type { Cell, Mask, Story } from '@/types/story';

/** As "Cell 3", "Cells 3 to 11" or "12 cells". */
function selectionName(story: Story, cells: Cell[]): string {
  const [first, last] = [cells[0], cells.at(-1)].map((cell) => cell && findCell(story, cell.id));
  if (first && cells.length === 1) return placeName(first);
  return first && last && !last.sidePage
    ? t('scopes.range', { first: first.position, last: last.position })
    : t('scopes.count', { count: cells.length });
}

/** The ringed cells. A wider scope is for one change: picking a cell or choosing a state ends it. */
export function useSelection(story: Story, pickedId: string) {
  const { masks } = useApp();
  const [widened, setWidened] = useState<{ from: string; scope: Scope } | null>(null);
  if (widened && widened.from !== pickedId) setWidened(null);
  const scope = widened?.scope ?? 'this';
  const cells = cellsInScope(story, pickedId, scope);
  const visibility = sharedValue(withoutBlanks(cells), (cell) => cell.visibility);

  return {
    scope,
    cells,
    visibility,
    heading: [selectionName(story, cells), !visibility && t('visibility.mixed')].filter(Boolean).join(' · '),
    setScope: (next: Scope) => setWidened({ from: pickedId, scope: next }),
    narrow: () => setWidened(null),
    change(mask: Partial<Mask>) {
      if (mask.visibility) setWidened(null);
      return masks.maskCells(
        story.id,
        cells.map(({ id }) => id),
        mask,
      );
    },
  };
}
