import { ScrollView, StyleSheet, View } from 'react-native';

import { PlanControls } from '@/components/plans/plan-controls';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { CellPicker } from '@/components/visibility/cell-picker';
import { ScopeChoice, StateChoice } from '@/components/visibility/mask-choices';
import { useSelection } from '@/components/visibility/use-selection';
import { CELLS_PER_STORY } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useMaskedStories } from '@/hooks/use-player-view';
import { t } from '@/locales';
import { unreachablePages } from '@/rules/story/links';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

import { editPanelSize } from './panel-size';
import { PanelTools } from './panel-tools';
import { usePlayerLayout } from './player-layout';

/** The picked cell's three states first, then which cells they change, and the rest quietly below. */
export function EditPanel() {
  const { story, cells, cell, place } = usePlayerLayout().view;
  const { player } = useApp();
  const metrics = useMetrics();
  const size = editPanelSize(metrics);
  const { width, height, gap, padding } = size;
  const cellId = (cell ?? cells[0])?.id ?? '';
  const { narrow, ...selection } = useSelection(story, cellId);

  // Its colour runs on to the screen's edges, while its controls keep to the safe area.
  const { right, bottom } = metrics.insets;
  const pastSafeArea = {
    paddingRight: right,
    marginRight: -right,
    paddingBottom: bottom,
    marginBottom: -bottom,
  };

  function pick(pickedId: string) {
    const position = (player.currentView()?.cells.findIndex(({ id }) => id === pickedId) ?? 0) + 1;
    narrow();
    void player.dispatch({ type: 'show', position, by: 'editor' });
  }

  return (
    <View style={[styles.panel, { width, height }, pastSafeArea, !metrics.landscape && styles.below]}>
      <ScrollView contentContainerStyle={[styles.content, { gap, padding }]}>
        <Row style={[styles.heading, { height: size.headingHeight }]}>
          <AppText bold compact testID="selection" numberOfLines={1}>
            {selection.heading}
          </AppText>
          <OutOfReach story={story} sidePageId={place.sidePageId} />
        </Row>
        <StateChoice
          value={selection.visibility}
          onChange={(visibility) => void selection.change({ visibility })}
        />
        <View style={styles.strip}>
          <CellPicker
            name="strip"
            story={story}
            cells={cells}
            atOnce={CELLS_PER_STORY}
            pickedId={cellId}
            ringed={selection.cells}
            columns={size.columns}
            width={width - 2 * padding}
            tileHeight={size.tileHeight}
            onPick={pick}
          />
        </View>
        <ScopeChoice value={selection.scope} onChange={selection.setScope} />
        <View style={[{ gap }, size.toolsInOneRow && styles.oneRow]}>
          <View style={size.toolsInOneRow && styles.half}>
            <PanelTools storyId={story.id} cellId={cellId} />
          </View>
          <View style={size.toolsInOneRow && styles.half}>
            <PlanControls story={story} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

/** Says when the communicator cannot get to these cells, however they are masked. */
function OutOfReach({ story, sidePageId }: { story: Story; sidePageId: string | null }) {
  const { stories, maskSettings } = useMaskedStories();
  const saved = asSaved(maskSettings);
  const { drawn, responds } = appearanceOf(story, saved);
  const isUnlinked = sidePageId !== null && unreachablePages(stories, story, saved).has(sidePageId);
  if (story.visibility === 'shown' && !isUnlinked) return null;
  const state = !drawn ? 'hidden' : responds ? 'dimmed' : 'disabled';
  return (
    <Row testID="out-of-reach" style={styles.warning}>
      <Icon name="alert-circle" size={16} color="warningText" />
      <AppText compact size="small" color="warningText" numberOfLines={1} style={styles.shrinks}>
        {isUnlinked && responds ? t('pages.unreachable') : t(`storyStates.${state}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { boxSizing: 'content-box', borderTopLeftRadius: RADIUS.sheet, backgroundColor: COLORS.sheet },
  below: { borderTopRightRadius: RADIUS.sheet },
  content: { flexGrow: 1 },
  heading: { justifyContent: 'space-between', paddingHorizontal: SPACE.s },
  strip: { flexGrow: 1, paddingVertical: SPACE.xs },
  oneRow: { flexDirection: 'row' },
  half: { flex: 1 },
  warning: { flexShrink: 1, gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
});
