import { PREVIEW_VOLUME, VOICE_PATIENCE } from '@/constants/voice';
import { t } from '@/locales';
import type { SoundOptions, SoundOutcome } from '@/services/interfaces/sound';
import type { AudioAsset } from '@/types/story';

import type { Core } from './app-state';
import type { Media } from './media';
import type { Overlays } from './overlays';
import { createTimer } from './timer';

export interface Message {
  text: string;
  audio?: AudioAsset | null;
}

export type MessageOutcome = 'finished' | 'stopped' | 'failed';

const SLOW_NOTICE = 'slow-voice';
const FAILURE_NOTICE = 'failed-voice';

interface Needs extends Core {
  overlays: Overlays;
  media: Media;
}

/** One sound at a time, never a queue. */
export function createVoice({ state, services, overlays, media }: Needs) {
  const { speaker, recordingPlayer, clock } = services;
  const slowTimer = createTimer(clock);
  const endListeners = new Set<(outcome: MessageOutcome) => void>();
  /** Settles the message that is being said. */
  let current: ((outcome: MessageOutcome) => void) | null = null;
  let hasBegun = false;

  function speak(text: string, options: SoundOptions) {
    const { voice, rate } = state.getState().settings;
    return speaker.speak(text, voice, rate, options);
  }

  /** Finding the file counts towards the limit, because storage can hang. */
  function playRecording(
    audio: AudioAsset,
    limitMs: number,
    options: SoundOptions,
    isCurrent: () => boolean,
  ) {
    return new Promise<SoundOutcome>((resolve) => {
      let isLate = false;
      const cancelLimit = clock.after(limitMs, () => {
        isLate = true;
        resolve('failed');
        if (isCurrent()) recordingPlayer.stop();
      });
      function onStart() {
        cancelLimit();
        options.onStart();
      }
      void media.locate(audio.localUri).then(async (uri) => {
        const canPlay = uri !== null && !isLate && isCurrent();
        resolve(
          canPlay ? await recordingPlayer.play(uri, audio.durationMs, { ...options, onStart }) : 'failed',
        );
        cancelLimit();
      });
    });
  }

  async function sound({ text, audio }: Message, options: SoundOptions, isCurrent: () => boolean) {
    recordingPlayer.stop();
    if (!audio) return speak(text, options);
    speaker.stop();
    const limitMs = text ? VOICE_PATIENCE.recording : VOICE_PATIENCE.start;
    const outcome = await playRecording(audio, limitMs, options, isCurrent);
    return outcome === 'failed' && text && isCurrent() ? speak(text, options) : outcome;
  }

  function endMessage(outcome: MessageOutcome) {
    if (!current) return;
    current(outcome);
    current = null;
    slowTimer.stop();
    state.setState({ messageSince: null });
    overlays.succeeded(SLOW_NOTICE);
    endListeners.forEach((listener) => listener(outcome));
  }

  function silence(outcome: MessageOutcome) {
    speaker.stop();
    recordingPlayer.stop();
    endMessage(outcome);
  }

  function say(message: Message, onBegun?: () => void): Promise<MessageOutcome> {
    return new Promise((resolve) => {
      const isCurrent = () => current === resolve;
      function onStart() {
        if (hasBegun || !isCurrent()) return;
        hasBegun = true;
        slowTimer.stop();
        overlays.succeeded(SLOW_NOTICE);
        overlays.succeeded(FAILURE_NOTICE);
        onBegun?.();
      }

      current?.('stopped');
      current = resolve;
      hasBegun = false;
      slowTimer.start(VOICE_PATIENCE.notice, () => overlays.warn(t('speech.slow'), SLOW_NOTICE));
      // The engine is called before anything is drawn or logged.
      void sound(message, { volume: 1, onStart }, isCurrent).then((outcome) => {
        if (!isCurrent()) return;
        if (outcome === 'finished' || outcome === 'stopped') return endMessage(outcome);
        overlays.warn(t(`speech.${outcome}`), FAILURE_NOTICE);
        endMessage('failed');
      });
      state.setState({ messageSince: clock.now() });
    });
  }

  /**
   * Quiet, never logged, and never over a message. Resolves when the preview has ended or was stopped, or
   * when a slow engine has held it up for longer than a scan can wait.
   */
  function preview(text: string): Promise<void> {
    return new Promise((resolve) => {
      if (current) return resolve();
      if (!text) return resolve(speaker.stop());
      const cancelLimit = clock.after(VOICE_PATIENCE.notice, resolve);
      void speak(text, { volume: PREVIEW_VOLUME, onStart: cancelLimit }).then(() => resolve(cancelLimit()));
    });
  }

  let wanted: AudioAsset[] = [];
  /** Keeps exactly these recordings loaded, so that they start without delay. */
  async function prepare(recordings: AudioAsset[]) {
    wanted = recordings;
    const uris = await Promise.all(recordings.map(({ localUri }) => media.locate(localUri)));
    if (wanted === recordings) recordingPlayer.prepare(uris.filter((uri) => uri !== null));
  }

  state.subscribe(({ screen }, before) => {
    const isPlayerClosed = screen.name === 'Library' || screen.name === 'HomeGrid';
    if (isPlayerClosed && screen !== before.screen) void prepare([]);
  });

  return {
    say,
    preview,
    prepare,
    stop: () => silence('stopped'),
    /** Ends the message as if it had run its course. One that has not been heard is only stopped, so no line is lost. */
    skip: () => silence(hasBegun ? 'finished' : 'stopped'),
    /** Told whenever a message has ended and no other has taken its place. Gives a way to stop listening. */
    onMessageEnded(listener: (outcome: MessageOutcome) => void) {
      endListeners.add(listener);
      return () => void endListeners.delete(listener);
    },
  };
}

export type Voice = ReturnType<typeof createVoice>;
