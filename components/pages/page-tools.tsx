import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { COLORS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';
import { isBlankPage, pageCount } from '@/rules/story/pages';
import type { Page, Story } from '@/types/story';

/** What the Page Manager can do to the chosen page. */
export function PageTools({ story, page }: { story: Story; page: Page | undefined }) {
  const { edits, overlays, player } = useApp();
  const routes = useRoutes();
  const storyId = story.id;
  const cellId = page?.id ?? '';

  async function remove() {
    if ((await edits.deletePage(storyId, cellId)) && page && !isBlankPage(page))
      overlays.notify(t('bin.moved'));
  }

  return (
    <View style={styles.tools}>
      <Row style={styles.group}>
        <Button
          stacked
          icon="open"
          label={t('pages.open')}
          testID="open-page"
          disabled={!page}
          onPress={() => player.show(storyId, cellId)}
        />
        <Row style={styles.moves}>
          {page?.kind === 'side' ? (
            <Button
              stacked
              icon="return-down-forward"
              label={t('pages.joinLine')}
              testID="join-line"
              onPress={() => void edits.joinLine(storyId, cellId)}
            />
          ) : (
            <>
              <Button
                stacked
                repeatable
                icon="arrow-back"
                label={t('pages.earlier')}
                testID="page-earlier"
                disabled={!page || page.number === 1}
                onPress={() => void edits.movePage(storyId, cellId, -1)}
              />
              <Button
                stacked
                repeatable
                icon="arrow-forward"
                label={t('pages.later')}
                testID="page-later"
                disabled={!page || page.number === pageCount(story)}
                onPress={() => void edits.movePage(storyId, cellId, 1)}
              />
            </>
          )}
        </Row>
        <Button
          stacked
          icon="trash"
          label={t('common.delete')}
          testID="delete-page"
          disabled={!page || (page.kind === 'base' && isBlankPage(page))}
          onPress={remove}
        />
      </Row>
      <Row style={styles.group}>
        {(story.style === 'swipe' || (page && page.cells.length > 1)) && (
          <Button
            stacked
            icon="swap-vertical"
            label={t('pages.reorderCells')}
            testID="reorder-cells"
            disabled={!page || page.cells.length < 2}
            onPress={() => overlays.openSheet({ kind: 'cell-order', storyId, cellId })}
          />
        )}
        <Button
          stacked
          tone="accent"
          icon="add"
          label={t('pages.add')}
          testID="add-page"
          onPress={() => routes.navigate('CellEditor', { storyId })}
        />
      </Row>
    </View>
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
  moves: { flex: 2 },
});
