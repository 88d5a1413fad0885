import { isTooSoonFor } from '@/data/mature-words';
import wordList from '@/data/word-list.json';

/*
 * `words` is one ASCII string, searched in place, since splitting it would cost more than every later search.
 * An entry is a word, a space (or "!" if it is blocked), its place by frequency in base 36, and a comma.
 * Entries are sorted by lower-case word. `accented` restores accents, and `shortlists` holds the five commonest
 * matches of each prefix that has too many to read through.
 */
const ENTRIES = wordList.words;
const ACCENTED: Readonly<Record<string, string>> = wordList.accented;
const SHORTLISTS: Readonly<Record<string, string>> = wordList.shortlists;

export interface ListedWord {
  /** `foldText(word)`. */
  key: string;
  word: string;
  /** From 0 up to but not including 10, higher for commoner words. */
  frequencyRank: number;
  blocked: boolean;
}

// "constructor" is an English word, so inherited properties must not count.
function ownValue(table: Readonly<Record<string, string>>, key: string): string | undefined {
  return Object.hasOwn(table, key) ? table[key] : undefined;
}

/** The offset of the first entry that does not sort before `key`. */
function seek(key: string): number {
  let low = 0;
  let high = ENTRIES.length;
  while (low < high) {
    const start = ENTRIES.lastIndexOf(',', ((low + high) >> 1) - 1) + 1;
    const end = ENTRIES.indexOf(',', start);
    if (ENTRIES.slice(start, end).toLowerCase() < key) low = end + 1;
    else high = start;
  }
  return low;
}

function readEntry(start: number): ListedWord {
  const entry = ENTRIES.slice(start, ENTRIES.indexOf(',', start));
  const divide = entry.search(/[ !]/);
  const plain = entry.slice(0, divide);
  const key = plain.toLowerCase();
  const place = parseInt(entry.slice(divide + 1), 36);
  return {
    key,
    word: ownValue(ACCENTED, key) ?? plain,
    frequencyRank: (10 * (wordList.count - 1 - place)) / wordList.count,
    blocked: entry[divide] === '!',
  };
}

export function findListedWord(key: string): ListedWord | undefined {
  const start = seek(key);
  const entry = start < ENTRIES.length ? readEntry(start) : undefined;
  return entry?.key === key ? entry : undefined;
}

/** The words to offer for a folded prefix, in no order. The five commonest are always among them. */
export function commonListedWords(prefix: string): ListedWord[] {
  const shortlist = ownValue(SHORTLISTS, prefix);
  if (shortlist) return shortlist.split(' ').map((key) => readEntry(seek(key)));

  const matches: ListedWord[] = [];
  for (let start = seek(prefix); start < ENTRIES.length; start = ENTRIES.indexOf(',', start) + 1) {
    const entry = readEntry(start);
    if (!entry.key.startsWith(prefix)) break;
    if (!entry.blocked && !isTooSoonFor(entry.key, prefix)) matches.push(entry);
  }
  return matches;
}
