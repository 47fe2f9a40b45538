/** Holds one secret string. */
export interface Keychain {
  /** Resolves null when nothing is stored. Rejects when the phone is locked; that is not a sign-out. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** Android cannot read back a value over about 2 MB, and a write rejects when the disk is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
