import { MAX_SPOKEN_LENGTH } from '@/constants/limits';
import { CORE_WORDS } from '@/data/core-words';
import { type IndexedPicture, PICTURE_LIBRARY } from '@/data/picture-library';

import { foldText } from './text';
import { relatedForms } from './word-forms';

export interface LibraryPicture {
  id: string;
  name: string;
}

/** One way of matching a typed word. Its text starts with a space, and ends with one unless it is a prefix. */
interface Pattern {
  text: string;
  weight: number;
}

const POINTS = { alias: 100, wholeName: 95, endOfName: 70, inName: 60, tag: 25 };
const MATCH_WEIGHT = { exact: 1, relatedForm: 0.9, prefix: 0.4 };
// Small enough that a tag of a content word beats an alias of a core word.
const WORD_WEIGHT = { content: 1, setting: 0.5, core: 0.1, filler: 0.02 };

const FILLER_WORDS: ReadonlySet<string> = new Set(
  (
    'a am an and are as at be but by for from had has have he her him his i in is it me my of on or our she so ' +
    'the their them they this to too us very was we were will with you your'
  ).split(' '),
);
// In "We saw a big lion today", the lion is the thing to picture.
const SETTING_WORDS: ReadonlySet<string> = new Set(
  (
    'ate big bought drank eat gave got little love made one play rode saw see small today watch yesterday ' +
    'two three four five six seven eight nine ten red yellow green blue purple brown black white'
  ).split(' '),
);
const WORD = /[\p{L}\p{N}]+(?:'\p{L}+)?/gu;
const POSSESSIVE_OR_SHORT_VERB = /'(s|m|d|re|ll|ve)$/;

function wordWeight(word: string): number {
  if (FILLER_WORDS.has(word)) return WORD_WEIGHT.filler;
  if (SETTING_WORDS.has(word)) return WORD_WEIGHT.setting;
  return CORE_WORDS.has(word) || word.endsWith("n't") ? WORD_WEIGHT.core : WORD_WEIGHT.content;
}

function patternsFor(word: string, isBeingTyped: boolean): Pattern[] {
  const weight = wordWeight(word);
  const forms = FILLER_WORDS.has(word) ? [] : relatedForms(word);
  return [
    { text: ` ${word} `, weight: weight * MATCH_WEIGHT.exact },
    ...forms.map((form) => ({
      text: ` ${form} `,
      // "wanted" is as much a core word as "want".
      weight: Math.min(weight, wordWeight(form)) * MATCH_WEIGHT.relatedForm,
    })),
    ...(isBeingTyped ? [{ text: ` ${word}`, weight: weight * MATCH_WEIGHT.prefix }] : []),
  ];
}

function pointsFor({ aliasWords, nameWords, allWords }: IndexedPicture, text: string): number {
  if (!allWords.includes(text)) return 0;
  if (aliasWords.includes(text)) return POINTS.alias;
  const position = nameWords.indexOf(text);
  if (position < 0) return POINTS.tag;
  // The last word of a name says what the thing is: a "guide dog" is a dog.
  const isLastWord = nameWords.indexOf(' ', position + 1) === nameWords.length - 1;
  if (isLastWord && position === 0) return POINTS.wholeName;
  const shortNameBonus = 1 / nameWords.length;
  return (isLastWord ? POINTS.endOfName : POINTS.inName) + shortNameBonus;
}

/** Each typed word adds its best match. */
function scorePicture(picture: IndexedPicture, patternsByWord: Pattern[][]): number {
  let score = 0;
  for (const patterns of patternsByWord) {
    let best = 0;
    for (const { text, weight } of patterns) best = Math.max(best, pointsFor(picture, text) * weight);
    score += best;
  }
  return score;
}

const toLibraryPicture = ({ id, name }: IndexedPicture): LibraryPicture => ({ id, name });

/** Pictures for a word or a whole label, best first. An empty query gives all of them in browsing order. */
export function searchPictures(query: string): LibraryPicture[] {
  const folded = foldText(query.slice(0, MAX_SPOKEN_LENGTH));
  if (folded === '') return PICTURE_LIBRARY.map(toLibraryPicture);

  const words = (folded.match(WORD) ?? []).map((word) => word.replace(POSSESSIVE_OR_SHORT_VERB, ''));
  const wordBeingTyped = /[\p{L}\p{M}\p{N}]$/u.test(query.slice(-2)) ? words[words.length - 1] : undefined;
  const patternsByWord = [...new Set(words)].map((word) => patternsFor(word, word === wordBeingTyped));
  // One pass drops most pictures before scoring. Words hold only letters, digits and apostrophes: no escaping.
  const anyPattern = new RegExp(
    patternsByWord.flatMap((patterns) => patterns.map(({ text }) => text)).join('|'),
  );
  return PICTURE_LIBRARY.filter((picture) => anyPattern.test(picture.allWords))
    .map((picture) => ({ picture, score: scorePicture(picture, patternsByWord) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ picture }) => toLibraryPicture(picture));
}
