import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorTools } from '@/components/lazy-parts';
import { TalkBar, talkBarHeight } from '@/components/talk-bar/talk-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EditingContext, useApp, useAppState } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import { CoverContext } from '@/hooks/use-magnification';
import { useMetrics } from '@/hooks/use-metrics';
import { useEditsStory, usePlayerView, usePreparedMedia } from '@/hooks/use-player-view';
import { t } from '@/locales';
import { stageLayout } from '@/rules/layout/stage-layout';
import { screensOf, type PlayerView } from '@/rules/player/player-view';
import { swipesTurnPages } from '@/rules/presses/press-settings';
import { HOME_COLUMN } from '@/rules/story/links';
import type { Style } from '@/types/story';

import { HomeButton, useHomeStaysInCorner } from './home-controls';
import { Pager } from './paging/pager';
import { editPanelSize } from './panel-size';
import { PlayerFooter } from './player-footer';
import { PlayerLayoutContext } from './player-layout';
import { Arrows } from './turn-buttons';

export function PlayerScreen() {
  const { player } = useApp();
  const view = usePlayerView();
  const focused = useIsFocused();
  const closed = view === null;
  // The story was undone, or locking has hidden it.
  useEffect(() => {
    if (closed && focused) player.goHome();
  }, [closed, focused, player]);
  return view && <Player view={view} />;
}

function useStage(style: Style, editing: boolean, hasTalkBar: boolean) {
  const metrics = useMetrics();
  const hasArrows = useAppState((state) => style === 'arrows' || !swipesTurnPages(state.settings));
  const hasFooter = useAppState((state) => !editing || !!state.player?.trail.length);
  const { body, landscape, target, gutter, headerHeight } = metrics;
  const panel = editPanelSize(metrics);
  const below = hasTalkBar ? talkBarHeight(metrics) : editing && !landscape ? panel.height : 0;
  const width = body.width - (editing && landscape ? panel.width : 0);
  const height = headerHeight + body.height - below;
  // The carousel stays only for as long as the stage is the same object.
  return useMemo(
    () =>
      stageLayout({ width, height, style, hasArrows, hasFooter, landscape, target, gutter, headerHeight }),
    [width, height, style, hasArrows, hasFooter, landscape, target, gutter, headerHeight],
  );
}

/** Whether a magnified card covers the screen, and the way for a card to say so. */
function useCovering() {
  const [cards, setCards] = useState(0);
  const [cover] = useState(() => () => {
    setCards((count) => count + 1);
    return () => setCards((count) => count - 1);
  });
  return { isCovered: cards > 0, cover };
}

function Player({ view }: { view: PlayerView }) {
  const { landscape, target, headerHeight } = useMetrics();
  const editing = useEditsStory();
  const hasTalkBar = useAppState((state) => state.settings.talkBar) && !editing;
  const { story, place } = view;
  const stage = useStage(story.style, editing, hasTalkBar);
  const { isCovered, cover } = useCovering();
  usePreparedMedia(view);

  const screens = screensOf(view, stage.columns.length > 1);
  const screenIndex = Math.max(
    0,
    screens.findIndex((screen) => screen.includes(place.position)),
  );
  const isEmpty = view.stops.length === 0;
  const columnIsHome = !useHomeStaysInCorner() && !isEmpty && !!screens[screenIndex]?.includes(HOME_COLUMN);

  return (
    <PlayerLayoutContext value={{ view, stage, screens, screenIndex }}>
      <CoverContext value={cover}>
        <Screen
          title={story.title}
          titleHidden={isCovered}
          leading={columnIsHome ? <View style={{ width: target }} /> : <HomeButton />}
          actions={stage.footer === 'in-header' && <PlayerFooter isCovered={isCovered} />}
        >
          <View style={[styles.body, { marginTop: -headerHeight }, landscape && styles.sideBySide]}>
            <View>
              <View style={{ width: stage.width, height: stage.height }}>
                <EditingContext value={editing}>
                  {isEmpty ? <NothingShown /> : <Pager isCovered={isCovered} />}
                </EditingContext>
                {!isEmpty && <Arrows isCompact={isCovered} />}
                {stage.footer === 'below' && <PlayerFooter isCovered={isCovered} />}
              </View>
              {hasTalkBar && <TalkBar />}
            </View>
            {editing && <LazyEditPanel />}
          </View>
        </Screen>
      </CoverContext>
    </PlayerLayoutContext>
  );
}

function NothingShown() {
  const { player } = useApp();
  return (
    <EmptyState icon="moon-outline" title={t('player.nothingShown')} detail={t('player.nothingShownDetail')}>
      <Button steady tone="accent" icon="home" label={t('scan.home')} onPress={() => player.goHome()} />
    </EmptyState>
  );
}

function LazyEditPanel() {
  const tools = useLazy(editorTools);
  const { landscape, headerHeight } = useMetrics();
  return <View style={landscape && { marginTop: headerHeight }}>{tools && <tools.EditPanel />}</View>;
}

const styles = StyleSheet.create({
  // It runs up behind the header, so that a card can grow to the whole screen without leaving its parent.
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
