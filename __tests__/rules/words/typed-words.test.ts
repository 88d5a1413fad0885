import { completeWord, wordAtCursor } from '@/rules/words/typed-words';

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
    ['Anne-M|', 'Anne-M'],
    ['Anne-|', 'Anne-'],
    ['well - ma|', 'ma'],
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
    ['an ice-cr|', 'ice-cream', 'an ice-cream |'],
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
