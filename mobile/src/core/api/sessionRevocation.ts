import type {Device} from '@core/device';
import {
  confirmRevocation,
  restoreCredentials,
  selectCredentials,
  signIn,
  signOut,
  type SessionRootState,
} from '@core/session';
import {endpoints} from '@porchnote/contracts';
import type {Store} from '@reduxjs/toolkit';
import {ignoreErrorCode} from '@shared/utils/CodedError';
import type {SagaIterator} from 'redux-saga';
import {takeLatest} from 'redux-saga/effects';
import type {ApiClient} from './apiClient';
import {retryWithBackoff} from './backoff';

interface RevocationServices {
  api: ApiClient;
  device: Device;
  store: Store<SessionRootState>;
}

export async function revokeSignedOutSessions({
  api,
  store,
}: RevocationServices): Promise<void> {
  for (const sessionToken of selectCredentials(store.getState())
    .unrevokedTokens) {
    await api
      .callWithToken(endpoints.signOut, sessionToken)
      .catch(ignoreErrorCode('unauthenticated'));
    store.dispatch(confirmRevocation(sessionToken));
  }
}

/** Sign-out waits for no request: the server is told afterwards, until it confirms. */
export function* watchSignedOutSessions(
  services: RevocationServices,
): SagaIterator {
  yield takeLatest([restoreCredentials, signIn, signOut], () =>
    retryWithBackoff(services.device.crashReporter, () =>
      revokeSignedOutSessions(services),
    ),
  );
}
