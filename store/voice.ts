import { t } from '@/locales';
import type { SoundOptions, SoundOutcome } from '@/services/interfaces/sound';
import type { AudioAsset } from '@/types/story';

import type { Core } from './app-state';
import type { Media } from './media';
import type { Overlays } from './overlays';

export interface Message {
  text: string;
  audio?: AudioAsset | null;
}

export type MessageOutcome = 'finished' | 'stopped' | 'failed';

const PREVIEW_VOLUME = 0.4;

interface Needs extends Core {
  overlays: Overlays;
  media: Media;
}

/** One sound at a time, never a queue. */
export function createVoice({ state, services, overlays, media }: Needs) {
  const { speaker, recordingPlayer, clock } = services;
  let endCurrent: ((outcome: MessageOutcome) => void) | null = null;
  let failureNotice: string | null = null;

  function speak(text: string, options: SoundOptions) {
    const { voice, rate } = state.getState().settings;
    return speaker.speak(text, voice, rate, options);
  }

  async function sound(
    { text, audio }: Message,
    options: SoundOptions,
    isCurrent: () => boolean,
  ): Promise<SoundOutcome> {
    recordingPlayer.stop();
    if (!audio) return speak(text, options);
    speaker.stop();
    const uri = await media.locate(audio.localUri);
    const outcome =
      uri && isCurrent() ? await recordingPlayer.play(uri, audio.durationMs, options) : 'failed';
    return outcome === 'failed' && text && isCurrent() ? speak(text, options) : outcome;
  }

  function silence(outcome: MessageOutcome) {
    endCurrent?.(outcome);
    speaker.stop();
    recordingPlayer.stop();
  }

  function say(message: Message, onBegun?: () => void): Promise<MessageOutcome> {
    return new Promise((resolve) => {
      const interrupted = endCurrent;
      const isCurrent = () => endCurrent === end;
      function end(outcome: MessageOutcome) {
        if (isCurrent()) {
          endCurrent = null;
          state.setState({ messageSince: null });
        }
        resolve(outcome);
      }
      let begun = false;
      function onStart() {
        if (begun) return;
        begun = true;
        if (failureNotice === state.getState().notice?.text) overlays.clearNotice();
        onBegun?.();
      }

      endCurrent = end;
      // The engine is called before anything is drawn or logged.
      void sound(message, { volume: 1, onStart }, isCurrent).then((outcome) => {
        if (outcome === 'finished' || outcome === 'stopped') return end(outcome);
        if (!isCurrent()) return;
        failureNotice = t(outcome === 'no-voice' ? 'speech.noVoice' : 'speech.failed');
        overlays.warn(failureNotice);
        end('failed');
      });
      interrupted?.('stopped');
      state.setState({ messageSince: clock.now() });
    });
  }

  return {
    say,
    stop: () => silence('stopped'),
    /** Ends the message as if it had run its course. */
    skip: () => silence('finished'),
    /** Quiet, never logged, and never over a message. */
    preview(text: string) {
      if (endCurrent) return;
      if (text) void speak(text, { volume: PREVIEW_VOLUME, onStart: () => undefined });
      else speaker.stop();
    },
    async prepare(recordings: AudioAsset[]) {
      const uris = await Promise.all(recordings.map(({ localUri }) => media.locate(localUri)));
      recordingPlayer.prepare(uris.filter((uri) => uri !== null));
    },
  };
}

export type Voice = ReturnType<typeof createVoice>;
