export interface WordStat {
  word: string;
  count: number;
  lastUsed: string;
}

/** Keyed by `wordKey(word)`. */
export type WordStats = Readonly<Record<string, WordStat>>;
