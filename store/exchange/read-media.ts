import { libraryPictureId } from '@/rules/story/media';
import type { Bytes } from '@/types/exchange';

import type { Needs } from './needs';

/** The bytes of photos, recordings and library pictures, by name. One that is gone or broken is absent. */
export async function readMedia({ services, tools }: Needs, names: string[]): Promise<Map<string, Bytes>> {
  const saved = names.filter((name) => libraryPictureId(name) === null);
  const bundled = names.filter((name) => libraryPictureId(name) !== null);
  const readAlone = (name: string) => services.media.read([name]).catch(() => [null]);
  const contents = await Promise.all([
    // One broken file must not keep all the others out of a backup.
    services.media.read(saved).catch(async () => (await Promise.all(saved.map(readAlone))).flat()),
    Promise.all(bundled.map((name) => tools.libraryPicture(libraryPictureId(name) ?? ''))),
  ]);
  const inOrder = contents.flat();
  return new Map([...saved, ...bundled].flatMap((name, at) => (inOrder[at] ? [[name, inOrder[at]]] : [])));
}
