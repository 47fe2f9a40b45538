import DataLoader from 'dataloader';

// FlashList mounts its first rows over several frames.
const BATCH_WINDOW_MS = 40;

/** Returns a loader that passes the ids of rows that mount together to one `loadBatch` call. */
export function createBatchLoader<Value>(
  maxBatchSize: number,
  loadBatch: (ids: string[]) => Promise<(Value | Error)[]>,
): DataLoader<string, Value> {
  return new DataLoader(ids => loadBatch([...ids]), {
    cache: false,
    maxBatchSize,
    batchScheduleFn: dispatchBatch =>
      setTimeout(dispatchBatch, BATCH_WINDOW_MS),
  });
}
