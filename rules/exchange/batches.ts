import { BATCH_BYTES } from '@/constants/exchange';

/** Runs of items that together stay within `BATCH_BYTES`. A larger item is a run of its own. */
export function inBatches<Item extends { size: number }>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let room = -1;
  for (const item of items) {
    if (item.size > room) {
      batches.push([]);
      room = BATCH_BYTES;
    }
    batches.at(-1)?.push(item);
    room -= item.size;
  }
  return batches;
}
