import { isTooSoonFor } from '../../data/mature-words';
import { foldText } from '../../rules/words/text';
import { isBlocked } from './blocked-words';
import { writeProjectJson } from './project-files';
import { readSpellings } from './scowl';
import { orderByCommonness } from './word-order';

// rules/words/word-lookup.ts describes the format written here.
const WORD_COUNT = 150_000;
const SHORTLIST_LENGTH = 5;
/** A prefix with more matches than this gets a shortlist, so the app never reads further. */
const LONGEST_SCAN = 100;

const entries = orderByCommonness(readSpellings())
  .slice(0, WORD_COUNT)
  .map((word, place) => {
    const key = foldText(word);
    return { word, key, place, blocked: isBlocked(key), plain: word.normalize('NFD').replace(/\p{M}/gu, '') };
  });
if (entries.length !== WORD_COUNT) throw new Error(`The sources give only ${entries.length} words.`);

function shortlists(): Record<string, string> {
  const matches = new Map<string, typeof entries>();
  for (const entry of entries) {
    for (let length = 1; length <= entry.key.length; length++) {
      const prefix = entry.key.slice(0, length);
      const group = matches.get(prefix) ?? [];
      group.push(entry);
      matches.set(prefix, group);
    }
  }
  const crowded = [...matches].filter(([, group]) => group.length > LONGEST_SCAN);
  return Object.fromEntries(
    crowded.map(([prefix, group]) => {
      const commonest = group
        .filter(({ key, blocked }) => !blocked && !isTooSoonFor(key, prefix))
        .slice(0, SHORTLIST_LENGTH);
      return [prefix, commonest.map((entry) => entry.key).join(' ')];
    }),
  );
}

const sorted = entries.toSorted((a, b) => (a.key < b.key ? -1 : 1));
const misfit = sorted.find(({ key, plain }) => plain.toLowerCase() !== key);
if (misfit) throw new Error(`"${misfit.word}" has a letter that is more than an accented ASCII one.`);

writeProjectJson('data/word-list.json', {
  count: entries.length,
  words: sorted
    .map(({ plain, blocked, place }) => `${plain}${blocked ? '!' : ' '}${place.toString(36)},`)
    .join(''),
  accented: Object.fromEntries(
    sorted.filter(({ word, plain }) => word !== plain).map(({ key, word }) => [key, word]),
  ),
  shortlists: shortlists(),
});
console.log(`${entries.length} words, ${entries.filter((entry) => entry.blocked).length} blocked`);
