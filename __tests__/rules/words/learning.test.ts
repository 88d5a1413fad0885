import { countWords, newlyUsedWords, wordKey } from '@/rules/words/learning';

const NOW = '2026-01-02T00:00:00.000Z';

describe('newlyUsedWords', () => {
  it.each<[string, string, string, string[], string[]]>([
    ['every word of new text', '', 'My friend!', [], ['My', 'friend']],
    ['only added words', 'my friend', 'my best friend', [], ['best']],
    ['nothing for a change of case or quote', "i don't", 'I don’t', [], []],
    ['nothing for a word counted when picked', '', 'my friend', ['Friend'], ['my']],
    ['a name that is given its accent', 'Zoe', 'Zoë', ['Zoe'], ['Zoë']],
    ['each further repeat', 'go', 'go go go', ['go'], ['go']],
    ['nothing for numbers and emoji', '', '12 🙂', [], []],
  ])('gives %s', (_behaviour, before, after, picks, expected) => {
    expect(newlyUsedWords(before, after, picks)).toEqual(expected);
  });
});

describe('countWords', () => {
  it('adds to earlier counts and returns only what changed', () => {
    const stats = {
      friend: { word: 'friend', count: 2, lastUsed: 'earlier' },
      park: { word: 'park', count: 1, lastUsed: 'earlier' },
    };
    expect(countWords(stats, ['Friend', 'friend', 'Zoë', ' '], NOW)).toEqual({
      friend: { word: 'friend', count: 4, lastUsed: NOW },
      [wordKey('Zoë')]: { word: 'Zoë', count: 1, lastUsed: NOW },
    });
  });

  it.each(['constructor', '__proto__'])('counts "%s" like any other word', (word) => {
    const twice = countWords(countWords({}, [word], NOW), [word], NOW);
    expect(Object.entries(twice)).toEqual([[word, { word, count: 2, lastUsed: NOW }]]);
  });
});
