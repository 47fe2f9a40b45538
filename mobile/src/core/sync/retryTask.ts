import {retryWithBackoff} from '@core/api';
import type {SagaIterator} from 'redux-saga';
import type {SyncContext} from './syncContext';

type SyncTask = (sync: SyncContext) => Promise<unknown>;

export function retryTask(sync: SyncContext, task: SyncTask): SagaIterator {
  return retryWithBackoff(sync.device.crashReporter, () => task(sync));
}
