import { SPACE, WIDE_SCREEN } from '@/constants/theme';
import { HOME_COLUMN } from '@/rules/story/links';
import { roundOf } from '@/rules/story/pages';
import type { Size } from '@/types/geometry';

import { cardInColumn, insideRing } from './card-area';
import { HomeColumn } from './home-controls';
import { Pager } from './pager';
import { PlayerCell } from './player-cell';
import { usePlayerLayout } from './player-layout';

/** The share of a narrow screen that one column takes, leaving its neighbours to peek in. */
const NARROW_COLUMN = 0.8;

export function SwipeLayout({ width, height }: Size) {
  const { view, screens, screenIndex } = usePlayerLayout();
  const columns = width >= WIDE_SCREEN ? 3 : 1;
  const pageWidth = columns > 1 ? width : Math.round(width * NARROW_COLUMN);
  const area = insideRing({ width: pageWidth, height });
  const columnWidth = (area.width - (columns - 1) * SPACE.l) / columns;

  function renderPosition(position: number) {
    const column = position === HOME_COLUMN ? 0 : (position - roundOf(position).first + 1) % columns;
    const rect = cardInColumn(area, column * (columnWidth + SPACE.l), columnWidth);
    const cell = view.cells[position - 1];
    if (position === HOME_COLUMN || !cell)
      return (
        <HomeColumn
          key={position}
          {...rect}
          areaWidth={area.width}
          areaHeight={area.height}
          onScreen={!!screens[screenIndex]?.includes(HOME_COLUMN)}
        />
      );
    const isCurrent = columns > 1 && position === view.place.position;
    return (
      <PlayerCell
        key={position}
        story={view.story}
        cell={cell}
        position={position}
        {...rect}
        areaWidth={area.width}
        areaHeight={area.height}
        isCurrentOfMany={isCurrent}
      />
    );
  }

  return <Pager pageWidth={pageWidth} renderPosition={renderPosition} />;
}
