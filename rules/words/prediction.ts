import type { WordStat, WordStats } from '@/types/words';

import { hasAccents } from './learning';
import { foldText } from './text';
import { commonListedWords, findListedWord, type ListedWord } from './word-lookup';

const SUGGESTION_COUNT = 5;
const POINTS_PER_USE = 10;
const STARTERS = ['I', 'we', 'my', 'then', 'went'];

interface Candidate {
  word: string;
  score: number;
  /** The key of the listed word that it stands for. */
  listedKey?: string;
}

const isName = ({ word }: ListedWord) => word !== word.toLowerCase() && word !== 'I';

/** The list knows a word's case best, and the user its accents. "García" replaces "Garcia", but "thé" not "the". */
function learnedCandidate({ word, count }: WordStat): Candidate {
  const listed = findListedWord(foldText(word));
  const score = count * POINTS_PER_USE;
  if (!listed) return { word, score };
  const ranked = { score: score + listed.frequencyRank, listedKey: listed.key };
  if (!hasAccents(word) || word.toLowerCase() === listed.word.toLowerCase())
    return { ...ranked, word: listed.word };
  return isName(listed) ? { ...ranked, word } : { word, score };
}

function learnedCandidates(prefix: string, learned: WordStats): Candidate[] {
  const used = Object.keys(learned)
    .filter((key) => key.startsWith(prefix))
    .flatMap((key) => {
      const stat = learned[key];
      return stat && stat.count > 0 ? [stat] : [];
    })
    .sort((a, b) => b.count - a.count);
  // One use outweighs any frequency rank, so words used less than the fifth cannot place.
  const fewestUses = used[SUGGESTION_COUNT - 1]?.count ?? 0;
  return used.filter(({ count }) => count >= fewestUses).map(learnedCandidate);
}

const firstFive = (words: string[]) => [...new Set(words)].slice(0, SUGGESTION_COUNT);

function withTypedCapitals(word: string, prefix: string): string {
  const capitals = [...prefix].map((letter) => letter !== letter.toLowerCase());
  const isShouted = prefix === prefix.toUpperCase() && capitals.filter(Boolean).length > 1;
  return [...word]
    .map((letter, index) => (isShouted || capitals[index] ? letter.toUpperCase() : letter))
    .join('');
}

function wholeWords(prefix: string, learned: WordStats): string[] {
  const folded = foldText(prefix);
  if (folded === '') return [];
  const used = learnedCandidates(folded, learned);
  const usedKeys = new Set(used.map(({ listedKey }) => listedKey));
  const unused = commonListedWords(folded)
    .filter(({ key }) => !usedKeys.has(key))
    .map(({ word, frequencyRank }) => ({ word, score: frequencyRank }));
  const ranked = [...used, ...unused].sort((a, b) => b.score - a.score).map(({ word }) => word);
  return firstFive(ranked).map((word) => withTypedCapitals(word, prefix));
}

/** Up to five words that start with `prefix`, best first, by count × 10 + frequency rank. */
export function suggestWords(prefix: string, learned: WordStats): string[] {
  if (foldText(prefix) === '') return [...STARTERS];
  const typed = prefix.normalize('NFC').trim();
  // The list has no hyphens, so "ice-cr" is completed from its last part.
  const head = /^.*[‐‑-]/.exec(typed)?.[0];
  const endings = head ? wholeWords(typed.slice(head.length), learned).map((word) => head + word) : [];
  return firstFive([...wholeWords(typed, learned), ...endings]);
}
