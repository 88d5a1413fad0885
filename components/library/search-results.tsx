import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { Card } from '@/components/cell/card';
import { describe, nameOf } from '@/components/cell/describe';
import { AppText, Hint } from '@/components/ui/app-text';
import { EmptyState, Fill, Row, layoutStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useApp, useAppState } from '@/hooks/use-app';
import { useStage } from '@/hooks/use-player-view';
import { search, type SearchResult } from '@/rules/search';
import { pageNumber, positionOf } from '@/rules/story';
import { appearanceOf, asSaved } from '@/rules/visibility';

export function SearchResults() {
  const { t } = useTranslation();
  const { stories, viewing, editing } = useStage();
  const query = useAppState((state) => state.searchQuery);
  return (
    <FlatList
      data={search(stories, query, viewing, editing)}
      keyExtractor={({ story, at }) => at?.cell.id ?? story.id}
      renderItem={({ item }) => <Result story={item.story} at={item.at} />}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.column}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('search.nothing')} detail={t('search.nothingDetail')} />
      }
    />
  );
}

function Result({ story, at }: SearchResult) {
  const { t } = useTranslation();
  const { player } = useApp();
  const { viewing, editing } = useStage();
  const item = at?.cell ?? story;
  const place = !at
    ? t('search.story')
    : at.page.isExtra
      ? t('pages.page', { number: pageNumber(story, at.page) })
      : t('common.cell', { position: positionOf(at.page, at.cell) });
  const inHiddenStory = editing && at && !appearanceOf(story, asSaved(viewing)).drawn;
  const where = [
    t(`styles.${story.style}`),
    at && story.title,
    place,
    inHiddenStory && t('search.hiddenStory'),
  ]
    .filter(Boolean)
    .join(' · ');

  function open() {
    Keyboard.dismiss();
    player.show(story.id, at?.cell.id);
  }

  return (
    <Touchable
      testID="search-result"
      aria-label={`${describe(item, viewing, editing)}, ${where}`}
      disabled={!editing && !appearanceOf(story, viewing).responds}
      onPress={open}
      style={layoutStyles.listRow}
    >
      <Row>
        <Card item={item} width={80} height={64} marked={editing} />
        <Fill>
          <AppText bold numberOfLines={2}>
            {nameOf(item)}
          </AppText>
          <Hint numberOfLines={2}>{where}</Hint>
        </Fill>
      </Row>
    </Touchable>
  );
}
