import type { WordStats } from '@/types/words';

import { foldText } from './text';
import { commonListedWords, findListedWord } from './word-lookup';

const SUGGESTION_COUNT = 5;
const POINTS_PER_USE = 10;
const STARTERS = ['I', 'we', 'my', 'then', 'went'];

interface Candidate {
  key: string;
  word: string;
  score: number;
}

function learnedCandidates(prefix: string, learned: WordStats): Candidate[] {
  const used = Object.keys(learned)
    .filter((key) => key.startsWith(prefix))
    .flatMap((key) => {
      const stat = learned[key];
      return stat && stat.count > 0 ? [{ key, word: stat.word, count: stat.count }] : [];
    })
    .sort((a, b) => b.count - a.count);
  // One use outweighs any frequency rank, so words used less than the fifth cannot place.
  const fewestUses = used[SUGGESTION_COUNT - 1]?.count ?? 0;
  return used
    .filter(({ count }) => count >= fewestUses)
    .map(({ key, word, count }) => {
      const listed = findListedWord(key);
      return {
        key,
        word: listed?.word ?? word,
        score: count * POINTS_PER_USE + (listed?.frequencyRank ?? 0),
      };
    });
}

function withTypedCapitals(word: string, prefix: string): string {
  const capitals = [...prefix].map((letter) => letter !== letter.toLowerCase());
  const isShouted = prefix === prefix.toUpperCase() && capitals.filter(Boolean).length > 1;
  return [...word]
    .map((letter, index) => (isShouted || capitals[index] ? letter.toUpperCase() : letter))
    .join('');
}

/** Up to five words that start with `prefix`, best first, by count × 10 + frequency rank. */
export function suggestWords(prefix: string, learned: WordStats): string[] {
  const folded = foldText(prefix);
  if (folded === '') return [...STARTERS];

  const used = learnedCandidates(folded, learned);
  const usedKeys = new Set(used.map(({ key }) => key));
  const unused = commonListedWords(folded)
    .filter(({ key }) => !usedKeys.has(key))
    .map(({ key, word, frequencyRank }) => ({ key, word, score: frequencyRank }));
  return [...used, ...unused]
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({ word }) => withTypedCapitals(word, prefix.normalize('NFC').trim()));
}
