import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState, Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { COLORS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useStage } from '@/hooks/use-player-view';
import { useRoutes, type ScreenProps } from '@/hooks/use-routes';
import { unreachablePages } from '@/rules/story/links';
import { isBlankPage } from '@/rules/story/page-edits';
import { findCell, liveStory, pageIn } from '@/rules/story/story';
import { asSaved } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

import { PageGrid } from './page-grid';

export function PageManagerScreen({ route, navigation }: ScreenProps<'PageManager'>) {
  const { t } = useTranslation();
  const story = useAppState(({ stories }) => liveStory(stories, route.params.storyId));
  return (
    <Screen
      title={t('pages.title')}
      actions={
        <RoundButton
          icon="trash-bin"
          label={t('bin.title')}
          testID="open-bin"
          onPress={() => navigation.navigate('RestoreBin')}
        />
      }
    >
      {story ? (
        <PageManager story={story} />
      ) : (
        <EmptyState icon="trash-bin-outline" title={t('refusal.gone')} />
      )}
    </Screen>
  );
}

function PageManager({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { edits, overlays, player, state } = useApp();
  const routes = useRoutes();
  const { body } = useMetrics();
  const { stories, viewing } = useStage();
  const storyId = story.id;
  const [chosenId, setChosenId] = useState(
    () => findCell(story, player.currentView()?.cell?.id ?? '')?.page.id ?? story.basePages[0]?.id ?? null,
  );
  // Deleting leaves no page chosen, so that a second tap on Delete cannot take another.
  const page = pageIn(story, chosenId);
  const siblings = page?.isExtra ? story.extraPages : story.basePages;

  async function add() {
    if (!(await edits.addPage(storyId))) return;
    const added = state.getState().stories[storyId]?.extraPages.at(-1);
    if (!added?.cells[0]) return;
    setChosenId(added.id);
    routes.navigate('CellEditor', { storyId, cellId: added.cells[0].id });
  }

  async function remove() {
    if (page && (await edits.deletePage(storyId, page.id))) overlays.notify(t('bin.moved'));
  }

  const move = (direction: 1 | -1) => page && void edits.movePage(storyId, page.id, direction);

  return (
    <>
      <PageGrid
        story={story}
        width={body.width - 2 * SPACE.m}
        chosenId={chosenId}
        unreachable={unreachablePages(stories, story, asSaved(viewing))}
        onChoose={setChosenId}
      />
      <View style={styles.tools}>
        <Row style={styles.group}>
          <Button
            stacked
            icon="open"
            label={t('pages.open')}
            testID="open-page"
            disabled={!page}
            onPress={() => player.show(storyId, page?.cells[0]?.id)}
          />
          <Button
            stacked
            icon="arrow-back"
            label={t('pages.earlier')}
            testID="page-earlier"
            disabled={!page || siblings[0] === page}
            onPress={() => move(-1)}
          />
          <Button
            stacked
            icon="arrow-forward"
            label={t('pages.later')}
            testID="page-later"
            disabled={!page || siblings.at(-1) === page}
            onPress={() => move(1)}
          />
          <Button
            stacked
            icon="trash"
            label={t('common.delete')}
            testID="delete-page"
            disabled={!page || (!page.isExtra && isBlankPage(page))}
            onPress={remove}
          />
        </Row>
        <Row style={styles.group}>
          {story.style === 'swipe' && (
            <Button
              stacked
              icon="swap-vertical"
              label={t('pages.reorderCells')}
              testID="reorder-cells"
              disabled={!page}
              onPress={() => page && overlays.openSheet({ kind: 'cell-order', storyId, pageId: page.id })}
            />
          )}
          <Button stacked tone="accent" icon="add" label={t('pages.add')} testID="add-page" onPress={add} />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    padding: SPACE.s,
    backgroundColor: COLORS.sheet,
  },
  group: { flexGrow: 1, flexBasis: 260 },
});
