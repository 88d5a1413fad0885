import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RECORDING_MS } from '@/constants/limits';
import type { AudioAsset } from '@/types/story';

import { useApp, useAppState } from './use-app';

type RecorderState = { phase: 'idle' | 'busy' | 'denied' } | { phase: 'recording'; since: number };

/** The microphone, for one draft. It is released on stop, cancel, leaving and backgrounding. */
export function useRecorder(draftKey: string, onRecorded: (audio: AudioAsset) => void) {
  const { t } = useTranslation();
  const { services, media, voice, overlays, state: store } = useApp();
  const { recorder, clock } = services;
  const inBackground = useAppState((state) => state.inBackground);
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });

  async function start() {
    voice.stop();
    setState({ phase: 'busy' });
    const result = await recorder.start().catch(() => 'failed' as const);
    if (result === 'failed') overlays.warn(t('audio.failed'));
    setState(
      result === 'recording'
        ? { phase: result, since: clock.now() }
        : { phase: result === 'denied' ? result : 'idle' },
    );
  }

  async function stop(): Promise<AudioAsset | null> {
    setState({ phase: 'busy' });
    const recording = await recorder.stop().catch(() => null);
    const audio = recording && media.attachRecording(draftKey, recording);
    if (audio) onRecorded(audio);
    else overlays.warn(t('audio.failed'));
    setState({ phase: 'idle' });
    return audio;
  }

  // What was said so far is kept when the limit is reached, or the app is left or locked.
  const stopAndKeep = useEffectEvent(stop);
  const isRecording = state.phase === 'recording';
  useEffect(() => {
    if (!isRecording) return;
    // Not a timer, since Android runs none in the background.
    if (inBackground) queueMicrotask(() => void stopAndKeep());
    else return clock.after(MAX_RECORDING_MS, () => void stopAndKeep());
  }, [clock, isRecording, inBackground]);

  // Asked again on return, since the permission is changed in the system's settings.
  useEffect(() => {
    if (inBackground) return;
    void recorder
      .isDenied()
      .then((denied) =>
        setState((now) =>
          now.phase === 'idle' || now.phase === 'denied' ? { phase: denied ? 'denied' : 'idle' } : now,
        ),
      );
  }, [recorder, inBackground]);

  const leave = useEffectEvent(() => (isRecording && !store.getState().editing ? stop() : recorder.cancel()));
  useEffect(() => () => void leave(), []);

  return {
    state,
    start,
    stop,
    async cancel() {
      await recorder.cancel();
      setState({ phase: 'idle' });
    },
  };
}

export type RecorderControls = ReturnType<typeof useRecorder>;
