import fc from 'fast-check';

import { isTooSoonFor } from '@/data/mature-words';
import { wordKey } from '@/rules/words/learning';
import { suggestWords } from '@/rules/words/prediction';
import { foldText } from '@/rules/words/text';
import { findListedWord } from '@/rules/words/word-lookup';
import type { WordStats } from '@/types/words';

import { WORD_ENTRIES } from '../../support/word-entries';

function learned(...uses: [word: string, count: number][]): WordStats {
  return Object.fromEntries(
    uses.map(([word, count]) => [wordKey(word), { word, count, lastUsed: '2026-01-01T00:00:00.000Z' }]),
  );
}

describe('suggestWords', () => {
  it.each([
    ['fri', 'friend'],
    ['fri', 'Friday'],
    ['Fri', 'Friend'],
    ['FRI', 'FRIEND'],
    ['i', 'I'],
    ['I', 'It'],
    ['don’', "don't"],
    ['DON’', "DON'T"],
    ['frí', 'friend'],
    ['cafe', 'café'],
    ['constructor', 'constructor'],
    ['Ice-crea', 'Ice-cream'],
    ['pen', 'pencil'],
  ])('for "%s" offers "%s"', (prefix, word) => {
    expect(suggestWords(prefix, {})).toContain(word);
  });

  it.each(['zzzzzz', '123', '__proto__', '你好', 'a,', 'a 1', '!'])('offers nothing for "%s"', (prefix) => {
    expect(suggestWords(prefix, {})).toEqual([]);
  });

  it('offers five starters before anything is typed', () => {
    expect(new Set(suggestWords('', {})).size).toBe(5);
  });

  it('ranks "friend" first for "fr" once it has been picked three times', () => {
    expect(suggestWords('fr', {})[0]).not.toBe('friend');
    expect(suggestWords('fr', learned(['friend', 3]))[0]).toBe('friend');
  });

  it('ranks by uses, then by frequency, with unlisted words last among equals', () => {
    const stats = learned(['Frodolina', 1], ['frog', 1], ['free', 1], ['fresco', 2]);
    expect(suggestWords('fr', stats)).toEqual(['fresco', 'free', 'frog', 'Frodolina', 'from']);
  });

  it('does not keep the capital that a listed word had at the start of a sentence', () => {
    expect(suggestWords('fr', learned(['Frog', 1]))[0]).toBe('frog');
  });

  it('offers a blocked word only once it has been used', () => {
    expect(suggestWords('shit', {})).not.toContain('shit');
    expect(suggestWords('shi', learned(['shit', 1]))[0]).toBe('shit');
  });

  it.each([
    'penis',
    'vagina',
    'sexual',
    'rape',
    'murder',
    'kill',
    'guns',
    'suicide',
    'drugs',
    'cocaine',
    'vodka',
  ])('offers "%s" only from its fourth letter', (word) => {
    const isOffered = [1, 2, 3, 4].map((length) => suggestWords(word.slice(0, length), {}).includes(word));
    expect(isOffered).toEqual([false, false, false, true]);
  });

  it('has no such word in the lists that were built ahead for short prefixes', () => {
    const prefixes = new Set(WORD_ENTRIES.flatMap(({ key }) => [1, 2, 3].map((end) => key.slice(0, end))));
    const early = [...prefixes].flatMap((prefix) =>
      suggestWords(prefix, {}).filter((word) => isTooSoonFor(foldText(word), prefix)),
    );
    expect(early).toEqual([]);
  });

  it('holds back nothing that a child needs to report pain or harm', () => {
    const needed = `hurt hurts pain sore hit kicked punched slapped spank choked stabbed bit burned bleeding blood
      bruise bully bullied abuse abused molested touched private naked scared sick medicine died help police`;
    const isHeldBack = (word: string) => findListedWord(word)?.blocked !== false || isTooSoonFor(word, '');
    expect(needed.split(/\s+/).filter(isHeldBack)).toEqual([]);
  });

  it('offers a learned word that is also an object property', () => {
    expect(suggestWords('__', learned(['__proto__', 1]))).toEqual(['__proto__']);
  });

  it('agrees with scoring every word in the list', () => {
    const anyEntry = fc.nat(WORD_ENTRIES.length - 1).map((index) => WORD_ENTRIES[index]?.key ?? '');
    const anyUses = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 3 })), { maxLength: 9 });
    fc.assert(
      fc.property(anyEntry, fc.integer({ min: 1, max: 6 }), anyUses, (key, length, uses) => {
        const prefix = key.slice(0, length);
        const matches = WORD_ENTRIES.filter((entry) => entry.key.startsWith(prefix));
        const counts = new Map(
          uses.map(([pick, count]) => [matches[pick % matches.length]?.key ?? key, count]),
        );
        const countOf = (entry: { key: string }) => counts.get(entry.key) ?? 0;
        const expected = matches
          .filter((entry) => !(entry.blocked || isTooSoonFor(entry.key, prefix)) || countOf(entry) > 0)
          .sort((a, b) => countOf(b) - countOf(a) || a.place - b.place)
          .slice(0, 5);
        expect(suggestWords(prefix, learned(...counts)).map(foldText)).toEqual(
          expected.map((entry) => entry.key),
        );
      }),
      { seed: 150_000, numRuns: 120 },
    );
  });
});

describe('findListedWord', () => {
  it.each([WORD_ENTRIES[0]?.key ?? '', 'i', WORD_ENTRIES.at(-1)?.key ?? ''])(
    'gives "%s" a frequency rank from 0 up to but not including 10',
    (key) => {
      expect(findListedWord(key)?.frequencyRank).toBeGreaterThanOrEqual(0);
      expect(findListedWord(key)?.frequencyRank).toBeLessThan(10);
    },
  );
});
