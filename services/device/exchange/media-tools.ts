import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { scratchFile } from '@/services/device/media/file-system';
import { loadAudio } from '@/services/device/sound/load-audio';
import type { FileTools } from '@/services/interfaces/exchange';

const LOAD_LIMIT_MS = 2000;
let temporaryFiles = 0;

export const mediaTools: Pick<FileTools, 'temporary' | 'libraryPicture' | 'soundLength' | 'toWav'> = {
  async temporary(bytes, extension) {
    temporaryFiles += 1;
    const file = await scratchFile(`incoming-${temporaryFiles}.${extension}`);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  async libraryPicture(pictureId) {
    const bundled = (await import('@/data/picture-files')).pictureFile(pictureId);
    if (typeof bundled !== 'number') return null;
    // In an Android release a picture is a resource with no file. Only an asset made from its address copies it out.
    const { localUri } = await Asset.fromURI(Asset.fromModule(bundled).uri).downloadAsync();
    return localUri === null ? null : new File(localUri).bytes();
  },

  async soundLength(uri) {
    const player = (await loadAudio()).createAudioPlayer(uri, { keepAudioSessionActive: true });
    await new Promise<void>((resolve) => {
      setTimeout(resolve, LOAD_LIMIT_MS);
      player.addListener(
        'playbackStatusUpdate',
        ({ duration, error }) => (duration > 0 || error) && resolve(),
      );
    });
    const { duration } = player;
    player.remove();
    player.release();
    return duration > 0 && Number.isFinite(duration) ? Math.ceil(duration * 1000) : null;
  },
};
