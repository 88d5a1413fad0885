import type { Size } from '@/types/geometry';

import { insideRing } from './card-area';
import { Pager } from './pager';
import { PlayerCell } from './player-cell';
import { usePlayerLayout } from './player-layout';

export function PagesLayout(size: Size) {
  const { story, cells } = usePlayerLayout().view;
  const area = insideRing(size);
  return (
    <Pager
      pageWidth={size.width}
      renderPosition={(position) => {
        const cell = cells[position - 1];
        return (
          cell && (
            <PlayerCell
              key={position}
              story={story}
              cell={cell}
              position={position}
              left={0}
              top={0}
              {...area}
              areaWidth={area.width}
              areaHeight={area.height}
            />
          )
        );
      }}
    />
  );
}
