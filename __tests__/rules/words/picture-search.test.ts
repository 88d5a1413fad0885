import fc from 'fast-check';

import { PICTURE_LIBRARY } from '@/data/picture-library';
import { searchPictures } from '@/rules/words/picture-search';

const namesFor = (query: string) => searchPictures(query).map(({ name }) => name);

describe('searchPictures', () => {
  it.each(['', '  '])('gives every picture, core words first, for "%s"', (query) => {
    expect(searchPictures(query)).toHaveLength(PICTURE_LIBRARY.length);
    expect(namesFor(query).slice(0, 2)).toEqual(['I', 'want']);
  });

  it.each([
    ['a name before longer names', 'dog', 'dog'],
    ['a name of several words', 'hot dog', 'hot dog'],
    ['an alias before tags', 'not', 'prohibited'],
    ['the content word of a sentence', 'We went to the park!', 'national park'],
    ['the thing rather than the verb', 'We saw a big lion today', 'lion'],
    ['the thing rather than an inflected core word', 'I wanted pizza', 'pizza'],
    ['a core word when there is nothing else', 'I want', 'want'],
    ['a plural', 'strawberries', 'strawberry'],
    ['a singular of a plural name', 'grape', 'grapes'],
    ['a possessive', 'Grandma’s', 'old woman'],
    ['a past tense', 'danced', 'woman dancing'],
    ['the word being typed', 'I like piz', 'pizza'],
    ['a word in any case and accent', 'PINATA', 'piñata'],
  ])('puts first %s', (_behaviour, query, name) => {
    expect(namesFor(query)[0]).toBe(name);
  });

  it('finds each content word of a label', () => {
    expect(namesFor('Grandma’s dogs').slice(0, 2)).toEqual(['old woman', 'dog']);
  });

  it('finds pictures by tag', () => {
    expect(namesFor('fruit')).toContain('banana');
  });

  it.each(['qzxv', '?!', 'piz ', 'constructor', 'facebook'])('finds nothing for "%s"', (query) => {
    expect(searchPictures(query)).toEqual([]);
  });

  it('lists no picture twice, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string(), (query) => {
        const ids = searchPictures(query).map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 512, numRuns: 100 },
    );
  });
});
