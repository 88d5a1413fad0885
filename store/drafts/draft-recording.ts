import { MAX_RECORDING_MS } from '@/constants/limits';
import { t } from '@/locales';
import { patchItem } from '@/rules/drafts/items';
import type { Recording } from '@/services/interfaces/sound';
import { createQueue } from '@/services/queue';
import { watch, type Core } from '@/store/app-state';
import type { Media } from '@/store/media';
import type { Overlays } from '@/store/overlays';
import { createTimer } from '@/store/timer';
import type { Voice } from '@/store/voice';
import type { Take } from '@/types/draft';

import type { DraftShelf } from './draft-shelf';

const TASK = 'recording';

interface Needs extends Core {
  shelf: DraftShelf;
  media: Media;
  overlays: Overlays;
  voice: Voice;
}

/** The microphone, recording into the open draft. However a take ends, it is kept unless it was cancelled. */
export function createDraftRecording({ state, services, shelf, media, overlays, voice }: Needs) {
  const { recorder, clock } = services;
  const inTurn = createQueue();
  const limitTimer = createTimer(clock);

  function underWay() {
    const draft = shelf.store.getState().drafts.find(({ take }) => take);
    return draft?.take ? { draftId: draft.id, ...draft.take } : undefined;
  }

  function setTake(draftId: string, take: Take | null) {
    if (take?.since) limitTimer.start(MAX_RECORDING_MS, () => void stop());
    else limitTimer.stop();
    shelf.store.setState({ level: 0 });
    shelf.update(draftId, () => ({ take }));
  }

  /** Resolves to whether the take went into its draft. */
  async function receive(draftId: string, itemId: string, handing: Promise<Recording | null>) {
    const closing = { itemId, since: null };
    setTake(draftId, closing);
    const recording = await handing.catch(() => null);
    if (shelf.find(draftId)?.take !== closing) {
      if (recording) services.media.discard(recording.uri);
      return false;
    }
    if (!recording) {
      overlays.warn(t('audio.failed'), TASK);
      return false;
    }
    const audio = media.attachRecording(draftId, recording);
    shelf.change(draftId, (story) => patchItem(story, itemId, { audio }));
    overlays.succeeded(TASK);
    return true;
  }

  async function cancel() {
    const take = underWay();
    if (!take) return;
    setTake(take.draftId, null);
    await recorder.cancel();
  }

  /** Resolves to whether a take was kept. */
  const stop = (): Promise<boolean> =>
    inTurn(async () => {
      const take = underWay();
      if (!take?.since) return cancel().then(() => false);
      const isKept = await receive(take.draftId, take.itemId, recorder.stop());
      setTake(take.draftId, null);
      return isKept;
    });

  async function keepInterrupted() {
    if (await stop()) overlays.warn(t('audio.interrupted'), TASK);
  }

  /** Drops any take that is under way. It asks for the microphone if it must. */
  async function start(itemId: string) {
    const draftId = shelf.openId();
    if (!draftId) return;
    const opening = { itemId, since: null };
    voice.stop();
    setTake(draftId, opening);
    const result = await recorder
      .start({ onLevel: (level) => shelf.store.setState({ level }), onInterrupted: keepInterrupted })
      .catch(() => 'failed' as const);
    shelf.store.setState({ isMicrophoneDenied: result === 'denied' });
    if (shelf.find(draftId)?.take !== opening) return;
    if (result === 'failed') overlays.warn(t('audio.failed'), TASK);
    setTake(draftId, result === 'recording' ? { itemId, since: clock.now() } : null);
  }

  // Not while the microphone opens: Android's permission prompt also puts the app in the background.
  watch(
    state,
    ({ inBackground }) => inBackground,
    (inBackground) => inBackground && underWay()?.since && void stop(),
  );

  return {
    start,
    stop,
    cancel,

    /** For a take that began by itself, where it is no failure if nothing was said. */
    stopUnasked: () => stop().finally(() => overlays.succeeded(TASK)),

    /** Keeps this take and goes straight on to another item. A take that held nothing begins again instead. */
    next: (itemId: string): Promise<boolean> =>
      inTurn(async () => {
        const take = underWay();
        if (!take?.since) return false;
        const isKept = await receive(take.draftId, take.itemId, recorder.next());
        if (underWay()) setTake(take.draftId, { itemId: isKept ? itemId : take.itemId, since: clock.now() });
        return isKept;
      }),

    async checkMicrophone() {
      shelf.store.setState({ isMicrophoneDenied: await recorder.isDenied() });
    },
  };
}

export type DraftRecording = ReturnType<typeof createDraftRecording>;
