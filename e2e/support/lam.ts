import { readFileSync } from 'node:fs';

import type { Driver } from './driver';

/** From the Library, locked. */
export async function openLog(app: Driver) {
  await app.unlock();
  await app.tap('open-settings', 'open-log');
}

/** The lines of the exported file, from the Activity Log. */
export async function exportedLines(app: Driver): Promise<string[]> {
  return readFileSync((await app.download('export-lam')).path, 'utf8').split('\n');
}

export const spokenLines = (lines: string[]) => lines.filter((line) => /^\S+ CAA /.test(line));

/** Taps a cell, and waits until it has been said and so logged. */
export async function say(app: Driver, position: number) {
  const before = (await app.spoken()).length;
  await app.tap(`cell-${position}`);
  await app.page.waitForFunction(
    (count) => window.sound.spoken.filter(({ volume }) => volume === 1).length > count,
    before,
  );
  await app.get('speaking').waitFor({ state: 'detached' });
}
