import {BOARD_POLL_INTERVAL_MS} from '@shared/constants/sync.config';
import {CodedError} from '@shared/utils/CodedError';
import type {SagaIterator} from 'redux-saga';
import {all, call, delay, takeLatest} from 'redux-saga/effects';
import {markOnline, selectConnectionState} from '../connection/connectionSlice';
import {retryTask} from '../retryTask';
import type {SyncContext} from '../syncContext';
import {closeBoard, openBoard, selectOpenBoardId} from './boardsSlice';
import {catchUpBoard, catchUpToRevision} from './boardSync';

async function joinRoom(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  if (selectConnectionState(sync.getState()) !== 'online') {
    return;
  }
  const result = await sync.socket.joinRoom(collaborationId);
  if ('code' in result) {
    throw new CodedError(result.code, result.message);
  }
  await catchUpToRevision(sync, collaborationId, result.boardRevision);
}

function* pollBoard(sync: SyncContext, collaborationId: string): SagaIterator {
  while (true) {
    yield call(retryTask, sync, () => catchUpBoard(sync, collaborationId));
    yield delay(BOARD_POLL_INTERVAL_MS);
  }
}

function* followOpenBoard(sync: SyncContext): SagaIterator {
  const collaborationId = selectOpenBoardId(sync.getState());
  if (collaborationId === null) {
    return;
  }
  try {
    yield all([
      call(pollBoard, sync, collaborationId),
      call(retryTask, sync, () => joinRoom(sync, collaborationId)),
    ]);
  } finally {
    sync.socket.emit('collab:leave', collaborationId);
  }
}

/** Keeps the open board's room joined, and polls in case its last event was lost. */
export function* watchOpenBoard(sync: SyncContext): SagaIterator {
  yield takeLatest([openBoard, closeBoard, markOnline], followOpenBoard, sync);
}
