import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { EmptyState, Fill, Row } from '@/components/ui/layout';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { SPACE } from '@/constants/theme';
import { useApp, useAppState, useMaskSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { pageOf } from '@/rules/story/pages';
import { bySlot, findCellIn, isBlank, liveStories } from '@/rules/story/story';
import { search } from '@/rules/visibility/search';
import type { LinkRequest } from '@/types/overlay';
import type { Story } from '@/types/story';

import { PageGrid } from './page-grid';

/** Picks a page of this story or of any other, or asks for a new side page. */
export function LinkSheet({ story, request }: { story: Story; request: LinkRequest }) {
  const { overlays } = useApp();
  const width = useSheetWidth();
  const maskSettings = useMaskSettings();
  const stories = useAppState((state) => state.stories);
  const linked = request.cellId ? findCellIn(stories, request.cellId) : undefined;
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();

  const candidates = query.trim()
    ? search(stories, query, maskSettings, true).map((result) => result.story)
    : [linked?.story ?? story, story, ...liveStories(stories).sort(bySlot)];
  const listed = [...new Set(candidates)];
  const shown = listed.find(({ id }) => id === chosenId) ?? listed[0];

  function pick(pageId: string) {
    const firstUsed = shown && pageOf(shown, pageId)?.cells.find((cell) => !isBlank(cell));
    overlays.closeSheet();
    request.onPick(firstUsed?.id ?? pageId);
  }

  function addPage() {
    overlays.closeSheet();
    request.onNewPage();
  }

  return (
    <BottomSheet asks tall title={t('link.choose')}>
      <Row style={styles.row}>
        <Fill>
          <Field
            labelHidden
            label={t('link.search')}
            placeholder={t('link.search')}
            testID="link-search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </Fill>
        <Button compact icon="add" label={t('link.newPage')} testID="new-page" onPress={addPage} />
      </Row>
      <FlatList
        // A new search starts at its best match.
        key={query}
        horizontal
        keyboardShouldPersistTaps="handled"
        data={listed}
        keyExtractor={({ id }) => id}
        style={styles.stories}
        contentContainerStyle={styles.row}
        renderItem={({ item: { id, title, style, slotIndex, visibility } }) => (
          <Button
            role="radio"
            aria-checked={id === shown?.id}
            tone={id === shown?.id ? 'accent' : 'plain'}
            label={[
              t('link.story', { title, style: t(`styles.${style}`), slot: slotIndex + 1 }),
              ...(visibility === 'shown' ? [] : [t(`states.${visibility}`)]),
            ].join(' · ')}
            testID="link-story"
            onPress={() => setChosenId(id)}
          />
        )}
      />
      {shown ? (
        <PageGrid
          key={shown.id}
          story={shown}
          width={width}
          chosenId={pageOf(shown, request.cellId ?? '')?.id ?? null}
          onChoose={pick}
        />
      ) : (
        <EmptyState icon="search" title={t('link.noStory')} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stories: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingTop: SPACE.s },
});
