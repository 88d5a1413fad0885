/** The cache folder for files on their way into the document folder or out to the share sheet. */
export const SCRATCH_FOLDER = 'Scratch';

export const loadFileSystem = () => import('expo-file-system');

export async function scratchFolder() {
  const { Directory, Paths } = await loadFileSystem();
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

export async function scratchFile(name: string) {
  const { File } = await loadFileSystem();
  return new File(await scratchFolder(), name);
}
