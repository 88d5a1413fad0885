import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useEditing } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useRoutes } from '@/hooks/use-routes';
import { useStorageProblem } from '@/hooks/use-storage-health';
import { t } from '@/locales';
import type { Rect } from '@/types/geometry';
import type { SlotAddress, Style } from '@/types/story';

import { useHasStories } from './use-shelf';

/** There is no story yet, rather than none that could be read. */
export function useIsNew(): boolean {
  const hasStories = useHasStories();
  return !useStorageProblem() && !hasStories;
}

/** Leads through the code straight to the story form. */
export function FirstStoryButton({ style }: { style: Style }) {
  const { lock } = useApp();
  const routes = useRoutes();
  const editing = useEditing();
  const { landscape, target } = useMetrics();
  const [wanted, setWanted] = useState<SlotAddress | null>(null);
  const want = () => setWanted({ style, slotIndex: 0 });

  // The navigator has no editor's screens until it has been drawn in edit mode.
  useEffect(() => {
    if (wanted) routes.navigate('StoryForm', wanted);
  }, [wanted, routes]);

  return (
    <Button
      steady
      compact
      tone="accent"
      icon="add-circle"
      label={t('library.firstStory')}
      testID="first-story"
      onPress={editing ? want : () => lock.askForCode(want)}
      style={landscape ? styles.besideSearch : { height: target + SPACE.s }}
    />
  );
}

export function TryButton({ style, rect, onPress }: { style: Style; rect: Rect; onPress(): void }) {
  return (
    <Touchable
      steady
      testID={`try-${style}`}
      aria-label={t('library.tryStyle', { style: t(`styles.${style}`) })}
      onPress={onPress}
      style={[styles.try, rect, rect.width > 2 * rect.height && styles.lying]}
    >
      <Icon name="play-circle" size={28} />
      <AppText bold compact size="small">
        {t('library.tryIt')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  besideSearch: { flex: 1 },
  try: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.control,
  },
  lying: { flexDirection: 'row' },
});
