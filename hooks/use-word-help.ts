import { useEffect } from 'react';

import type { WordStats } from '@/types/words';

import { useApp, useAppState } from './use-app';
import { lazyModule, useLazy } from './use-lazy';

const prediction = lazyModule(() => import('@/rules/words/prediction'));
const NOTHING_LEARNED: WordStats = {};

/** Undefined until the word list has loaded. */
export function useSuggestions(prefix: string): string[] | undefined {
  const { words } = useApp();
  const learned = useAppState((state) => (state.settings.wordLearning ? state.words : NOTHING_LEARNED));
  useEffect(() => void words.load(), [words]);
  return useLazy(prediction)?.suggestWords(prefix, learned);
}
