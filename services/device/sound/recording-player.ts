import { VOICE_PATIENCE } from '@/constants/voice';
import type { RecordingPlayer } from '@/services/interfaces/sound';
import type { Clock } from '@/services/interfaces/system';

import { createSoundChannel, type SoundEvents } from './sound-channel';

const END_MARGIN_MS = 2000;

/** A recording that starts loading when it is opened. It plays once, so it never needs rewinding. */
export interface Clip {
  play(volume: number, events: SoundEvents): void;
  /** Silences and unloads it. May be called more than once. */
  close(): void;
}

export function createRecordingPlayer(openClip: (uri: string) => Clip, clock: Clock): RecordingPlayer {
  const channel = createSoundChannel(clock);
  const ready = new Map<string, Clip>();
  let wanted: string[] = [];

  function prepare(uris: string[]) {
    wanted = uris;
    for (const [uri, clip] of ready) {
      if (uris.includes(uri)) continue;
      clip.close();
      ready.delete(uri);
    }
    for (const uri of uris) if (!ready.has(uri)) ready.set(uri, openClip(uri));
  }

  return {
    prepare,
    stop: channel.stop,

    async play(uri, durationMs, { volume, onStart }) {
      const clip = ready.get(uri) ?? openClip(uri);
      ready.delete(uri);
      const outcome = await channel.play({
        startLimitMs: VOICE_PATIENCE.start,
        limitMs: durationMs + END_MARGIN_MS,
        onStart,
        begin: (events) => clip.play(volume, events),
        silence: () => clip.close(),
      });
      clip.close();
      prepare(wanted);
      return outcome;
    },
  };
}
