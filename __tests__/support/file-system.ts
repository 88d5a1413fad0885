import { Paths } from 'expo-file-system';

/** Under Jest, expo-file-system works on Expo's own stand-in, which keeps its files in memory. */
export function emptyFileSystem() {
  for (const folder of [Paths.cache, Paths.document]) for (const entry of folder.list()) entry.delete();
}
