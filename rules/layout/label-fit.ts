import { LABEL } from '@/constants/theme';
import { clamp } from '@/rules/numbers';
import { markCoreWords } from '@/rules/words/core-words';
import type { Size } from '@/types/geometry';

import { shorten, widthOf } from './text-width';

// A line may break after a space or a hyphen, and around a character of a script without spaces.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u2e80-\\u9fff\\u{1f000}-\\u{1faff}';
const UNBREAKABLE = new RegExp(`(?:[${UNSPACED}][、。！？」]*|[^\\s${UNSPACED}-]+-*|-+)\\s*|\\s+`, 'gu');
const TALL_SCRIPT = /[\u0600-\u1dff]/;
/** In a box narrower than this, the pieces of a broken word could not be read. */
const NARROW_BOX = 110;

export interface LabelFit {
  /** As it is drawn: in a narrow box, a word that is too long ends in an ellipsis. */
  text: string;
  fontSize: number;
  lineHeight: number;
  lines: number;
  /** The width that it takes, narrowed so that the lines come out about equally long. */
  width: number;
  /** Below 1, its letters are drawn narrower to keep a long word on one line. */
  squeeze: number;
  /** False when even the smallest size needs more lines than there is room for, as in a thumbnail. */
  whole: boolean;
  /** False when a word had to be shortened or broken. */
  wordsWhole: boolean;
}

interface Word {
  width: number;
  withSpace: number;
}

export interface MeasuredLabel {
  text: string;
  isBold(word: string): boolean;
  paragraphs: Word[][];
  widestWord: number;
  leading: number;
}

const hasCoreWord = (text: string) => markCoreWords(text).some(({ isCore }) => isCore);

/** On a card only the core words are bold. */
export function measureLabel(text: string, isBold = hasCoreWord): MeasuredLabel {
  const paragraphs = text.split('\n').map((line) =>
    (line.match(UNBREAKABLE) ?? []).map((word) => {
      const bold = isBold(word);
      return { width: widthOf(word.trimEnd(), bold), withSpace: widthOf(word, bold) };
    }),
  );
  const widestWord = Math.max(0, ...paragraphs.flat().map(({ width }) => width));
  return { text, isBold, paragraphs, widestWord, leading: TALL_SCRIPT.test(text) ? 1.5 : 1.25 };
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
function evenWidth({ paragraphs, widestWord }: MeasuredLabel, fullWidth: number, lines: number): number {
  let width = fullWidth;
  while (lines > 1 && width * 0.92 > widestWord && countLines(paragraphs, width * 0.92) === lines)
    width *= 0.96;
  return width;
}

/** Steps the size down from `startSize` until the lines fit. */
function wrap(label: MeasuredLabel, box: Size, startSize: number, squeeze: number) {
  const { text, paragraphs, leading } = label;
  let fontSize = Math.max(LABEL.smallest, Math.floor(startSize));
  for (;;) {
    const lineHeight = Math.ceil(fontSize * leading);
    const em = fontSize * squeeze;
    const lines = countLines(paragraphs, box.width / em);
    const room = Math.floor(box.height / lineHeight);
    const type = { text, fontSize, lineHeight, squeeze };
    if (lines <= room) {
      const width = Math.min(box.width, Math.ceil(evenWidth(label, box.width / em, lines) * em));
      return { ...type, lines, width, whole: true };
    }
    if (fontSize === LABEL.smallest)
      return { ...type, lines: Math.max(room, 1), width: box.width, whole: false };
    fontSize = Math.max(LABEL.smallest, Math.floor(fontSize * 0.94));
  }
}

/**
 * The largest size, up to `largest`, at which a label fits with its words whole. A word that is too wide
 * even at the smallest size is squeezed, and only if that is not enough is it shortened or broken.
 */
export function fitLabel(label: MeasuredLabel, box: Size, largest: number): LabelFit {
  const unbrokenSize = box.width / (label.widestWord || 1);
  const squeeze = clamp(Math.floor((100 * unbrokenSize) / LABEL.smallest) / 100, 0, 1);
  if (squeeze >= LABEL.narrowest)
    return { ...wrap(label, box, Math.min(largest, unbrokenSize), squeeze), wordsWhole: true };
  if (box.width >= NARROW_BOX) return { ...wrap(label, box, largest / 2, 1), wordsWhole: false };

  const lineWidth = box.width / (LABEL.smallest * LABEL.narrowest);
  const shortened = label.text.replace(UNBREAKABLE, (piece) => {
    const word = shorten(piece.trimEnd(), lineWidth, label.isBold(piece));
    return piece.startsWith(word) ? piece : `${word} `;
  });
  return {
    ...wrap(measureLabel(shortened.trimEnd(), label.isBold), box, LABEL.smallest, LABEL.narrowest),
    wordsWhole: false,
  };
}

export const labelSize = ({ width, lines, lineHeight }: LabelFit): Size => ({
  width,
  height: lines * lineHeight,
});

/** One bold line at a given size, squeezed if it is too long. */
export function fitLine(text: string, { width, height }: Size, fontSize: number): LabelFit {
  const needed = width / (widthOf(text.trim(), true) * fontSize);
  const whole = needed >= LABEL.narrowest;
  const squeeze = clamp(needed, LABEL.narrowest, 1);
  return { text, fontSize, lineHeight: height, lines: 1, width, squeeze, whole, wordsWhole: whole };
}
