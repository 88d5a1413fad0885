import { DECODING_RATE } from '@/constants/exchange';
import { encodeWav } from '@/rules/exchange/wav';
import { countTo } from '@/rules/numbers';
import type { FileTools } from '@/services/interfaces/exchange';

let decoder: OfflineAudioContext | undefined;

/** Empties the buffer that it is given. */
const decode = (sound: ArrayBuffer) =>
  (decoder ??= new OfflineAudioContext(1, 1, DECODING_RATE)).decodeAudioData(sound);

/** For the page's own addresses alone. */
async function contentAt(uri: string) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error('A file of the app could not be read.');
  return response.arrayBuffer();
}

export const mediaTools: Pick<FileTools, 'temporary' | 'libraryPicture' | 'soundLength' | 'toWav'> = {
  // Safari plays no sound whose type is missing.
  temporary: async (bytes, _extension, type) => URL.createObjectURL(new Blob([bytes], { type })),

  async libraryPicture(pictureId) {
    const bundled = (await import('@/data/picture-files')).pictureFile(pictureId);
    const uri = typeof bundled === 'object' ? bundled.uri : bundled;
    // Offline, a picture that was never drawn may not have been kept yet.
    const content = typeof uri === 'string' ? await contentAt(uri).catch(() => null) : null;
    return content && new Uint8Array(content);
  },

  soundLength: (uri) =>
    contentAt(uri)
      .then(decode)
      .then(
        ({ duration }) => Math.ceil(duration * 1000),
        () => null,
      ),

  async toWav(bytes) {
    const sound = await decode(bytes.slice().buffer);
    return encodeWav(countTo(sound.numberOfChannels).map((channel) => sound.getChannelData(channel)));
  },
};
