import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { HistoryButtons } from '@/components/history/history-buttons';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { COLORS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { cellsInScope, type Scope } from '@/rules/visibility/masking';
import { clamp } from '@/rules/numbers';
import { cellIndex } from '@/rules/story/story';
import type { Mask, Story } from '@/types/story';

import { OwnDimControl } from './dim-control';
import { GlanceTile } from './glance-tile';
import { ScopeChoice, StateChoice, sharedVisibility } from './mask-choices';
import { ShowEverythingToggle } from './show-everything-toggle';

const COLUMNS = 4;
/** What the sheet's heading and its controls need, when they lie below the cells. */
const CONTROLS_HEIGHT = 400;

export function VisibilitySheet({ story, cellId }: { story: Story; cellId?: string }) {
  const { t } = useTranslation();
  const { masks } = useApp();
  const { landscape, body, target } = useMetrics();
  const sheetWidth = useSheetWidth(landscape);
  const places = [...cellIndex(story).values()];
  // It opens on what the slider is most likely wanted for.
  const [anchorId, setAnchorId] = useState(() => {
    const current = places.find(({ cell }) => cell.id === cellId);
    const dimmed = [current, ...places].find((place) => place?.cell.visibility === 'dimmed');
    return (dimmed ?? current ?? places[0])?.cell.id ?? '';
  });
  const [scope, setScope] = useState<Scope>('this');
  const [preview, setPreview] = useState<number | null>(null);

  const picked = cellsInScope(story, anchorId, scope);
  const pickedIds = new Set(picked.map(({ id }) => id));
  const change = (mask: Partial<Mask>) => masks.maskCells(story.id, [...pickedIds], mask);
  const listWidth = landscape ? sheetWidth / 2 : sheetWidth;
  const width = (listWidth - (COLUMNS - 1) * SPACE.s) / COLUMNS;
  const room = (landscape ? body.height - SPACE.xl : body.height - CONTROLS_HEIGHT) / 2 - target;
  const height = clamp(room, target, width);
  const twoRows = 2 * (height + target) + SPACE.m;

  return (
    <BottomSheet title={t('visibility.title')} wide={landscape} actions={<HistoryButtons />}>
      <View style={[styles.parts, landscape && styles.sideBySide]}>
        <View
          style={{
            width: listWidth + 2 * SPACE.m,
            height: landscape ? undefined : twoRows + (places.length > 2 * COLUMNS ? SPACE.xl : 0),
          }}
        >
          <FlatList
            style={StyleSheet.absoluteFill}
            data={places}
            numColumns={COLUMNS}
            initialNumToRender={3}
            windowSize={3}
            keyExtractor={({ cell }) => cell.id}
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.list}
            renderItem={({ item: { cell, ...place } }) => (
              <GlanceTile
                {...place}
                cell={cell}
                width={width}
                height={height}
                picked={pickedIds.has(cell.id)}
                preview={pickedIds.has(cell.id) ? preview : null}
                onPick={setAnchorId}
              />
            )}
          />
        </View>
        <ScrollView style={landscape && styles.beside} contentContainerStyle={styles.controls}>
          <ScopeChoice value={scope} onChange={setScope} />
          <StateChoice
            value={sharedVisibility(picked)}
            onChange={(visibility) => {
              void change({ visibility });
              // Cells that were just dimmed together stay picked, for the slider.
              if (visibility !== 'dimmed') setScope('this');
            }}
          />
          <OwnDimControl
            masks={[...picked.filter(({ id }) => id === anchorId), ...picked]}
            onPreview={setPreview}
            onChange={change}
          />
          <View style={styles.rule} />
          <ShowEverythingToggle />
        </ScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  parts: { flexShrink: 1 },
  sideBySide: { flexDirection: 'row' },
  beside: { flex: 1 },
  list: { paddingHorizontal: SPACE.m, paddingTop: SPACE.s },
  row: { gap: SPACE.s },
  controls: { padding: SPACE.m, paddingTop: SPACE.xs, gap: SPACE.s },
  rule: { height: 1, backgroundColor: COLORS.controlEdge },
});
