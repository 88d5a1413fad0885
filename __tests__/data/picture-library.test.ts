import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { CORE_WORDS } from '@/data/core-words';
import { PICTURE_ALIASES } from '@/data/picture-aliases';
import { PICTURE_LIBRARY } from '@/data/picture-library';
import { searchPictures } from '@/rules/words/picture-search';

const IDS = PICTURE_LIBRARY.map(({ id }) => id);

describe('the picture library', () => {
  it('has one file for every indexed picture, and no others', () => {
    const files = readdirSync(join(__dirname, '../../assets/pictures'));
    expect(files.sort()).toEqual(IDS.map((id) => `${id}.webp`).sort());
  });

  it('uses only characters that Android keeps in a drawable name', () => {
    expect(IDS.filter((id) => !/^[a-z0-9_]+$/.test(id))).toEqual([]);
  });

  it.each([...CORE_WORDS])('finds a picture drawn or chosen for the core word "%s" first', (word) => {
    const id = searchPictures(word)[0]?.id ?? '';
    expect([id.replace('word_', ''), ...(PICTURE_ALIASES[id]?.split(' ') ?? [])]).toContain(word);
  });

  it('finds each alias’s own picture first', () => {
    const strays = Object.entries(PICTURE_ALIASES).flatMap(([id, words]) =>
      words.split(' ').filter((word) => searchPictures(word)[0]?.id !== id),
    );
    expect(strays).toEqual([]);
  });
});
