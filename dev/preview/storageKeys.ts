// Keys of sessionStorage, which belongs to one tab and survives its reload.
export const KEYCHAIN_KEY = 'keychain';
export const VALUE_KEY_PREFIX = 'storage/';
export const FILE_CACHE_NAME_KEY = 'fileCacheName';
export const AIRPLANE_MODE_KEY = 'isAirplaneModeOn';
