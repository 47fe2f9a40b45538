import {reportUnexpectedError} from '@core/api';
import {
  expireSession,
  restoreCredentials,
  selectCredentials,
  signIn,
  signOut,
} from '@core/session';
import type {Action} from '@reduxjs/toolkit';
import type {SagaIterator} from 'redux-saga';
import {call, fork, put, takeEvery, takeLatest} from 'redux-saga/effects';
import {restoreDrafts} from './board/drafts';
import {watchOpenBoard} from './board/openBoardSaga';
import {maintainConnection} from './connection/connectionSaga';
import {cancelNotifications} from './notifications/notificationSync';
import {watchOfflineQueue} from './queue/queueSaga';
import {restoreQueue} from './queue/queueStorage';
import {restoreReactions} from './reactions/reactionSync';
import {restoreReadCursors} from './readState/readCursorSync';
import {watchServerData} from './refreshSaga';
import {retryTask} from './retryTask';
import {subscribeToServerEvents} from './serverEvents';
import {markHydrated} from './storage/hydrationSlice';
import {deleteExpiredMediaFiles} from './storage/mediaFiles';
import {persistQueries, restoreQueries} from './storage/queryPersistence';
import {deleteUserData} from './storage/userStorage';
import {
  createSyncContext,
  type SyncContext,
  type SyncServices,
} from './syncContext';

type SessionListener = (sync: SyncContext) => void;

async function restoreUserData(
  sync: SyncContext,
  isNewSession: boolean,
): Promise<void> {
  if (isNewSession) {
    // The server may have been restored from a backup since these caches were written.
    await sync.storage.evictCaches();
  }
  await restoreQueue(sync);
  await Promise.all(
    [restoreDrafts, restoreReactions, restoreReadCursors, restoreQueries].map(
      restore => restore(sync),
    ),
  );
}

function* synchronizeUserData(
  sync: SyncContext,
  isNewSession: boolean,
): SagaIterator {
  yield call(retryTask, sync, () => restoreUserData(sync, isNewSession));
  for (const saga of [
    watchOpenBoard,
    watchOfflineQueue,
    watchServerData,
    maintainConnection,
  ]) {
    yield fork(saga, sync);
  }
  yield fork(retryTask, sync, deleteExpiredMediaFiles);
  yield put(markHydrated());
}

/** Runs until the session token changes, which cancels it. */
function* runLoginSession(
  services: SyncServices,
  onSessionStart: SessionListener,
  isNewSession: boolean,
): SagaIterator {
  const {user, sessionToken} = selectCredentials(services.store.getState());
  if (!user || !sessionToken) {
    return;
  }
  const controller = new AbortController();
  const sync = createSyncContext(
    services,
    {user, sessionToken},
    controller.signal,
  );
  const subscriptions = [
    persistQueries(sync),
    ...subscribeToServerEvents(sync),
  ];
  onSessionStart(sync);
  try {
    yield call(synchronizeUserData, sync, isNewSession);
  } finally {
    [controller, ...sync.runningUploads.values()].forEach(abortable =>
      abortable.abort(),
    );
    subscriptions.forEach(unsubscribe => unsubscribe());
    services.queryClient.clear();
  }
}

async function eraseUser(
  services: SyncServices,
  {payload}: ReturnType<typeof signOut>,
): Promise<void> {
  const {notificationTray, crashReporter} = services.device;
  await Promise.all([
    deleteUserData(services, payload.userId),
    cancelNotifications(notificationTray, () => true),
    notificationTray.setBadgeCount(0),
  ]).catch(error => reportUnexpectedError(crashReporter, error));
}

export function* watchLoginSessions(
  services: SyncServices,
  onSessionStart: SessionListener,
): SagaIterator {
  yield takeLatest(
    [restoreCredentials, signIn, signOut, expireSession],
    (action: Action) =>
      runLoginSession(services, onSessionStart, signIn.match(action)),
  );
  yield takeEvery(signOut, eraseUser, services);
}
