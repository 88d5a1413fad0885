import { buf } from 'crc-32';

// CRC-32's polynomial divides x^300 + x^155 + x^117 + x^89 + 1. So a word can be XORed into four later words and
// then dropped, and the checksum stays the same. Folding away all but the last 300 words is quicker than looking
// each byte up in a table.
const SPAN = 300;
const TERMS = [0, 89, 117, 155] as const;

const WORD = Int32Array.BYTES_PER_ELEMENT;
const PART_BYTES = 16 * 1024;

/** `words` holds the last `SPAN` words that were folded, and then those to fold. */
function foldingOf(words: Int32Array) {
  const second = words.subarray(TERMS[1]);
  const third = words.subarray(TERMS[2]);
  const fourth = words.subarray(TERMS[3]);
  const part = words.subarray(SPAN);
  return (count: number) => {
    // V8 is quick only on arrays that it knows to be constant, and Hermes only on local names and without `?? 0`.
    const into = part,
      a = words,
      b = second,
      c = third,
      d = fourth;
    for (let at = 0; at < count; at++) into[at]! ^= a[at]! ^ b[at]! ^ c[at]! ^ d[at]!;
    words.set(words.subarray(count, count + SPAN));
  };
}

const words = new Int32Array(SPAN + PART_BYTES / WORD);
const partBytes = new Uint8Array(words.buffer, SPAN * WORD);
const fold = foldingOf(words);

/** The CRC-32 that a zip holds for each entry. */
export function checksum(bytes: Uint8Array): number {
  const foldedLength = WORD * (Math.floor(bytes.length / WORD) - SPAN);
  if (foldedLength <= 0) return buf(bytes) >>> 0;

  // A CRC-32 starts by inverting the first word.
  words.fill(0, 0, SPAN)[0] = ~0;
  for (let at = 0; at < foldedLength; at += PART_BYTES) {
    const part = bytes.subarray(at, Math.min(at + PART_BYTES, foldedLength));
    partBytes.set(part);
    fold(part.length / WORD);
  }

  // The words that remain take what was folded into them, and give nothing to each other.
  const rest = bytes.subarray(foldedLength);
  partBytes.set(rest);
  for (const term of TERMS) for (let at = term; at < SPAN; at++) words[SPAN + at - term]! ^= words[at]!;
  return buf(partBytes.subarray(0, rest.length), ~0) >>> 0;
}
