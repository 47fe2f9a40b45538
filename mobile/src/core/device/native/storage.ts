import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain, KeyValueStorage} from '../storage';

const KEYCHAIN_SERVICE = 'com.porchnote.app';
const KEYCHAIN_ACCOUNT = 'session';
const SECRET_MARKER_KEY = 'hasWrittenSecret';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('porchnote');
}

async function deleteSecret(): Promise<void> {
  await resetGenericPassword({service: KEYCHAIN_SERVICE});
}

export function createKeychain(): Keychain {
  // An iOS keychain entry outlives an uninstall; the marker in this database does not.
  const installationStorage = createAsyncStorage('installation');

  return {
    async readSecret() {
      if ((await installationStorage.getItem(SECRET_MARKER_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      await installationStorage.setItem(SECRET_MARKER_KEY, 'true');
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, secret, {
        service: KEYCHAIN_SERVICE,
        // A background fetch reads the secret while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error('setGenericPassword did not store the secret');
      }
    },
    deleteSecret,
  };
}
