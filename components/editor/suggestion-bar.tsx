import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';
import { useSuggestions } from '@/hooks/use-word-help';

/** Lies at the foot of a form, which is just above the keyboard. */
export function SuggestionBar({ prefix, onPick }: { prefix: string; onPick(word: string): void }) {
  const { t } = useTranslation();
  const { target } = useMetrics();
  const suggestions = useSuggestions(prefix);
  return (
    <View
      role="toolbar"
      aria-label={t('form.suggestions')}
      style={[styles.bar, { height: target + 2 * SPACE.xs }]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.column}
        contentContainerStyle={styles.words}
      >
        {suggestions.map((word, index) => (
          <Touchable
            key={index}
            testID="suggestion"
            onPress={() => onPick(word)}
            style={[styles.word, { minWidth: target }]}
          >
            <AppText compact numberOfLines={1}>
              {word}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: COLORS.sheet },
  column: { width: '100%', maxWidth: FORM_WIDTH },
  words: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.xs },
  word: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.control,
  },
});
