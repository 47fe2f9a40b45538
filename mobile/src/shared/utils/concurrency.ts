export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let lastRun: Promise<unknown> = Promise.resolve();
  return task => {
    const run = lastRun.then(task, task);
    lastRun = run;
    return run;
  };
}

export type Coalescer = (
  key: string,
  task: () => Promise<void>,
) => Promise<void>;

/**
 * Returns a function that runs one task at a time per key. All calls made during a run share
 * one following run, so each caller awaits a run that started after its call.
 */
export function createCoalescer(): Coalescer {
  const lastRuns = new Map<string, Promise<void>>();
  const waitingRuns = new Map<string, Promise<void>>();

  return (key, task) => {
    function startRun(): Promise<void> {
      waitingRuns.delete(key);
      return task();
    }
    const run =
      waitingRuns.get(key) ??
      Promise.resolve(lastRuns.get(key)).then(startRun, startRun);
    waitingRuns.set(key, run);
    lastRuns.set(key, run);
    return run;
  };
}
