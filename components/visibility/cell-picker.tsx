import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLayers } from '@/components/cell/card';
import { describe } from '@/components/cell/describe';
import { Thumbnail } from '@/components/cell/thumbnail';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Ring } from '@/components/ui/ring';
import { RADIUS, SPACE } from '@/constants/theme';
import { useMaskSettings } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { findCell } from '@/rules/story/story';
import type { Size } from '@/types/geometry';
import type { Cell, Story } from '@/types/story';

interface Props {
  story: Story;
  cells: Cell[];
  /** How many are drawn at a time: those around the picked cell. More leads on to the others. */
  atOnce: number;
  pickedId: string;
  ringed: Cell[];
  /** The start of each tile's test handle. */
  name: 'strip' | 'pick';
  columns: number;
  width: number;
  tileHeight: number;
  onPick(cellId: string): void;
}

function tagOf(story: Story, cellId: string): string {
  const { sidePage, position } = findCell(story, cellId) ?? {};
  if (!sidePage) return String(position);
  const page = t('pages.sideTag', { number: story.sidePages.indexOf(sidePage) + 1 });
  return sidePage.cells.length > 1 ? `${page}.${position}` : page;
}

/** The editor's way to any cell, hidden or not. A ring marks each one that the next change will touch. */
export function CellPicker({
  story,
  cells,
  atOnce,
  pickedId,
  ringed,
  name,
  columns,
  width,
  tileHeight,
  onPick,
}: Props) {
  const { target } = useMetrics();
  const pickedAt = Math.max(
    0,
    cells.findIndex(({ id }) => id === pickedId),
  );
  const start = pickedAt - (pickedAt % atOnce);
  const inView = cells.slice(start, start + atOnce);
  const next = cells.length > atOnce && (cells[start + atOnce] ?? cells[0]);
  // More takes a free place in the last row if there is one, and else a column of its own.
  const hasColumn = next && atOnce % columns === 0;
  const gridWidth = width - (hasColumn ? target + SPACE.s : 0);
  const tileWidth = Math.floor((gridWidth - (columns - 1) * SPACE.s) / columns);
  const rows = Math.ceil(Math.min(cells.length, atOnce) / columns);
  const height = rows * (tileHeight + SPACE.s) - SPACE.s;
  const ringedCells = new Set(ringed);

  return (
    <View style={{ width, height }}>
      <Row role="radiogroup" aria-label={t('scopes.label')} style={[styles.tiles, { width: gridWidth }]}>
        {inView.map((cell) => (
          <Tile
            key={cell.id}
            cell={cell}
            name={name}
            tag={tagOf(story, cell.id)}
            ringed={ringedCells.has(cell)}
            width={tileWidth}
            height={tileHeight}
            onPick={onPick}
          />
        ))}
      </Row>
      {next && (
        <View
          style={[
            styles.more,
            hasColumn ? { width: target, height } : { width: tileWidth, height: tileHeight },
          ]}
        >
          <Button
            stacked
            icon="chevron-forward"
            label={t('scan.more')}
            testID={`${name}-more`}
            onPress={() => onPick(next.id)}
          />
          {ringed.some((cell) => !inView.includes(cell)) && (
            <Ring color="accent" radius={RADIUS.thumbnail} width={3} gap={1} />
          )}
        </View>
      )}
    </View>
  );
}

interface TileProps extends Size, Pick<Props, 'name' | 'onPick'> {
  cell: Cell;
  tag: string;
  ringed: boolean;
}

const Tile = memo(function Tile({ cell, name, tag, ringed, width, height, onPick }: TileProps) {
  const recorded = cell.audio ? ` (${t('marks.recorded')})` : '';
  return (
    <Thumbnail
      width={width}
      height={height}
      tag={tag}
      icon={cell.audio ? 'mic' : undefined}
      chosen={ringed}
      testID={`${name}-${tag}`}
      aria-label={`${t('common.cell', { position: tag })}${recorded}: ${describe(cell, useMaskSettings(), true)}`}
      onPress={() => onPick(cell.id)}
    >
      <CardLayers marked item={cell} width={width} height={height} />
    </Thumbnail>
  );
});

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  more: { position: 'absolute', right: 0, bottom: 0 },
});
