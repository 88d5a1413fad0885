import type { AudioPlayer } from 'expo-audio';

import { loadAudio } from './load-audio';
import type { Clip } from './recording-player';
import type { SoundEvents } from './sound-channel';

/** iOS reports that playback has begun only with these periodic updates. */
const STATUS_INTERVAL_MS = 100;

export function openClip(uri: string): Clip {
  let player: AudioPlayer | undefined;
  let events: SoundEvents | undefined;
  let isClosed = false;
  let isBroken = false;

  function fail() {
    isBroken = true;
    events?.ended('failed');
  }

  const loading = loadAudio()
    .then(({ createAudioPlayer }) => {
      if (isClosed) return;
      // Were the session to end with the clip, it would cut off the speech that follows.
      player = createAudioPlayer(uri, { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS });
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) fail();
        else if (status.didJustFinish) events?.ended('finished');
        else if (status.playing && status.isLoaded) events?.started();
      });
    })
    .catch(fail);

  return {
    play(volume, listener) {
      events = listener;
      loading
        .then(() => {
          if (isBroken || !player) return fail();
          player.volume = volume;
          player.play();
        })
        .catch(fail);
    },

    close() {
      isClosed = true;
      player?.pause();
      // `remove` only takes the player off expo-audio's list; `release` frees it.
      player?.remove();
      player?.release();
      player = undefined;
    },
  };
}
