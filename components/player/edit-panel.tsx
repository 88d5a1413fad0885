import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ScopeChoice, StateChoice, sharedVisibility } from '@/components/visibility/mask-choices';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useMaskedStories } from '@/hooks/use-player-view';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';
import { unreachablePages } from '@/rules/story/links';
import { cellsInScope, type Scope } from '@/rules/visibility/masking';
import { roundOf } from '@/rules/story/pages';
import { asSaved } from '@/rules/visibility/visibility';
import type { Visibility } from '@/types/story';

import { CellStrip } from './cell-strip';
import { editPanelSize } from './panel-size';
import { usePlayerLayout } from './player-layout';

/** The strip of cells and the one-tap visibility control. */
export function EditPanel() {
  const { view } = usePlayerLayout();
  const { masks } = useApp();
  const { stories, maskSettings } = useMaskedStories();
  const metrics = useMetrics();
  const { width, height, padding, thumbnail } = editPanelSize(metrics);
  const [scope, setScope] = useState<Scope>('this');
  const { story, cells, place } = view;
  const storyId = story.id;
  const cellId = (view.cell ?? cells[0])?.id ?? '';
  const covered = cellsInScope(story, cellId, scope);
  const { sidePageId } = place;
  const round = roundOf(place.position);

  // Its colour runs on to the screen's edges, while its controls keep to the safe area.
  const { right, bottom } = metrics.insets;
  const pastSafeArea = {
    paddingRight: right,
    marginRight: -right,
    paddingBottom: bottom,
    marginBottom: -bottom,
  };

  function make(visibility: Visibility) {
    void masks.maskCells(
      storyId,
      covered.map(({ id }) => id),
      { visibility },
    );
    setScope('this');
  }

  return (
    <View style={[styles.panel, { width, height }, pastSafeArea, !metrics.landscape && styles.below]}>
      <ScrollView contentContainerStyle={[styles.content, { padding }]}>
        <CellStrip
          cells={cells.slice(round.first - 1, round.last)}
          first={round.first}
          chosen={covered}
          {...thumbnail}
        />
        {sidePageId && (
          <Row>
            <Hint>
              {t('pages.sidePage', { number: story.sidePages.findIndex(({ id }) => id === sidePageId) + 1 })}
            </Hint>
            {unreachablePages(stories, story, asSaved(maskSettings)).has(sidePageId) && (
              <AppText size="small" color="warningText">
                {t('pages.unreachable')}
              </AppText>
            )}
          </Row>
        )}
        <ScopeChoice value={scope} onChange={setScope} />
        <StateChoice value={sharedVisibility(covered)} onChange={make} />
        <Tools storyId={storyId} cellId={cellId} />
      </ScrollView>
    </View>
  );
}

function Tools({ storyId, cellId }: { storyId: string; cellId: string }) {
  const { overlays } = useApp();
  const routes = useRoutes();
  return (
    <Row>
      <Button
        stacked
        icon="create"
        label={t('player.editCell')}
        testID="edit-cell"
        onPress={() => routes.navigate('CellEditor', { storyId, cellId })}
      />
      <Button
        stacked
        icon="options"
        label={t('visibility.title')}
        testID="open-visibility"
        onPress={() => overlays.openSheet({ kind: 'visibility', storyId, cellId })}
      />
      <Button
        stacked
        icon="albums"
        label={t('pages.title')}
        testID="open-pages"
        onPress={() => routes.navigate('PageManager', { storyId })}
      />
      <Button
        stacked
        icon="share-social"
        label={t('share.short')}
        aria-label={t('share.title')}
        testID="share"
        onPress={() => overlays.openSheet({ kind: 'share', storyId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { boxSizing: 'content-box', borderTopLeftRadius: RADIUS.sheet, backgroundColor: COLORS.sheet },
  below: { borderTopRightRadius: RADIUS.sheet },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s },
});
