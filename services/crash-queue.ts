import * as v from 'valibot';

import { seal, unsealOr } from '@/rules/envelope';

import type { Store } from './interfaces';

const KEY = 'crashes';
const MAX_REPORTS = 20;
const MAX_FRAMES = 15;
const reportsSchema = v.array(v.object({ at: v.string(), kind: v.string(), frames: v.array(v.string()) }));

/** Keeps only the kind of error and its code positions: a message could quote a story. */
export async function queueCrashReport(store: Store, error: unknown, now: number): Promise<void> {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.match(/[\w.-]+\.(?:js|bundle|jsbundle|hbc|tsx?):\d+:\d+/g) ?? [];
  const kind = error instanceof Error ? error.name : typeof error;
  const [stored] = await store.get([KEY]);
  const report = { at: new Date(now).toISOString(), kind, frames: frames.slice(0, MAX_FRAMES) };
  await store.set(KEY, seal([...unsealOr(stored, reportsSchema, []), report].slice(-MAX_REPORTS)));
}
