import * as v from 'valibot';

import { seal, unseal, unsealOr } from '@/rules/storage/envelope';
import { localDay } from '@/rules/activity/lam';
import type { ActivityEvent, LogStretch } from '@/types/activity';

import type { Store } from './interfaces/storage';
import { createQueue } from './queue';

// Events lie in small parts, at `log/<number>/<local day>`, so that one more never rewrites much and a
// day can be read without the others. The number keeps them in order whatever the clock does.
const PREFIX = 'log/';
const PART_SIZE = 16_000;
const MAX_PARTS = 3000;
/** More than any screen holds: a list that does not fill its screen reports its end only once. */
const STRETCH_EVENTS = 50;

const rowsSchema = v.array(
  v.tuple([
    v.number(),
    v.number(),
    v.picklist(['speak', 'word', 'navigate']),
    v.picklist(['touch', 'scan']),
    v.string(),
    v.string(),
  ]),
);
type Row = v.InferOutput<typeof rowsSchema>[number];

const toRow = (event: ActivityEvent): Row => [
  event.timestamp,
  event.utcOffset,
  event.kind,
  event.method,
  event.cellId,
  event.text,
];
const toEvent = ([timestamp, utcOffset, kind, method, cellId, text]: Row): ActivityEvent => ({
  timestamp,
  utcOffset,
  kind,
  method,
  cellId,
  text,
});
const dayOf = (key: string) => key.slice(-10);
const numberOf = (key: string | undefined) => Number(key?.split('/')[1] ?? 0);

export function createActivityLog(store: Store) {
  const inTurn = createQueue();
  const listParts = async (day: string | null = null) =>
    (await store.list(PREFIX)).filter((key) => day === null || dayOf(key) === day).sort();
  const eventsIn = async (keys: string[]) =>
    (await store.get(keys)).flatMap((value) => unsealOr(value, rowsSchema, []).map(toEvent));
  let open: { key: string; rows: Row[]; size: number } | undefined;

  async function stretchEnding(keys: string[]): Promise<LogStretch> {
    const events: ActivityEvent[] = [];
    const unread = [...keys];
    while (events.length < STRETCH_EVENTS && unread.length > 0)
      events.push(...(await eventsIn(unread.splice(-1))).reverse());
    return { events, earlier: unread.length > 0 ? () => inTurn(() => stretchEnding(unread)) : null };
  }

  async function partFor(day: string) {
    if (open && dayOf(open.key) === day && open.size < PART_SIZE) return open;
    const keys = await listParts();
    if (keys.length >= MAX_PARTS) await store.remove(keys.slice(0, keys.length - MAX_PARTS + 1));
    return {
      key: `${PREFIX}${String(numberOf(keys.at(-1)) + 1).padStart(9, '0')}/${day}`,
      rows: [],
      size: 0,
    };
  }

  return {
    append: (event: ActivityEvent) =>
      inTurn(async () => {
        const part = await partFor(localDay(event));
        const rows = [...part.rows, toRow(event)];
        const value = seal(rows);
        await store.set(part.key, value);
        open = { key: part.key, rows, size: value.length };
      }),

    /** The days that have events, latest first. */
    days: () => inTurn(async () => [...new Set((await listParts()).map(dayOf))].sort().reverse()),

    /** The events of one day, or of all, in the order in which they happened. */
    read: (day: string | null) => inTurn(async () => eventsIn(await listParts(day))),

    /** The same, latest first and a few parts at a time. Each stretch leads to the one before it. */
    readBack: (day: string | null) => inTurn(async () => stretchEnding(await listParts(day))),

    purgeBefore: (cutoff: number) =>
      inTurn(async () => {
        open = undefined;
        const lastDay = localDay({ timestamp: cutoff, utcOffset: 24 * 60 });
        const keys = (await listParts()).filter((key) => dayOf(key) <= lastDay);
        const values = await store.get(keys);
        for (const [index, key] of keys.entries()) {
          const part = unseal(values[index], rowsSchema);
          if (part.status !== 'read') continue;
          const kept = part.data.filter(([timestamp]) => timestamp >= cutoff);
          if (kept.length === 0) await store.remove([key]);
          else if (kept.length < part.data.length) await store.set(key, seal(kept));
        }
      }),

    clear: () =>
      inTurn(async () => {
        open = undefined;
        await store.remove(await listParts());
      }),
  };
}
