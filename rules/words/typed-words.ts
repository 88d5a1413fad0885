import type { WordStat, WordStats } from '@/types/words';

import { foldText } from './text';

// An apostrophe belongs to a word only between letters, so quotation marks stay out of it.
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’ʼ][\p{L}\p{M}\p{N}]+)*/gu;
const APOSTROPHE = /^['‘’ʼ]$/;
const SPACE_OR_CLOSING_PUNCTUATION = /^(?![([{“¿¡])[\s\p{P}]/u;

/** Where the word that the cursor touches starts and ends. Both are the cursor if it touches none. */
function wordBounds(text: string, cursor: number): { start: number; end: number } {
  const position = Math.max(0, Math.min(cursor, text.length));
  for (const { 0: word, index: start } of text.matchAll(WORD)) {
    if (start > position) break;
    const end = start + word.length;
    if (position <= end) return { start, end };
    const isUnfinishedContraction = position === end + 1 && APOSTROPHE.test(text.charAt(end));
    if (isUnfinishedContraction) return { start, end: position };
  }
  return { start: position, end: position };
}

/** The part of the word that lies before the cursor. */
export function wordAtCursor(text: string, cursor: number): string {
  return text.slice(wordBounds(text, cursor).start, Math.max(0, cursor));
}

/** Replaces the whole word at the cursor, and leaves the cursor ready for the next word. */
export function completeWord(text: string, cursor: number, word: string): { text: string; cursor: number } {
  const { start, end } = wordBounds(text, cursor);
  const before = text.slice(0, start) + word;
  const rest = text.slice(end);
  const after = SPACE_OR_CLOSING_PUNCTUATION.test(rest) ? rest : ` ${rest}`;
  return { text: before + after, cursor: before.length + (after.startsWith(' ') ? 1 : 0) };
}

function wordsIn(text: string): string[] {
  return (text.match(WORD) ?? []).filter((word) => /\p{L}/u.test(word));
}

/** The words that an edit added, less the picks counted while typing, so that each use counts once. */
export function newlyUsedWords(before: string, after: string, alreadyCounted: string[]): string[] {
  const accountedFor = [...wordsIn(before), ...alreadyCounted].map(foldText);
  return wordsIn(after).filter((word) => {
    const index = accountedFor.indexOf(foldText(word));
    if (index >= 0) accountedFor.splice(index, 1);
    return index < 0;
  });
}

/** Adds one use for each word, and returns only the entries that changed. */
export function countWords(stats: WordStats, words: string[], at: string): WordStats {
  const changed = new Map<string, WordStat>();
  for (const word of words) {
    const key = foldText(word);
    if (key === '') continue;
    // "constructor" is an English word, so inherited properties must not count.
    const earlier = changed.get(key) ?? (Object.hasOwn(stats, key) ? stats[key] : undefined);
    changed.set(key, { word, count: (earlier?.count ?? 0) + 1, lastUsed: at });
  }
  return Object.fromEntries(changed);
}
