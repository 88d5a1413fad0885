const APOSTROPHES = /[‘’‛ʼ`´′]/g;
const DOUBLE_QUOTES = /[“”„″]/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and characters that draw nothing.
const MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u00ad\u200b\u200e\u200f]|\ufe0f/g;
// Spaces, controls, joiners, direction marks, fillers, the blank Braille cell, variation selectors and tags.
const INVISIBLE =
  /[\s\0-\x1f\x7f-\x9f\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufff0-\ufffc]|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|\udb40[\udc00-\udfff]/g;
const LINE_BREAKS = /[\n\v\f\r\x85\u2028\u2029]+/;
const PLAIN_WORD = /^[\w']*$/;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** The form in which texts are compared: blind to case, accents, the kind of quote and stray spaces. */
export function foldText(text: string): string {
  if (PLAIN_WORD.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replaceAll('\u2010', '-')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The lines that would draw something, trimmed. */
export function visibleLines(text: string): string[] {
  return text
    .replaceAll('\t', ' ')
    .split(LINE_BREAKS)
    .filter((line) => line.replace(INVISIBLE, '').replace(MARKS, '') !== '')
    .map((line) => line.normalize('NFC').trim());
}

/** The form in which typed text is stored: one line, which is empty if it would draw nothing. */
export const tidyText = (text: string) => visibleLines(text).join(' ');

/** Counts code points, so that a plain emoji is one character rather than two. */
export function textLength(text: string): number {
  return [...tidyText(text)].length;
}
