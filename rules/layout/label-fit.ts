import type { Size } from '@/types/geometry';

// Labels are fitted by arithmetic, so that a page is right in its first frame. The widths, in ems, are
// those of the widest bold system faces: a label may come out a little small, but never too large.
const WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200b-\u200f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[ ijl.,:;!'’|]/, 0.33],
  [/[frtI()-]/, 0.46],
  [/[mwMW@%…—æœÆŒжшщмюфыЖШЩМЮФЫ]/, 1.04],
  [/[a-z0-9ß-ÿ?]/, 0.64],
  [/[\u0021-\u08ff]/, 0.78],
  [/[\u0900-\u0b7f]|[\u0e00-\u0eff]|[\u1e00-\u206f]/, 0.82],
  [/[\u2e80-\ud7ff]|[\uff00-\uffef]/, 1.04],
];
const WIDEST = 1.3;

// A line may break after a space or a hyphen, and around a character of a script without spaces.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u2e80-\\u9fff\\u{1f000}-\\u{1faff}';
const UNBREAKABLE = new RegExp(`(?:[${UNSPACED}][、。！？」]*|[^\\s${UNSPACED}-]+-*|-+)\\s*|\\s+`, 'gu');
const TALL_SCRIPT = /[\u0600-\u1dff]/;

export interface LabelFit {
  fontSize: number;
  lineHeight: number;
  lines: number;
  /** The width to wrap at, narrowed so that the lines come out about equally long. */
  width: number;
  /** False when even the smallest size overflows, as in a thumbnail. */
  whole: boolean;
}

const knownWidths = new Map<string, number>();

function widthOf(text: string): number {
  let total = 0;
  for (const character of text) {
    const width = knownWidths.get(character) ?? WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;
    knownWidths.set(character, width);
    total += width;
  }
  return total;
}

interface Word {
  width: number;
  withSpace: number;
}

function countLines(paragraphs: Word[][], lineWidth: number): number {
  let lines = 0;
  for (const words of paragraphs) {
    let used = 0;
    lines += 1;
    for (const { width, withSpace } of words) {
      if (used > 0 && used + width > lineWidth) [lines, used] = [lines + 1, 0];
      // A word wider than the line is broken, and each of its lines wastes up to a letter.
      if (width > lineWidth)
        [lines, used] = [lines + Math.ceil(width / Math.max(lineWidth - 1, 1)) - 1, lineWidth];
      else used += withSpace;
    }
  }
  return lines;
}

/** The narrowest line, with a little slack, that needs no more lines than the full one. */
function evenWidth(paragraphs: Word[][], fullWidth: number, widestWord: number): number {
  const lines = countLines(paragraphs, fullWidth);
  let width = fullWidth;
  while (lines > 1 && width * 0.92 > widestWord && countLines(paragraphs, width * 0.92) === lines)
    width *= 0.96;
  return width;
}

/** The largest size, between `smallest` and `largest`, at which a label fits with its words whole. */
export function fitLabel(label: string, box: Size, smallest: number, largest: number): LabelFit {
  const paragraphs = label.split('\n').map((line) =>
    (line.match(UNBREAKABLE) ?? []).map((word) => ({
      width: widthOf(word.trimEnd()),
      withSpace: widthOf(word),
    })),
  );
  const leading = TALL_SCRIPT.test(label) ? 1.5 : 1.25;
  const widestWord = Math.max(0, ...paragraphs.flat().map(({ width }) => width));
  const unbroken = Math.floor(box.width / widestWord);

  // Breaking a word is the last resort, for one that is too wide even at the smallest size.
  let fontSize = Math.max(
    smallest,
    Math.floor(unbroken >= smallest ? Math.min(largest, unbroken) : largest / 2),
  );
  for (;;) {
    const lineHeight = Math.ceil(fontSize * leading);
    const lines = countLines(paragraphs, box.width / fontSize);
    const room = Math.floor(box.height / lineHeight);
    if (lines <= room) {
      const width = Math.min(
        box.width,
        Math.ceil(evenWidth(paragraphs, box.width / fontSize, widestWord) * fontSize),
      );
      return { fontSize, lineHeight, lines, width, whole: true };
    }
    if (fontSize <= smallest)
      return { fontSize, lineHeight, lines: Math.max(room, 1), width: box.width, whole: false };
    fontSize = Math.max(smallest, Math.floor(fontSize * 0.94));
  }
}
