import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorTools } from '@/components/lazy-parts';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { WIDE_SCREEN } from '@/constants/theme';
import { useApp, useAppState, useEditing } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import { useMetrics } from '@/hooks/use-metrics';
import { usePlayerView, usePreparedMedia } from '@/hooks/use-player-view';
import { t } from '@/locales';
import { HOME_COLUMN } from '@/rules/story/links';
import { screensOf, type PlayerView } from '@/rules/player/player-view';

import { ArrowsLayout } from './arrows-layout';
import { HomeButton } from './home-controls';
import { PagesLayout } from './pages-layout';
import { editPanelSize } from './panel-size';
import { PlayerFooter } from './player-footer';
import { PlayerLayoutContext } from './player-layout';
import { SwipeLayout } from './swipe-layout';

const LAYOUTS = { arrows: ArrowsLayout, pages: PagesLayout, swipe: SwipeLayout };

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

function Player({ view }: { view: PlayerView }) {
  const metrics = useMetrics();
  const editing = useEditing();
  const canRetrace = useAppState((state) => !!state.player?.trail.length);
  const { story, place } = view;
  usePreparedMedia(story.id, place.sidePageId);

  const { body, landscape, target, gutter } = metrics;
  const panel = editPanelSize(metrics);
  const hasFooter = !editing || canRetrace;
  const width = body.width - (editing && landscape ? panel.width : 0);
  const height = body.height - (editing && !landscape ? panel.height : 0) - (hasFooter ? target + gutter : 0);
  const screens = screensOf(view, width >= WIDE_SCREEN);
  const screenIndex = Math.max(
    0,
    screens.findIndex((screen) => screen.includes(place.position)),
  );
  const isEmpty = view.stops.length === 0;
  const showsHomeColumn = !isEmpty && !!screens[screenIndex]?.includes(HOME_COLUMN);
  const Layout = isEmpty ? NothingShown : LAYOUTS[story.style];

  return (
    <PlayerLayoutContext value={{ view, width, height, screens, screenIndex }}>
      <Screen
        title={story.title}
        leading={showsHomeColumn ? <View style={{ width: target }} /> : <HomeButton />}
      >
        <View style={[styles.body, landscape && styles.sideBySide]}>
          <View>
            <View style={{ width, height }}>
              <Layout width={width} height={height} />
            </View>
            {hasFooter && <PlayerFooter />}
          </View>
          {editing && <LazyEditPanel />}
        </View>
      </Screen>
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
  return tools && <tools.EditPanel />;
}

const styles = StyleSheet.create({ body: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
