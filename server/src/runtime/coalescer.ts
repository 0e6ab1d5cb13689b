const MAX_RUNNING_BATCH_COUNT = 2;
/** After this, queued calls run anyway, since the running batches may be waiting for a lock. */
const MAX_DELAY_MS = 20;

interface PendingCall<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Combines concurrent calls into batches, for work that a user waits for. Unlike createBatcher it keeps no order, and
 * delays no call by more than MAX_DELAY_MS. `processBatch` returns at most one result per item, with the item's index.
 */
export function createCoalescer<Item, Result extends { index: number }>(
  processBatch: (items: Item[]) => Promise<Result[]>,
  isItemError: (error: unknown) => boolean,
): (item: Item) => Promise<Result | undefined> {
  const queue: PendingCall<Item, Result>[] = [];
  let runningBatchCount = 0;
  let delayTimer: NodeJS.Timeout | undefined;

  async function settleCalls(calls: PendingCall<Item, Result>[]): Promise<void> {
    try {
      const results = await processBatch(calls.map(({ item }) => item));
      const resultByIndex = new Map(results.map((result) => [result.index, result]));
      for (const [index, { resolve }] of calls.entries()) resolve(resultByIndex.get(index));
    } catch (error) {
      handleFailure(calls, error);
    }
  }

  function handleFailure(calls: PendingCall<Item, Result>[], error: unknown): void {
    // One item's error must not fail the others, so each runs again alone.
    if (calls.length > 1 && isItemError(error)) for (const call of calls) void settleCalls([call]);
    else for (const { reject } of calls) reject(error);
  }

  async function runQueuedCalls(): Promise<void> {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    runningBatchCount += 1;
    await settleCalls(queue.splice(0));
    runningBatchCount -= 1;
    if (queue.length > 0) void runQueuedCalls();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (runningBatchCount < MAX_RUNNING_BATCH_COUNT) void runQueuedCalls();
      else delayTimer ??= setTimeout(runQueuedCalls, MAX_DELAY_MS);
    });
}
