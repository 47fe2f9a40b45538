import type {Device} from '@core/device';
import {skipBackoff} from '@core/device';
import {createMutex} from '@shared/utils/concurrency';
import type {SagaIterator} from 'redux-saga';
import {call, delay, put, select, take, takeEvery} from 'redux-saga/effects';
import {
  confirmRevocation,
  EMPTY_CREDENTIALS,
  expireSession,
  markKeychainLocked,
  restoreCredentials,
  selectCredentials,
  setCurrentUser,
  signIn,
  signOut,
  type Credentials,
} from './sessionSlice';

const INSTALL_MARKER_KEY = 'isInstalled';
const MAX_UNLOCKED_READ_COUNT = 3;
const READ_RETRY_DELAY_MS = 300;

async function readCredentials({
  keychain,
  storage,
}: Device): Promise<Credentials> {
  // An iOS keychain entry outlives an uninstall, and the marker does not.
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await keychain.deleteSecret();
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const secret = await keychain.readSecret();
  return secret === null ? EMPTY_CREDENTIALS : JSON.parse(secret);
}

function* waitForCredentials(device: Device): SagaIterator<Credentials> {
  let unlockedReadCount = 0;
  while (unlockedReadCount < MAX_UNLOCKED_READ_COUNT) {
    try {
      return yield call(readCredentials, device);
    } catch (error) {
      if (device.lifecycle.isActive()) {
        unlockedReadCount += 1;
        device.crashReporter.reportError(error);
        yield delay(READ_RETRY_DELAY_MS);
      } else {
        yield put(markKeychainLocked());
        yield take(skipBackoff.match);
      }
    }
  }
  // The keychain is broken, not locked. The user signs in again and finds their offline queue intact.
  return EMPTY_CREDENTIALS;
}

/** Restores the credentials from the keychain, then writes each change back. */
export function* persistCredentials(device: Device): SagaIterator {
  const runExclusively = createMutex();
  let savedSecret: string | undefined;

  async function saveSecret(secret: string): Promise<void> {
    if (secret !== savedSecret) {
      await device.keychain.writeSecret(secret);
      savedSecret = secret;
    }
  }

  yield takeEvery(
    [signIn, signOut, expireSession, setCurrentUser, confirmRevocation],
    function* saveCredentials(): SagaIterator {
      const secret = JSON.stringify(yield select(selectCredentials));
      runExclusively(() => saveSecret(secret)).catch(error =>
        device.crashReporter.reportError(error),
      );
    },
  );
  yield put(restoreCredentials(yield call(waitForCredentials, device)));
}
