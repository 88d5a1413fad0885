import { MAX_LABEL_LENGTH, MAX_PASTE_LENGTH } from '@/constants/limits';

import { listItems } from './list-items';
import { sentencesOf } from './sentences';
import { textLength, tidyText, visibleLines } from './text';

/** A keyboard that completes or corrects a word puts in no more than this at once. */
const LONGEST_TYPED_WORD = 30;

const SPACE = /[\s\u200b]/;
const CLAUSE_END = /[,;:،؛，、；：]/;
/** Scripts that are written without spaces can be cut after these. */
const UNSPACED_CLAUSE_END = /[，、；：]/;
/** Accents, joiners, skin tones and tags, which belong to the character before them. */
const JOINS_BACK = /[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d/u;

export type Splitting = { kind: 'keep' } | { kind: 'split'; labels: string[] } | { kind: 'too-long' };

/** Where the first piece of `chars` ends: near `ideal`, so that no word is left on its own, and best at a comma. */
function bestCut(chars: string[], ideal: number, limit: number): number {
  let best = { cut: limit, cost: Infinity };
  for (let cut = 1; cut <= limit; cut++) {
    const [before = '', after = ''] = [chars[cut - 1], chars[cut]];
    const isBetweenWords = SPACE.test(after) || UNSPACED_CLAUSE_END.test(before);
    if (!isBetweenWords && (JOINS_BACK.test(after) || before === '\u200d')) continue;
    const penalty = !isBetweenWords ? 2 * limit : CLAUSE_END.test(before) ? 0 : limit / 4;
    const cost = Math.abs(cut - ideal) + penalty;
    if (cost < best.cost) best = { cut, cost };
  }
  return best.cut;
}

/** Tidy pieces of at most `limit` characters. Only a word that is longer than that is cut inside. */
export function splitBetweenWords(text: string, limit = MAX_LABEL_LENGTH): string[] {
  const chars = [...tidyText(text)];
  const pieces: string[] = [];
  for (let start = 0; start < chars.length;) {
    const left = chars.length - start;
    const ahead = chars.slice(start, start + limit + 1);
    const cut = left <= limit ? left : bestCut(ahead, left / Math.ceil(left / limit), limit);
    pieces.push(...visibleLines(ahead.slice(0, cut).join('')));
    start += cut;
    while (SPACE.test(chars[start] ?? '')) start += 1;
  }
  return pieces;
}

function wasPasted(text: string, previous: string): boolean {
  const shorter = Math.min(text.length, previous.length);
  let [head, tail] = [0, 0];
  while (head < shorter && text[head] === previous[head]) head += 1;
  while (head + tail < shorter && text.at(-1 - tail) === previous.at(-1 - tail)) tail += 1;
  const added = text.slice(head, text.length - tail).trim();
  return added.length > LONGEST_TYPED_WORD || SPACE.test(added);
}

const fits = (text: string) => textLength(text) <= MAX_LABEL_LENGTH;
const hasSeveralWords = (line: string) =>
  SPACE.test(line) || UNSPACED_CLAUSE_END.test(line) || sentencesOf(line).length > 1;

/**
 * What becomes of a row whose text changes from `previous`. Each line is a label, and so is each sentence of a
 * line that is too long. Typing past the limit splits nothing, since the words would leave the cursor.
 */
export function splitText(text: string, previous = ''): Splitting {
  if (text.length > MAX_PASTE_LENGTH) return { kind: 'too-long' };
  const lines = visibleLines(text);
  const isLongPaste = !fits(text) && wasPasted(text, previous) && lines.some(hasSeveralWords);
  if (lines.length < 2 && !isLongPaste) return { kind: 'keep' };
  const labels = listItems(lines)
    .flatMap((item) => (fits(item) ? item : sentencesOf(item)))
    .flatMap((sentence) => splitBetweenWords(sentence));
  return labels.length > 0 ? { kind: 'split', labels } : { kind: 'keep' };
}
