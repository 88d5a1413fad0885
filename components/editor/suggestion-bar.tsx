import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import { useScrollToStart } from '@/hooks/use-scroll-to-start';
import { useSuggestions } from '@/hooks/use-word-help';
import { t } from '@/locales';
import { textIn } from '@/rules/drafts/items';
import { completeWord, wordAtCursor } from '@/rules/words/typed-words';

import { formFocus, useFormFocus } from './form-focus';

/** Completes the word at the caret of the field that was last typed in. */
export function SuggestionBar({ minWidth }: { minWidth: number }) {
  const { drafts } = useApp();
  const { target } = useMetrics();
  const field = useFormFocus((focus) => focus.field);
  const text = useDraft(({ now }) => field && textIn(now.story, field)) ?? '';
  const caret = useFormFocus((focus) => Math.min(focus.caret, text.length));
  const prefix = wordAtCursor(text, caret);
  const suggestions = useSuggestions(prefix);

  function pick(word: string) {
    if (!field) return;
    const completed = completeWord(text, caret, word);
    drafts.type(field, completed.text);
    drafts.pickWord(word);
    formFocus.setState({ caret: completed.cursor, isCaretMoved: true, isWanted: true });
  }

  const scroller = useRef<ScrollView>(null);
  // Long words overflow a phone.
  const onScroll = useScrollToStart(prefix, () => scroller.current?.scrollTo({ x: 0, animated: false }));
  return (
    <View
      role="toolbar"
      aria-busy={!suggestions}
      aria-label={t('form.suggestions')}
      style={{ height: target + 2 * SPACE.xs }}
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
        <View style={[styles.words, { minWidth }]}>
          {suggestions?.map((word, index) => (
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
