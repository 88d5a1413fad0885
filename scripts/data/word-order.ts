import { foldText } from '../../rules/words/text';
import { readPackageFile } from './project-files';
import type { Spelling } from './scowl';
import { ESTIMATED_PLACES, SOUND_CAPTIONS } from './word-corrections';

// Subtitles are full of stray syllables, some of which happen to spell an obscure word.
const isLikelySyllable = ({ word, level }: Spelling) => word.length <= 3 && level >= 70;

function frequencyPlaces(spellings: ReadonlyMap<string, Spelling>): Map<string, number> {
  const commonWords: string[] = JSON.parse(readPackageFile('@zxcvbn-ts/language-en/src/commonWords.json'));
  const places = new Map<string, number>();
  commonWords.map(foldText).forEach((key, place) => {
    const spelling = spellings.get(key);
    if (spelling && !isLikelySyllable(spelling) && !places.has(key)) places.set(key, place);
    // "didn" stands for "didn't", and so on. ESTIMATED_PLACES corrects the stems that are words too.
    if (spellings.has(`${key}'t`)) places.set(`${key}'t`, place);
  });
  for (const [word, place] of Object.entries(ESTIMATED_PLACES)) places.set(foldText(word), place - 0.5);
  for (const word of SOUND_CAPTIONS) places.delete(word);
  return places;
}

/** Every spelling, commonest first: by frequency where it is known, then by SCOWL level and length. */
export function orderByCommonness(spellings: ReadonlyMap<string, Spelling>): string[] {
  const places = frequencyPlaces(spellings);
  return [...spellings]
    .map(([key, { word, level }]) => ({
      key,
      word,
      level,
      place: places.get(key) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort(
      (a, b) =>
        a.place - b.place || a.level - b.level || a.key.length - b.key.length || (a.key < b.key ? -1 : 1),
    )
    .map(({ word }) => word);
}
