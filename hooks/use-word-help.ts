import { useEffect, useRef } from 'react';

import { newlyUsedWords } from '@/rules/typed-words';
import type { WordStats } from '@/types/words';

import { useApp, useAppState } from './use-app';
import { lazyModule, useLazy } from './use-lazy';

const prediction = lazyModule(() => import('@/rules/prediction'));
const NOTHING_LEARNED: WordStats = {};

export function useSuggestions(prefix: string): string[] {
  const { words } = useApp();
  const learned = useAppState((state) => (state.settings.wordLearning ? state.words : NOTHING_LEARNED));
  useEffect(() => void words.load(), [words]);
  return useLazy(prediction)?.suggestWords(prefix, learned) ?? [];
}

/** Counts each use of a word in a form once: when it is picked, or else when it is saved. */
export function useWordCounting() {
  const { words, activity } = useApp();
  const picked = useRef<string[]>([]);
  return {
    countPick(word: string) {
      picked.current.push(word);
      activity.record('word', word);
      void words.count([word]);
    },
    countSaved(before: string[], after: string[]) {
      void words.count(newlyUsedWords(before.join('\n'), after.join('\n'), picked.current.splice(0)));
    },
  };
}
