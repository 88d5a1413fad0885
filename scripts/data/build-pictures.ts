import { rmSync } from 'node:fs';
import sharp from 'sharp';

import { foldText } from '../../rules/words/text';
import { drawnPictures } from './drawn-pictures';
import { openMojiPictures, type Picture } from './openmoji';
import { projectPath, writeProjectFile, writeProjectJson } from './project-files';

const SIZE = 512;
const FOLDER = 'assets/pictures';

async function convert({ id, svg }: Picture): Promise<void> {
  // Flat art is both smaller and sharper as a short palette stored losslessly than as lossy WebP.
  const flattened = await sharp(Buffer.from(svg), { density: SIZE })
    .resize(SIZE, SIZE)
    .png({ palette: true, colours: 128, dither: 0, effort: 4, compressionLevel: 0 })
    .toBuffer();
  writeProjectFile(`${FOLDER}/${id}.webp`, await sharp(flattened).webp({ lossless: true }).toBuffer());
}

function searchWords(text: string): string[] {
  const withoutPossessives = foldText(text).replace(/'s\b/g, '');
  return [...new Set(withoutPossessives.match(/[a-z0-9]+/g))];
}

/** The row that data/picture-library.ts reads. Words are folded here, so that the app need not. */
function indexRow({ id, name, tags }: Picture): string {
  const nameWords = searchWords(name);
  const tagWords = searchWords(tags).filter((word) => !nameWords.includes(word));
  return [id, name, nameWords.join(' '), tagWords.join(' ')].join('|');
}

const pictures = [...drawnPictures(), ...openMojiPictures()];
writeProjectJson('data/picture-index.json', pictures.map(indexRow));
rmSync(projectPath(FOLDER), { recursive: true, force: true });
await Promise.all(pictures.map(convert));
console.log(`${pictures.length} pictures`);
