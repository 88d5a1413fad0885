const STARTS = [/^one/, /^tw/, /^th(?:re|ir)/, /^fo/, /^fi/, /^si/, /^se/, /^ei/, /^ni/];

/** Reads "two thousand five hundred eighty-one" as "2581", without the app's own names for numbers. */
export const digitsIn = (words: string) =>
  words
    .split(/\W+/)
    .map((word) => STARTS.findIndex((start) => start.test(word)) + 1 || '')
    .join('');
