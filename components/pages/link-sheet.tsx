import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { BottomSheet, useSheetWidth } from '@/components/ui/overlay-frame';
import { SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { findPage, liveStories } from '@/rules/story/story';
import type { Story } from '@/types/story';

import { PageGrid } from './page-grid';

interface Props {
  story: Story;
  pageId: string | null;
  onPick(pageId: string): void;
}

/** Picks a page of this story, or of any other. */
export function LinkSheet({ story, pageId, onPick }: Props) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  const width = useSheetWidth();
  const stories = useAppState((state) => state.stories);
  const others = liveStories(stories).filter(({ id }) => id !== story.id);
  const [shown, setShown] = useState(() => (pageId && findPage(stories, pageId)?.story) || story);

  function pick(id: string) {
    onPick(id);
    overlays.closeSheet();
  }

  return (
    <BottomSheet tall title={t('link.choose')}>
      {others.length > 0 && (
        <FlatList
          horizontal
          data={[story, ...others]}
          keyExtractor={({ id }) => id}
          style={styles.stories}
          contentContainerStyle={styles.storyRow}
          renderItem={({ item }) => (
            <Button
              role="radio"
              aria-checked={item.id === shown.id}
              tone={item.id === shown.id ? 'accent' : 'plain'}
              label={`${item.title} · ${t(`styles.${item.style}`)}`}
              testID="link-story"
              onPress={() => setShown(item)}
            />
          )}
        />
      )}
      <PageGrid story={shown} width={width} chosenId={pageId} onChoose={pick} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stories: { flexGrow: 0, flexShrink: 0 },
  storyRow: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingTop: SPACE.s },
});
