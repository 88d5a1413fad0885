import * as v from 'valibot';

import { seal, unseal } from '@/rules/storage/envelope';

import type { Store } from './interfaces/storage';
import { createQueue } from './queue';

const KEY = 'crashes';
const MAX_REPORTS = 20;
const MAX_FRAMES = 15;
const reportsSchema = v.array(v.object({ at: v.string(), kind: v.string(), frames: v.array(v.string()) }));

// One crash often brings another, and each must see the report before it.
const inTurn = createQueue();

/** Keeps only the kind of error and its code positions: a message could quote a story. */
export async function queueCrashReport(store: Store, error: unknown, now: number): Promise<void> {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.match(/[\w.-]+\.(?:js|bundle|jsbundle|hbc|tsx?):\d+:\d+/g) ?? [];
  const kind = error instanceof Error ? error.name : typeof error;
  const report = { at: new Date(now).toISOString(), kind, frames: frames.slice(0, MAX_FRAMES) };
  await inTurn(async () => {
    const stored = unseal((await store.get([KEY]))[0], reportsSchema);
    if (stored.status === 'newer') return;
    const earlier = stored.status === 'read' ? stored.data : [];
    await store.set(KEY, seal([...earlier, report].slice(-MAX_REPORTS)));
  });
}
