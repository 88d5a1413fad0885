const SHORTEST_STEM = 3;
// "car" would double its last letter, so "caring" can only come from "care".
const DOUBLES_LAST_LETTER = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function nounForms(word: string): string[] {
  if (!/[^s]s$/.test(word)) return [`${word}s`];
  return [
    word.slice(0, -1),
    word.replace(/(s|x|z|ch|sh|o)es$/, '$1'),
    word.replace(/ies$/, 'y'),
    word.replace(/ves$/, 'f'),
    word.replace(/ives$/, 'ife'),
  ];
}

function verbForms(word: string): string[] {
  const stem = word.replace(/(ing|ed)$/, '');
  if (stem === word || !/[aeiouy]/.test(stem)) return [];
  if (DOUBLES_LAST_LETTER.test(stem)) return [`${stem}e`];
  return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')];
}

/** Guesses at other forms of a lower-case English word. Wrong guesses are mostly not words, and match nothing. */
export function relatedForms(word: string): string[] {
  if (word.length < SHORTEST_STEM) return [];
  const forms = new Set([...nounForms(word), ...verbForms(word)]);
  return [...forms].filter((form) => form !== word && form.length >= SHORTEST_STEM);
}
