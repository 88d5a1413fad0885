import { StyleSheet, View } from 'react-native';

import { COLORS, WIDE_SCREEN } from '@/constants/theme';
import { useDraft, useFormDraft } from '@/hooks/use-draft';
import { useMetrics } from '@/hooks/use-metrics';
import type { ScreenProps } from '@/hooks/use-routes';
import { t } from '@/locales';

import { FormFrame } from './form-frame';
import { RowList } from './story-form/row-list';
import { RowTools } from './story-form/row-tools';
import { SuggestionBar } from './suggestion-bar';

/** The one place where a whole story is put together. */
export function StoryFormScreen({ route }: ScreenProps<'StoryForm'>) {
  useFormDraft(route);
  const storyId = useDraft(({ now }) => now.story.id);
  const { landscape, window } = useMetrics();
  // A phone on its side has room for only one bar above its keyboard.
  const isLow = landscape && window.height < WIDE_SCREEN;
  if (!storyId) return null;
  return (
    <FormFrame title={t(route.params.storyId ? 'storyForm.edit' : 'storyForm.new')} firstItemId={storyId}>
      <RowList storyId={storyId} />
      <View style={[styles.bars, isLow && styles.sideBySide]}>
        <View style={isLow && styles.half}>
          <RowTools />
        </View>
        <View style={isLow && styles.half}>
          <SuggestionBar />
        </View>
      </View>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  bars: { backgroundColor: COLORS.sheet },
  sideBySide: { flexDirection: 'row' },
  half: { width: '50%' },
});
