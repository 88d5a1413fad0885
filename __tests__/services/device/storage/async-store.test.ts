import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncStore } from '@/services/device/storage/async-store';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(),
  getItem: jest.fn(),
  getAllKeys: jest.fn(),
}));
const storage = jest.mocked(AsyncStorage);

async function readRow(key: string) {
  if (key === 'oversized') throw new Error('Row too big to fit into CursorWindow');
  return key === 'missing' ? null : `value of ${key}`;
}

beforeEach(() => {
  storage.getAllKeys.mockResolvedValue([]);
  storage.getItem.mockImplementation(readRow);
  storage.multiGet.mockImplementation((keys) =>
    Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await readRow(key)])),
  );
});

it('reads thousands of keys in order', async () => {
  const keys = Array.from({ length: 3001 }, (_, index) => `key ${index}`);
  expect(await asyncStore.get(keys)).toEqual(keys.map((key) => `value of ${key}`));
});

it('reads around an unreadable row, and tells it from a missing one', async () => {
  expect(await asyncStore.get(['a', 'oversized', 'missing'])).toEqual(['value of a', '', null]);
});

it('rejects when the database itself cannot be read', async () => {
  storage.getAllKeys.mockRejectedValue(new Error('Database Error'));
  await expect(asyncStore.get(['oversized'])).rejects.toThrow('Database Error');
});
