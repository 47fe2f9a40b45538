import {selectIsNetworkConnected, setNetworkConnected} from '@core/device';
import type {SagaIterator} from 'redux-saga';
import {all, call, put, takeEvery, takeLatest} from 'redux-saga/effects';
import {applyChanges, prependItems, replaceBoard} from '../board/boardsSlice';
import {
  markConnecting,
  markOnline,
  selectConnectionState,
} from '../connection/connectionSlice';
import {retryTask} from '../retryTask';
import type {SyncContext} from '../syncContext';
import {removeStoredFailedSends} from './failedEntries';
import {flushPartition, listPendingPartitions} from './flushOfflineQueue';
import {requestFlush, upsertEntries} from './queueSlice';

function* flushWithBackoff(sync: SyncContext): SagaIterator {
  // Without a network no attempt is made, so that a message deleted offline never leaves the phone.
  if (
    selectIsNetworkConnected(sync.getState()) ||
    selectConnectionState(sync.getState()) === 'online'
  ) {
    // Each partition has its own backoff, so that a text is not retried only after a long upload.
    yield all(
      listPendingPartitions(sync).map(partitionKey =>
        call(retryTask, sync, () => flushPartition(sync, partitionKey)),
      ),
    );
  }
}

export function* watchOfflineQueue(sync: SyncContext): SagaIterator {
  yield takeLatest(
    [requestFlush, markConnecting, markOnline, setNetworkConnected],
    flushWithBackoff,
    sync,
  );
  yield takeEvery(
    [applyChanges, replaceBoard, prependItems, upsertEntries],
    () => removeStoredFailedSends(sync).catch(sync.reportError),
  );
  yield put(requestFlush());
}
