import fc from 'fast-check';

import { markCoreWords } from '@/rules/words/core-words';

it.each([
  ['I want cake', ['I', 'want']],
  ['STOP, then go!', ['STOP', 'then', 'go']],
  ["It’s what I'm after", ['It’s', 'what', "I'm"]],
  ['Goat inside itinéraire', []],
  ['שלום 🐕', []],
])('the core words of %j are %j', (label, core) => {
  expect(markCoreWords(label).flatMap(({ text, isCore }) => (isCore ? [text] : []))).toEqual(core);
});

it('loses no character of any label', () => {
  const anyPiece = fc.oneof(fc.constantFrom('I', 'go', ' ', '’'), fc.string({ unit: 'grapheme' }));
  const property = fc.property(fc.string({ unit: anyPiece }), (label) => {
    expect(markCoreWords(label).reduce((joined, { text }) => joined + text, '')).toBe(label);
  });
  fc.assert(property, { seed: 1 });
});
