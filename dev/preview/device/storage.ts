import type {FakeDevice} from '../../fakes/device';
import {KEYCHAIN_KEY, VALUE_KEY_PREFIX} from '../storageKeys';

export function persistKeychain({keychain}: FakeDevice): void {
  const {writeSecret, deleteSecret} = keychain;
  keychain.secret = sessionStorage.getItem(KEYCHAIN_KEY);
  keychain.writeSecret = async secret => {
    await writeSecret(secret);
    sessionStorage.setItem(KEYCHAIN_KEY, secret);
  };
  keychain.deleteSecret = async () => {
    await deleteSecret();
    sessionStorage.removeItem(KEYCHAIN_KEY);
  };
}

export function persistStorage({storage}: FakeDevice): void {
  const {setItem, removeMany} = storage;
  storage.values = new Map(
    Object.entries<string>(sessionStorage)
      .filter(([key]) => key.startsWith(VALUE_KEY_PREFIX))
      .map(([key, value]) => [key.slice(VALUE_KEY_PREFIX.length), value]),
  );
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    sessionStorage.setItem(VALUE_KEY_PREFIX + key, value);
  };
  storage.removeMany = async keys => {
    await removeMany(keys);
    keys.forEach(key => sessionStorage.removeItem(VALUE_KEY_PREFIX + key));
  };
}
