import type {Device} from '@core/device';
import {MAX_CACHED_VALUE_LENGTH} from '@shared/constants/sync.config';
import {CodedError, ignoreErrorCode} from '@shared/utils/CodedError';
import type {Mutex} from '@shared/utils/concurrency';

const CACHE_PREFIX = 'cache/';
/** Raise it when the shape of a cached value changes: older caches are then ignored and fetched again. */
const CACHE_VERSION = 1;

/**
 * One user's JSON values. A record exists only on this phone and is never evicted.
 * A cache entry can be fetched again, so its failures are never the caller's problem.
 */
export interface UserStorage {
  readRecords<Value>(keyPrefix: string): Promise<Value[]>;
  /** Evicts the caches if the disk is full, and rejects if that does not help. */
  writeRecord(key: string, value: unknown): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
  readCache<Value>(key: string): Promise<Value | null>;
  readCaches<Value>(keyPrefix: string): Promise<Value[]>;
  listCacheKeys(): Promise<string[]>;
  /** If `value` cannot be stored, the key is removed, so that no older value outlives it. */
  writeCache(key: string, value: unknown): Promise<void>;
  removeCaches(keys: string[]): Promise<void>;
  evictCaches(): Promise<void>;
}

interface StorageServices {
  device: Device;
  /** Orders every operation, across login sessions too. */
  storageMutex: Mutex;
}

/** Prefixes a user's record keys, and is the directory of their files. */
export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

async function listKeys({storage}: Device, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function readValues<Value>(
  device: Device,
  prefix: string,
): Promise<Value[]> {
  const values = await device.storage.getMany(await listKeys(device, prefix));
  return Object.values(values).flatMap(json =>
    json === null ? [] : [JSON.parse(json)],
  );
}

async function removeValues(device: Device, prefix: string): Promise<void> {
  await device.storage.removeMany(await listKeys(device, prefix));
}

async function writeWithEviction(
  device: Device,
  key: string,
  json: string,
): Promise<void> {
  try {
    await device.storage.setItem(key, json);
  } catch {
    await removeValues(device, CACHE_PREFIX);
    await device.storage.setItem(key, json);
  }
}

export function throwStorageError(error: Error): never {
  throw new CodedError('storage_error', error.message);
}

export function createUserStorage(
  {device, storageMutex}: StorageServices,
  userId: string,
): UserStorage {
  const recordPrefix = `${getUserPath(userId)}/`;
  const cachePrefix = `${CACHE_PREFIX}${CACHE_VERSION}/${userId}/`;

  function removeKeys(prefix: string, keys: string[]): Promise<void> {
    return storageMutex(() =>
      device.storage.removeMany(keys.map(key => prefix + key)),
    ).catch(throwStorageError);
  }

  function writeKey(key: string, json: string): Promise<void> {
    return storageMutex(() => writeWithEviction(device, key, json)).catch(
      throwStorageError,
    );
  }

  return {
    readRecords: keyPrefix =>
      storageMutex(() => readValues(device, recordPrefix + keyPrefix)),
    writeRecord: (key, value) =>
      writeKey(recordPrefix + key, JSON.stringify(value)),
    removeRecords: keys => removeKeys(recordPrefix, keys),

    readCache: key =>
      storageMutex(async () =>
        JSON.parse((await device.storage.getItem(cachePrefix + key)) ?? 'null'),
      ).catch(() => null),
    readCaches: <Value>(keyPrefix: string) =>
      storageMutex(() =>
        readValues<Value>(device, cachePrefix + keyPrefix),
      ).catch(() => []),
    listCacheKeys: () =>
      storageMutex(() => listKeys(device, cachePrefix)).then(
        keys => keys.map(key => key.slice(cachePrefix.length)),
        () => [],
      ),
    async writeCache(key, value) {
      const json = JSON.stringify(value);
      const write =
        json.length > MAX_CACHED_VALUE_LENGTH
          ? removeKeys(cachePrefix, [key])
          : writeKey(cachePrefix + key, json);
      await write.catch(ignoreErrorCode('storage_error'));
    },
    async removeCaches(keys) {
      await removeKeys(cachePrefix, keys).catch(
        ignoreErrorCode('storage_error'),
      );
    },
    evictCaches: () => storageMutex(() => removeValues(device, CACHE_PREFIX)),
  };
}

export function deleteUserData(
  {device, storageMutex}: StorageServices,
  userId: string,
): Promise<void> {
  return storageMutex(async () => {
    await removeValues(device, `${getUserPath(userId)}/`);
    await removeValues(device, CACHE_PREFIX);
    await device.files.deletePath(getUserPath(userId));
  });
}
