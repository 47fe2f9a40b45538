import {createCoalescer, createMutex} from '@shared/utils/concurrency';

test('a mutex runs the next task after one that rejects', async () => {
  const runExclusively = createMutex();

  const results = await Promise.allSettled([
    runExclusively(() => Promise.reject(new Error('Failed'))),
    runExclusively(async () => 'second'),
  ]);

  expect(results[1]).toEqual({status: 'fulfilled', value: 'second'});
});

test('calls during a coalesced run share one following run', async () => {
  const runCoalesced = createCoalescer();
  const followingRuns = [];
  const followingTask = jest.fn(async () => {});

  await runCoalesced('key', async () => {
    followingRuns.push(
      runCoalesced('key', followingTask),
      runCoalesced('key', followingTask),
    );
  });
  await Promise.all(followingRuns);

  expect(followingTask).toHaveBeenCalledTimes(1);
});
