import wordList from '@/data/word-list.json';

/** The word list read the slow, obvious way, to check the fast search against. */
export const WORD_ENTRIES = wordList.words
  .split(',')
  .slice(0, -1)
  .map((entry) => {
    const [word = '', place = ''] = entry.split(/[ !]/);
    return { word, key: word.toLowerCase(), place: parseInt(place, 36), blocked: entry.includes('!') };
  });
