import type { MediaFiles } from '@/services/interfaces/media';
import type { Backup, MainStore, Store, Vault } from '@/services/interfaces/storage';

/** What outlives a relaunch. */
export type Disk = Record<'store' | 'spare' | 'log' | 'vault' | 'media', Map<string, string>>;

export const copyOf = (disk: Partial<Disk> = {}): Disk => ({
  store: new Map(disk.store),
  spare: new Map(disk.spare),
  log: new Map(disk.log),
  vault: new Map(disk.vault),
  media: new Map(disk.media),
});

/** A stored sample as a disk. */
export const diskFrom = (sample: Partial<Record<keyof Disk, Record<string, string>>>): Disk =>
  copyOf(
    Object.fromEntries(
      Object.entries(sample).map(([area, values]) => [area, new Map(Object.entries(values))]),
    ),
  );

export interface Fault {
  /** How many writes succeed first. */
  after: number;
  /** The write that fails has reached the disk all the same. */
  lands: boolean;
  /** Which later writes fail too. With `all`, storage is cut off; with `additions`, it can still remove. */
  then: 'none' | 'store' | 'additions' | 'all';
  /** What the failure says. By default, that the device is full. */
  message?: string;
}

export const FULL_DEVICE: Fault = { after: 0, lands: false, then: 'all' };

/** Nothing can be written, but anything can be removed. */
export const NO_ROOM: Fault = { ...FULL_DEVICE, then: 'additions' };

/** The key under which a record, or the pointer, is stored. */
export function keyOf(disk: Disk, name: string): string {
  const key = [...disk.store.keys()].find((each) => each.includes(name));
  if (!key) throw new Error(`Nothing is stored for ${name}`);
  return key;
}

/** Runs a task on a copy of a disk. Gives the disk as it stood at the start and after each write. */
export async function cutOffsOf(start: Disk, task: (disk: Disk) => Promise<unknown>): Promise<Disk[]> {
  const disk = copyOf(start);
  const cutOffs = [copyOf(disk)];
  const noting = <Result>(result: Result) => {
    cutOffs.push(copyOf(disk));
    return result;
  };
  for (const area of Object.values(disk)) {
    const [set, remove] = [area.set.bind(area), area.delete.bind(area)];
    area.set = (key, value) => noting(set(key, value));
    area.delete = (key) => noting(remove(key));
  }
  await task(disk);
  return cutOffs;
}

export function createFakeStorage(disk: Disk) {
  let fault: Fault | null = null;
  let writes = 0;
  let onLanded: (() => void) | undefined;

  function land(area: keyof Disk, key: string, value: string | null) {
    if (value === null) disk[area].delete(key);
    else disk[area].set(key, value);
    onLanded?.();
  }

  async function write(area: keyof Disk, key: string, value: string | null) {
    if (fault?.then === 'additions' && value === null) return land(area, key, value);
    const sinceFault = fault ? writes - fault.after : -1;
    // The spare copy is written in its own time, so it is not counted, and fails only with everything else.
    const isFirstFailure = sinceFault === 0 && area !== 'spare';
    const fails =
      isFirstFailure || (sinceFault >= 0 && ['all', 'additions', area].includes(fault?.then ?? ''));
    if (area !== 'spare') writes += 1;
    if (!fails || (isFirstFailure && fault?.lands)) land(area, key, value);
    if (fails) throw new Error(fault?.message ?? 'No space left on device');
  }

  // Key by key, since only Android removes several in one step.
  const removeFrom = (area: keyof Disk) => async (keys: string[]) => {
    for (const key of keys) await write(area, key, null);
  };
  const storeOn = (area: keyof Disk): Store => ({
    get: async (keys) => keys.map((key) => disk[area].get(key) ?? null),
    set: (key, value) => write(area, key, value),
    remove: removeFrom(area),
    list: async (prefix) => [...disk[area].keys()].filter((key) => key.startsWith(prefix)),
  });
  const store: MainStore = {
    ...storeOn('store'),
    async setMany(entries) {
      for (const [key, value] of entries) await write('store', key, value);
    },
    isAtomic: false,
  };
  const vault: Vault = {
    read: async (key) => disk.vault.get(key) ?? null,
    write: (key, value) => write('vault', key, value),
  };
  const media: MediaFiles = {
    keep: (temporaryUri, name) => write('media', name, temporaryUri),
    locate: async (name) => (disk.media.has(name) ? `file:///media/${name}` : null),
    read: async (names) =>
      names.map((name) => {
        const held = disk.media.get(name);
        return held === undefined ? null : new Uint8Array(Buffer.from(held, 'latin1'));
      }),
    async write(files) {
      for (const { name, bytes } of files) await write('media', name, Buffer.from(bytes).toString('latin1'));
    },
    remove: removeFrom('media'),
    list: async () => [...disk.media.keys()],
    discard: () => undefined,
    clearTemporary: async () => undefined,
  };
  const backup: Backup = {
    unavailable: null,
    setEnabled: async () => undefined,
    isTooLarge: async () => false,
  };

  return {
    services: { store, spareStore: storeOn('spare'), logStore: storeOn('log'), vault, media, backup },
    /** Writes tried since launch, or since the last `setFault`. */
    writes: () => writes,
    setFault(next: Fault | null) {
      fault = next;
      writes = 0;
    },
    watchWrites: (listener: () => void) => void (onLanded = listener),
  };
}
