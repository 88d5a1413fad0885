import { useTranslation } from 'react-i18next';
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
import { scanId } from '@/rules/scanning/scan-targets';
import { isScanning } from '@/store/app-state';
import { STYLES } from '@/types/story';

import { BANNER_HEIGHT, LibraryBanner, useBanner } from './library-banner';
import { SearchResults } from './search-results';
import { SetTile } from './set-tile';

export function LibraryScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const editing = useEditing();
  const searching = useAppState((state) => state.searchQuery.trim() !== '');
  const { gutter } = useMetrics();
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
      <View style={{ paddingHorizontal: gutter + SPACE.xs }}>
        <SearchField />
      </View>
      {searching && <SearchResults />}
      {/* Kept while searching, since their 75 thumbnails are slow to take down and put back. */}
      <Fill {...unreachableProps(searching)} style={searching && styles.putAway}>
        <Tiles />
      </Fill>
    </Screen>
  );
}

function SearchField() {
  const { t } = useTranslation();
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

function Tiles() {
  const { body, gutter, target, landscape, scale } = useMetrics();
  const banner = useBanner();
  const gap = gutter + SPACE.xs;
  const width = body.width - 2 * gap;
  const height = body.height - target - 2 * gap - (banner ? BANNER_HEIGHT * scale + gap : 0);
  const share = (length: number) => (length - 2 * gap) / STYLES.length;
  const tile = landscape
    ? { width: share(width), height: Math.min(height, share(width) * 1.8) }
    : { width, height: share(height) };
  return (
    <View style={[styles.body, { padding: gap, gap }]}>
      <View style={[styles.tiles, { gap }, landscape && styles.inARow]}>
        {STYLES.map((style) => (
          <SetTile key={style} style={style} width={tile.width} height={tile.height} />
        ))}
      </View>
      {banner && <LibraryBanner {...banner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  putAway: { display: 'none' },
  body: { flex: 1 },
  tiles: { flexGrow: 1, alignItems: 'center' },
  inARow: { flexDirection: 'row' },
});
