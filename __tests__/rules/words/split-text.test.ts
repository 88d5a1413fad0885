import fc from 'fast-check';

import { sentencesOf } from '@/rules/words/sentences';
import { splitBetweenWords, splitText } from '@/rules/words/split-text';
import { textLength, tidyText } from '@/rules/words/text';

const LONG =
  'We went all the way to the big zoo in the city with Grandma and saw the new baby elephant there';

function labelsOf(text: string): string[] {
  const result = splitText(text);
  return result.kind === 'split' ? result.labels : [tidyText(text)];
}

describe('sentencesOf, where "|" marks an end', () => {
  it.each([
    'We saw Dr. Lee. |It cost 3.50. |Was it fun? |Yes!',
    'we went out. |it rained. |we came home',
    'Mrs. J. K. Smith came at 3 p.m. on Jan. 5 with cake, pie, etc., and left at 4 p.m. |So did I. |Then bed.',
    'I said no. |She took the No. 9 bus.',
    '“Wow!” she said. |“Look at that.” |I looked... and looked… |Nothing!',
    'It was fun! 😀🎉 |Then we ate.🍕 |Yum :)',
    'See www.zoo.org. |(It is good.) |$5 each.',
    'Hola. |¿Qué tal? |¡Bien!',
    '« Bonjour ! » |Il part. |« Salut »',
    '我们去了公园。|「好玩吗？」|很好玩！',
    'हम पार्क गए। |मज़ा आया।',
    'هل ذهبت؟ |ہم گئے۔ |Մենք գնացինք։ |ሄድን። |Done',
  ])('%s', (marked) => {
    expect(sentencesOf(marked.replaceAll('|', ''))).toEqual(marked.split('|').map((each) => each.trim()));
  });
});

describe('splitText', () => {
  it.each<[string, string, string[]]>([
    ['CRLF and blank lines', 'One\r\n\r\n \u200b\r\nTwo\rThree\u2028Four\n', ['One', 'Two', 'Three', 'Four']],
    ['bullets', '• One\n- Two\n*\tThree\n-Four\n•\n', ['One', 'Two', 'Three', 'Four']],
    ['numbering', '1. One\n2) Two\n(3) Three\n10.Ten', ['One', 'Two', 'Three', 'Ten']],
    ['numbers that are said', '3.50 each\n-5 outside\n7.', ['3.50 each', '-5 outside', '7.']],
    ['a lone number', 'Guess my age\n10. Really!', ['Guess my age', '10. Really!']],
    ['emoji and emphasis', '👨‍👩‍👧\n*so* good', ['👨‍👩‍👧', '*so* good']],
    ['a line of short sentences', 'Hi! Guess what?\nI swam.', ['Hi! Guess what?', 'I swam.']],
    [
      'a long message',
      'Guess what! We saw Dr. Lee at the zoo. Ice cream was 3.50. “Too much,” said Dad. 🍦',
      ['Guess what!', 'We saw Dr. Lee at the zoo.', 'Ice cream was 3.50.', '“Too much,” said Dad. 🍦'],
    ],
    [
      'a list on one line',
      '1. We went to the zoo on bus 7. It was full 2. We saw a baby elephant 3. We went home',
      ['We went to the zoo on bus 7. It was full', 'We saw a baby elephant', 'We went home'],
    ],
    [
      'a long sentence, evenly',
      LONG,
      ['We went all the way to the big zoo in the city', 'with Grandma and saw the new baby elephant there'],
    ],
    [
      'a long sentence, at its comma',
      'When we got to the zoo on Sunday, the new baby elephant was having a bath in the mud',
      ['When we got to the zoo on Sunday,', 'the new baby elephant was having a bath in the mud'],
    ],
    [
      'a script without spaces',
      `${'好'.repeat(30)}，${'玩'.repeat(60)}`,
      [`${'好'.repeat(30)}，`, '玩'.repeat(60)],
    ],
  ])('splits %s', (_name, text, labels) => {
    expect(splitText(text)).toEqual({ kind: 'split', labels });
  });

  it.each([
    ['sentences that fit one label', 'Hi! Guess what? I swam.', ''],
    ['a line that ends in a break', 'Hello\r\n', ''],
    ['80 emoji and spaces', '🙂 '.repeat(40), ''],
    ['a letter typed past the limit', `${LONG}s`, LONG],
    ['a word that the keyboard completes', `${LONG} yesterday `, `${LONG} y`],
    ['a deletion', LONG.slice(8), LONG],
    ['one long word', 'a'.repeat(81), ''],
    ['bare bullets', '•\n•', ''],
  ])('keeps %s', (_name, text, previous) => {
    expect(splitText(text, previous)).toEqual({ kind: 'keep' });
  });

  it('takes 20,000 characters, and refuses more', () => {
    const most = 'We swam.\r\n'.repeat(2000);
    expect(labelsOf(most)).toHaveLength(2000);
    expect([splitText(`${most}!`).kind, splitText(most.repeat(50)).kind]).toEqual(['too-long', 'too-long']);
  });

  it('loses and reorders no word', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'I Dr. Lee 3.50 zoo. fun! why? “Hi!” don’t well… 👨‍👩‍👧 Zoë, गए। 公园。 p.m.'.split(' '),
      ),
      fc.stringMatching(/^[a-zA-Z]{1,80}$/),
    );
    const line = fc.record({
      marker: fc.constantFrom('', ' ', '• ', '- ', '1. '),
      words: fc.array(word, { minLength: 1, maxLength: 50, size: 'max' }),
      space: fc.constantFrom(' ', '  ', '\t', '\u00a0'),
      end: fc.constantFrom('\n', '\r\n', ' \n\n'),
    });
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 5 }), (lines) => {
        const text = lines.map(
          ({ marker, words, space, end }) => (lines.length > 1 ? marker : '') + words.join(space) + end,
        );
        const labels = labelsOf(text.join(''));
        expect(labels.flatMap((label) => label.split(/\s+/))).toEqual(lines.flatMap(({ words }) => words));
        expect(labels.filter((label) => textLength(label) > 80 || label !== tidyText(label))).toEqual([]);
      }),
      { seed: 80, numRuns: 500 },
    );
  });

  it('loses no letter of any text at all', () => {
    const unit = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...' .!。“1-•\n'));
    const letters = (text: string) => text.normalize('NFD').match(/\p{L}/gu) ?? [];
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), (text) => {
        expect(letters(labelsOf(text).join(' '))).toEqual(letters(tidyText(text)));
      }),
      { seed: 81, numRuns: 200 },
    );
  });
});

it('splitBetweenWords cuts an endless word between whole characters', () => {
  const family = '👨‍👩‍👧';
  expect(splitBetweenWords(family.repeat(4), 12)).toEqual([family.repeat(2), family.repeat(2)]);
});
