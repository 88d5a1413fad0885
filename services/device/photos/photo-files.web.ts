// In a browser expo-image-picker refuses the whole choice if one file's name does not say that it is a picture.
export async function pickPhotoFiles(several: boolean): Promise<string[]> {
  const { getDocumentAsync } = await import('expo-document-picker');
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: several, base64: false });
  return assets?.map(({ uri }) => uri) ?? [];
}

export async function readFirstBytes(uri: string, length: number): Promise<Uint8Array> {
  const file = await (await fetch(uri)).blob();
  return new Uint8Array(await file.slice(0, length).arrayBuffer());
}
