import { expect, type Page } from '@playwright/test';

/** Runs in the page, on the database of the records, words, crash reports and lock. */
async function readDatabase(): Promise<[string, string][]> {
  const resultOf = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await resultOf(indexedDB.open('story-voice'));
  const table = database.transaction('values').objectStore('values');
  const [keys, values] = await Promise.all([resultOf(table.getAllKeys()), resultOf(table.getAll())]);
  database.close();
  return keys.map((key, index) => [String(key), String(values[index])]);
}

/** What the browser holds under keys that start with `prefix`, once seeded values have left localStorage. */
export async function storedUnder(page: Page, prefix = ''): Promise<Record<string, string>> {
  await expect.poll(() => page.evaluate(() => localStorage.revision)).toContain('moved');
  return Object.fromEntries((await page.evaluate(readDatabase)).filter(([key]) => key.startsWith(prefix)));
}

/** Makes every write fail as on a full disk, until the page is reloaded or the returned function is called. */
export async function fillStorage(page: Page): Promise<() => Promise<void>> {
  const makeRoom = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  return () => makeRoom.evaluate((restore) => restore());
}
