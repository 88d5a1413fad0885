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

/** Reads each batch while the one before it is being used. `progress` runs from 0 to 1. */
export async function readingAhead<Batch, Content>(
  batches: Batch[],
  read: (batch: Batch) => Promise<Content>,
  take: (content: Content, progress: number) => Promise<void>,
) {
  let ahead: Promise<Content> | undefined;
  for (const [index, batch] of batches.entries()) {
    const content = await (ahead ?? read(batch));
    const next = batches[index + 1];
    ahead = next === undefined ? undefined : read(next);
    // Its failure is met in the next turn, if there is one.
    ahead?.catch(() => undefined);
    await take(content, index / batches.length);
  }
}
