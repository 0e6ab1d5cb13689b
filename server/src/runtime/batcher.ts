import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH_SIZE = 500;

interface PendingItem<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that adds an item to the next batch and resolves with that batch's result. Batches run one at a
 * time, in order and at least `intervalMs` apart. An item that finds the batcher idle runs at once.
 */
export function createBatcher<Item, Result>(
  intervalMs: number,
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const queue: PendingItem<Item, Result>[] = [];
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const result = await processBatch(batch.map(({ item }) => item));
        for (const { resolve } of batch) resolve(result);
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      if (intervalMs > 0) await sleep(intervalMs);
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isRunning) void drainQueue();
    });
}
