import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout';
import { Scroller } from '@/components/ui/scroller';
import { CELLS_PER_STORY } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import type { Story } from '@/types/story';

import { formFocus, useFormFocus } from '../form-focus';
import { FormHead } from './form-head';
import { LiftedRow } from './lifted-row';
import { insertAndFocus } from './row-actions';
import { createRowDrag } from './row-drag';
import { StoryRow } from './story-row';

/** Gives the same array until the order changes. On a long story this is much quicker than `useShallow`. */
function createRowIds() {
  let ids: string[] = [];
  return ({ line }: Story) => {
    if (line.length !== ids.length || line.some(({ id }, index) => id !== ids[index]))
      ids = line.map(({ id }) => id);
    return ids;
  };
}

/**
 * Draws only the rows near the screen, so a story of any length stays quick. It is no FlashList, which would
 * hand a field that is being typed in to another row.
 */
export function RowList({ storyId }: { storyId: string }) {
  const app = useApp();
  const { target } = useMetrics();
  const [rowIds] = useState(createRowIds);
  const cellIds = useDraft(({ now }) => rowIds(now.story)) ?? [];
  const wantedId = useFormFocus(({ field, isWanted }) => (isWanted ? field?.itemId : undefined));
  const list = useRef<FlatList<string>>(null);
  const [drag] = useState(() => createRowDrag(app, target));
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    drag.setList(list.current);
    return drag.end;
  }, [drag]);

  // A row that wants the keyboard may be too far away to be drawn. The list grows as it scrolls towards it.
  const wantedIndex = wantedId ? cellIds.indexOf(wantedId) : -1;
  useEffect(() => {
    if (wantedIndex >= 0 && formFocus.getState().isWanted)
      list.current?.scrollToIndex({ index: wantedIndex, viewPosition: 0.5, animated: false });
  }, [wantedIndex, contentHeight]);

  const chosenId = useFormFocus(({ field }) => field?.itemId ?? '');
  const chosenIndex = cellIds.indexOf(chosenId);
  const lastChosenId = useRef(chosenId);
  useEffect(() => {
    if (lastChosenId.current === chosenId) drag.keepInSight(chosenId);
    lastChosenId.current = chosenId;
  }, [drag, chosenId, chosenIndex]);

  return (
    <View ref={(view) => drag.setFrame(view)} style={styles.frame}>
      <FlatList
        ref={list}
        data={cellIds}
        keyExtractor={(id) => id}
        // These are drawn the moment that they are added, and later ones a little after.
        initialNumToRender={2 * CELLS_PER_STORY}
        windowSize={9}
        // Android would take the keyboard from a field that scrolls out of sight.
        removeClippedSubviews={false}
        contentContainerStyle={[layoutStyles.column, styles.gapless]}
        renderScrollComponent={(props) => <Scroller {...props} />}
        onScroll={({ nativeEvent }) => drag.setScrolled(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_, height) => wantedId && setContentHeight(height)}
        onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
        renderItem={({ item, index }) => <StoryRow cellId={item} position={index + 1} drag={drag} />}
        ListHeaderComponent={<FormHead storyId={storyId} />}
        ListFooterComponent={
          <View style={styles.foot}>
            <Button
              icon="add"
              label={t('storyForm.addCell')}
              testID="add-row"
              onPress={() => insertAndFocus(app.drafts, cellIds.length)}
            />
            <Hint>{t('storyForm.hint')}</Hint>
          </View>
        }
      />
      <LiftedRow drag={drag} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  gapless: { gap: 0 },
  foot: { gap: SPACE.m, paddingTop: SPACE.s },
});
