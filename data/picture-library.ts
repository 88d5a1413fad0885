import { PICTURE_ALIASES } from './picture-aliases';
import rows from './picture-index.json';

/** The word fields hold folded words with a space on either side, so that `includes` can match whole words. */
export interface IndexedPicture {
  id: string;
  name: string;
  aliasWords: string;
  nameWords: string;
  allWords: string;
}

/** Every bundled picture, in browsing order. */
export const PICTURE_LIBRARY: readonly IndexedPicture[] = rows.map((row) => {
  const [id = '', name = '', nameWords = '', tagWords = ''] = row.split('|');
  const aliasWords = PICTURE_ALIASES[id] ?? '';
  return {
    id,
    name,
    aliasWords: ` ${aliasWords} `,
    nameWords: ` ${nameWords} `,
    allWords: ` ${aliasWords} ${nameWords} ${tagWords} `,
  };
});
