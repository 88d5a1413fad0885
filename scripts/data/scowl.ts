import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { foldText } from '../../rules/words/text';
import { CONTRACTIONS_WITH_S, FRAGMENTS, PREFERRED_SPELLINGS, SHORT_WORDS } from './word-corrections';

export interface Spelling {
  word: string;
  /** SCOWL's size level: 10 for the commonest words, 80 for the rarest taken. */
  level: number;
}

const FOLDER = '/usr/share/dict/scowl';
const LIST_NAME = /^(?:english|american)-(?:words|upper|contractions|proper-names)\.(\d+)$/;
const RAREST_LEVEL = 80;
const EVERYDAY_LEVEL = 35;

const isLowerCase = (word: string) => word === word.toLowerCase();

function isWholeWord({ word, level }: Spelling): boolean {
  const key = foldText(word);
  if (!/^[a-z]+('[a-z]+)*$/.test(key) || FRAGMENTS.has(key)) return false;
  if (key.endsWith("'s")) return CONTRACTIONS_WITH_S.has(word);
  if (key.length <= 2) return SHORT_WORDS.has(word);
  return /[aeiouy]/.test(key) && (level < RAREST_LEVEL || isLowerCase(word));
}

/** Lower is better: "bill" beats "Bill" as an everyday word, while "Paris" beats the obscure "paris". */
function oddness({ word, level }: Spelling): number {
  if (!isLowerCase(word)) return level;
  return level <= EVERYDAY_LEVEL ? level - 100 : level + 1;
}

/** One spelling for each word, keyed by its folded form. */
export function readSpellings(): Map<string, Spelling> {
  const spellings = new Map<string, Spelling>();
  for (const file of readdirSync(FOLDER).sort()) {
    const level = Number(LIST_NAME.exec(file)?.[1]);
    if (!(level <= RAREST_LEVEL)) continue;
    const listed = readFileSync(join(FOLDER, file), 'utf8').split('\n');
    for (const spelling of listed.map((word) => ({ word, level })).filter(isWholeWord)) {
      const key = foldText(spelling.word);
      const rival = spellings.get(key);
      if (!rival || oddness(spelling) < oddness(rival)) spellings.set(key, spelling);
    }
  }
  for (const word of [...PREFERRED_SPELLINGS, ...CONTRACTIONS_WITH_S, ...SHORT_WORDS]) {
    spellings.set(foldText(word), { word, level: EVERYDAY_LEVEL });
  }
  return spellings;
}
