// Model-labelled corrections to the spelling and frequency sources.

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** The only words of one or two letters taken. The rest are letters, chemical symbols and syllables. */
export const SHORT_WORDS = wordSet(`
  I a ad ah am an as at aw ax be by do Dr eh ex go ha he hi if in is it ma me Mr Ms my no of oh OK on or ow ox
  pa pi so to TV uh um up us we yo`);

/** Every other word that ends in 's is a possessive. */
export const CONTRACTIONS_WITH_S = wordSet(
  `he's here's how's it's let's she's that's there's what's when's where's who's`,
);

export const FRAGMENTS = wordSet(`
  ain aren couldn didn doesn hadn hasn isn mustn needn shouldn wasn weren wouldn
  comin doin goin nothin somethin talkin gettin lookin ing mon pos`);

/** Where SCOWL's levels pick the less useful case, or list the word only as an abbreviation. */
export const PREFERRED_SPELLINGS = wordSet(`
  August China DVD Mrs USA hmm shh constable geez mister teddy highness jeez mommy daddy grandma grandpa granny nana papa mama`);

/**
 * Places in the frequency order, counted from 0. The source splits contractions at the apostrophe and drops
 * one-letter words, so these are estimates from the places of their parts.
 */
export const ESTIMATED_PLACES: Record<string, number> = {
  I: 0,
  a: 3,
  "I'm": 15,
  "it's": 18,
  "that's": 38,
  "you're": 42,
  "I'll": 66,
  "can't": 70,
  "he's": 80,
  "what's": 92,
  "we're": 100,
  "I've": 105,
  "let's": 112,
  "there's": 120,
  "she's": 140,
  "they're": 165,
  "we'll": 190,
  "I'd": 200,
  "you've": 210,
  "you'll": 240,
  "we've": 280,
  "you'd": 370,
  "who's": 390,
  "where's": 400,
  "here's": 520,
  "he'll": 560,
  "they'll": 640,
  "how's": 700,
  "it'll": 720,
  "they've": 740,
  "he'd": 780,
  "we'd": 800,
  "ma'am": 621,
  "she'll": 900,
  "she'd": 1200,
  "they'd": 1300,
  "would've": 1400,
  "should've": 1500,
  "could've": 1600,
  "that'll": 1700,
  "must've": 1900,
  "o'clock": 2043,
  "when's": 2600,
  Mr: 190,
  Mrs: 480,
  Dr: 400,
  // Their own places are those of "won't", "don't" and "haven't".
  won: 750,
  don: 6000,
  haven: 7000,
};

/** Common in subtitles only because they caption sounds, so they are ordered with the rare words. */
export const SOUND_CAPTIONS = wordSet(`
  beeping beeps chattering chuckles chuckling exhales gasping gasps groaning groans grunting grunts indistinct
  indistinctly inhales narrator panting scoffs screeching sighs sniffles sobbing stammers subtitles whirring`);
