const APOSTROPHES = /[‘’‛ʼ`´′]/g;
const DOUBLE_QUOTES = /[“”„″]/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and characters that draw nothing.
const MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u00ad\u200b\u200e\u200f]|\ufe0f/g;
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
  return text
    .replace(APOSTROPHES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which typed text is stored. Text that would draw nothing becomes empty. */
export function tidyText(text: string): string {
  return foldText(text) === '' ? '' : text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, so that a plain emoji is one character rather than two. */
export function textLength(text: string): number {
  return [...tidyText(text)].length;
}
