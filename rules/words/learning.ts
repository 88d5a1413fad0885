import * as v from 'valibot';

import type { WordStat, WordStats } from '@/types/words';

import { foldText } from './text';
import { WORD } from './typed-words';

export const wordStatSchema = v.object({
  word: v.string(),
  count: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  lastUsed: v.string(),
});

const CONTRACTION = /^(?:he|here|how|it|let|she|that|there|what|when|where|who)'s$/i;
const LONGEST_ABBREVIATION = 4;

const plainlyWritten = (word: string) => word.normalize('NFC').replace(/[‘’ʼ]/g, "'").replace(/[‐‑]/g, '-');

export const hasAccents = (word: string) => foldText(word) !== plainlyWritten(word).toLowerCase();

/** Starts with the folded word, for prefix search. Accents make another word: "sí" is not "si". */
export const wordKey = (word: string) =>
  hasAccents(word) ? `${foldText(word)} ${plainlyWritten(word).toLowerCase()}` : foldText(word);

/** "Tadhg's" teaches "Tadhg". */
function taughtBy(typed: string): string {
  const word = plainlyWritten(typed);
  return CONTRACTION.test(word) ? word : word.replace(/'s$/i, '');
}

const wordsIn = (text: string) =>
  (text.match(WORD) ?? []).filter((word) => /\p{L}/u.test(word)).map(taughtBy);

/** The words that an edit added, less the picks counted while typing, so that each use counts once. */
export function newlyUsedWords(before: string, after: string, alreadyCounted: string[]): string[] {
  const accountedFor = new Map<string, number>();
  function tally(word: string, change: number): number {
    const key = wordKey(word);
    const left = (accountedFor.get(key) ?? 0) + change;
    accountedFor.set(key, left);
    return left;
  }
  for (const word of [...wordsIn(before), ...alreadyCounted]) tally(word, 1);
  return wordsIn(after).filter((word) => tally(word, -1) < 0);
}

const isShouted = (text: string) => text === text.toUpperCase() && text !== text.toLowerCase();

/** Capitals throughout are kept only for a short word among small letters, as in "my OT". */
function spellingOf(word: string, earlier: string | undefined, text: string): string {
  if (!isShouted(word)) return word;
  if (earlier !== undefined) return earlier;
  const isAbbreviation =
    word.length <= LONGEST_ABBREVIATION &&
    text.split('\n').some((line) => line.includes(word) && !isShouted(line));
  if (isAbbreviation) return word;
  return word.toLowerCase().replace(/^(?:o')?.|-./gu, (start) => start.toUpperCase());
}

/** Applies `change` for each item, and returns only the entries that it gave. */
function changeEach<Item extends { word: string }>(
  stats: WordStats,
  items: Item[],
  change: (item: Item, earlier: WordStat | undefined) => WordStat | null,
): WordStats {
  const changed = new Map<string, WordStat>();
  for (const item of items.filter(({ word }) => foldText(word) !== '')) {
    const key = wordKey(item.word);
    // "constructor" is an English word, so inherited properties must not count.
    const next = change(item, changed.get(key) ?? (Object.hasOwn(stats, key) ? stats[key] : undefined));
    if (next) changed.set(key, next);
  }
  return Object.fromEntries(changed);
}

/** Adds one use for each word, and returns only the entries that changed. `text` is where they were typed. */
export function countWords(stats: WordStats, words: string[], at: string, text = ''): WordStats {
  const uses = words.map((word) => ({ word }));
  return changeEach(stats, uses, ({ word }, earlier) => ({
    word: spellingOf(word, earlier?.word, text),
    count: (earlier?.count ?? 0) + 1,
    lastUsed: at,
  }));
}

/** The entries that a backup changes. Counts are compared, not added, so restoring it twice changes nothing. */
export function mergeWords(stats: WordStats, backup: WordStat[]): WordStats {
  return changeEach(stats, backup, (stat, earlier) => {
    if (!earlier) return stat;
    const count = Math.max(stat.count, earlier.count);
    const lastUsed = stat.lastUsed > earlier.lastUsed ? stat.lastUsed : earlier.lastUsed;
    return count === earlier.count && lastUsed === earlier.lastUsed ? null : { ...earlier, count, lastUsed };
  });
}
