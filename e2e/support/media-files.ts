import type { Page } from '@playwright/test';

/** Runs in the page, on the database in which the web build keeps photos and recordings. */
async function useMediaDatabase(action: 'read' | 'clear'): Promise<Blob[]> {
  const name = 'story-voice-media';
  const resultOf = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  if (!(await indexedDB.databases()).some((each) => each.name === name)) return [];
  const database = await resultOf(indexedDB.open(name));
  const files = database.transaction('values', 'readwrite').objectStore('values');
  if (action === 'clear') await resultOf(files.clear());
  const blobs = await resultOf<Blob[]>(files.getAll());
  database.close();
  return blobs;
}

export async function savedFiles(page: Page): Promise<Buffer[]> {
  const blobs = await page.evaluateHandle(useMediaDatabase, 'read' as const);
  const contents = await blobs.evaluate((all) =>
    Promise.all(all.map(async (blob) => new Uint8Array(await blob.arrayBuffer()))),
  );
  return contents.map((bytes) => Buffer.from(bytes));
}

export async function loseSavedFiles(page: Page) {
  await page.evaluate(useMediaDatabase, 'clear' as const);
}
