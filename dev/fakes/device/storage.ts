import type {Keychain, KeyValueStorage} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage, Fallible {
  values: Map<string, string>;
  /** A larger value can be written but not read back, as on Android. */
  maxValueBytes: number;
  /** A write that would take the values beyond this size rejects. */
  maxTotalBytes: number;
  writeDelayMs: number;
}

function countBytes(values: string[]): number {
  return new TextEncoder().encode(values.join('')).length;
}

export function createFakeStorage(): FakeStorage {
  function readValue(key: string): string | null {
    throwIfFailing(storage);
    const value = storage.values.get(key) ?? null;
    if (value && countBytes([value]) > storage.maxValueBytes) {
      throw new Error(`The value of key ${key} exceeds maxValueBytes`);
    }
    return value;
  }

  async function waitForWrite(): Promise<void> {
    if (storage.writeDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, storage.writeDelayMs));
    }
    throwIfFailing(storage);
  }

  function hasSpace(key: string, value: string): boolean {
    return (
      storage.maxTotalBytes === Infinity ||
      countBytes([...new Map(storage.values).set(key, value).values()]) <=
        storage.maxTotalBytes
    );
  }

  const storage: FakeStorage = {
    values: new Map(),
    isFailing: false,
    maxValueBytes: ANDROID_MAX_VALUE_BYTES,
    maxTotalBytes: Infinity,
    writeDelayMs: 0,
    getItem: async key => readValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    getAllKeys: async () => [...storage.values.keys()],
    async setItem(key, value) {
      await waitForWrite();
      if (!hasSpace(key, value)) {
        throw new Error(`Writing key ${key} would exceed maxTotalBytes`);
      }
      storage.values.set(key, value);
    },
    async removeMany(keys) {
      await waitForWrite();
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}

export interface FakeKeychain extends Keychain {
  secret: string | null;
  isLocked: boolean;
}

export function createFakeKeychain(): FakeKeychain {
  function getUnlockedKeychain(): FakeKeychain {
    if (keychain.isLocked) {
      throw new Error('The keychain is unavailable because isLocked is true');
    }
    return keychain;
  }

  const keychain: FakeKeychain = {
    secret: null,
    isLocked: false,
    readSecret: async () => getUnlockedKeychain().secret,
    async writeSecret(secret) {
      getUnlockedKeychain().secret = secret;
    },
    async deleteSecret() {
      getUnlockedKeychain().secret = null;
    },
  };
  return keychain;
}
