import {keychain} from '@core/device/native/storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type UserCredentials,
} from 'react-native-keychain';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({service: 'com.porchnote.app'})),
}));

beforeEach(() => jest.clearAllMocks());

test('resolves the password of the stored entry', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({password: 'token'} as UserCredentials);
  expect(await keychain.readSecret()).toBe('token');
});

test('resolves null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await keychain.readSecret()).toBeNull();
});

test('rejects without deleting the secret while the keychain is locked', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('interaction is not allowed'));
  await expect(keychain.readSecret()).rejects.toThrow('not allowed');
  expect(resetGenericPassword).not.toHaveBeenCalled();
});

test('stores the secret as device-only and readable in the background', async () => {
  await keychain.writeSecret('token');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'com.porchnote.app',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when setGenericPassword resolves false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(keychain.writeSecret('token')).rejects.toThrow('did not store');
});

test('deletes the entry of the service that it writes to', async () => {
  await keychain.deleteSecret();
  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.porchnote.app',
  });
});
