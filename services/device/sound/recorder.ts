import { clamp } from '@/rules/numbers';
import type { MediaFiles } from '@/services/interfaces/media';
import type { Recorder, RecorderListener, Recording } from '@/services/interfaces/sound';
import type { Clock } from '@/services/interfaces/system';
import { createQueue } from '@/services/queue';

import type { Microphone, OpenMicrophone, Take } from './microphone-types';

/** Anything shorter holds no word, and Android leaves it unplayable. */
const SHORTEST_MS = 200;
const WATCH_INTERVAL_MS = 100;
/** A quiet room, where the meter shows nothing. */
const QUIET_DECIBELS = -60;

export function createRecorder(
  microphone: Microphone,
  discard: MediaFiles['discard'],
  clock: Clock,
): Recorder {
  let open: OpenMicrophone | undefined;
  let take: Take | undefined;
  /** A take that has ended and has not been handed over yet. */
  let finished: Recording | null = null;
  let listener: RecorderListener = {};
  let stopWatching = () => {};
  let latestCall = 0;

  // Opening and closing the microphone both take time, and must not overlap.
  const inTurn = createQueue();

  // No event tells of a call: the phone pauses the take, and would resume it unasked afterwards.
  function watch(watched: Take) {
    stopWatching = clock.after(WATCH_INTERVAL_MS, () => {
      const { isRecording, decibels } = watched.status();
      if (!isRecording) return void inTurn(async () => take === watched && interrupt());
      watch(watched);
      listener.onLevel?.(clamp(1 - decibels / QUIET_DECIBELS, 0, 1));
    });
  }

  async function beginTake() {
    take = await open?.beginTake();
    if (take) watch(take);
  }

  async function finishTake() {
    const ending = take;
    if (!ending) return;
    take = undefined;
    stopWatching();
    const durationMs = Math.round(ending.status().durationMs);
    const file = await ending.finish();
    if (!file) return;
    if (file.isPlayable && durationMs >= SHORTEST_MS) {
      finished = { uri: file.uri, extension: file.extension, durationMs };
    } else discard(file.uri);
  }

  async function release() {
    await finishTake();
    await open?.close();
    open = undefined;
  }

  async function interrupt() {
    await release();
    listener.onInterrupted?.();
  }

  function handOver() {
    const recording = finished;
    finished = null;
    return recording;
  }

  async function abandon() {
    await release();
    const unwanted = handOver();
    if (unwanted) discard(unwanted.uri);
  }

  return {
    isDenied: async () => (await microphone.permission()) === 'denied',

    async start(given = {}) {
      const call = ++latestCall;
      if ((await microphone.permission()) !== 'granted' && !(await microphone.ask())) return 'denied';
      if (call !== latestCall) return 'recording';
      await inTurn(async () => {
        await abandon();
        listener = given;
        try {
          open = await microphone.open();
          await beginTake();
        } catch (error) {
          await release();
          throw error;
        }
      });
      return 'recording';
    },

    next: () =>
      inTurn(async () => {
        await finishTake();
        await beginTake().catch(interrupt);
        return handOver();
      }),

    stop() {
      latestCall++;
      return inTurn(() => release().then(handOver));
    },

    cancel() {
      latestCall++;
      return inTurn(abandon);
    },
  };
}
