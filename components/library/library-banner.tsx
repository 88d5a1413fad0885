import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useAppState, useEditing } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import { liveStories } from '@/rules/story/story';

export const BANNER_HEIGHT = 72;

interface Banner {
  text: string;
  isProblem?: boolean;
}

/** The one thing that whoever opens the app most needs to know, if there is any. */
export function useBanner(): Banner | null {
  const { t } = useTranslation();
  const editing = useEditing();
  const isNewer = useAppState((state) => state.isNewerFormat);
  const unreadable = useAppState((state) => state.unreadableRecords);
  const hasStories = useAppState((state) => liveStories(state.stories).length > 0);
  const hasCode = useAppState((state) => state.lock.code !== null);
  if (isNewer) return { text: t('storage.newerFormat'), isProblem: true };
  if (unreadable > 0) return { text: t('storage.unreadable', { count: unreadable }), isProblem: true };
  if (!hasStories) return { text: t(editing ? 'library.pickAStyle' : 'library.empty') };
  return hasCode ? null : { text: t('library.noCode') };
}

export function LibraryBanner({ text, isProblem }: Banner) {
  const { scale } = useMetrics();
  return (
    <Row style={[styles.banner, { minHeight: BANNER_HEIGHT * scale }]}>
      <Icon
        name={isProblem ? 'alert-circle' : 'information-circle'}
        color={isProblem ? 'warning' : 'accent'}
      />
      <AppText compact size="small" testID={isProblem ? 'notice' : undefined} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.sheet,
  },
  text: { flexShrink: 1 },
});
