import { FORMAT } from '@/rules/storage/envelope';
import { createBrowserStore } from '@/services/device/storage/browser-store';
import type { Store } from '@/services/interfaces/storage';

import sample from '../../../fixtures/format-1.json';

type Values = Record<string, string>;

const OF_RELEASE_1: Values = { ...sample.store, 'vault/edit-lock': sample.vault['edit-lock'] };

/** A browser with these values, which notes what it holds after each write. */
function browserWith(old: Values, stored: Values = {}) {
  const [local, database] = [{ ...old }, { ...stored }];
  const cutOffs: [Values, Values][] = [];
  const room = { isFull: false };
  const note = (_written: unknown) => void cutOffs.push([{ ...local }, { ...database }]);
  const localStorage = Object.setPrototypeOf(local, {
    setItem: (key: string, value: string) => note((local[key] = value)),
    removeItem: (key: string) => note(delete local[key]),
  }) as Storage;
  const store = createBrowserStore(
    {
      entries: async () => Object.entries(database),
      async setMany(entries) {
        if (room.isFull) throw new Error('QuotaExceededError');
        note(Object.assign(database, Object.fromEntries(entries)));
      },
      remove: async (keys) => note(keys.map((key) => delete database[key])),
    },
    () => localStorage,
  );
  return { store, local, database, cutOffs, room };
}

async function valuesIn(store: Store) {
  const keys = (await store.list('')).filter((key) => key !== 'moved');
  return Object.fromEntries((await store.get(keys)).map((value, at) => [keys[at], value]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('has all that release 1 stored, wherever the move is cut off', async () => {
  const first = browserWith({ ...OF_RELEASE_1, theme: 'of another page' });
  expect(await valuesIn(first.store)).toEqual(OF_RELEASE_1);
  await jest.runAllTimersAsync();
  for (const cutOff of first.cutOffs)
    expect(await valuesIn(browserWith(...cutOff).store)).toEqual(OF_RELEASE_1);
  expect({ ...first.local }).toEqual({
    theme: 'of another page',
    revision: expect.stringContaining(`"format":${FORMAT}`),
  });
});

it('keeps later changes when the old values come back after the browser was killed', async () => {
  const { store, database } = browserWith(OF_RELEASE_1);
  await store.set('revision', 'later');
  await store.remove(await store.list('record/'));
  const reopened = browserWith(OF_RELEASE_1, database).store;
  expect([await reopened.get(['revision']), await reopened.list('record/')]).toEqual([['later'], []]);
});

it('still reads and deletes in a browser too full for the move, and moves once there is room', async () => {
  const { store, local, database, room } = browserWith(OF_RELEASE_1);
  const { crashes: _deleted, ...rest } = OF_RELEASE_1;
  room.isFull = true;
  await expect(store.set('revision', 'later')).rejects.toThrow('Quota');
  await store.remove(['crashes']);
  expect(await valuesIn(browserWith(local, database).store)).toEqual(rest);
  room.isFull = false;
  await store.set('revision', 'later');
  expect(await valuesIn(browserWith({}, database).store)).toEqual({ ...rest, revision: 'later' });
});
