import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HistoryButtons } from '@/components/history/history-buttons';
import { AppText } from '@/components/ui/app-text';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { Scroller } from '@/components/ui/scroller';
import { COLORS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { clamp } from '@/rules/numbers';
import { findCell, liveCells } from '@/rules/story/story';
import { masked, withoutBlanks } from '@/rules/visibility/masking';
import type { Story } from '@/types/story';

import { CellPicker } from './cell-picker';
import { OwnDimControl } from './dim-control';
import { ScopeChoice, StateChoice } from './mask-choices';
import { ShowEverythingToggle } from './show-everything-toggle';
import { useSelection } from './use-selection';

const COLUMNS = 4;
/** One short of whole rows, which leaves a place for More. */
const CELLS_AT_ONCE = 12 * COLUMNS - 1;
/** What the sheet's heading and its controls need, when they lie below the cells. */
const CONTROLS_HEIGHT = 420;

export function VisibilitySheet({ story, cellId = '' }: { story: Story; cellId?: string }) {
  const { landscape, body, target, scale } = useMetrics();
  const width = useSheetWidth(landscape) / (landscape ? 2 : 1);
  const [wantedId, setWantedId] = useState(cellId);
  const pickedId = findCell(story, wantedId) ? wantedId : (story.line[0]?.id ?? '');
  const { narrow, ...selection } = useSelection(story, pickedId);
  const [dimOpacity, setPreview] = useState<number | null>(null);

  // The ringed tiles follow the slider, and the others are left as they are drawn.
  const previews = new Map(
    selection.cells.map((cell) => [cell, dimOpacity ? masked(cell, { dimOpacity }) : cell]),
  );
  const cells = liveCells(story).map((cell) => previews.get(cell) ?? cell);

  const rows = Math.ceil(Math.min(cells.length, CELLS_AT_ONCE) / COLUMNS);
  const room = body.height - (landscape ? SPACE.xl : CONTROLS_HEIGHT * scale);
  const pitch = clamp(Math.floor(room / Math.min(rows, 3)), target + 2 * SPACE.s, width / COLUMNS);
  const height = Math.min(rows * pitch, Math.max(room, 2.5 * pitch)) + SPACE.l;
  const list = useRef<ScrollView>(null);

  function reveal() {
    const row = Math.floor((cells.findIndex(({ id }) => id === pickedId) % CELLS_AT_ONCE) / COLUMNS);
    list.current?.scrollTo({ y: Math.max(0, (row - 0.5) * pitch), animated: false });
  }

  function pick(id: string) {
    narrow();
    setWantedId(id);
  }

  return (
    <BottomSheet title={t('visibility.title')} wide={landscape} actions={<HistoryButtons />}>
      <View style={[styles.parts, landscape && styles.sideBySide]}>
        <View style={{ height }}>
          <ScrollView
            key={Math.floor(cells.findIndex(({ id }) => id === pickedId) / CELLS_AT_ONCE)}
            ref={list}
            onContentSizeChange={rows > 2 ? reveal : undefined}
            contentContainerStyle={styles.list}
          >
            <CellPicker
              name="pick"
              story={story}
              cells={cells}
              atOnce={CELLS_AT_ONCE}
              pickedId={pickedId}
              ringed={[...previews.values()]}
              columns={COLUMNS}
              width={width}
              tileHeight={pitch - SPACE.s}
              onPick={pick}
            />
          </ScrollView>
        </View>
        <Scroller style={landscape && styles.beside} contentContainerStyle={styles.controls}>
          <AppText bold testID="selection">
            {selection.heading}
          </AppText>
          <StateChoice
            value={selection.visibility}
            onChange={(visibility) => void selection.change({ visibility })}
          />
          <ScopeChoice value={selection.scope} onChange={selection.setScope} />
          <OwnDimControl
            masks={withoutBlanks(selection.cells)}
            onPreview={setPreview}
            onChange={selection.change}
          />
          <View style={styles.rule} />
          <ShowEverythingToggle />
        </Scroller>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  parts: { flexShrink: 1 },
  sideBySide: { flexDirection: 'row' },
  beside: { flex: 1 },
  list: { padding: SPACE.m },
  controls: { padding: SPACE.m, paddingTop: SPACE.xs, gap: SPACE.s },
  rule: { height: 1, backgroundColor: COLORS.controlEdge },
});
