import {createKeychain, createStorage} from '@core/device/native/storage';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type UserCredentials,
} from 'react-native-keychain';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => {
    const valueByKey = new Map();
    return {
      getItem: async (key: string) => valueByKey.get(key) ?? null,
      setItem: async (key: string, value: string) => valueByKey.set(key, value),
    };
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({service: 'com.porchnote.app'})),
}));

async function createWrittenKeychain() {
  const keychain = createKeychain();
  await keychain.writeSecret('token');
  return keychain;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({password: 'token'} as UserCredentials);
});

test('reads the secret that this installation wrote', async () => {
  const keychain = await createWrittenKeychain();
  expect(await keychain.readSecret()).toBe('token');
});

test('deletes the secret of a previous installation', async () => {
  expect(await createKeychain().readSecret()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.porchnote.app',
  });
});

test('resolves null for a missing entry', async () => {
  const keychain = await createWrittenKeychain();
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await keychain.readSecret()).toBeNull();
});

test('rejects without deleting the secret while the keychain is locked', async () => {
  const keychain = await createWrittenKeychain();
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('interaction is not allowed'));
  await expect(keychain.readSecret()).rejects.toThrow('not allowed');
  expect(resetGenericPassword).not.toHaveBeenCalled();
});

test('stores the secret as device-only and readable in the background', async () => {
  await createWrittenKeychain();
  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when setGenericPassword resolves false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(createWrittenKeychain()).rejects.toThrow('did not store');
});

test('keeps the installation marker out of the database that sign-out clears', () => {
  createStorage();
  createKeychain();
  expect(jest.mocked(createAsyncStorage).mock.calls).toEqual([
    ['porchnote'],
    ['installation'],
  ]);
});
