import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Fill } from '@/components/ui/layout';
import { unreachableProps } from '@/components/ui/platform-props';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { COMPACT_TEXT_GROWTH, SPACE } from '@/constants/theme';
import { TIMING } from '@/constants/timing';
import { useApp, useAppState, useEditing } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useRoutes } from '@/hooks/use-routes';
import { t } from '@/locales';
import { scanId } from '@/rules/scanning/scan-targets';
import { isScanning } from '@/store/app-state';
import type { Style } from '@/types/story';

import { FirstStoryButton, useIsNew } from './first-story';
import { sampleStory } from './sample-story';
import { SearchResults } from './search-results';
import { Shelves } from './shelves';

export function LibraryScreen() {
  const routes = useRoutes();
  const editing = useEditing();
  const searching = useAppState((state) => state.searchQuery.trim() !== '');
  const { player } = useApp();
  const { gutter, landscape } = useMetrics();
  const gap = gutter + SPACE.xs;
  const isNew = useIsNew();
  const [triedStyle, setTriedStyle] = useState<Style>('arrows');

  function trySample(style: Style) {
    setTriedStyle(style);
    player.open(sampleStory(style));
  }

  return (
    <Screen
      typing
      title={t('appName')}
      leading={null}
      actions={
        editing && (
          <RoundButton
            icon="settings"
            label={t('settings.title')}
            testID="open-settings"
            onPress={() => routes.navigate('Settings')}
          />
        )
      }
    >
      <View style={[{ paddingHorizontal: gap, gap }, landscape && styles.inARow]}>
        {isNew && <FirstStoryButton style={triedStyle} />}
        <View style={landscape && styles.fills}>
          <SearchField />
        </View>
      </View>
      {searching && <SearchResults />}
      {/* Kept while searching, so that clearing the search has no thumbnails to draw. */}
      <Fill {...unreachableProps(searching)} style={searching && styles.putAway}>
        <Shelves gap={gap} onTry={isNew ? trySample : undefined} />
      </Fill>
    </Screen>
  );
}

function SearchField() {
  const app = useApp();
  const query = useAppState((state) => state.searchQuery);

  // On a phone a focused field takes the switch's keys, so a stray tap on it must not last.
  function yieldToSwitchLater() {
    app.services.clock.after(TIMING.idleDialog, () => isScanning(app.state.getState()) && Keyboard.dismiss());
  }

  return (
    <Field
      labelHidden
      label={t('search.label')}
      placeholder={t('search.label')}
      testID="search"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxFontSizeMultiplier={COMPACT_TEXT_GROWTH}
      value={query}
      onChangeText={app.setSearchQuery}
      onFocus={yieldToSwitchLater}
      after={
        query !== '' && (
          <RoundButton
            steady
            icon="close"
            label={t('scan.clear-search')}
            scan={{ id: scanId.clearSearch, growsFrom: 'right top' }}
            onPress={() => app.setSearchQuery('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  putAway: { display: 'none' },
  inARow: { flexDirection: 'row' },
  fills: { flex: 1 },
});
