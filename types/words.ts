export interface WordStat {
  word: string;
  count: number;
  lastUsed: string;
}

/** Keyed by `foldText(word)`. */
export type WordStats = Readonly<Record<string, WordStat>>;
