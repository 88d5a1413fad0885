// About twice what ordinary speech takes.
const MARGIN_MS = 2000;
const MS_PER_LETTER = 130;

/** How many letters it takes to say a character: a digit may be "seven hundred", and a capital is spelled. */
const SPOKEN_LENGTHS: [RegExp, number][] = [
  // Plain English comes first: a Unicode class takes milliseconds to prepare, just as the first story opens.
  [/[a-z ']/, 1],
  [/[A-Z.,!?]/, 4],
  [/\d/, 12],
  [/[\p{Ll}\p{M}\s'’]/u, 1],
  [/[\p{L}.,;:!?"“”-]/u, 4],
  [/\p{N}/u, 12],
];
/** A sign or an emoji is read out by its name. */
const SYMBOL_LENGTH = 20;

const spokenLength = (character: string) =>
  SPOKEN_LENGTHS.find(([kind]) => kind.test(character))?.[1] ?? SYMBOL_LENGTH;

/** The longest that a voice could need for `text`. */
export function longestSpeakingTime(text: string, rate: number): number {
  const letters = [...text].reduce((sum, character) => sum + spokenLength(character), 0);
  return MARGIN_MS + (letters * MS_PER_LETTER) / rate;
}
