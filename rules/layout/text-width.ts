// Labels are fitted by arithmetic, so that a page is right in its first frame. The widths, in ems, are those of
// the widest system faces, bold and then, where it differs, at a label's own weight: a label may come out a
// little small, but never too large.
const WIDTHS: [RegExp, bold: number, light?: number][] = [
  [/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200b-\u200f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[ ijl.,:;!'’]/, 0.32, 0.29],
  [/[ftI()-]/, 0.45, 0.4],
  [/r/, 0.46, 0.43],
  [/[csz]/, 0.57, 0.53],
  [/[aekvxy]/, 0.61, 0.57],
  [/w/, 0.86, 0.82],
  [/m/, 0.99, 0.96],
  [/[MW@%…—æœÆŒжшщмюфыЖШЩМЮФЫ]/, 1.04],
  [/[a-z0-9ß-ÿ?FJLTZ]/, 0.66, 0.64],
  [/[BEPSXY]/, 0.72, 0.68],
  [/[\u0021-\u08ff]/, 0.78],
  [/[\u0900-\u0b7f]|[\u0e00-\u0eff]|[\u1e00-\u206f]/, 0.82],
  [/[\u2e80-\ud7ff]|[\uff00-\uffef]/, 1.04],
];
const WIDEST = 1.3;

// A flag, or a character with its accents, skin tone, tags and whatever is joined to it.
const LETTER = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.?)*/gu;

// The engine takes milliseconds to prepare `LETTER`, which a launch with plain titles is spared.
const PLAIN = /^[ -~]*$/;

/** A text cut into what a reader sees as single characters, so that no emoji is split. */
export const lettersOf = (text: string): string[] =>
  PLAIN.test(text) ? [...text] : (text.match(LETTER) ?? []);

export const initialOf = (text: string) => lettersOf(text.trimStart())[0] ?? '';

const knownWidths = new Map<string, { bold: number; light: number }>();

function widthsOf(character: string) {
  const [, bold = WIDEST, light = bold] = WIDTHS.find(([kind]) => kind.test(character)) ?? [];
  return { bold, light };
}

/** In ems. */
export function widthOf(text: string, isBold: boolean): number {
  let total = 0;
  for (const character of text) {
    const widths = knownWidths.get(character) ?? widthsOf(character);
    knownWidths.set(character, widths);
    total += isBold ? widths.bold : widths.light;
  }
  return total;
}

/** As much of a word as fits in `width` ems, ending in an ellipsis if that is not all of it. */
export function shorten(word: string, width: number, isBold: boolean): string {
  const letters = lettersOf(word);
  if (widthOf(word, isBold) <= width || letters.length < 2) return word;
  do letters.pop();
  while (letters.length > 1 && widthOf(`${letters.join('')}…`, isBold) > width);
  return `${letters.join('')}…`;
}
