import { CORE_WORDS } from '@/data/core-words';

import { WORD_ENTRIES } from '../support/word-entries';

const KEYS = WORD_ENTRIES.map(({ key }) => key);
const BY_KEY = new Map(WORD_ENTRIES.map((entry) => [entry.key, entry]));

describe('the word list', () => {
  it('holds exactly 150,000 words, unique ignoring case, each with its own place', () => {
    expect(KEYS).toHaveLength(150_000);
    expect(BY_KEY.size).toBe(150_000);
    expect(new Set(WORD_ENTRIES.map(({ place }) => place)).size).toBe(150_000);
  });

  it('is sorted for prefix search', () => {
    expect(KEYS.filter((key, index) => key <= (KEYS[index - 1] ?? ''))).toEqual([]);
  });

  it('holds only letters and inner apostrophes', () => {
    expect(KEYS.filter((key) => !/^[a-z]+('[a-z]+)*$/.test(key))).toEqual([]);
  });

  it("has no possessives: every 's is a contraction", () => {
    const contraction = /^(he|here|how|it|let|she|that|there|what|when|where|who)'s$/;
    expect(KEYS.filter((key) => key.endsWith("'s") && !contraction.test(key))).toEqual([]);
  });

  it.each(['s', 't', 'll', 've', 'didn', 'isn', 'ain'])('leaves out the fragment "%s"', (fragment) => {
    expect(BY_KEY.has(fragment)).toBe(false);
  });

  it.each(['i', 'a', "i'm", "it's", "don't", "didn't"])('puts "%s" among the hundred commonest', (key) => {
    expect(BY_KEY.get(key)?.place).toBeLessThan(100);
  });

  it('offers every core word', () => {
    expect([...CORE_WORDS].filter((word) => BY_KEY.get(word)?.blocked !== false)).toEqual([]);
  });

  it.each(['welfare', 'vomit', 'poop', 'assess', 'cockpit', 'abuse'])('does not block "%s"', (key) => {
    expect(BY_KEY.get(key)?.blocked).toBe(false);
  });

  it.each(['shit', 'retard', 'cripple', 'imbeciles', 'spastic'])('blocks "%s"', (key) => {
    expect(BY_KEY.get(key)?.blocked).toBe(true);
  });
});
