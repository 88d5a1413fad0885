/** An apostrophe or a hyphen belongs to a word only between letters, so quotation marks and dashes stay out. */
export const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’ʼ‐‑-][\p{L}\p{M}\p{N}]+)*/gu;
const APOSTROPHE_OR_HYPHEN = /^['‘’ʼ‐‑-]$/;
/** How far from the cursor to look, so that the length of the text costs nothing. */
const REACH = 100;
const SPACE_OR_CLOSING_PUNCTUATION = /^(?![([{“¿¡])[\s\p{P}]/u;

/** Where the word that the cursor touches starts and ends. Both are the cursor if it touches none. */
function wordBounds(text: string, cursor: number): { start: number; end: number } {
  const position = Math.max(0, Math.min(cursor, text.length));
  const from = Math.max(0, position - REACH);
  for (const { 0: word, index } of text.slice(from, position + REACH).matchAll(WORD)) {
    const start = from + index;
    if (start > position) break;
    const end = start + word.length;
    if (position <= end) return { start, end };
    const isUnfinished = position === end + 1 && APOSTROPHE_OR_HYPHEN.test(text.charAt(end));
    if (isUnfinished) return { start, end: position };
  }
  return { start: position, end: position };
}

/** The part of the word that lies before the cursor. */
export function wordAtCursor(text: string, cursor: number): string {
  return text.slice(wordBounds(text, cursor).start, Math.max(0, cursor));
}

/** Replaces the whole word at the cursor, and leaves the cursor ready for the next word. */
export function completeWord(text: string, cursor: number, word: string): { text: string; cursor: number } {
  const { start, end } = wordBounds(text, cursor);
  const before = text.slice(0, start) + word;
  const rest = text.slice(end);
  const after = SPACE_OR_CLOSING_PUNCTUATION.test(rest) ? rest : ` ${rest}`;
  return { text: before + after, cursor: before.length + (after.startsWith(' ') ? 1 : 0) };
}
