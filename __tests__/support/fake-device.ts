import { createHash } from 'node:crypto';

import type { Services } from '@/services/interfaces/services';
import type { SwitchInput } from '@/services/interfaces/switches';

import { createFakeExchange } from './fake-exchange';
import { createFakePhotos } from './fake-photos';
import { createFakeSound } from './fake-sound';
import { createFakeStorage, type Disk } from './fake-storage';
import { createManualClock, settled } from './manual-clock';

/** Shared by every launch, so that no id comes twice unless a test winds it back. */
export const ids = { issued: 0 };

/** Every service in memory, with the handles that a test drives them by. */
export function createFakeDevice(disk: Disk, now?: number) {
  const clock = createManualClock(now);
  const storage = createFakeStorage(disk);
  const sound = createFakeSound();
  const keyListeners = new Set<Parameters<SwitchInput['listen']>>();
  const photos = createFakePhotos();
  const exchange = createFakeExchange();
  const screen = { keptAwake: false };
  const haptics = { ticks: 0 };

  const services: Services = {
    ...storage.services,
    ...sound.services,
    clock,
    ...photos.services,
    ...exchange.services,
    switchInput: {
      listen(...listener) {
        keyListeners.add(listener);
        return () => void keyListeners.delete(listener);
      },
      reclaimFocus: () => undefined,
    },
    device: {
      newId: () => `n${(ids.issued += 1)}`,
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      tick: () => void (haptics.ticks += 1),
      keepAwake: (on) => void (screen.keptAwake = on),
      openSettings: async () => true,
      claimData: async () => true,
    },
  };

  async function pressKey(key: string, repeat = false) {
    for (const [onPress] of keyListeners) onPress({ key, repeat, onControl: false });
    await settled();
  }

  const releaseKey = (key: string) => keyListeners.forEach(([, onRelease]) => onRelease?.(key));

  return {
    services,
    disk,
    clock,
    storage,
    sound,
    photos,
    exchange,
    shared: exchange.shared,
    haptics,
    screen,
    pressKey,
    releaseKey,
  };
}
