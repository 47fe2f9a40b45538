import {getBackoffMs} from '@core/api';
import {
  selectIsAppActive,
  setNetworkConnected,
  skipBackoff,
} from '@core/device';
import {expireSession} from '@core/session';
import type {SagaIterator} from 'redux-saga';
import {call, delay, put, race, select, take} from 'redux-saga/effects';
import type {SyncContext} from '../syncContext';
import {
  markConnecting,
  markOffline,
  markOnline,
  reportConnectFailure,
} from './connectionSlice';

function isNetworkLoss(action: unknown): boolean {
  return setNetworkConnected.match(action) && !action.payload;
}

function* connectWithBackoff({socket}: SyncContext): SagaIterator {
  for (let failureCount = 1; ; failureCount++) {
    socket.connect();
    if (markOnline.match(yield take([markOnline, markOffline]))) {
      failureCount = 1;
      yield take(markOffline.match);
    } else {
      yield put(reportConnectFailure());
    }
    yield delay(getBackoffMs(failureCount));
  }
}

function* keepSocketOpen(sync: SyncContext): SagaIterator {
  const {socket, dispatch} = sync;
  const subscriptions = [
    socket.on('connect', () => dispatch(markOnline())),
    socket.on('disconnect', () => dispatch(markOffline())),
    socket.on('connect_error', ({data}) =>
      dispatch(
        data?.code === 'unauthenticated' ? expireSession() : markOffline(),
      ),
    ),
  ];
  try {
    yield put(markConnecting());
    yield call(connectWithBackoff, sync);
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
  }
}

/**
 * A socket can die without a close event while the app is suspended or the network changes,
 * so each of those moments replaces it. A launch in the background opens none.
 */
export function* maintainConnection(sync: SyncContext): SagaIterator {
  while (!(yield select(selectIsAppActive))) {
    yield take(skipBackoff.match);
  }
  while (true) {
    yield race([
      call(keepSocketOpen, sync),
      take([skipBackoff.match, isNetworkLoss]),
    ]);
  }
}
