import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CardLayers } from '@/components/cell/card';
import { nameOf } from '@/components/cell/describe';
import { placeName } from '@/components/pages/page-name';
import { AppText, Hint } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/layout';
import { List, listStyles } from '@/components/ui/list';
import { Touchable } from '@/components/ui/touchable';
import { useApp, useAppState, useEditing, useMaskSettings } from '@/hooks/use-app';
import { useMaskedStories } from '@/hooks/use-player-view';
import { t } from '@/locales';
import { search } from '@/rules/visibility/search';
import type { FoundCell } from '@/rules/story/story';
import { appearanceOf, asSaved } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

export function SearchResults() {
  const { stories, maskSettings, editing } = useMaskedStories();
  const query = useAppState((state) => state.searchQuery);
  return (
    <List
      query={query}
      data={search(stories, query, maskSettings, editing)}
      keyExtractor={({ story, at }) => at?.cell.id ?? story.id}
      renderItem={({ item }) => <Result story={item.story} at={item.at} />}
      initialNumToRender={8}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('search.nothing')} detail={t('search.nothingDetail')} />
      }
    />
  );
}

const CARD = { width: 80, height: 64 };

/** A story, or one of its cells. */
const Result = memo(function Result({ story, at }: { story: Story; at?: FoundCell }) {
  const { player, setSearchQuery } = useApp();
  const maskSettings = useMaskSettings();
  const editing = useEditing();
  const cell = at?.cell;
  const item = cell ?? story;
  const place = at ? placeName(at) : t('search.story');
  const inHiddenStory = editing && cell && !appearanceOf(story, asSaved(maskSettings)).drawn;
  const { state } = appearanceOf(item, editing ? asSaved(maskSettings) : maskSettings);
  const where = [
    t(`styles.${story.style}`),
    cell && story.title,
    place,
    state !== 'shown' && t(`states.${state}`),
    inHiddenStory && t('storyStates.hidden'),
  ]
    .filter(Boolean)
    .join(' · ');
  // The match may lie in words that the card does not show.
  const unseenText = cell && cell.spokenText !== nameOf(item) ? cell.spokenText : '';
  const closed = !editing && !appearanceOf(story, maskSettings).responds;
  // The words are a prompt too, so the communicator gets them as faint as the card.
  const faint = !editing && { opacity: appearanceOf(item, maskSettings).opacity };

  function open() {
    Keyboard.dismiss();
    player.show(story.id, cell?.id);
    setSearchQuery('');
  }

  return (
    <Touchable
      testID="search-result"
      disabled={closed}
      onPress={open}
      style={[listStyles.panel, styles.result]}
    >
      <View aria-hidden style={styles.card}>
        <CardLayers item={item} {...CARD} marked={editing} />
      </View>
      <View style={styles.words}>
        <AppText bold numberOfLines={2} style={faint}>
          {nameOf(item)}
        </AppText>
        {unseenText !== '' && (
          <AppText size="small" numberOfLines={2} style={faint}>
            {unseenText}
          </AppText>
        )}
        <Hint numberOfLines={2}>{where}</Hint>
        {closed && <Hint color="warningText">{t('search.closed')}</Hint>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center' },
  card: { ...CARD },
  words: { flex: 1 },
});
