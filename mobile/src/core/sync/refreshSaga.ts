import {selectIsNetworkConnected} from '@core/device';
import {setCurrentUser} from '@core/session';
import {endpoints} from '@porchnote/contracts';
import type {SagaIterator} from 'redux-saga';
import {call, fork, takeLatest, takeLeading} from 'redux-saga/effects';
import {refreshCollaborations} from './collaborationList';
import {markOnline, reportConnectFailure} from './connection/connectionSlice';
import {
  refreshNotifications,
  registerPushToken,
} from './notifications/notificationSync';
import {refreshReactions} from './reactions/reactionSync';
import {advanceReadCursor} from './readState/readCursorsSlice';
import {sendReadCursors} from './readState/readCursorSync';
import {retryTask} from './retryTask';
import {requestListRefresh} from './serverEvents';
import type {SyncContext} from './syncContext';

async function refreshCurrentUser(sync: SyncContext): Promise<void> {
  sync.dispatch(
    setCurrentUser(await sync.api.callEndpoint(endpoints.getCurrentUser, {})),
  );
}

function refreshOtherQueries({queryClient}: SyncContext): void {
  const separatelyRefreshedUrls: unknown[] = [
    endpoints.listCollaborations.url,
    endpoints.listNotifications.url,
  ];
  queryClient.invalidateQueries({
    predicate: ({queryKey}) => !separatelyRefreshedUrls.includes(queryKey[0]),
  });
}

/** HTTP may work where the socket does not. The connection's backoff sets the polling interval. */
function* pollServerData(sync: SyncContext): SagaIterator {
  if (selectIsNetworkConnected(sync.getState())) {
    try {
      yield call(sendReadCursors, sync);
      yield call(refreshCollaborations, sync);
      yield call(refreshNotifications, sync);
    } catch (error) {
      sync.reportError(error);
    }
  }
}

/** Events are lost while the socket is down, so each connect refetches everything that they would have changed. */
export function* watchServerData(sync: SyncContext): SagaIterator {
  yield fork(retryTask, sync, registerPushToken);
  yield takeLeading(reportConnectFailure, pollServerData, sync);
  yield takeLatest(markOnline, refreshOtherQueries, sync);
  yield takeLatest(markOnline, retryTask, sync, refreshCurrentUser);
  yield takeLatest(markOnline, retryTask, sync, refreshReactions);
  yield takeLatest(
    [markOnline, advanceReadCursor],
    retryTask,
    sync,
    sendReadCursors,
  );
  yield takeLatest(
    [markOnline, requestListRefresh],
    retryTask,
    sync,
    refreshCollaborations,
  );
  yield takeLatest(
    [markOnline, requestListRefresh],
    retryTask,
    sync,
    refreshNotifications,
  );
}
