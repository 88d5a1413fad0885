import { StyleSheet } from 'react-native';

import { useLockNote } from '@/components/lock/use-lock-note';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useAppState } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { useStorageProblem, useStorageReview } from '@/hooks/use-storage-health';
import { t } from '@/locales';

import { useHasStories } from './use-shelf';

export const BANNER_HEIGHT = 72;

interface Banner {
  text: string;
  isProblem?: boolean;
}

/** The one thing that whoever opens the app most needs to know, if there is any. */
export function useBanner(): Banner | null {
  const problem = useStorageProblem();
  const lockNote = useLockNote();
  const hasStories = useHasStories();
  const hasCode = useAppState((state) => state.lock.code !== null);
  if (problem) return { text: problem, isProblem: true };
  if (lockNote) return { text: lockNote };
  return hasStories && !hasCode ? { text: t('library.noCode') } : null;
}

export function LibraryBanner({ text, isProblem }: Banner) {
  const { scale } = useMetrics();
  const review = useStorageReview();
  return (
    <Row style={[styles.banner, { minHeight: BANNER_HEIGHT * scale }]}>
      <Icon
        name={isProblem ? 'alert-circle' : 'information-circle'}
        color={isProblem ? 'warning' : 'accent'}
      />
      <AppText compact size="small" testID={isProblem ? 'notice' : undefined} style={styles.text}>
        {text}
      </AppText>
      {isProblem && review && (
        <Button compact label={t('storage.review')} testID="review-storage" onPress={review} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.sheet,
  },
  text: { flexShrink: 1 },
});
