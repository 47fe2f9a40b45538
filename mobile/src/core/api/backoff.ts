import {skipBackoff, type CrashReporter} from '@core/device';
import {
  INITIAL_BACKOFF_MS,
  MAX_BACKOFF_MS,
} from '@shared/constants/sync.config';
import type {SagaIterator} from 'redux-saga';
import {call, delay, race, take} from 'redux-saga/effects';
import {reportUnexpectedError} from './errors';

/** Doubles with each failure up to a cap. Jitter keeps phones from reconnecting simultaneously. */
export function getBackoffMs(failureCount: number): number {
  const upperBoundMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  return upperBoundMs * (0.5 + Math.random() / 2);
}

function* waitForBackoff(failureCount: number): SagaIterator {
  yield race([delay(getBackoffMs(failureCount)), take(skipBackoff.match)]);
}

/** Repeats `task` until it succeeds or the saga is cancelled. */
export function* retryWithBackoff(
  crashReporter: CrashReporter,
  task: () => Promise<unknown>,
): SagaIterator {
  for (let failureCount = 1; ; failureCount++) {
    try {
      yield call(task);
      return;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      yield call(waitForBackoff, failureCount);
    }
  }
}
