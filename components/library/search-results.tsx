import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/cell/card';
import { nameOf } from '@/components/cell/describe';
import { AppText, Hint } from '@/components/ui/app-text';
import { EmptyState, Fill, Row, layoutStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { OPACITY } from '@/constants/theme';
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
  const { state } = appearanceOf(item, editing ? asSaved(viewing) : viewing);
  const where = [
    t(`styles.${story.style}`),
    at && story.title,
    place,
    state !== 'shown' && t(`states.${state}`),
    inHiddenStory && t('search.hiddenStory'),
  ]
    .filter(Boolean)
    .join(' · ');
  // The match may lie in words that the card does not show.
  const unseenText = at && at.cell.spokenText !== nameOf(item) ? at.cell.spokenText : '';
  const closed = !editing && !appearanceOf(story, viewing).responds;

  function open() {
    Keyboard.dismiss();
    player.show(story.id, at?.cell.id);
  }

  return (
    <Touchable testID="search-result" disabled={closed} onPress={open} style={layoutStyles.listRow}>
      <Row>
        <View aria-hidden>
          <Card item={item} width={80} height={64} marked={editing} />
        </View>
        <Fill style={closed && styles.closed}>
          <AppText bold numberOfLines={2}>
            {nameOf(item)}
          </AppText>
          {unseenText !== '' && (
            <AppText size="small" numberOfLines={2}>
              {unseenText}
            </AppText>
          )}
          <Hint numberOfLines={2}>{where}</Hint>
        </Fill>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ closed: { opacity: OPACITY.inactive } });
