import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState, Fill, Row } from '@/components/ui/layout';
import { List, listStyles } from '@/components/ui/list';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { useApp, useAppState } from '@/hooks/use-app';
import { foldText } from '@/rules/words/text';
import type { WordStat } from '@/types/words';

const byUses = (a: WordStat, b: WordStat) =>
  b.count - a.count || (foldText(a.word) < foldText(b.word) ? -1 : 1);

export function LearnedWordsScreen() {
  const { t } = useTranslation();
  const { words, overlays } = useApp();
  const stats = Object.values(useAppState((state) => state.words)).sort(byUses);
  useEffect(() => void words.load(), [words]);

  const askToClear = () =>
    overlays.ask({
      title: t('words.clearTitle'),
      detail: t('bin.cannotBeUndone'),
      confirmLabel: t('common.clear'),
      onConfirm: () => void words.clear(),
    });

  async function remove(word: string) {
    if (await words.remove(word)) overlays.notify(t('words.removed', { word }));
  }

  return (
    <Screen title={t('words.title')}>
      <List
        data={stats}
        keyExtractor={({ word }) => word}
        ListHeaderComponent={
          stats.length > 0 ? (
            <Button
              icon="trash"
              label={t('common.clear')}
              testID="clear-words"
              style={listStyles.row}
              onPress={askToClear}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="text" title={t('words.empty')} detail={t('words.emptyDetail')} />
        }
        renderItem={({ item }) => (
          <Row testID="learned-word" style={listStyles.panel}>
            <Fill>
              <AppText>{item.word}</AppText>
            </Fill>
            <Hint>{t('words.uses', { count: item.count })}</Hint>
            <RoundButton
              icon="trash"
              label={t('words.remove', { word: item.word })}
              testID="remove-word"
              onPress={() => void remove(item.word)}
            />
          </Row>
        )}
      />
    </Screen>
  );
}
