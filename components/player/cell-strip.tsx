import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CardLayers } from '@/components/cell/card';
import { describe } from '@/components/cell/describe';
import { Thumbnail } from '@/components/cell/thumbnail';
import { Row } from '@/components/ui/layout';
import { useApp, useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import type { Size } from '@/types/geometry';
import type { Cell } from '@/types/story';

/** The editor's way to any cell of the page, hidden or not. The size is that of one thumbnail. */
export function CellStrip({
  cells,
  first,
  chosen,
  width,
  height,
}: Size & { cells: Cell[]; first: number; chosen: Cell[] }) {
  return (
    <Row style={styles.strip}>
      {cells.map((cell, index) => (
        <StripCell
          key={cell.id}
          cell={cell}
          position={first + index}
          chosen={chosen.includes(cell)}
          width={width}
          height={height}
        />
      ))}
    </Row>
  );
}

interface StripCellProps extends Size {
  cell: Cell;
  position: number;
  chosen: boolean;
}

const StripCell = memo(function StripCell({ cell, position, chosen, width, height }: StripCellProps) {
  const { player } = useApp();
  const maskSettings = useMaskSettings();
  return (
    <Thumbnail
      width={width}
      height={height}
      tag={position}
      chosen={chosen}
      testID={`strip-${position}`}
      aria-label={`${t('common.cell', { position })}: ${describe(cell, maskSettings, true)}`}
      onPress={() => void player.dispatch({ type: 'show', position, by: 'editor' })}
    >
      <CardLayers marked item={cell} width={width} height={height} />
    </Thumbnail>
  );
});

const styles = StyleSheet.create({ strip: { flexWrap: 'wrap' } });
