import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, FORM_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';
import { useScrollToStart } from '@/hooks/use-scroll-to-start';
import { useSuggestions } from '@/hooks/use-word-help';

interface Props {
  fields: { prefix: string; complete(word: string): void };
  onPicked(word: string): void;
}

/** Lies at the foot of a form, which is just above the keyboard. */
export function SuggestionBar({ fields, onPicked }: Props) {
  const { t } = useTranslation();
  const { target, body } = useMetrics();
  const suggestions = useSuggestions(fields.prefix);

  function pick(word: string) {
    fields.complete(word);
    onPicked(word);
  }

  const scroller = useRef<ScrollView>(null);
  // Long words overflow a phone.
  const onScroll = useScrollToStart(fields.prefix, () =>
    scroller.current?.scrollTo({ x: 0, animated: false }),
  );
  return (
    <View
      role="toolbar"
      aria-label={t('form.suggestions')}
      style={[styles.bar, { height: target + 2 * SPACE.xs }]}
    >
      <ScrollView
        ref={scroller}
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.centred}
      >
        <View style={[styles.words, { minWidth: Math.min(body.width, FORM_WIDTH) }]}>
          {suggestions.map((word, index) => (
            <Touchable
              key={index}
              testID="suggestion"
              onPress={() => pick(word)}
              style={[styles.word, { minWidth: target }]}
            >
              <AppText compact numberOfLines={1}>
                {word}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.sheet },
  centred: { flexGrow: 1, justifyContent: 'center' },
  words: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs },
  word: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.control,
  },
});
