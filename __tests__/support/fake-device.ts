import { createHash } from 'node:crypto';

import type { KeyPress, Services } from '@/services/interfaces';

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
  const keyListeners = new Set<(press: KeyPress) => boolean>();
  const shared: { fileName: string; contents: string }[] = [];
  const share = async (fileName: string, contents: string) => void shared.push({ fileName, contents });
  const haptics = { ticks: 0 };

  const services: Services = {
    ...storage.services,
    ...sound.services,
    clock,
    recorder: {
      isDenied: async () => false,
      start: async () => 'recording',
      stop: async () => ({ uri: 'file:///tmp/recording', extension: 'm4a', durationMs: 1200 }),
      cancel: async () => undefined,
    },
    photos: {
      pick: async () => null,
      prepare: async (uri) => ({ uri, extension: 'jpg', width: 1024, height: 768 }),
    },
    sharing: { shareText: share, shareImage: share },
    backup: { unavailable: null, setEnabled: async () => undefined, isTooLarge: async () => false },
    switchInput: {
      listen(listener) {
        keyListeners.add(listener);
        return () => void keyListeners.delete(listener);
      },
      reclaimFocus: () => undefined,
    },
    device: {
      newId: () => `n${(ids.issued += 1)}`,
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      tick: () => void (haptics.ticks += 1),
      openSettings: async () => true,
      claimData: async () => true,
    },
  };

  async function pressKey(key: string, repeat = false) {
    for (const listener of keyListeners) listener({ key, repeat, onControl: false });
    await settled();
  }

  return { services, disk, clock, storage, sound, shared, haptics, pressKey };
}
