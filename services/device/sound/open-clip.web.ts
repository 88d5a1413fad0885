import type { Clip } from './recording-player';

// expo-audio's web player drops the promise of `play()`, so a refusal would go unnoticed and unhandled.
export function openClip(uri: string): Clip {
  const audio = new Audio(uri);
  return {
    play(volume, events) {
      const fail = () => events.ended('failed');
      audio.volume = volume;
      audio.onended = () => events.ended('finished');
      audio.onerror = fail;
      audio.play().then(events.started, fail);
    },

    close() {
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
