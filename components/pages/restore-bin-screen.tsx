import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/cell/card';
import { nameOf } from '@/components/cell/describe';
import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState, Fill, Row } from '@/components/ui/layout';
import { List, listStyles } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useApp, useAppState } from '@/hooks/use-app';
import { dateAndTime } from '@/rules/dates';
import { binOf, type BinItem } from '@/rules/story/bin';
import { isBlank } from '@/rules/story/story';

import { PagePreview } from './page-preview';

export function RestoreBinScreen() {
  const { t } = useTranslation();
  const items = binOf(useAppState((state) => state.stories));
  return (
    <Screen title={t('bin.title')}>
      <List
        data={items}
        keyExtractor={({ story, page }) => page?.id ?? story.id}
        renderItem={({ item }) => <BinRow {...item} />}
        initialNumToRender={6}
        ListEmptyComponent={
          <EmptyState icon="trash-bin-outline" title={t('bin.empty')} detail={t('bin.emptyDetail')} />
        }
      />
    </Screen>
  );
}

function BinRow({ story, page, deletedAt }: BinItem) {
  const { t } = useTranslation();
  const { edits, overlays } = useApp();
  const cell = page?.cells.find((each) => !isBlank(each));
  const name = !page ? story.title : cell ? nameOf(cell) : t('unnamed.empty');

  async function restore() {
    if (await (page ? edits.restorePage(story.id, page.id) : edits.restoreStory(story.id)))
      overlays.notify(t('bin.restored', { name }));
  }

  const askToDelete = () =>
    overlays.ask({
      title: t('bin.deleteTitle', { name }),
      detail: t('bin.cannotBeUndone'),
      confirmLabel: t('bin.deleteForever'),
      onConfirm: () =>
        void (page ? edits.deletePageForever(story.id, page.id) : edits.deleteStoryForever(story.id)),
    });

  return (
    <View testID="bin-item" style={listStyles.panel}>
      <Row>
        {page ? (
          <PagePreview page={page} width={112} height={64} />
        ) : (
          <Card marked item={story} width={112} height={64} />
        )}
        <Fill>
          <AppText bold numberOfLines={2}>
            {name}
          </AppText>
          <Hint numberOfLines={2}>
            {page
              ? t('bin.pageOf', { title: story.title })
              : t('bin.storyIn', { style: t(`styles.${story.style}`) })}
          </Hint>
          <Hint>{t('bin.deletedOn', { date: dateAndTime(deletedAt) })}</Hint>
        </Fill>
      </Row>
      <Row>
        <Button
          stacked
          tone="accent"
          icon="arrow-undo"
          label={t('bin.restore')}
          testID="restore"
          onPress={restore}
        />
        <Button
          stacked
          icon="trash"
          label={t('bin.deleteForever')}
          testID="delete-forever"
          onPress={askToDelete}
        />
      </Row>
    </View>
  );
}
