import { loadFileSystem } from '@/services/device/media/file-system';

export async function pickPhotoFiles(several: boolean): Promise<string[]> {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  // The system's picker needs no permission, and at full quality hands over the file undecoded.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    allowsMultipleSelection: several,
    orderedSelection: several,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

export async function readFirstBytes(uri: string, length: number): Promise<Uint8Array> {
  const { File } = await loadFileSystem();
  const handle = new File(uri).open();
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
