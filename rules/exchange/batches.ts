/** Runs of items that together stay within a size. A larger item is a run of its own. */
export function inBatches<Item extends { size: number }>(items: Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  let room = -1;
  for (const item of items) {
    if (item.size > room) {
      batches.push([]);
      room = batchSize;
    }
    batches.at(-1)?.push(item);
    room -= item.size;
  }
  return batches;
}
