import { t } from '@/locales';

import type { Core } from './app-state';
import type { Overlays } from './overlays';

interface Needs extends Pick<Core, 'state' | 'services'> {
  overlays: Overlays;
  hasDraft(): boolean;
}

/** Readies the voice. Should its engine shut down, the app restarts as soon as that can lose nothing. */
export function keepVoiceAlive({ state, services: { speaker }, overlays, hasDraft }: Needs) {
  let stopWaiting: (() => void) | null = null;

  function restartIfSafe(): boolean {
    const { editing, inBackground } = state.getState();
    if (editing || inBackground || hasDraft()) return false;
    stopWaiting?.();
    speaker.restart();
    return true;
  }

  void speaker.warmUp();
  speaker.watchVoices(({ isShutDown }) => {
    if (!isShutDown) {
      stopWaiting?.();
      stopWaiting = null;
    } else if (!stopWaiting) {
      stopWaiting = state.subscribe(restartIfSafe);
      if (!restartIfSafe()) overlays.warn(t('speech.shut-down'));
    }
  });
}
