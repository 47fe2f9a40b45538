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

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('porchnote');
}

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword(KEYCHAIN_ACCOUNT, secret, {
      service: KEYCHAIN_SERVICE,
      // A background fetch reads the secret while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('setGenericPassword did not store the secret');
    }
  },
  async deleteSecret() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
