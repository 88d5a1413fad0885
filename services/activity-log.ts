import * as v from 'valibot';

import { localDay } from '@/rules/activity/local-time';
import { FORMAT, seal, unseal } from '@/rules/storage/envelope';
import { logPartFromFormat1 } from '@/rules/storage/format-1/log';
import { eventSchema, type ActivityEvent, type LogStretch, type Moment } from '@/types/activity';

import type { Store } from './interfaces/storage';
import { createQueue } from './queue';

// Events lie in small parts, at `log/<number>/<local day>`, so that one more never rewrites much and a
// day can be read without the others. The number keeps them in order whatever the clock does.
const PREFIX = 'log/';
/** In the key of a part that stands for lost events. */
const GAP = 'gap/';
/** Present while no event has been lost. A full device refuses a write, but can still remove this. */
const WHOLE = 'log-whole';
const PART_SIZE = 16_000;
const MAX_PARTS = 3000;
/** More than any screen holds: a list that does not fill its screen reports its end only once. */
const STRETCH_EVENTS = 50;

const partSchema = v.array(eventSchema);
const readPart = (value: string | null | undefined) => unseal(value, partSchema, logPartFromFormat1);
const dayOf = (key: string) => key.slice(-10);
const numberOf = (key: string | undefined) => Number(key?.split('/')[1] ?? 0);
const gapAt = ({ timestamp, utcOffset }: Moment): ActivityEvent => ({ timestamp, utcOffset, type: 'gap' });

/** `oldest` gives the time before which no event may be seen, whether or not it has been purged yet. */
export function createActivityLog(store: Store, oldest: () => number) {
  const inTurn = createQueue();
  let open: { key: string; events: ActivityEvent[]; size: number } | undefined;
  /** Whether an event was lost after the last one written. Unknown until the store has been asked. */
  let endsInGap: boolean | undefined;

  const allParts = async () => (await store.list(PREFIX)).sort();
  // A part's day is local to a time zone that its key does not name, so the edge has a day's room each way.
  const dayOfOldest = (side: 1 | -1) => localDay({ timestamp: oldest(), utcOffset: side * 24 * 60 });
  const partsOf = async (day: string | null) =>
    (await allParts()).filter((key) => day === null || dayOf(key) === day);

  /** A part that cannot be read is a gap in its day. */
  function eventsOf(key: string, value: string | null | undefined): ActivityEvent[] {
    if (value === null) return [];
    const part = readPart(value);
    const since = oldest();
    const events =
      part.status === 'read' ? part.data : [gapAt({ timestamp: Date.parse(dayOf(key)), utcOffset: 0 })];
    return events.filter(({ timestamp }) => timestamp >= since);
  }

  async function eventsIn(keys: string[]) {
    const values = await store.get(keys);
    return keys.flatMap((key, index) => eventsOf(key, values[index]));
  }

  /** The parts that still have an event to show. */
  async function currentParts() {
    const keys = await allParts();
    const edge = dayOfOldest(1);
    const doubtful = keys.filter((key) => dayOf(key) <= edge);
    const values = await store.get(doubtful);
    const expired = new Set(doubtful.filter((key, index) => eventsOf(key, values[index]).length === 0));
    return keys.filter((key) => !expired.has(key));
  }

  async function stretchEnding(keys: string[]): Promise<LogStretch> {
    const events: ActivityEvent[] = [];
    const unread = [...keys];
    while (events.length < STRETCH_EVENTS && unread.length > 0)
      events.push(...(await eventsIn(unread.splice(-1))).reverse());
    return { events, earlier: unread.length > 0 ? () => inTurn(() => stretchEnding(unread)) : null };
  }

  async function newKey(suffix: string) {
    const keys = await allParts();
    if (keys.length >= MAX_PARTS) await store.remove(keys.slice(0, keys.length - MAX_PARTS + 1));
    return `${PREFIX}${String(numberOf(keys.at(-1)) + 1).padStart(9, '0')}/${suffix}`;
  }

  async function lostItsEnd(): Promise<boolean> {
    if (endsInGap !== undefined) return endsInGap;
    const [whole, latest] = await store.get([WHOLE, ...(await allParts()).slice(-1)]);
    const part = readPart(latest);
    // Release 1 kept no such key.
    return whole === null && part.status === 'read' && part.format === FORMAT;
  }

  async function append(event: ActivityEvent) {
    const day = localDay(event);
    if (endsInGap !== false) {
      if (await lostItsEnd()) await store.set(await newKey(GAP + day), seal([gapAt(event)]));
      await store.set(WHOLE, seal(true));
      endsInGap = false;
      open = undefined;
    }
    const part = open && dayOf(open.key) === day && open.size < PART_SIZE ? open : undefined;
    const key = part?.key ?? (await newKey(day));
    const events = [...(part?.events ?? []), event];
    const value = seal(events);
    await store.set(key, value);
    open = { key, events, size: value.length };
  }

  async function purge() {
    const [since, surelyOver, edge] = [oldest(), dayOfOldest(-1), dayOfOldest(1)];
    const keys = (await allParts()).filter((key) => dayOf(key) <= edge);
    if (open && keys.includes(open.key)) open = undefined;
    await store.remove(keys.filter((key) => dayOf(key) < surelyOver));
    for (const key of keys.filter((each) => dayOf(each) >= surelyOver)) {
      const part = readPart((await store.get([key]))[0]);
      if (part.status !== 'read') continue;
      const kept = part.data.filter(({ timestamp }) => timestamp >= since);
      if (kept.length === 0) await store.remove([key]);
      else if (kept.length < part.data.length) await store.set(key, seal(kept));
    }
  }

  return {
    /** Never rejects: an event that cannot be written leaves a gap, which the log then admits to. */
    append: (event: ActivityEvent) =>
      inTurn(() =>
        append(event).catch(async () => {
          endsInGap = true;
          await store.remove([WHOLE]).catch(() => undefined);
        }),
      ),

    /** The days that have events, latest first, and whether any event of those days was lost. */
    outline: () =>
      inTurn(async () => {
        const keys = await currentParts();
        return {
          days: [...new Set(keys.map(dayOf))].sort().reverse(),
          hasGaps: keys.some((key) => key.includes(GAP)) || (await lostItsEnd()),
        };
      }),

    /** The events of one day, or of all, in the order in which they happened. */
    read: (day: string | null) => inTurn(async () => eventsIn(await partsOf(day))),

    /** Only the parts that name a story, each with the part that leads up to it. The rest is not parsed. */
    readAround: (storyId: string) =>
      inTurn(async () => {
        const keys = await allParts();
        const values = await store.get(keys);
        const namesIt = values.map((value) => value?.includes(storyId));
        return keys.flatMap((key, at) => (namesIt[at] || namesIt[at + 1] ? eventsOf(key, values[at]) : []));
      }),

    /** One day or all, latest first and a few parts at a time. Each stretch leads to the one before it. */
    readBack: (day: string | null) => inTurn(async () => stretchEnding(await partsOf(day))),

    purge: () => inTurn(purge),

    clear: () =>
      inTurn(async () => {
        open = undefined;
        await store.remove([...(await allParts()), WHOLE]);
        endsInGap = undefined;
      }),
  };
}
