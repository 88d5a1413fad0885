import { completeWord, countWords, newlyUsedWords, wordAtCursor } from '@/rules/words/typed-words';

const NOW = '2026-01-02T00:00:00.000Z';

/** "|" marks the cursor. */
const atCursor = (marked: string) => [marked.replace('|', ''), marked.indexOf('|')] as const;

describe('wordAtCursor', () => {
  it.each([
    ['|', ''],
    ['my fri|', 'fri'],
    ['my fr|iend', 'fr'],
    ['my |friend', ''],
    ['my friend |', ''],
    ['Hello!|', ''],
    ['I don’|', 'don’'],
    ["I don'|t", "don'"],
    ["she said 'hel|", 'hel'],
    ['ice-cr|', 'cr'],
    ['🙂mamá|', 'mamá'],
  ])('reads "%s" as "%s"', (marked, word) => {
    expect(wordAtCursor(...atCursor(marked))).toBe(word);
  });
});

describe('completeWord', () => {
  it.each([
    ['|', 'I', 'I |'],
    ['my fri|', 'friend', 'my friend |'],
    ['my fr|og came', 'friend', 'my friend |came'],
    ['my fri|!', 'friend', 'my friend|!'],
    ['my fri|\ncame', 'friend', 'my friend|\ncame'],
    ['I don’|', "don't", "I don't |"],
    ['“fri|”', 'friend', '“friend|”'],
    ['fri|🙂', 'friend', 'friend |🙂'],
  ])('completes "%s" with "%s"', (marked, word, expected) => {
    const [text, cursor] = atCursor(expected);
    expect(completeWord(...atCursor(marked), word)).toEqual({ text, cursor });
  });

  it('treats a cursor past the end as at the end', () => {
    expect(completeWord('fri', 9, 'friend')).toEqual({ text: 'friend ', cursor: 7 });
  });
});

describe('newlyUsedWords', () => {
  it.each<[string, string, string, string[], string[]]>([
    ['every word of new text', '', 'My friend!', [], ['My', 'friend']],
    ['only added words', 'my friend', 'my best friend', [], ['best']],
    ['nothing for a change of case or quote', "i don't", 'I don’t', [], []],
    ['nothing for a word counted when picked', '', 'my friend', ['Friend'], ['my']],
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
      zoe: { word: 'Zoë', count: 1, lastUsed: NOW },
    });
  });

  it.each(['constructor', '__proto__'])('counts "%s" like any other word', (word) => {
    const twice = countWords(countWords({}, [word], NOW), [word], NOW);
    expect(Object.entries(twice)).toEqual([[word, { word, count: 2, lastUsed: NOW }]]);
  });
});
