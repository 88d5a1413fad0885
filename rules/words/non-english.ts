import { ENGLISH_CLUES, FOREIGN_CLUES, LOANWORDS } from '@/data/language-clues';

import { foldText } from './text';

// Greek to Georgian, Ethiopic to Balinese, polytonic Greek, Glagolitic to Tifinagh, then the East Asian scripts.
const OTHER_SCRIPT =
  /[\u0370-\u1aaf]|[\u1b00-\u1cff\u1f00-\u1fff\u2d00-\u2dde]|[\u3041-\u3096\u30a1-\u31ff\u3400-\ud7ff\uf900-\ufaff\ufb1d-\ufdff\ufe70-\ufefc\uff66-\uffdc]/;
const INVERTED_PUNCTUATION = /[¿¡]/;
const LATIN_WORD = /[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u1e00-\u1eff]+(?:['’][a-z]+)?/gi;
const ACCENTED_LETTER = /[\u00c0-\u1eff]/;
/** Enough to tell a language by, however much was pasted. */
const SAMPLE_LENGTH = 1000;

function isForeignWord(word: string): boolean {
  const key = foldText(word);
  if (FOREIGN_CLUES.has(key)) return true;
  const mayBeName = word.charAt(0) !== word.charAt(0).toLowerCase();
  const isBorrowed = LOANWORDS.has(key) || LOANWORDS.has(key.replace(/s$/, ''));
  return ACCENTED_LETTER.test(word) && !mayBeName && !isBorrowed;
}

/** Whether an English voice is likely to misread the text. Names and borrowed words alone do not count. */
export function looksNonEnglish(text: string): boolean {
  if (OTHER_SCRIPT.test(text) || INVERTED_PUNCTUATION.test(text)) return true;
  const words = text.slice(0, SAMPLE_LENGTH).normalize('NFC').match(LATIN_WORD) ?? [];
  // Inside a sentence a capital marks a name, as in "Visit Los Angeles".
  const foreign = words.filter(
    (word, index) => isForeignWord(word) && (index === 0 || !/^[A-Z][a-z]/.test(word)),
  );
  const english = words.filter((word) => ENGLISH_CLUES.has(foldText(word)));
  return foreign.length > english.length;
}
