import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SPACE } from '@/constants/theme';
import { t } from '@/locales';

export function Loading() {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={COLORS.accent}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, alignSelf: 'center', padding: SPACE.xl } });
