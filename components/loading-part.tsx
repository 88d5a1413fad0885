import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { Loading } from '@/components/ui/loading';
import { COLORS, SPACE } from '@/constants/theme';
import type { Lazy } from '@/hooks/use-lazy';
import { t } from '@/locales';

/** Stands in for a lazy screen or sheet, with a way out in case it never comes. */
export function LoadingPart<T>({ part, onBack }: { part: Lazy<T>; onBack(): void }) {
  const hasFailed = useStore(part.state, (state) => state.hasFailed);
  return (
    <View style={styles.ground}>
      {hasFailed ? (
        <EmptyState
          testID="not-loaded"
          icon="cloud-offline"
          title={t('lazyPart.title')}
          detail={t('lazyPart.detail')}
        />
      ) : (
        <Loading />
      )}
      <Button icon="arrow-back" label={t('common.back')} testID="stop-waiting" onPress={onBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', paddingBottom: 2 * SPACE.xl, backgroundColor: COLORS.ground },
});
