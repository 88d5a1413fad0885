import { useEffect, useState } from 'react';

import type { AudioAsset } from '@/types/story';

import { useApp } from './use-app';
import { useAsync } from './use-async';

/** Lets an editor hear a recording. The sound ends with the component, so it never outlasts its form. */
export function usePlayback(audio: AudioAsset | null) {
  const { voice, media } = useApp();
  const [isPlaying, setPlaying] = useState(false);
  const file = useAsync(audio?.localUri, async (name) => name && media.locate(name));
  useEffect(() => {
    if (!isPlaying || !audio) return;
    let hasEnded = false;
    void voice.say({ text: '', audio }).then(() => {
      hasEnded = true;
      setPlaying(false);
    });
    return () => {
      if (!hasEnded) voice.stop();
    };
  }, [voice, audio, isPlaying]);
  return { isPlaying, setPlaying, isMissing: file.status === 'ready' && file.value === null };
}
