// The stops of Arabic, Urdu, Devanagari, Armenian, Ethiopic, Burmese, Khmer, Tibetan, Chinese and Japanese.
const OTHER_STOPS = '؟۔।॥։።፧။។།。！？｡';
/** A stop and all that lies between it and the next word: quotes, brackets, emoji and spaces. */
const STOP_AND_GAP = /[.!?…‼⁉؟۔।॥։።፧။។།。！？｡][^\p{L}\p{N}]*/gu;
const NEXT_OPENING = /(?:«\s?|[“‘(¿¡（「『《])$/;
/** These go with the word after them, as does an initial. "I." is a word that ends a sentence. */
const TITLE = /^(?:dr|mr|mrs|ms|mx|prof|st|mt|sr|sra|srta|rev|fr|capt|sgt|lt|vs|e\.g|i\.e)$/i;
const INITIALS = /^(?:[A-Z]\.)*[A-HJ-Z]$/;
/** These end a sentence only before a capital. */
const ABBREVIATION =
  /^(?:etc|jr|ave|rd|approx|min|ft|lbs?|oz|jan|feb|apr|aug|sept?|oct|nov|dec|(?:[a-z]\.)+[a-z])$/i;

function endsSentence(word: string, gap: string, next: string): boolean {
  const isCapital = next !== next.toLowerCase();
  if (/^\.\s/.test(gap)) {
    if (TITLE.test(word) || INITIALS.test(word) || (/^no$/i.test(word) && /\d/.test(next))) return false;
    return isCapital || !ABBREVIATION.test(word);
  }
  // A sentence goes on after a pause or a quotation, as in: “Wow!” she said.
  const mayGoOn = /\.\.|…|["'”’»)]\s/.test(gap) && next !== next.toUpperCase();
  return !mayGoOn && !/^.[,;:]\s/.test(gap);
}

/** How much of a gap belongs to the sentence before it. Nothing, if no sentence ends there. */
function endWithin(gap: string, before: string, next: string): number {
  const closing = gap.replace(NEXT_OPENING, '');
  if (OTHER_STOPS.includes(gap.charAt(0))) return closing.length;
  const word = before.split(/[\s("“‘]/).at(-1) ?? '';
  // Without a space, a stop is part of a price, a time or an address.
  return endsSentence(word, gap, next) ? closing.replace(/\s/g, ' ').lastIndexOf(' ') + 1 : 0;
}

const LONGEST_ABBREVIATION = 12;

/** Cuts one line into its sentences. Emoji and closing quotes stay with the sentence that they follow. */
export function sentencesOf(line: string): string[] {
  const starts = [0];
  for (const { 0: gap, index } of line.matchAll(STOP_AND_GAP)) {
    const next = line.charAt(index + gap.length);
    const end = endWithin(gap, line.slice(Math.max(0, index - LONGEST_ABBREVIATION), index), next);
    if (index > 0 && end > 0 && next !== '') starts.push(index + end);
  }
  return starts.map((start, index) => line.slice(start, starts[index + 1]).trim());
}
