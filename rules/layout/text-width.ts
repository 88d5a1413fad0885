// Labels are fitted by arithmetic, so that a page is right in its first frame. The widths, in ems, are
// those of the widest bold system faces: a label may come out a little small, but never too large.
const WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200b-\u200f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[ ijl.,:;!'’]/, 0.31],
  [/[frtI()|-]/, 0.46],
  [/[csz]/, 0.56],
  [/[mwMW@%…—æœÆŒжшщмюфыЖШЩМЮФЫ]/, 1.04],
  [/[aevxy0-9]/, 0.61],
  [/[a-zß-ÿ?]/, 0.64],
  [/[\u0021-\u08ff]/, 0.78],
  [/[\u0900-\u0b7f]|[\u0e00-\u0eff]|[\u1e00-\u206f]/, 0.82],
  [/[\u2e80-\ud7ff]|[\uff00-\uffef]/, 1.04],
];
const WIDEST = 1.3;

// A flag, or a character with its accents, skin tone, tags and whatever is joined to it.
const LETTER = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.?)*/gu;

/** A text cut into what a reader sees as single characters, so that no emoji is split. */
export const lettersOf = (text: string): string[] => text.match(LETTER) ?? [];

export const initialOf = (text: string) => lettersOf(text.trimStart())[0] ?? '';

const knownWidths = new Map<string, number>();

/** In ems. */
export function widthOf(text: string): number {
  let total = 0;
  for (const character of text) {
    const width = knownWidths.get(character) ?? WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;
    knownWidths.set(character, width);
    total += width;
  }
  return total;
}

/** As much of a word as fits in `width` ems, ending in an ellipsis if that is not all of it. */
export function shorten(word: string, width: number): string {
  const letters = lettersOf(word);
  if (widthOf(word) <= width || letters.length < 2) return word;
  do letters.pop();
  while (letters.length > 1 && widthOf(`${letters.join('')}…`) > width);
  return `${letters.join('')}…`;
}
